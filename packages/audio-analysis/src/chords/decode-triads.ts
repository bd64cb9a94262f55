import type { ChordEvidence } from './chord-evidence';
import { applyKeyPrior } from './key-prior';
import { decodeSegments, type Segment } from './segment-decoder';
import { getParallelTriad, getRootPitchClass, getThirdPitchClass, TRIAD_COUNT } from './triads';
import { type Frames, getFrame } from '../signal/frames';
import { addScaled, createVector, scaleVector } from '../signal/vector';

export interface DecoderSettings {
  templateWeight: number;
  noteWeight: number;
  /** From 0 to 1: how far the scores decide between major and minor, and not only the root. */
  modeWeight: number;
  /** The cost of a triad while its other third is the one detected. */
  wrongThirdPenalty: number;
  keyBonus: number;
  barLineChangePenalty: number;
  /** The cost of a change within a bar, where the change network has even odds. */
  changePenalty: number;
  changeOddsWeight: number;
  rootMotionPenalty: number;
}

const NETWORK_WEIGHT = 0.5;
/** Indexed by the semitones that the root rises: tonal music moves mostly by fourths and fifths. */
const ROOT_MOTION_COSTS = [1, 1, 1, 1, 1, 0, 1, 0.5, 1, 1, 1, 1];

/** A root's fifth harmonic is a major third, so detected notes tell the mode better than chroma. */
function scoreTriads(evidence: ChordEvidence, settings: DecoderSettings): Frames {
  const { templateWeight, noteWeight, modeWeight, wrongThirdPenalty } = settings;
  return evidence.pitchClassFrames.map((notes, frame) => {
    const scores = scaleVector(getFrame(evidence.networkScores, frame), NETWORK_WEIGHT);
    addScaled(scores, getFrame(evidence.templateScores, frame), templateWeight);
    addScaled(scores, getFrame(evidence.noteScores, frame), noteWeight);
    return createVector(TRIAD_COUNT, (triadIndex) => {
      const parallelIndex = getParallelTriad(triadIndex);
      const score = scores[triadIndex] ?? 0;
      const rootScore = Math.max(score, scores[parallelIndex] ?? 0);
      const wrongThirdExcess =
        (notes[getThirdPitchClass(parallelIndex)] ?? 0) -
        (notes[getThirdPitchClass(triadIndex)] ?? 0);
      return (
        rootScore -
        modeWeight * (rootScore - score) -
        wrongThirdPenalty * Math.max(0, wrongThirdExcess)
      );
    });
  });
}

function listChangePenalties(
  { changeLogOdds, barLineFrames }: ChordEvidence,
  { barLineChangePenalty, changePenalty, changeOddsWeight }: DecoderSettings,
): Float32Array {
  return changeLogOdds.map((logOdds, frame) =>
    barLineFrames.has(frame)
      ? barLineChangePenalty
      : Math.max(barLineChangePenalty, changePenalty - changeOddsWeight * logOdds),
  );
}

function listTransitionPenalties({ rootMotionPenalty }: DecoderSettings): Frames {
  return Array.from({ length: TRIAD_COUNT }, (_, fromIndex) =>
    createVector(TRIAD_COUNT, (toIndex) => {
      const rootMotion = (12 + getRootPitchClass(toIndex) - getRootPitchClass(fromIndex)) % 12;
      return rootMotionPenalty * (ROOT_MOTION_COSTS[rootMotion] ?? 0);
    }),
  );
}

/** Decodes twice: from the evidence alone, then with the key that the first pass implies. */
export function decodeTriads(evidence: ChordEvidence, settings: DecoderSettings): Segment[] {
  const changePenalties = listChangePenalties(evidence, settings);
  const transitionPenalties = listTransitionPenalties(settings);
  const decodeScores = (scores: Frames): Segment[] =>
    decodeSegments(scores, changePenalties, transitionPenalties);
  const scores = scoreTriads(evidence, settings);
  return decodeScores(applyKeyPrior(scores, decodeScores(scores), settings.keyBonus));
}
