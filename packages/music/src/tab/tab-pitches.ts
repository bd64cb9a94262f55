import { inferMidiNotes } from '../instruments/string-notes';
import type { Tuning } from '../instruments/tuning';
import { capitalizeNoteName } from '../pitch';
import { isNoteLabel } from './staff-row';
import type { Tab, TabStaff } from './tab-types';

const EXTENDED_GUITAR_STRING_NAMES = ['F#', 'B', 'E', 'A', 'D', 'G', 'B', 'E'];
const EXTENDED_BASS_STRING_NAMES = ['B', 'E', 'A', 'D', 'G'];

/** Returns the open MIDI note of each stringIndex: from tuning, the labels or the string count. */
function listOpenMidiNotes({ rowLabels }: TabStaff, tuning: Tuning | null): number[] {
  const stringCount = rowLabels.length;
  const labelNames = rowLabels.map(capitalizeNoteName);
  if (tuning?.openStringMidiNotes.length === stringCount) {
    // A staff tuned in fifths is indistinguishable from an inverted one, and is stored inverted.
    const isInverted =
      labelNames.join() === tuning.stringNames.join() &&
      labelNames.join() !== [...labelNames].reverse().join();
    return isInverted ? tuning.openStringMidiNotes : [...tuning.openStringMidiNotes].reverse();
  }
  const defaultNames = stringCount < 6 ? EXTENDED_BASS_STRING_NAMES : EXTENDED_GUITAR_STRING_NAMES;
  const stringNames = rowLabels.every(isNoteLabel)
    ? labelNames.reverse()
    : defaultNames.slice(-stringCount);
  const isBass = stringCount < 6 && /^[FG]/.test(stringNames[stringCount - 1] ?? '');
  return inferMidiNotes(stringNames, isBass ? 'bass' : 'guitar').reverse();
}

/** Returns the sounding MIDI notes of each event. Frets count from the capo. */
export function listEventMidiNotes(tab: Tab, tuning: Tuning | null, capoFret: number): number[][] {
  return tab.blocks.flatMap((block) => {
    if (block.type === 'text') return [];
    const openMidiNotes = block.kind === 'strings' ? listOpenMidiNotes(block, tuning) : [];
    return block.bars
      .flatMap((bar) => tab.events.slice(bar.firstEventIndex, bar.firstEventIndex + bar.eventCount))
      .map(({ notes }) =>
        notes.flatMap(({ stringIndex, fret }) => {
          const openMidiNote = openMidiNotes[stringIndex];
          return fret === null || openMidiNote === undefined ? [] : openMidiNote + capoFret + fret;
        }),
      );
  });
}
