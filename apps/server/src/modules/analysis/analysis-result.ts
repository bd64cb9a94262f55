import { ANALYSIS_SAMPLE_RATE_HZ } from '@riffcue/audio-analysis';
import {
  type AnalysisResult,
  type CreateAnalysisInput,
  MAX_CHORD_MARK_COUNT,
} from '@riffcue/contracts';
import {
  getSoundingOffset,
  listEventMidiNotes,
  parseTab,
  parseTuning,
  transposeChords,
} from '@riffcue/music';

import { analyzeInChildProcess } from './analysis-process';
import { computeWaveformPeaks } from '../media';

const WAVEFORM_PEAKS_PER_SECOND = 20;

/** Analyses samples at ANALYSIS_SAMPLE_RATE_HZ for the request's tuning and capo. */
export async function computeAnalysisResult(
  samples: Float32Array,
  request: CreateAnalysisInput,
  signal: AbortSignal,
): Promise<AnalysisResult> {
  const tuning = parseTuning(request.tuning, request.instrument);
  const eventMidiNotes =
    request.kind === 'tab'
      ? listEventMidiNotes(parseTab(request.tabText), tuning, request.capoFret)
      : undefined;
  const { onsetTimesMs, confidentChords, tabSyncPoints } = await analyzeInChildProcess(
    { samples, sampleRateHz: ANALYSIS_SAMPLE_RATE_HZ, eventMidiNotes },
    signal,
  );

  const writtenChords = transposeChords(
    confidentChords.map(({ chord }) => chord),
    -getSoundingOffset(tuning, request.capoFret),
  );
  const durationSeconds = samples.length / ANALYSIS_SAMPLE_RATE_HZ;
  return {
    waveformPeaks: computeWaveformPeaks(
      samples,
      Math.round(durationSeconds * WAVEFORM_PEAKS_PER_SECOND),
    ),
    onsetTimesMs,
    chordMarks: confidentChords
      .slice(0, MAX_CHORD_MARK_COUNT)
      .map(({ atMs, chord }, index) => ({ atMs, chord: writtenChords[index] ?? chord })),
    tabSyncPoints,
  };
}
