import { getHopDurationMs, type Resolution } from '../signal/spectrogram';

/** A 372 ms window separates the semitones of a guitar's lowest octave. */
export const PITCH_RESOLUTION: Resolution = { windowSize: 4096, hopSize: 512 };
export const PITCH_FRAME_MS = getHopDurationMs(PITCH_RESOLUTION);

/** A 93 ms window separates the notes of a fast run. */
export const ONSET_RESOLUTION: Resolution = { windowSize: 1024, hopSize: 128 };
export const ONSET_FRAME_MS = getHopDurationMs(ONSET_RESOLUTION);

export const ONSET_FRAMES_PER_PITCH_FRAME = PITCH_RESOLUTION.hopSize / ONSET_RESOLUTION.hopSize;
