import { respellChords } from '@riffcue/music';

import { computeChordEvidence } from './chord-evidence';
import type { ChordFeatures } from './chord-features';
import { findFirstActiveFrame, snapToOnset } from './chord-starts';
import { decodeTriads } from './decode-triads';
import { assessHarmony } from '../harmony/assess-harmony';
import { computeHarmonyCurves } from '../harmony/harmony-curves';
import { computeHarmonyLevel } from '../harmony/harmony-features';
import { type ChordModel, TRAINED_MODEL } from '../model/chord-model';
import { type ChordSegment, resolveQualities } from '../naming/qualities';

export interface ChordSuggestion {
  atMs: number;
  /** At sounding pitch and spelled for the key. */
  chord: string;
  /** From 0 to 1: how clearly harmony is heard. Below MIN_CHORD_CONFIDENCE the chord is a guess. */
  confidence: number;
}

export const MIN_CHORD_CONFIDENCE = 0.5;
/** A segment whose harmony level is below this share of the assessed one is speech or a solo. */
const MIN_SEGMENT_LEVEL_SHARE = 0.13;
const MIN_SEGMENT_LEVEL = 0.02;

/** Returns a confidence from 0 to 1 that is MIN_CHORD_CONFIDENCE where level equals threshold. */
function computeConfidence(level: number, threshold: number): number {
  return level / (level + threshold);
}

function mergeRepeatedChords(segments: readonly ChordSegment[]): ChordSegment[] {
  const mergedSegments: ChordSegment[] = [];
  for (const segment of segments) {
    const previous = mergedSegments.at(-1);
    if (previous?.symbol === segment.symbol) previous.endFrame = segment.endFrame;
    else mergedSegments.push({ ...segment });
  }
  return mergedSegments;
}

/** Returns the most likely chords with strictly ascending atMs, whatever their confidence. */
export function recognizeChords(
  features: ChordFeatures,
  model: ChordModel = TRAINED_MODEL,
): ChordSuggestion[] {
  const evidence = computeChordEvidence(features, model);
  const triads = decodeTriads(evidence, model.decoderSettings);
  const segments = mergeRepeatedChords(resolveQualities(triads, evidence, model.namingSettings));
  const curves = computeHarmonyCurves(features, evidence);
  const harmony = assessHarmony(curves, model.harmonyModel);
  const segmentThreshold = MIN_SEGMENT_LEVEL + MIN_SEGMENT_LEVEL_SHARE * harmony.level;
  const spelledSymbols = respellChords(segments.map((segment) => segment.symbol));

  return segments
    .map((segment, index) => {
      const startFrame = findFirstActiveFrame(
        segment,
        segments[index - 1],
        curves,
        segmentThreshold,
      );
      const segmentLevel = computeHarmonyLevel(curves, startFrame, segment.endFrame);
      return {
        atMs: snapToOnset(startFrame, features.onsets),
        chord: spelledSymbols[index] ?? segment.symbol,
        confidence: Math.min(
          harmony.probability,
          computeConfidence(segmentLevel, segmentThreshold),
        ),
      };
    })
    .filter(({ atMs }, index, suggestions) => atMs < (suggestions[index + 1]?.atMs ?? Infinity));
}
