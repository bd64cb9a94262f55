import { convertMidiToHz, type NoteRenderer, type StringVoice } from './note-event';
import { addSignal, createLowPassFilter, createNoiseGenerator } from './signal';

interface StringModel {
  gain: number;
  /** Where the string is excited, as a fraction of its length. */
  excitationPosition: number;
  /** Partial n has an amplitude proportional to n ** -rolloffExponent. */
  rolloffExponent: number;
  decaySeconds: number;
  /** A partial at this frequency decays twice as fast as decaySeconds. */
  dampingHz: number;
  inharmonicity: number;
}

const MAX_PARTIAL_COUNT = 28;
const RELEASE_SECONDS = 0.025;

/** Returns a modal synthesizer: each partial is a damped two-pole resonator. */
function createStringRenderer(model: StringModel): NoteRenderer {
  return (output, note, sampleRateHz) => {
    const releaseIndex = (note.durationMs / 1000) * sampleRateHz;
    const sampleCount = Math.min(output.length, releaseIndex + 7 * RELEASE_SECONDS * sampleRateHz);
    const releaseFactor = Math.exp(-1 / (RELEASE_SECONDS * sampleRateHz));

    for (let partial = 1; partial <= MAX_PARTIAL_COUNT; partial++) {
      const frequencyHz =
        convertMidiToHz(note.midiNote) *
        partial *
        Math.sqrt(1 + model.inharmonicity * partial ** 2);
      if (frequencyHz > 0.45 * sampleRateHz) break;
      const angle = (2 * Math.PI * frequencyHz) / sampleRateHz;
      const decayRate = (1 + (frequencyHz / model.dampingHz) ** 1.4) / model.decaySeconds;
      const radius = Math.exp(-decayRate / sampleRateHz);
      const feedback = 2 * radius * Math.cos(angle);
      let amplitude =
        (model.gain * note.velocity * Math.sin(Math.PI * partial * model.excitationPosition)) /
        partial ** model.rolloffExponent;
      let current = 0;
      let previous = -Math.sin(angle);
      for (let index = 0; index < sampleCount; index++) {
        if (index > releaseIndex) amplitude *= releaseFactor;
        output[index] = (output[index] ?? 0) + amplitude * current;
        const next = feedback * current - radius * radius * previous;
        previous = current;
        current = next;
      }
    }

    const generateNoise = createNoiseGenerator(note.atMs + note.midiNote);
    const filterAttack = createLowPassFilter(2 * model.dampingHz, sampleRateHz);
    addSignal(
      output,
      0.03,
      sampleRateHz,
      (timeSeconds) =>
        0.25 * note.velocity * filterAttack(generateNoise()) * Math.exp(-timeSeconds / 0.005),
    );
  };
}

export const STRING_RENDERERS: Record<StringVoice, NoteRenderer> = {
  acousticGuitar: createStringRenderer({
    gain: 0.5,
    excitationPosition: 0.21,
    rolloffExponent: 1.2,
    decaySeconds: 1.5,
    dampingHz: 900,
    inharmonicity: 0.00003,
  }),
  electricGuitar: createStringRenderer({
    gain: 0.6,
    excitationPosition: 0.16,
    rolloffExponent: 1.3,
    decaySeconds: 1.6,
    dampingHz: 1200,
    inharmonicity: 0.00002,
  }),
  ukulele: createStringRenderer({
    gain: 0.4,
    excitationPosition: 0.3,
    rolloffExponent: 1.5,
    decaySeconds: 0.7,
    dampingHz: 900,
    inharmonicity: 0.00005,
  }),
  bass: createStringRenderer({
    gain: 0.9,
    excitationPosition: 0.19,
    rolloffExponent: 1.25,
    decaySeconds: 1.3,
    dampingHz: 350,
    inharmonicity: 0.00008,
  }),
  piano: createStringRenderer({
    gain: 0.75,
    excitationPosition: 0.125,
    rolloffExponent: 1.7,
    decaySeconds: 2,
    dampingHz: 700,
    inharmonicity: 0.0003,
  }),
};
