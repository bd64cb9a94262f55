import type { AudioFeatures } from '../features/extract-features';
import { ONSET_FRAMES_PER_PITCH_FRAME } from '../features/resolutions';
import { LOWEST_MIDI_NOTE, SEMITONE_COUNT } from '../features/semitones';
import { type Frames, getFrame } from '../signal/frames';
import { allocateVector, findMaximum, mapVector, scaleVector } from '../signal/vector';

interface NoteCandidate {
  midiNote: number;
  /** The input of the note network. */
  input: Float32Array;
}

const MIN_MIDI_NOTE = 28;
const MAX_MIDI_NOTE = 87;
const MIN_REFERENCE_MAGNITUDE = 0.1;
const MIN_PEAK_LEVEL = 0.25;
/** Below 1, so that two notes a semitone apart are both candidates. */
const MIN_NEIGHBOR_SHARE = 0.85;
const CONTEXT_FRAMES = 3;

/** Semitones from a note to its first three harmonics. */
const HARMONIC_OFFSETS = [0, 12, 19];
/** The quarter tones below and above each of those harmonics. */
const QUARTER_TONE_OFFSETS = HARMONIC_OFFSETS.flatMap((offset) => [offset - 1, offset]);
/** Spans a note's first seven harmonics, and each lower note that it could be a harmonic of. */
const SURROUNDING_OFFSETS = Array.from({ length: 69 }, (_, index) => index - 34);

/** A spectrum that the network reads at offsets from a candidate's bin. */
interface Probe {
  levels: Float32Array;
  offsets: readonly number[];
}

function hasPeak(levels: Float32Array, bin: number): boolean {
  const neighborLevel = Math.max(levels[bin - 1] ?? 0, levels[bin + 1] ?? 0);
  return (levels[bin] ?? 0) >= Math.max(MIN_PEAK_LEVEL, MIN_NEIGHBOR_SHARE * neighborLevel);
}

/** Maps levels from the range 0–1 to the range -1 to 2, which speeds up training. */
function buildInput(probes: readonly Probe[], bin: number, loudness: number): Float32Array {
  const input = allocateVector(probes.reduce((count, { offsets }) => count + offsets.length, 2));
  let index = 0;
  input[index++] = 3 * (bin / SEMITONE_COUNT) - 1;
  input[index++] = 3 * loudness - 1;
  for (const { levels, offsets } of probes) {
    for (const offset of offsets) {
      const isInRange = bin + offset >= 0 && bin + offset < SEMITONE_COUNT;
      input[index++] = 3 * (isInRange ? (levels[bin + offset] ?? 0) : 0) - 1;
    }
  }
  return input;
}

/** Returns the notes that have a spectral peak on their first, or second and third, harmonic. */
export function listNoteCandidates(
  { pitchSpectra, quarterToneSpectra, onsetSpectra }: AudioFeatures,
  frameIndex: number,
): NoteCandidate[] {
  const referenceMagnitude = Math.max(
    MIN_REFERENCE_MAGNITUDE,
    findMaximum(getFrame(pitchSpectra, frameIndex)),
  );
  const computeLevel = (magnitude: number): number =>
    Math.sqrt(magnitude / (magnitude + referenceMagnitude / 2));
  const computeLevels = (spectra: Frames, frameOffset = 0): Float32Array =>
    mapVector(getFrame(spectra, frameIndex + frameOffset), computeLevel);
  const computeInstantLevels = (frameOffset: number): Float32Array => {
    const spectrum = getFrame(
      onsetSpectra,
      (frameIndex + frameOffset) * ONSET_FRAMES_PER_PITCH_FRAME,
    );
    return scaleVector(spectrum, 1 / Math.max(1, findMaximum(spectrum)));
  };

  const levels = computeLevels(pitchSpectra);
  const probes = [
    { levels, offsets: SURROUNDING_OFFSETS },
    { levels: computeLevels(quarterToneSpectra), offsets: QUARTER_TONE_OFFSETS },
    { levels: computeLevels(pitchSpectra, -CONTEXT_FRAMES), offsets: HARMONIC_OFFSETS },
    { levels: computeLevels(pitchSpectra, CONTEXT_FRAMES), offsets: HARMONIC_OFFSETS },
    { levels: computeInstantLevels(0), offsets: HARMONIC_OFFSETS },
    { levels: computeInstantLevels(1), offsets: HARMONIC_OFFSETS },
  ];

  const candidates: NoteCandidate[] = [];
  for (let midiNote = MIN_MIDI_NOTE; midiNote <= MAX_MIDI_NOTE; midiNote++) {
    const bin = midiNote - LOWEST_MIDI_NOTE;
    if (hasPeak(levels, bin) || (hasPeak(levels, bin + 12) && hasPeak(levels, bin + 19))) {
      candidates.push({
        midiNote,
        input: buildInput(probes, bin, Math.min(1, referenceMagnitude)),
      });
    }
  }
  return candidates;
}
