import type { PositionedNote } from './row-notes';
import type { TabBar, TabNote } from './tab-types';

/** A bar in the columns of its staff's grid. */
export type GridBar = Omit<TabBar, 'firstEventIndex' | 'eventCount'>;

/** The notes that start together, at a column of their staff's grid. */
export interface NoteGroup {
  column: number;
  notes: TabNote[];
}

function readColumn(rows: readonly string[], column: number): string {
  return rows.reduce((characters, row) => characters + row.charAt(column), '');
}

/** Returns one character for each column: `|` for a bar line, a space for a gap, or else `-`. */
function classifyColumns(rows: readonly string[]): string {
  let classes = '';
  for (let column = 0; column < (rows[0]?.length ?? 0); column += 1) {
    let barCount = 0;
    let spaceCount = 0;
    for (const row of rows) {
      const character = row[column];
      if (character === '|') barCount += 1;
      else if (character === ' ') spaceCount += 1;
    }
    if (barCount * 2 > rows.length) classes += '|';
    else classes += spaceCount === rows.length ? ' ' : '-';
  }
  return classes;
}

export function findGridBars(rows: readonly string[], isDrums: boolean): GridBar[] {
  const repeatDotPattern = isDrums ? /[*:]/ : /[*:o•]/;
  const columnClasses = classifyColumns(rows);
  const barPattern = /-(?:[ -]*-)?/g;
  const bars: GridBar[] = [];
  for (let match = barPattern.exec(columnClasses); match; match = barPattern.exec(columnClasses)) {
    const { 0: span, index } = match;
    const endColumn = index + span.length;
    // The dash between two double bars, as in `||-||`, is not a bar.
    if (span.length === 1 && !/\w/.test(readColumn(rows, index))) continue;
    // A digit that replaces part of a closing double bar is a repeat count.
    const repeatDigit = /\d/.exec(readColumn(rows, endColumn))?.[0];
    bars.push({
      startColumn: index,
      endColumn,
      hasRepeatStart: repeatDotPattern.test(readColumn(rows, index)),
      hasRepeatEnd:
        repeatDigit !== undefined || repeatDotPattern.test(readColumn(rows, endColumn - 1)),
      repeatCount: repeatDigit === undefined ? null : Number(repeatDigit),
    });
  }
  return bars;
}

/** True for a one-digit fret under the second digit of one of previousNotes. */
function isRightAligned(note: TabNote | undefined, previousNotes: readonly TabNote[]): boolean {
  return (
    note?.text.length === 1 &&
    previousNotes.some(({ text }) => text.length === 2) &&
    previousNotes.every(({ stringIndex }) => stringIndex !== note.stringIndex)
  );
}

/**
 * Groups positionedNotes, which are in string order, by column. A one-digit fret under either digit
 * of a two-digit fret joins it.
 */
export function groupSimultaneousNotes(positionedNotes: readonly PositionedNote[]): NoteGroup[] {
  const notesByColumn: TabNote[][] = [];
  for (const { column, note } of positionedNotes) (notesByColumn[column] ??= []).push(note);

  const groups: NoteGroup[] = [];
  notesByColumn.forEach((notes, column) => {
    const previousGroup = groups[groups.length - 1];
    while (previousGroup?.column === column - 1 && isRightAligned(notes[0], previousGroup.notes)) {
      previousGroup.notes.push(...notes.splice(0, 1));
      previousGroup.notes.sort((left, right) => left.stringIndex - right.stringIndex);
    }
    if (notes.length > 0) groups.push({ column, notes });
  });
  return groups;
}
