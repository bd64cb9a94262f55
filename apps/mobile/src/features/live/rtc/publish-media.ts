import type { RtcSender, RtcTrack } from '@/services/rtc-platform';

import {
  type ConnectionStatus,
  type ConnectionTarget,
  maintainConnection,
} from './maintain-connection';
import { readStats } from './read-stats';

const MAX_VIDEO_BITRATE_BPS = 2_000_000;

interface PublishOptions extends ConnectionTarget {
  audioTrack: RtcTrack;
  onStatus(status: ConnectionStatus): void;
}

export interface Publication {
  /** Sets or switches the camera without renegotiation. Null sends no video. */
  setVideoTrack(track: RtcTrack | null): void;
  /** Returns the recent peak amplitude of the microphone, from 0 to 1. */
  readAudioLevel(): Promise<number>;
}

/** Sends the tracks to the relay until options.signal aborts. */
export function publishMedia(options: PublishOptions): Publication {
  let videoTrack: RtcTrack | null = null;
  let senders: { audio: RtcSender; video: RtcSender } | undefined;

  void maintainConnection({
    ...options,
    addTransceivers(connection) {
      const direction = 'sendonly';
      const sendEncodings = [{ maxBitrate: MAX_VIDEO_BITRATE_BPS }];
      senders = {
        audio: connection.addTransceiver(options.audioTrack, { direction }).sender,
        video: connection.addTransceiver(videoTrack ?? 'video', { direction, sendEncodings })
          .sender,
      };
    },
  });

  return {
    setVideoTrack(track) {
      videoTrack = track;
      // A sender of a closed connection rejects; the next connection starts with videoTrack.
      senders?.video.replaceTrack(track).catch(() => undefined);
    },
    async readAudioLevel() {
      const entries = await readStats(senders?.audio);
      return entries.find(({ type }) => type === 'media-source')?.audioLevel ?? 0;
    },
  };
}
