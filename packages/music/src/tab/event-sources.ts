import type { NumberingVersion } from './numbering-version';
import type { StaffGroup } from './staff-groups';
import type { StaffRow } from './staff-row';
import { readStaves, type Staff } from './staves';

/** The characters that createStaffGrid neither adds nor removes. */
const SYMBOL_PATTERN = /[^ :|–—-]/g;

/** Where a note is written, with its bend and release. */
export interface NoteSource {
  lineIndex: number;
  column: number;
  /** Inclusive. */
  lastColumn: number;
}

export interface EventSource {
  notes: NoteSource[];
  staff: StaffGroup;
}

function listSymbolOffsets(text: string): number[] {
  return [...text.matchAll(SYMBOL_PATTERN)].map(({ index }) => index);
}

/** Returns a sparse array with the source column of each symbol, indexed by grid column. */
function mapGridColumns({ indent, label, body }: StaffRow, gridRow: string): number[] {
  const bodyOffsets = listSymbolOffsets(body);
  const sourceColumns: number[] = [];
  listSymbolOffsets(gridRow).forEach((gridColumn, symbolIndex) => {
    sourceColumns[gridColumn] = indent + label.length + (bodyOffsets[symbolIndex] ?? 0);
  });
  return sourceColumns;
}

function listStaffSources(staff: Staff): EventSource[] {
  const columnsByRow = staff.group.rows.map((row, index) =>
    mapGridColumns(row, staff.grid.rows[index] ?? ''),
  );
  const sourceByNote = new Map(
    staff.notes.map(({ note, column, endColumn }) => {
      const columns = columnsByRow[note.stringIndex]?.slice(column, endColumn).flat() ?? [];
      const lineIndex = staff.group.rows[note.stringIndex]?.lineIndex ?? 0;
      return [note, { lineIndex, column: Math.min(...columns), lastColumn: Math.max(...columns) }];
    }),
  );
  return staff.noteGroupsByBar.flat().map(({ notes }) => ({
    staff: staff.group,
    notes: notes.flatMap((note) => sourceByNote.get(note) ?? []),
  }));
}

/** Returns where in lines each event of version is written, in eventIndex order. */
export function listEventSources(
  lines: readonly string[],
  version: NumberingVersion,
  shouldRepairRows?: boolean,
): EventSource[] {
  return readStaves(lines, version, shouldRepairRows).flatMap(listStaffSources);
}
