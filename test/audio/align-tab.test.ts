import { alignTab, analyzeAudio, type TabSyncPoint } from '@riffcue/audio-analysis';
import { describe, expect, it } from 'vitest';

import { renderNotes, type Voice } from '../../dev/demo/synthesis';
import { arrangeRiff } from '../support/audio/riffs';
import { arrangeDrums } from '../support/audio/songs';
import { concatenateAudio, renderSpeech } from '../support/audio/speech';
import { findMaxTimingErrorMs } from '../support/audio/timing-error';

const SAMPLE_RATE_HZ = 11_025;
const RIFF = [[45], [48], [50], [50], [52, 57], [55], [52], [50], [48], [43], [45], [45, 52, 57]];
const OTHER_RIFF = [[59], [61], [63], [66], [63], [68], [66], [61], [59], [54]];
const RIFF_INDEXES = [...RIFF.keys()];

function transposeEvents(events: number[][], semitones: number) {
  return events.map((midiNotes) => midiNotes.map((midiNote) => midiNote + semitones));
}

function renderRiff(...parameters: Parameters<typeof arrangeRiff>) {
  const riff = arrangeRiff(...parameters);
  return { ...riff, samples: renderNotes(riff.notes, riff.durationMs, SAMPLE_RATE_HZ) };
}

function expectAlignment(points: TabSyncPoint[], eventIndexes: number[], timesMs: number[]) {
  expect(points.map((point) => point.eventIndex)).toEqual(eventIndexes);
  expect(findMaxTimingErrorMs(points, timesMs)).toBeLessThan(40);
}

describe('alignTab', () => {
  it.each<[Voice, number, number]>([
    ['acousticGuitar', 0, 0],
    ['acousticGuitar', 12, 40],
    ['electricGuitar', 0, -40],
    ['bass', -12, 0],
    ['ukulele', 19, 0],
  ])(
    'times each event on %s, %i semitones up and %i cents off',
    (voice, semitones, detuneCents) => {
      const events = transposeEvents(RIFF, semitones);
      const { samples, eventTimesMs } = renderRiff(events, { voice, detuneCents });
      expectAlignment(alignTab(samples, SAMPLE_RATE_HZ, events), RIFF_INDEXES, eventTimesMs);
    },
  );

  it('times both events when two that are written apart share an onset', () => {
    const { samples, eventTimesMs } = renderRiff(RIFF);
    const points = alignTab(samples, SAMPLE_RATE_HZ, RIFF.toSpliced(4, 1, [52], [57]));
    expect(
      findMaxTimingErrorMs(points, eventTimesMs.toSpliced(4, 0, eventTimesMs[4]!)),
    ).toBeLessThan(70);
  });

  it('times a run of ten notes a second', () => {
    const { samples, eventTimesMs } = renderRiff(OTHER_RIFF, { rhythmMs: [100] });
    expectAlignment(
      alignTab(samples, SAMPLE_RATE_HZ, OTHER_RIFF),
      [...OTHER_RIFF.keys()],
      eventTimesMs,
    );
  });

  it.each([
    ['a riff played twice', [...RIFF_INDEXES, ...RIFF_INDEXES]],
    ['a false start', [...RIFF_INDEXES.slice(0, 7), ...RIFF_INDEXES]],
    ['the second half alone', RIFF_INDEXES.slice(5)],
    ['a performance that omits an event', RIFF_INDEXES.toSpliced(5, 1)],
  ])('follows %s', (_name, eventIndexes) => {
    const { samples, eventTimesMs } = renderRiff(eventIndexes.map((index) => RIFF[index]!));
    expectAlignment(alignTab(samples, SAMPLE_RATE_HZ, RIFF), eventIndexes, eventTimesMs);
  });

  it('skips speech before the riff, and inserts a null point for speech between two passes', () => {
    const speechMs = 5000;
    const speech = renderSpeech(speechMs, SAMPLE_RATE_HZ);
    const { samples, eventTimesMs, durationMs } = renderRiff(RIFF);

    const points = alignTab(
      concatenateAudio(speech, samples, speech, samples),
      SAMPLE_RATE_HZ,
      RIFF,
    );

    const [pause] = points.splice(RIFF.length, 1);
    expect(pause?.eventIndex).toBeNull();
    expect(pause?.atMs).toBeLessThan(speechMs + durationMs + 1000);
    const expectedTimesMs = [speechMs, 2 * speechMs + durationMs].flatMap((offsetMs) =>
      eventTimesMs.map((atMs) => offsetMs + atMs),
    );
    expectAlignment(points, [...RIFF_INDEXES, ...RIFF_INDEXES], expectedTimesMs);
  });

  it('keeps the correct events in place around two wrong notes and a mute', () => {
    const { samples, eventTimesMs } = renderRiff(RIFF);
    const points = alignTab(samples, SAMPLE_RATE_HZ, RIFF.with(1, [49]).with(5, []).with(8, [46]));
    expect(points.length).toBeGreaterThanOrEqual(RIFF.length - 2);
    const expectedTimesMs = points.map((point) => eventTimesMs[point.eventIndex!]!);
    expect(findMaxTimingErrorMs(points, expectedTimesMs)).toBeLessThan(40);
  });

  it('leaves playing that the tab does not hold without points', () => {
    const { samples, eventTimesMs } = renderRiff([...OTHER_RIFF, ...RIFF]);
    expectAlignment(
      alignTab(samples, SAMPLE_RATE_HZ, RIFF),
      RIFF_INDEXES,
      eventTimesMs.slice(OTHER_RIFF.length),
    );
  });

  it.each<[string, () => Float32Array]>([
    ['another riff', () => renderRiff([...OTHER_RIFF, ...OTHER_RIFF]).samples],
    ['the riff with a capo on fret 1', () => renderRiff(transposeEvents(RIFF, 1)).samples],
    ['the riff with a capo on fret 2', () => renderRiff(transposeEvents(RIFF, 2)).samples],
    ['drums', () => renderNotes(arrangeDrums(4, 2000), 8000, SAMPLE_RATE_HZ)],
    ['speech', () => renderSpeech(15_000, SAMPLE_RATE_HZ)],
    ['silence', () => new Float32Array(5 * SAMPLE_RATE_HZ)],
  ])('returns no points for %s', (_name, renderSamples) => {
    expect(alignTab(renderSamples(), SAMPLE_RATE_HZ, RIFF)).toEqual([]);
  });

  it.each([2, 5, 7])('returns no points for strummed chords with a capo on fret %i', (capoFret) => {
    const chords = [
      [43, 47, 50, 55, 59, 67],
      [48, 52, 55, 60, 64],
      [50, 57, 62, 66],
    ];
    const strums = chords.flatMap((chord) => [chord, chord, chord, chord]);
    expect(
      alignTab(renderRiff(transposeEvents(strums, capoFret)).samples, SAMPLE_RATE_HZ, strums),
    ).toEqual([]);
  });

  it('returns no points when no event has a pitch', () => {
    expect(alignTab(renderRiff(RIFF).samples, SAMPLE_RATE_HZ, [[], [], []])).toEqual([]);
  });
});

describe('analyzeAudio', () => {
  it('reports one onset for each attack, the one at 0 ms included', () => {
    const { samples, eventTimesMs } = renderRiff(RIFF, { startMs: 0 });
    const { onsetTimesMs } = analyzeAudio({ samples, sampleRateHz: SAMPLE_RATE_HZ });
    expect(findMaxTimingErrorMs(onsetTimesMs, eventTimesMs)).toBeLessThan(25);
  });
});
