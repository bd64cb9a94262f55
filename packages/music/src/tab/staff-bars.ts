import type { PositionedNote } from './row-notes';
import type { TabBar, TabNote } from './tab-types';

/** A bar in the columns of its staff's grid. */
export type GridBar = Omit<TabBar, 'firstEventIndex' | 'eventCount'>;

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

/** Groups notes by column. A one-digit fret under either digit of a two-digit fret joins it. */
export function groupSimultaneousNotes(
  positionedNotes: readonly PositionedNote[],
): { column: number; notes: TabNote[] }[] {
  const groups: { column: number; notes: TabNote[] }[] = [];
  for (const { column, note } of [...positionedNotes].sort(
    (left, right) => left.column - right.column,
  )) {
    const group = groups[groups.length - 1];
    const isRightAligned =
      group?.column === column - 1 &&
      note.text.length === 1 &&
      group.notes.some(({ text }) => text.length === 2) &&
      group.notes.every(({ stringIndex }) => stringIndex !== note.stringIndex);
    if (group && (group.column === column || isRightAligned)) group.notes.push(note);
    else groups.push({ column, notes: [note] });
  }
  for (const { notes } of groups) notes.sort((left, right) => left.stringIndex - right.stringIndex);
  return groups;
}
