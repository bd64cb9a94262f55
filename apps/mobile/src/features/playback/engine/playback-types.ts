import type { VideoPlayer } from 'expo-video';
import type { StoreApi } from 'zustand/vanilla';

import type { ClockAnchor } from './clock-anchor';

/** startMs is inclusive and endMs is exclusive. */
export interface LoopRange {
  startMs: number;
  endMs: number;
}

export interface PlaybackSettings {
  /** The offset in the file of position 0. */
  startMs: number;
  durationMs: number;
  isLoopEnabled: boolean;
  /** When true, each pass of a loop range waits for `finishCountIn`. */
  hasCountIn: boolean;
  /** Halts the player without changing `isPlaying`. */
  isSuspended: boolean;
}

export interface PlaybackState {
  /** The requested state. It stays true during buffering, a scrub and a count-in. */
  isPlaying: boolean;
  isBuffering: boolean;
  isScrubbing: boolean;
  isCountingIn: boolean;
  hasEnded: boolean;
  hasError: boolean;
  playbackRate: number;
  loopRange: LoopRange | null;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  isPlaying: false,
  isBuffering: false,
  isScrubbing: false,
  isCountingIn: false,
  hasEnded: false,
  hasError: false,
  playbackRate: 1,
  loopRange: null,
};

export interface PlaybackController {
  stateStore: StoreApi<PlaybackState>;
  anchorStore: StoreApi<ClockAnchor>;
  getPositionMs: () => number;
  play: () => void;
  pause: () => void;
  togglePlay: () => void;
  /** Clears the loop range when positionMs is outside it. */
  seekTo: (positionMs: number) => void;
  /** Seeks during a drag: the player is halted until `endScrub`, and its seeks are throttled. */
  scrubTo: (positionMs: number) => void;
  endScrub: () => void;
  setPlaybackRate: (playbackRate: number) => void;
  /** Seeks to the start of loopRange unless it is null. */
  setLoopRange: (loopRange: LoopRange | null) => void;
  finishCountIn: () => void;
  updateSettings: (settings: PlaybackSettings) => void;
  /** Drives player from the current position and state. */
  attachPlayer: (player: VideoPlayer) => void;
  detachPlayer: () => void;
  /** Subtracts lagMs, of either sign, from the player's position until playback stops or jumps. */
  setFrameLag: (lagMs: number) => void;
}
