import { computeChangePenalties } from './change-penalties';
import { listDurationBonuses } from './harmonic-rhythm';
import { applyKeyPrior } from './key-prior';
import { decodeSegments, type Segment } from './segment-decoder';
import type { TriadEvidence } from './triad-evidence';
import { getRootPitchClass, TRIAD_COUNT } from './triads';
import type { AudioFeatures } from '../features/extract-features';
import { addScaled, scaleVector } from '../signal/vector';

export interface DecoderSettings {
  changePenalty: number;
  rhythmBonus: number;
}

const NETWORK_WEIGHT = 0.5;
const TEMPLATE_WEIGHT = 3.5;
/** The share of rhythmBonus that every change pays, so that the bonus creates no changes itself. */
const RHYTHM_PENALTY_SHARE = 0.7;

/** Indexed by the semitones that the root rises: tonal music moves mostly by fourths and fifths. */
const ROOT_MOTION_BONUSES = [0, 0, 0, 0, 0, 8, 0, 4, 0, 0, 0, 0];
const TRANSITION_BONUSES = Array.from({ length: TRIAD_COUNT }, (_, toIndex) =>
  Array.from({ length: TRIAD_COUNT }, (_, fromIndex) => {
    const rootMotion = (12 + getRootPitchClass(toIndex) - getRootPitchClass(fromIndex)) % 12;
    return fromIndex === toIndex ? -Infinity : (ROOT_MOTION_BONUSES[rootMotion] ?? 0);
  }),
);

/** Decodes three times: from the evidence alone, then with the key, then with the harmonic rhythm. */
export function decodeTriads(
  evidence: readonly TriadEvidence[],
  features: AudioFeatures,
  { changePenalty, rhythmBonus }: DecoderSettings,
): Segment[] {
  const changePenalties = computeChangePenalties(features, changePenalty);
  const priors = { changePenalties, transitionBonuses: TRANSITION_BONUSES };
  const acousticScores = evidence.map(({ networkScores, templateScores }) =>
    addScaled(scaleVector(networkScores, NETWORK_WEIGHT), templateScores, TEMPLATE_WEIGHT),
  );
  const tonalScores = applyKeyPrior(acousticScores, decodeSegments(acousticScores, priors));
  return decodeSegments(tonalScores, {
    ...priors,
    changePenalties: changePenalties.map((penalty) => penalty + RHYTHM_PENALTY_SHARE * rhythmBonus),
    durationBonuses: listDurationBonuses(decodeSegments(tonalScores, priors), rhythmBonus),
  });
}
