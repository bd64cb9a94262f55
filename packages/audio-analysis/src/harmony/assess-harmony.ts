import type { HarmonyCurves } from './harmony-curves';
import { computeHarmonyFeatures, computeHarmonyLevel } from './harmony-features';
import { type LogisticModel, predictLogOdds } from '../network/logistic-model';
import { computeSigmoid } from '../signal/vector';

interface HarmonyAssessment {
  /** That the audio holds harmony, rather than only a solo line, drums, speech or noise. */
  probability: number;
  /** The harmony level of the range that was classified. */
  level: number;
}

/** About 8 s, in steps of 1 s. */
const PASSAGE_FRAME_COUNT = 172;
const PASSAGE_STEP_FRAMES = 22;
/** A passage needs odds of about 50 to 1, because a solo may have a few bars of double stops. */
const PASSAGE_LOG_ODDS_PENALTY = 4;

/** Classifies the whole audio, or its clearest passage when speech surrounds short playing. */
export function assessHarmony(
  curves: HarmonyCurves,
  harmonyModel: LogisticModel,
): HarmonyAssessment {
  const assessRange = (
    startFrame: number,
    endFrame: number,
    penalty: number,
  ): HarmonyAssessment => {
    const features = computeHarmonyFeatures(curves, startFrame, endFrame);
    return {
      probability: computeSigmoid(predictLogOdds(harmonyModel, features) - penalty),
      level: computeHarmonyLevel(curves, startFrame, endFrame),
    };
  };
  const frameCount = curves.pitched.length;
  let best = assessRange(0, frameCount, 0);
  for (
    let endFrame = frameCount;
    endFrame >= PASSAGE_FRAME_COUNT;
    endFrame -= PASSAGE_STEP_FRAMES
  ) {
    const passage = assessRange(endFrame - PASSAGE_FRAME_COUNT, endFrame, PASSAGE_LOG_ODDS_PENALTY);
    if (passage.probability > best.probability) best = passage;
  }
  return best;
}
