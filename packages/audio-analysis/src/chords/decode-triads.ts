import { computeChangePenalties } from './change-penalties';
import { listDurationBonuses } from './harmonic-rhythm';
import { applyKeyPrior } from './key-prior';
import { decodeSegments, type Segment } from './segment-decoder';
import type { TriadEvidence } from './triad-evidence';
import { getRootPitchClass, TRIAD_COUNT } from './triads';
import type { AudioFeatures } from '../features/extract-features';
import { addScaled, scaleVector } from '../signal/vector';

export interface DecoderSettings {
  templateWeight: number;
  changePenalty: number;
  /** The share of changePenalty that is waived on a strong onset with a new bass note. */
  maxOnsetDiscount: number;
  keyBonus: number;
  rootMotionBonus: number;
  rhythmBonus: number;
}

const NETWORK_WEIGHT = 0.5;
/** The share of rhythmBonus that every change pays, so that the bonus creates no changes itself. */
const RHYTHM_PENALTY_SHARE = 0.7;
/** Indexed by the semitones that the root rises: tonal music moves mostly by fourths and fifths. */
const ROOT_MOTION_WEIGHTS = [0, 0, 0, 0, 0, 1, 0, 0.5, 0, 0, 0, 0];

function listTransitionBonuses(rootMotionBonus: number): number[][] {
  return Array.from({ length: TRIAD_COUNT }, (_, toIndex) =>
    Array.from({ length: TRIAD_COUNT }, (_, fromIndex) => {
      if (fromIndex === toIndex) return -Infinity;
      const rootMotion = (12 + getRootPitchClass(toIndex) - getRootPitchClass(fromIndex)) % 12;
      return rootMotionBonus * (ROOT_MOTION_WEIGHTS[rootMotion] ?? 0);
    }),
  );
}

/** Decodes three times: from the evidence alone, then with the key, then with the harmonic rhythm. */
export function decodeTriads(
  evidence: readonly TriadEvidence[],
  features: AudioFeatures,
  settings: DecoderSettings,
): Segment[] {
  const { templateWeight, changePenalty, maxOnsetDiscount, keyBonus, rhythmBonus } = settings;
  const changePenalties = computeChangePenalties(features, changePenalty, maxOnsetDiscount);
  const transitionBonuses = listTransitionBonuses(settings.rootMotionBonus);
  const priors = { changePenalties, transitionBonuses };
  const acousticScores = evidence.map(({ networkScores, templateScores }) =>
    addScaled(scaleVector(networkScores, NETWORK_WEIGHT), templateScores, templateWeight),
  );
  const tonalScores =
    keyBonus === 0
      ? acousticScores
      : applyKeyPrior(acousticScores, decodeSegments(acousticScores, priors), keyBonus);
  const tonalSegments = decodeSegments(tonalScores, priors);
  if (rhythmBonus === 0) return tonalSegments;
  return decodeSegments(tonalScores, {
    ...priors,
    changePenalties: changePenalties.map((penalty) => penalty + RHYTHM_PENALTY_SHARE * rhythmBonus),
    durationBonuses: listDurationBonuses(tonalSegments, rhythmBonus),
  });
}
