import { statSync } from 'node:fs';

import { CATEGORIES, INSTRUMENTS } from '@riffcue/contracts';
import { findActiveMarkIndex, parseChordSymbol } from '@riffcue/music';
import { expect, it } from 'vitest';

import { DEMO_PIECES } from '.';
import { arrangePiece } from '../arrangement';
import { getClipPath } from '../clip-path';

it('covers every instrument and category in at most 8 MB of clips', () => {
  expect(new Set(DEMO_PIECES.map(({ details }) => details.instrument))).toEqual(
    new Set(INSTRUMENTS),
  );
  expect(new Set(DEMO_PIECES.map(({ details }) => details.category))).toEqual(new Set(CATEGORIES));
  const sizeBytes = DEMO_PIECES.reduce((sum, piece) => sum + statSync(getClipPath(piece)).size, 0);
  expect(sizeBytes).toBeLessThanOrEqual(8_000_000);
});

it.each(DEMO_PIECES)('$name plays each marked chord and synced note at its time', (piece) => {
  const { notes, chordMarks, tabSyncPoints } = arrangePiece(piece);
  const onsetTimesMs = notes.map(({ atMs }) => atMs);
  expect(onsetTimesMs).toEqual(
    expect.arrayContaining([...chordMarks, ...tabSyncPoints].map(({ atMs }) => atMs)),
  );

  for (const [markIndex, { chord }] of chordMarks.entries()) {
    const { rootPitchClass, pitchClasses } = parseChordSymbol(chord)!;
    const playedPitchClasses = notes
      .filter(
        ({ midiNote, atMs }) => midiNote > 0 && findActiveMarkIndex(chordMarks, atMs) === markIndex,
      )
      .map(({ midiNote }) => (midiNote - (piece.details.capoFret ?? 0)) % 12);
    const chordTones = playedPitchClasses.filter((pitchClass) => pitchClasses.includes(pitchClass));
    expect(playedPitchClasses).toContain(rootPitchClass);
    expect(chordTones.length / playedPitchClasses.length).toBeGreaterThanOrEqual(0.7);
  }
});
