import { waitForDelay } from '@/lib/delay';
import type { RtcPeerConnection, RtcPlatform } from '@/services/rtc-platform';

import type { ExchangeOffer, SignallingResource } from './signalling';

const POLL_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 10_000;
/** ICE recovers from a short outage by itself, which is faster than a new connection. */
const DISCONNECT_TIMEOUT_MS = 2000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;

export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting';

export interface ConnectionTarget {
  platform: RtcPlatform;
  exchangeOffer: ExchangeOffer;
  /** Aborting it closes the connection for good. */
  signal: AbortSignal;
}

interface ConnectionOptions extends ConnectionTarget {
  addTransceivers(connection: RtcPeerConnection): void;
  onStatus?(status: ConnectionStatus): void;
  onSignallingError?(error: unknown): void;
}

/** A decoder downmixes Opus to mono unless its own description asks for stereo. */
function requestStereo(sdp: string): string {
  const payloadType = /^a=rtpmap:(\d+) opus\//im.exec(sdp)?.[1];
  return sdp.replace(new RegExp(`^a=fmtp:${payloadType} (?!.*stereo=)`, 'm'), '$&stereo=1;');
}

/** Opens one connection, and resolves when it is lost. Returns whether it was ever connected. */
async function runConnection(options: ConnectionOptions): Promise<boolean> {
  const { platform, signal } = options;
  const connection = platform.createPeerConnection({ iceServers: [], bundlePolicy: 'max-bundle' });
  const closeConnection = (): void => connection.close();
  signal.addEventListener('abort', closeConnection);
  let resource: SignallingResource | undefined;
  let hasConnected = false;
  try {
    options.addTransceivers(connection);
    const offer = requestStereo((await connection.createOffer()).sdp ?? '');
    await connection.setLocalDescription({ type: 'offer', sdp: offer });
    resource = await options.exchangeOffer(offer);
    if (!signal.aborted)
      await connection.setRemoteDescription({ type: 'answer', sdp: resource.answer });

    let deadlineMs = Date.now() + CONNECT_TIMEOUT_MS;
    while (!signal.aborted && connection.connectionState !== 'failed') {
      if (connection.connectionState === 'connected') {
        hasConnected = true;
        deadlineMs = Date.now() + DISCONNECT_TIMEOUT_MS;
        options.onStatus?.('connected');
      } else if (Date.now() >= deadlineMs) {
        break;
      } else if (hasConnected) {
        options.onStatus?.('reconnecting');
      }
      await waitForDelay(POLL_INTERVAL_MS, signal);
    }
  } catch (error) {
    if (!signal.aborted) options.onSignallingError?.(error);
  }
  signal.removeEventListener('abort', closeConnection);
  if (!signal.aborted) closeConnection();
  resource?.release();
  return hasConnected;
}

/** Keeps a connection to the relay open until signal aborts, reconnecting with backoff. */
export async function maintainConnection(options: ConnectionOptions): Promise<void> {
  let failureCount = 0;
  while (!options.signal.aborted) {
    const hasConnected = await runConnection(options);
    if (options.signal.aborted) return;
    options.onStatus?.('reconnecting');
    failureCount = hasConnected ? 0 : failureCount + 1;
    // The jitter spreads the viewers that a relay restart disconnects together.
    const delayMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
    await waitForDelay(delayMs * (0.5 + Math.random() / 2), options.signal);
  }
}
