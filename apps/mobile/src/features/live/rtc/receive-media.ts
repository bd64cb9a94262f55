import { errorResponseSchema } from '@riffcue/contracts';
import { isAxiosError } from 'axios';

import type { RtcPeerConnection, RtcStream } from '@/services/rtc-platform';

import { type ConnectionTarget, maintainConnection } from './maintain-connection';
import { readStats } from './read-stats';

const POLL_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = 2000;

export type ReceptionStatus =
  'connecting' | 'playing' | 'audioOnly' | 'reconnecting' | 'atCapacity';

interface ReceiveOptions extends ConnectionTarget {
  onStream(stream: RtcStream): void;
  onStatus(status: ReceptionStatus): void;
}

/** Returns a function that tells whether a counter has changed within STALL_TIMEOUT_MS. */
function createProgressCheck(): (count: number | undefined) => boolean {
  let lastCount = 0;
  let lastChangeTimeMs = -Infinity;
  return (count = 0) => {
    if (count > 0 && count !== lastCount) lastChangeTimeMs = Date.now();
    lastCount = count;
    return Date.now() - lastChangeTimeMs < STALL_TIMEOUT_MS;
  };
}

function isCapacityError(error: unknown): boolean {
  const body = errorResponseSchema.safeParse(isAxiosError(error) && error.response?.data).data;
  return body?.error.code === 'live_at_capacity';
}

/**
 * Receives a stream until options.signal aborts. The status follows the media and not the
 * connection, which stays open while the host is the one reconnecting.
 */
export function receiveMedia(options: ReceiveOptions): void {
  const isAudioFlowing = createProgressCheck();
  const isVideoFlowing = createProgressCheck();
  let currentConnection: RtcPeerConnection | undefined;
  let idleStatus: ReceptionStatus = 'connecting';
  let lastSilenceTimeMs = Date.now();

  async function readStatus(): Promise<ReceptionStatus> {
    const entries = (await readStats(currentConnection)).filter(
      ({ type }) => type === 'inbound-rtp',
    );
    const hasAudio = isAudioFlowing(entries.find(({ kind }) => kind === 'audio')?.packetsReceived);
    const hasVideo = isVideoFlowing(entries.find(({ kind }) => kind === 'video')?.framesDecoded);
    if (!hasAudio) lastSilenceTimeMs = Date.now();
    // Audio always starts before video, which waits for a keyframe.
    if (!hasVideo && Date.now() - lastSilenceTimeMs < STALL_TIMEOUT_MS) return idleStatus;
    idleStatus = 'reconnecting';
    return hasVideo ? 'playing' : 'audioOnly';
  }

  const timer = setInterval(async () => {
    const status = await readStatus();
    if (!options.signal.aborted) options.onStatus(status);
  }, POLL_INTERVAL_MS);
  options.signal.addEventListener('abort', () => clearInterval(timer));

  void maintainConnection({
    platform: options.platform,
    exchangeOffer: options.exchangeOffer,
    signal: options.signal,
    addTransceivers(connection) {
      currentConnection = connection;
      connection.addEventListener('track', ({ streams: [stream] }) => {
        if (stream) options.onStream(stream);
      });
      connection.addTransceiver('audio', { direction: 'recvonly' });
      connection.addTransceiver('video', { direction: 'recvonly' });
    },
    onSignallingError(error) {
      idleStatus = isCapacityError(error) ? 'atCapacity' : 'reconnecting';
    },
  });
}
