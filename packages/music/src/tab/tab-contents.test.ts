import { describe, expect, it } from 'vitest';

import { createBlankStaff } from './blank-staff';
import { parseTab } from './parse-tab';
import { listTabChords } from './tab-chords';
import { listEventMidiNotes } from './tab-pitches';
import { parseTuning } from '../instruments/tuning';

const BASS_STAFF = 'G|-----2-|\nD|-------|\nA|---x---|\nE|-3---0-|';

describe('listEventMidiNotes', () => {
  it('adds the tuning and the capo to each fret and skips mutes', () => {
    expect(listEventMidiNotes(parseTab(BASS_STAFF), parseTuning('Drop D', 'bass'), 2)).toEqual([
      [31],
      [],
      [47, 28],
    ]);
  });

  it.each([null, parseTuning('Standard', 'guitar')])(
    'uses the labels when tuning does not fit %#',
    (tuning) => {
      expect(listEventMidiNotes(parseTab(BASS_STAFF), tuning, 0)).toEqual([[31], [], [45, 28]]);
    },
  );

  it('matches a staff in fifths to its tuning', () => {
    const tab = parseTab('E|-0---|\nA|-----|\nD|-----|\nG|---0-|');
    expect(listEventMidiNotes(tab, parseTuning('Mandolin', 'other'), 0)).toEqual([[76], [55]]);
  });
});

it('listTabChords lists the names over lyrics and staves in order', () => {
  const tab = parseTab(
    `Tuning: E A D G\n\nC     B♭\nA long day\n\n   G   Em\n${BASS_STAFF}\n\nOutro: G`,
  );
  expect(listTabChords(tab)).toEqual(['C', 'Bb', 'G', 'Em', 'G']);
});

it('listTabChords skips rehearsal marks and lyrics that spell chords', () => {
  expect(listTabChords(parseTab('[A]\nC   G\nDo do do\n[B]\nF'))).toEqual(['C', 'G', 'F']);
});

it.each([
  ['guitar', 'Drop D', 'E B G D A D'],
  ['guitar', 'Half-step down', 'eb Bb Gb Db Ab Eb'],
  ['guitar', 'my own', 'e B G D A E'],
  ['bass', 'BEADG', 'G D A E B'],
  ['drums', '', 'CC HH SD BD'],
])('createBlankStaff for %s in %j parses as two empty bars', (instrument, tuning, labels) => {
  expect(parseTab(createBlankStaff(instrument, tuning))).toMatchObject({
    blocks: [{ rowLabels: labels.split(' ') }],
    bars: [{ eventCount: 0 }, { eventCount: 0 }],
  });
});
