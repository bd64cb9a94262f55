import { detectOnsets, type Onset } from './onsets';
import { ONSET_RESOLUTION, PITCH_RESOLUTION } from './resolutions';
import { mapToSemitones } from './semitones';
import { estimateTuningOffset } from './tuning';
import type { Frames } from '../signal/frames';
import { resampleAudio } from '../signal/resample';
import { ANALYSIS_SAMPLE_RATE_HZ, computeSpectrogram } from '../signal/spectrogram';
import { computeNorm, mapVector, scaleVector } from '../signal/vector';

/** Tuning-corrected semitone spectra of audio scaled to an RMS of 1, and its onsets. */
export interface AudioFeatures {
  /** Magnitudes at PITCH_RESOLUTION. */
  pitchSpectra: Frames;
  /** Magnitudes a quarter tone above each bin of pitchSpectra: high for noise and glides. */
  quarterToneSpectra: Frames;
  /** Log-compressed magnitudes at ONSET_RESOLUTION. */
  onsetSpectra: Frames;
  onsets: readonly Onset[];
}

/** Limits the gain to 70 dB, so that the noise of a silent track is not analysed as sound. */
const MIN_RMS = 3e-4;
const ONSET_COMPRESSION = 30;

/** samples is mono PCM in the range -1 to 1. */
export function extractFeatures(samples: Float32Array, sampleRateHz: number): AudioFeatures {
  if (!(sampleRateHz > 0 && Number.isFinite(sampleRateHz))) {
    throw new RangeError(`sampleRateHz (${sampleRateHz}) must be a positive number`);
  }
  const resampled = resampleAudio(samples, sampleRateHz, ANALYSIS_SAMPLE_RATE_HZ);
  const rms = computeNorm(resampled) / Math.sqrt(Math.max(1, resampled.length));
  if (!Number.isFinite(rms)) throw new RangeError('samples contains a value that is not finite');
  const normalized = scaleVector(resampled, 1 / Math.max(MIN_RMS, rms));

  const spectra = computeSpectrogram(normalized, PITCH_RESOLUTION);
  const tuningOffset = estimateTuningOffset(spectra, PITCH_RESOLUTION);
  const onsetSpectra = mapToSemitones(
    computeSpectrogram(normalized, ONSET_RESOLUTION),
    ONSET_RESOLUTION,
    tuningOffset,
  ).map((spectrum) =>
    mapVector(spectrum, (magnitude) => Math.log1p(ONSET_COMPRESSION * magnitude)),
  );

  return {
    pitchSpectra: mapToSemitones(spectra, PITCH_RESOLUTION, tuningOffset),
    quarterToneSpectra: mapToSemitones(spectra, PITCH_RESOLUTION, tuningOffset + 0.5),
    onsetSpectra,
    onsets: detectOnsets(onsetSpectra),
  };
}
