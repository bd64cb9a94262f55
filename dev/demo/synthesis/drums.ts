import type { DrumVoice, NoteRenderer } from './note-event';
import { addSignal, createLowPassFilter, createNoiseGenerator } from './signal';

interface DrumModel {
  /** A sine that starts an octave above frequencyHz and falls to it. */
  tone?: { gain: number; frequencyHz: number; decaySeconds: number };
  noise: { gain: number; highPassHz: number; decaySeconds: number };
}

const PITCH_DECAY_SECONDS = 0.02;
/** Time constants after which an exponential decay is below -60 dB. */
const DECAY_LENGTH = 7;

function createDrumRenderer({ tone, noise }: DrumModel): NoteRenderer {
  return (output, { atMs, velocity }, sampleRateHz) => {
    const generateNoise = createNoiseGenerator(atMs + noise.highPassHz);
    const filterLowPass = createLowPassFilter(noise.highPassHz, sampleRateHz);
    addSignal(output, DECAY_LENGTH * noise.decaySeconds, sampleRateHz, (timeSeconds) => {
      const sample = generateNoise();
      const envelope = velocity * noise.gain * Math.exp(-timeSeconds / noise.decaySeconds);
      return envelope * (sample - filterLowPass(sample));
    });
    if (!tone) return;
    addSignal(output, DECAY_LENGTH * tone.decaySeconds, sampleRateHz, (timeSeconds) => {
      const sweepSeconds = PITCH_DECAY_SECONDS * (1 - Math.exp(-timeSeconds / PITCH_DECAY_SECONDS));
      const envelope = velocity * tone.gain * Math.exp(-timeSeconds / tone.decaySeconds);
      return envelope * Math.sin(2 * Math.PI * tone.frequencyHz * (timeSeconds + sweepSeconds));
    });
  };
}

export const DRUM_RENDERERS: Record<DrumVoice, NoteRenderer> = {
  kick: createDrumRenderer({
    tone: { gain: 1.2, frequencyHz: 58, decaySeconds: 0.09 },
    noise: { gain: 0.25, highPassHz: 800, decaySeconds: 0.004 },
  }),
  snare: createDrumRenderer({
    tone: { gain: 0.6, frequencyHz: 185, decaySeconds: 0.045 },
    noise: { gain: 0.7, highPassHz: 1200, decaySeconds: 0.07 },
  }),
  tom: createDrumRenderer({
    tone: { gain: 0.9, frequencyHz: 115, decaySeconds: 0.16 },
    noise: { gain: 0.25, highPassHz: 900, decaySeconds: 0.015 },
  }),
  hiHat: createDrumRenderer({ noise: { gain: 0.6, highPassHz: 7000, decaySeconds: 0.025 } }),
  crash: createDrumRenderer({ noise: { gain: 0.5, highPassHz: 4000, decaySeconds: 0.45 } }),
};
