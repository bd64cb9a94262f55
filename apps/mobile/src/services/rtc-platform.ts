// The parts of the W3C WebRTC API that both a browser and the native library implement.
import type { ComponentType } from 'react';

export interface RtcTrack {
  enabled: boolean;
  stop(): void;
}

export interface RtcStream {
  getTracks(): RtcTrack[];
}

export interface RtcStatsEntry {
  type: string;
  kind?: string;
  audioLevel?: number;
  packetsReceived?: number;
  framesDecoded?: number;
}

export interface RtcStatsSource {
  getStats(): Promise<{ values(): Iterable<RtcStatsEntry> }>;
}

export interface RtcSender extends RtcStatsSource {
  replaceTrack(track: RtcTrack | null): Promise<void>;
}

interface RtcDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface RtcPeerConnection extends RtcStatsSource {
  readonly connectionState: string;
  addTransceiver(
    source: RtcTrack | string,
    options: { direction: 'sendonly' | 'recvonly'; sendEncodings?: { maxBitrate: number }[] },
  ): { sender: RtcSender };
  addEventListener(
    type: 'track',
    listener: (event: { streams: readonly RtcStream[] }) => void,
  ): void;
  createOffer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: RtcDescription): Promise<void>;
  setRemoteDescription(description: RtcDescription): Promise<void>;
  close(): void;
}

export type RtcTrackConstraints = Record<string, boolean | number | string>;

export interface RtcVideoViewProps {
  /** Its audio tracks play while the view is mounted. */
  stream: RtcStream;
  fit: 'cover' | 'contain';
  isMirrored?: boolean;
  onVideoSizeChange(size: { width: number; height: number }): void;
}

export interface RtcPlatform {
  getUserMedia(constraints: {
    audio?: RtcTrackConstraints;
    video?: RtcTrackConstraints;
  }): Promise<RtcStream>;
  /** Stops a captured stream and frees its device. */
  releaseStream(stream: RtcStream): void;
  createPeerConnection(configuration: {
    iceServers: never[];
    bundlePolicy: 'max-bundle';
  }): RtcPeerConnection;
  /** Fills its parent. */
  VideoView: ComponentType<RtcVideoViewProps>;
}
