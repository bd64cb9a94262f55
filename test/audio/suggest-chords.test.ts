import { selectConfidentChords, suggestChords } from '@riffcue/audio-analysis';
import { describe, expect, it } from 'vitest';

import { createLowPassFilter, renderNotes, type Voice } from '../../dev/demo/synthesis';
import { createRandom } from '../support/audio/random';
import { arrangeRiff } from '../support/audio/riffs';
import { arrangeDrums, type Arrangement, arrangeSong, type Song } from '../support/audio/songs';
import { concatenateAudio, renderSpeech } from '../support/audio/speech';
import { findMaxTimingErrorMs } from '../support/audio/timing-error';

const SAMPLE_RATE_HZ = 11_025;
const SOLO_INTERVALS = [0, 3, 5, 7, 10, 7, 5, 3, 12, 10, 7, 10, 5, 3, 0, 3, 7, 5, 3, 0];

function renderSong(
  { notes, durationMs }: Pick<Song, 'notes' | 'durationMs'>,
  sampleRateHz = SAMPLE_RATE_HZ,
) {
  return renderNotes(notes, durationMs, sampleRateHz);
}

function renderSolo(voice: Voice, rootMidiNote: number, rhythmMs?: number[]) {
  const events = SOLO_INTERVALS.map((interval) => [rootMidiNote + interval]);
  return renderSong(arrangeRiff(events, { voice, rhythmMs }));
}

function renderSoloWithDoubleStops() {
  const singleNotes = SOLO_INTERVALS.map((interval) => [57 + interval]);
  const doubleStops = singleNotes.slice(0, 8).map(([midiNote]) => [midiNote, midiNote + 5]);
  const events = [...singleNotes, ...doubleStops, ...singleNotes];
  return renderSong(arrangeRiff(events, { voice: 'acousticGuitar' }));
}

function renderNoise(cutoffHz: number) {
  const random = createRandom(1);
  return new Float32Array(5 * SAMPLE_RATE_HZ)
    .map(() => random(-0.1, 0.1))
    .map(createLowPassFilter(cutoffHz, SAMPLE_RATE_HZ))
    .map(createLowPassFilter(cutoffHz, SAMPLE_RATE_HZ));
}

function renderHum() {
  return renderNoise(2000).map((noise, index) => {
    const phase = (2 * Math.PI * 50 * index) / SAMPLE_RATE_HZ;
    return [1, 2, 3, 5].reduce(
      (sum, harmonic) => sum + (0.2 * Math.sin(harmonic * phase)) / harmonic,
      noise,
    );
  });
}

function listConfidentChords(samples: Float32Array, sampleRateHz = SAMPLE_RATE_HZ) {
  return selectConfidentChords(suggestChords(samples, sampleRateHz));
}

function expectSongChords(
  suggestions: ReturnType<typeof suggestChords>,
  { spans }: Song,
  { offsetMs = 0, toleranceMs = 50 } = {},
) {
  expect(suggestions.map(({ chord }) => chord)).toEqual(spans.map(({ chord }) => chord));
  const strumTimesMs = spans.map(({ startMs }) => offsetMs + startMs);
  expect(findMaxTimingErrorMs(suggestions, strumTimesMs)).toBeLessThan(toleranceMs);
}

describe('suggestChords', () => {
  it.each<[Arrangement, string]>([
    ['strummed', 'G D Em C'],
    ['piano', 'Am Dm E Am'],
    ['band', 'D Bm G A'],
    ['strummed', 'Dm7 G7 C C7'],
    ['piano', 'Fmaj7 Em7 A7 Dm'],
    ['strummed', 'Dsus4 D Asus2 A'],
    ['strummed', 'E5 G5 A5 C5'],
    ['overdriven', 'E5 G5 A5 C5'],
    ['overdriven', 'E A C#m B'],
  ])('names each chord on its strum: %s %s', (arrangement, progression) => {
    const song = arrangeSong(progression.split(' '), arrangement);
    expectSongChords(listConfidentChords(renderSong(song)), song);
  });

  it('starts each fingerpicked chord within one note of its bar line', () => {
    const song = arrangeSong(['C', 'Am', 'F', 'Gsus4'], 'fingerpicked');
    expectSongChords(listConfidentChords(renderSong(song)), song, { toleranceMs: 280 });
  });

  it.each(['Db Bbm Gb Ab', 'B G#m C#m F#'])('spells %s for its key', (progression) => {
    const song = arrangeSong(progression.split(' '), 'strummed');
    expectSongChords(listConfidentChords(renderSong(song)), song);
  });

  it.each([-40, 40])('follows an instrument that is %i cents off', (detuneCents) => {
    const song = arrangeSong(['A', 'F#m', 'D', 'E7'], 'strummed', { detuneCents });
    expectSongChords(listConfidentChords(renderSong(song)), song);
  });

  it('follows a change every 900 ms, and chords outside the key', () => {
    const song = arrangeSong('C E Am F Fm C D G'.split(' '), 'strummed', { barMs: 900 });
    expect(listConfidentChords(renderSong(song)).map(({ chord }) => chord)).toEqual(
      song.spans.map(({ chord }) => chord),
    );
  });

  it('follows bars of uneven length', () => {
    const song = arrangeSong('G Em C D Bm Am'.split(' '), 'strummed', { barVariation: 0.4 });
    expectSongChords(listConfidentChords(renderSong(song)), song);
  });

  it('finds the bar lines again after a pause', () => {
    const song = arrangeSong(['C', 'Am', 'F', 'G'], 'strummed');
    const samples = renderSong(song);
    const suggestions = listConfidentChords(concatenateAudio(samples, samples));
    expectSongChords(suggestions.slice(0, song.spans.length), song);
    expectSongChords(suggestions.slice(song.spans.length), song, { offsetMs: song.durationMs });
  });

  it('names power chords that are picked one note at a time', () => {
    const song = arrangeSong(['B5', 'D5', 'A5', 'F#5'], 'fingerpicked');
    expectSongChords(listConfidentChords(renderSong(song)), song);
  });

  it.each([8000, 44_100, 48_000])('accepts quiet audio at sampleRateHz %i', (sampleRateHz) => {
    const song = arrangeSong(['Em', 'C'], 'strummed');
    const samples = renderSong(song, sampleRateHz).map((sample) => sample / 100);
    expectSongChords(listConfidentChords(samples, sampleRateHz), song);
  });

  it.each([3000, 8000, 40_000])('starts at the first strum after %i ms of speech', (offsetMs) => {
    const song = arrangeSong(['C', 'G', 'Am'], 'strummed');
    const samples = concatenateAudio(renderSpeech(offsetMs, SAMPLE_RATE_HZ), renderSong(song));
    expectSongChords(listConfidentChords(samples), song, { offsetMs });
  });

  it.each<[string, () => Float32Array]>([
    ['a guitar solo', () => renderSolo('acousticGuitar', 57)],
    ['a solo with a bar of double stops', renderSoloWithDoubleStops],
    ['an overdriven solo', () => renderSolo('electricGuitar', 64)],
    ['a slow piano melody', () => renderSolo('piano', 60, [900, 450])],
    ['a bass line', () => renderSolo('bass', 33)],
    ['a sung melody', () => renderSolo('vocal', 57)],
    ['drums', () => renderSong({ notes: arrangeDrums(4, 2000), durationMs: 8000 })],
    ['speech', () => renderSpeech(8000, SAMPLE_RATE_HZ)],
    ['silence', () => new Float32Array(5 * SAMPLE_RATE_HZ)],
    ['white noise', () => renderNoise(Infinity)],
    ['the rumble of a room', () => renderNoise(200)],
    ['mains hum', renderHum],
  ])('is confident of no chord in %s', (_name, renderSamples) => {
    expect(listConfidentChords(renderSamples())).toEqual([]);
  });
});
