import { respellChords } from '@riffcue/music';

import { findSoundingStartFrame, snapToOnset } from './chord-starts';
import { computeChromaFrames } from './chroma';
import { decodeTriads } from './decode-triads';
import { type ChordSegment, resolveQualities } from './qualities';
import { computeTriadEvidence } from './triad-evidence';
import type { AudioFeatures } from '../features/extract-features';
import { type ChordModel, TRAINED_MODEL } from '../model/chord-model';
import { detectPitchClasses } from '../notes/detect-pitch-classes';
import { computeHarmonyLevel, measurePolyphony } from '../notes/polyphony';

export interface ChordSuggestion {
  atMs: number;
  /** At sounding pitch and spelled for the key. */
  chord: string;
  /** From 0 to 1: how clearly harmony is heard. Below MIN_CHORD_CONFIDENCE the chord is a guess. */
  confidence: number;
}

export const MIN_CHORD_CONFIDENCE = 0.5;
/** Within audio that has harmony, a thinly voiced chord needs only a third of the threshold. */
const SEGMENT_LEVEL_GAIN = 3;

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
  features: AudioFeatures,
  model: ChordModel = TRAINED_MODEL,
): ChordSuggestion[] {
  const pitchClassFrames = detectPitchClasses(features, model.noteNetwork);
  const polyphony = measurePolyphony(pitchClassFrames);
  const evidence = computeTriadEvidence(
    computeChromaFrames(features.pitchSpectra),
    model.triadNetwork,
  );
  const segments = mergeRepeatedChords(
    decodeTriads(evidence, features.onsets, model.decoderSettings).flatMap((triad) =>
      resolveQualities(triad, pitchClassFrames),
    ),
  );
  const overallLevel = computeHarmonyLevel(polyphony);
  const spelledSymbols = respellChords(segments.map((segment) => segment.symbol));

  return segments
    .map((segment, index) => {
      const startFrame = findSoundingStartFrame(segment, polyphony);
      const segmentLevel = computeHarmonyLevel(polyphony, startFrame, segment.endFrame);
      const harmonyLevel = Math.min(overallLevel, SEGMENT_LEVEL_GAIN * segmentLevel);
      return {
        atMs: snapToOnset(startFrame, features.onsets),
        chord: spelledSymbols[index] ?? segment.symbol,
        confidence: harmonyLevel / (harmonyLevel + model.harmonyThreshold),
      };
    })
    .filter(({ atMs }, index, suggestions) => atMs < (suggestions[index + 1]?.atMs ?? Infinity));
}
