import { LOWEST_MIDI_NOTE, SEMITONE_COUNT } from './semitones';
import { computeMaximumFrame, computeMeanFrame, type Frames } from '../signal/frames';
import {
  allocateVector,
  computeNorm,
  createVector,
  divideByBackground,
  mapVector,
  normalizeVector,
  scaleVector,
  subtractBackground,
} from '../signal/vector';

/** Pitch class profiles, one for each pitch frame. */
export interface Chroma {
  treble: Frames;
  bass: Frames;
  /** Six chroma vectors in sequence: the input of the triad network for the root C. */
  networkInputs: Frames;
  /** The norm of each frame's peaks relative to its neighbours', so that rests count for little. */
  saliences: Float32Array;
}

const WHITENING_RADIUS_SEMITONES = 6;
const CURRENT_RADIUS_FRAMES = 4;
/** About 0.75 s, which holds a bass note or an arpeggio's first notes after they have decayed. */
const RECENT_FRAME_COUNT = 16;
const NETWORK_INPUT_GAIN = 3;
const SALIENCE_RADIUS_FRAMES = 40;
const MIN_MEAN_SALIENCE = 0.1;

function createRegister(centerMidiNote: number, deviationSemitones: number): Float32Array {
  return createVector(SEMITONE_COUNT, (bin) =>
    Math.exp(-0.5 * ((LOWEST_MIDI_NOTE + bin - centerMidiNote) / deviationSemitones) ** 2),
  );
}

const TREBLE_REGISTER = createRegister(60, 12);
const BASS_REGISTER = createRegister(42, 5);
const CURRENT_REGISTERS = [40, 50, 62, 76].map((midiNote) => createRegister(midiNote, 6));
const RECENT_REGISTERS = [44, 64].map((midiNote) => createRegister(midiNote, 8));

/** Returns one chroma vector for each register, in sequence, scaled together to unit length. */
function foldOctaves(spectrum: Float32Array, registers: Frames): Float32Array {
  const chroma = allocateVector(12 * registers.length);
  registers.forEach((weights, registerIndex) => {
    for (let bin = 0; bin < SEMITONE_COUNT; bin++) {
      const index = 12 * registerIndex + (bin % 12);
      chroma[index] = (chroma[index] ?? 0) + (weights[bin] ?? 0) * (spectrum[bin] ?? 0);
    }
  });
  return normalizeVector(chroma);
}

export function computeChroma(pitchSpectra: Frames): Chroma {
  const compressedSpectra = pitchSpectra.map((spectrum) => mapVector(spectrum, Math.sqrt));
  const whitenSpectra = (share: number): Frames =>
    compressedSpectra.map((spectrum) =>
      subtractBackground(spectrum, WHITENING_RADIUS_SEMITONES, share),
    );
  const peakSpectra = whitenSpectra(1);
  const softSpectra = whitenSpectra(0.5);

  const networkInputs = peakSpectra.map((_, index) => {
    const current = computeMeanFrame(
      softSpectra,
      index - CURRENT_RADIUS_FRAMES,
      index + CURRENT_RADIUS_FRAMES + 1,
    );
    const recent = computeMaximumFrame(
      peakSpectra,
      index - RECENT_FRAME_COUNT,
      index + CURRENT_RADIUS_FRAMES,
    );
    const networkInput = allocateVector(12 * (CURRENT_REGISTERS.length + RECENT_REGISTERS.length));
    networkInput.set(foldOctaves(current, CURRENT_REGISTERS));
    networkInput.set(foldOctaves(recent, RECENT_REGISTERS), 12 * CURRENT_REGISTERS.length);
    return scaleVector(networkInput, NETWORK_INPUT_GAIN);
  });
  const peakNorms = Float32Array.from(peakSpectra, computeNorm);
  return {
    treble: peakSpectra.map((peaks) => foldOctaves(peaks, [TREBLE_REGISTER])),
    bass: peakSpectra.map((peaks) => foldOctaves(peaks, [BASS_REGISTER])),
    networkInputs,
    saliences: divideByBackground(peakNorms, SALIENCE_RADIUS_FRAMES, MIN_MEAN_SALIENCE),
  };
}

/** Returns networkInput as seen from each of the 12 roots, so that one network serves all keys. */
export function listRotations(networkInput: Float32Array): Float32Array[] {
  return Array.from({ length: 12 }, (_, rootPitchClass) => {
    const rotation = allocateVector(networkInput.length);
    for (let index = 0; index < rotation.length; index++) {
      rotation[index] = networkInput[index - (index % 12) + ((index + rootPitchClass) % 12)] ?? 0;
    }
    return rotation;
  });
}
