import type { ChordMark, TabSyncPoint } from '@riffcue/contracts';
import { parseTab } from '@riffcue/music';

import type { DemoPiece } from '../pieces';
import {
  convertBeatsToMs,
  getChordBeats,
  getStartBeat,
  listPassNotes,
  type PerformedNote,
} from './parts';

export interface Arrangement {
  durationMs: number;
  notes: PerformedNote[];
  chordMarks: ChordMark[];
  tabText: string | null;
  tabSyncPoints: TabSyncPoint[];
}

/** A whole number of frames at 30 fps, so that the audio and video tracks end together. */
const DURATION_STEP_MS = 100;

export function arrangePiece(piece: DemoPiece): Arrangement {
  const { beatCount, passCount = 1, chords = [], tab } = piece;
  const passDurationMs = convertBeatsToMs(piece, beatCount);

  function repeatPasses<Item extends { atMs: number }>(items: Item[]): Item[] {
    return Array.from({ length: passCount }, (_, passIndex) =>
      items.map((item) => ({ ...item, atMs: item.atMs + passIndex * passDurationMs })),
    ).flat();
  }

  return {
    durationMs: Math.ceil((passCount * passDurationMs) / DURATION_STEP_MS) * DURATION_STEP_MS,
    notes: repeatPasses(listPassNotes(piece)),
    chordMarks: repeatPasses(
      chords.map((chord, index) => ({
        chord,
        atMs: convertBeatsToMs(piece, index * getChordBeats(piece)),
      })),
    ),
    tabText: tab?.text ?? null,
    tabSyncPoints: tab
      ? repeatPasses(
          parseTab(tab.text).events.map((_, eventIndex) => ({
            eventIndex,
            atMs: convertBeatsToMs(piece, getStartBeat(tab.eventBeats, eventIndex)),
          })),
        )
      : [],
  };
}
