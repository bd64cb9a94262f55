import { type ChromaFrame, listRotations } from './chroma';
import { getRootPitchClass, isMinorTriad, TRIAD_COUNT } from './triads';
import { classifyInputs, type Network } from '../network/network';
import { computeMovingAverage, createVector, scaleVector } from '../signal/vector';

/** Two scores for each triad index in one pitch frame. */
export interface TriadEvidence {
  networkScores: Float32Array;
  templateScores: Float32Array;
}

const BASS_WEIGHT = 0.3;
const SALIENCE_RADIUS_FRAMES = 40;
const MIN_MEAN_SALIENCE = 0.1;

function matchTemplates({ treble, bass }: ChromaFrame): Float32Array {
  return createVector(TRIAD_COUNT, (triadIndex) => {
    const root = getRootPitchClass(triadIndex);
    const intervals = [0, isMinorTriad(triadIndex) ? 3 : 4, 7];
    const trebleSum = intervals.reduce(
      (sum, interval) => sum + (treble[(root + interval) % 12] ?? 0),
      0,
    );
    return trebleSum / Math.sqrt(intervals.length) + BASS_WEIGHT * (bass[root] ?? 0);
  });
}

/** Weights each frame by its salience relative to its neighbours, so that rests count for little. */
export function computeTriadEvidence(
  chromaFrames: readonly ChromaFrame[],
  triadNetwork: Network,
): TriadEvidence[] {
  const meanSaliences = computeMovingAverage(
    Float32Array.from(chromaFrames, (frame) => frame.salience),
    SALIENCE_RADIUS_FRAMES,
  );
  return chromaFrames.map((frame, index) => {
    const weight = frame.salience / Math.max(MIN_MEAN_SALIENCE, meanSaliences[index] ?? 0);
    return {
      networkScores: scaleVector(
        classifyInputs(triadNetwork, listRotations(frame.networkInput)).logProbabilities,
        weight,
      ),
      templateScores: scaleVector(matchTemplates(frame), weight),
    };
  });
}
