import { extractInlineMarks } from './inline-marks';
import { removeMarkingRows } from './marking-rows';
import type { NumberingVersion } from './numbering-version';
import { groupRepairedRows } from './repair/repaired-rows';
import { type PositionedNote, readDrumNotes, readStringNotes } from './row-notes';
import { findGridBars, type GridBar, groupSimultaneousNotes, type NoteGroup } from './staff-bars';
import { createStaffGrid, type StaffGrid } from './staff-grid';
import { findStaffGroups, groupAdjacentRows, type StaffGroup } from './staff-groups';
import { parseStaffRow } from './staff-row';

/** A staff in the columns of its own grid, which has one row for each of group.rows. */
export interface Staff {
  group: StaffGroup;
  grid: StaffGrid;
  notes: PositionedNote[];
  bars: GridBar[];
  noteGroupsByBar: NoteGroup[][];
  comments: string[];
}

/** Marking rows are aligned with the others, since the alignment determines the event indexes. */
function selectNoteRows(gridRows: string[], writtenGroup: StaffGroup, group: StaffGroup): string[] {
  return group.rows.length === gridRows.length
    ? gridRows
    : group.rows.map((row) => gridRows[writtenGroup.rows.indexOf(row)] ?? '');
}

function readStaff(writtenGroup: StaffGroup, version: NumberingVersion): Staff {
  const group = removeMarkingRows(writtenGroup);
  const isDrums = group.kind === 'drums';
  const { rows: gridRows, sourceColumn } = createStaffGrid(writtenGroup.rows);
  const gridBars = findGridBars(gridRows, isDrums);
  const { rows, bars, timestamps } =
    version === 1
      ? { rows: gridRows, bars: gridBars, timestamps: [] }
      : extractInlineMarks(gridRows, gridBars);
  const noteRows = selectNoteRows(rows, writtenGroup, group);
  const notes = isDrums ? readDrumNotes(noteRows) : readStringNotes(noteRows, version);
  const noteGroups = groupSimultaneousNotes(notes);
  return {
    group,
    grid: { rows: selectNoteRows(gridRows, writtenGroup, group), sourceColumn },
    notes,
    bars,
    noteGroupsByBar: bars.map(({ startColumn, endColumn }) =>
      noteGroups.filter(({ column }) => column >= startColumn && column < endColumn),
    ),
    comments: group.rows
      .map((row) => row.comment)
      .filter(Boolean)
      .concat(timestamps),
  };
}

/** Reads the staves among lines, in written order. Each note group of a bar is one event. */
export function readStaves(
  lines: readonly string[],
  version: NumberingVersion,
  shouldRepairRows: boolean = version > 1,
): Staff[] {
  const rowGroups = shouldRepairRows
    ? groupRepairedRows(lines)
    : groupAdjacentRows(lines, lines.map(parseStaffRow));
  return findStaffGroups(rowGroups)
    .map((group) => readStaff(group, version))
    .filter(({ bars }) => bars.length > 0);
}
