import { extractInlineMarks } from './inline-marks';
import { removeMarkingRows } from './marking-rows';
import type { NumberingVersion } from './numbering-version';
import { groupRepairedRows } from './repair/repaired-rows';
import { type PositionedNote, readDrumNotes, readStringNotes } from './row-notes';
import { findGridBars, type GridBar, groupSimultaneousNotes, type NoteGroup } from './staff-bars';
import { createStaffGrid, type StaffGrid } from './staff-grid';
import { findStaffGroups, groupAdjacentRows, type StaffGroup } from './staff-groups';
import { parseStaffRow } from './staff-row';

/** A staff in the columns of its own grid, which has one row for each of rows. */
export interface Staff extends StaffGroup {
  grid: StaffGrid;
  notes: PositionedNote[];
  bars: (GridBar & { noteGroups: NoteGroup[] })[];
  comments: string[];
}

function readStaff(group: StaffGroup, version: NumberingVersion): Staff {
  const trimmedGroup = removeMarkingRows(group);
  const isDrums = group.kind === 'drums';
  const selectNoteRows = (gridRows: readonly string[]): string[] =>
    trimmedGroup.rows.map((row) => gridRows[group.rows.indexOf(row)] ?? '');
  // Marking rows stay in the grid, since its alignment determines the event indexes.
  const grid = createStaffGrid(group.rows);
  const gridBars = findGridBars(grid.rows, isDrums);
  const { rows, bars, timestamps } =
    version === 1
      ? { rows: grid.rows, bars: gridBars, timestamps: [] }
      : extractInlineMarks(grid.rows, gridBars);
  const noteRows = selectNoteRows(rows);
  const notes = isDrums ? readDrumNotes(noteRows) : readStringNotes(noteRows, version);
  const noteGroups = groupSimultaneousNotes(notes);
  return {
    ...trimmedGroup,
    grid: { ...grid, rows: selectNoteRows(grid.rows) },
    notes,
    bars: bars.map((bar) => ({
      ...bar,
      noteGroups: noteGroups.filter(
        ({ column }) => column >= bar.startColumn && column < bar.endColumn,
      ),
    })),
    comments: [...trimmedGroup.rows.map((row) => row.comment).filter(Boolean), ...timestamps],
  };
}

/** Reads the staves among lines, in written order. Each note group of a bar is one event. */
export function readStaves(lines: readonly string[], version: NumberingVersion): Staff[] {
  const rowGroups =
    version === 1 ? groupAdjacentRows(lines, lines.map(parseStaffRow)) : groupRepairedRows(lines);
  return findStaffGroups(rowGroups)
    .map((group) => readStaff(group, version))
    .filter(({ bars }) => bars.length > 0);
}
