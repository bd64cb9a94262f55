import { respellChords } from '@riffcue/music';

import { findSoundingStartFrame, snapToOnset } from './chord-starts';
import { computeChromaFrames } from './chroma';
import { decodeTriads } from './decode-triads';
import { type ChordSegment, resolveQualities } from './qualities';
import { computeTriadEvidence } from './triad-evidence';
import type { AudioFeatures } from '../features/extract-features';
import { type ChordModel, TRAINED_MODEL } from '../model/chord-model';
import { detectNotes } from '../notes/detect-notes';
import {
  computeAccompanimentLevel,
  computeHarmonyLevel,
  measurePolyphony,
} from '../notes/polyphony';

export interface ChordSuggestion {
  atMs: number;
  /** At sounding pitch and spelled for the key. */
  chord: string;
  /** From 0 to 1: how clearly harmony is heard. Below MIN_CHORD_CONFIDENCE the chord is a guess. */
  confidence: number;
}

export const MIN_CHORD_CONFIDENCE = 0.5;
/** A segment whose harmony level is below this share of the whole audio's is speech or a solo. */
const MIN_SEGMENT_LEVEL_SHARE = 0.13;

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
  features: AudioFeatures,
  model: ChordModel = TRAINED_MODEL,
): ChordSuggestion[] {
  const { pitchClassFrames, bassShare } = detectNotes(features, model.noteNetwork);
  const polyphony = measurePolyphony(pitchClassFrames, model.harmonySettings);
  const evidence = computeTriadEvidence(
    computeChromaFrames(features.pitchSpectra),
    model.triadNetwork,
  );
  const triads = decodeTriads(evidence, features, model.decoderSettings);
  const segments = mergeRepeatedChords(
    resolveQualities(triads, pitchClassFrames, model.namingSettings),
  );
  const accompanimentLevel = computeAccompanimentLevel(polyphony, bassShare, model.harmonySettings);
  const segmentThreshold =
    MIN_SEGMENT_LEVEL_SHARE * (computeHarmonyLevel(polyphony) + model.harmonyThreshold);
  const spelledSymbols = respellChords(segments.map((segment) => segment.symbol));

  return segments
    .map((segment, index) => {
      const previousLevel = computeHarmonyLevel(
        polyphony,
        segments[index - 1]?.startFrame,
        segment.startFrame,
      );
      const startFrame = findSoundingStartFrame(
        segment,
        polyphony,
        previousLevel >= segmentThreshold,
      );
      const segmentLevel = computeHarmonyLevel(polyphony, startFrame, segment.endFrame);
      return {
        atMs: snapToOnset(startFrame, features.onsets),
        chord: spelledSymbols[index] ?? segment.symbol,
        confidence: Math.min(
          computeConfidence(accompanimentLevel, model.harmonyThreshold),
          computeConfidence(segmentLevel, segmentThreshold),
        ),
      };
    })
    .filter(({ atMs }, index, suggestions) => atMs < (suggestions[index + 1]?.atMs ?? Infinity));
}
