import { isDrumStaff, parseDrumRow, repairDrumHits } from './drum-rows';
import { clearTruncatedLabel, restoreMissingLabel } from './missing-label';
import { splitMixedStaves } from './mixed-staves';
import { repairRowText } from './row-text';
import { joinSplitStaves } from './split-staves';
import { repairStringNumbers } from './string-numbers';
import { groupConsecutive } from '../../collections';
import { MAX_STRING_COUNT } from '../../instruments/string-notes';
import { findStaffGroups, groupAdjacentRows } from '../staff-groups';
import { parseStaffRow, type StaffRow } from '../staff-row';

/** Drum forms count only among drums, so that `Strum: x-x-` does not become a string. */
function parseRows(lines: readonly string[]): (StaffRow | null)[] {
  const drumRows = lines.map(parseDrumRow);
  const rows = lines.map(
    (line, lineIndex) => drumRows[lineIndex] ?? parseStaffRow(line, lineIndex),
  );
  for (const group of groupAdjacentRows(lines, rows)) {
    const groupDrumRows = group.filter(({ lineIndex }) => drumRows[lineIndex]);
    if (groupDrumRows.length === 0 || isDrumStaff(group)) continue;
    for (const { lineIndex } of groupDrumRows) {
      rows[lineIndex] = parseStaffRow(lines[lineIndex] ?? '', lineIndex);
    }
  }
  return rows;
}

/** Leaves the repaired rows as text where they make a group too large to be a staff. */
function excludeExcessRows(sourceLines: readonly string[], rows: StaffRow[]): StaffRow[][] {
  if (rows.length <= MAX_STRING_COUNT || findStaffGroups([rows]).length > 0) return [rows];
  const unrepairedRows = rows.filter(
    ({ lineIndex, label }) =>
      parseStaffRow(sourceLines[lineIndex] ?? '', lineIndex)?.label === label,
  );
  return groupConsecutive(
    unrepairedRows,
    (upper, lower) => lower.lineIndex === upper.lineIndex + 1,
  );
}

/**
 * Groups the adjacent rows of sourceLines, with irregular forms rewritten as clean ones. A repair
 * keeps each note's lineIndex and column, by which sync points are upgraded.
 */
export function groupRepairedRows(sourceLines: readonly string[]): StaffRow[][] {
  const lines = repairStringNumbers(sourceLines.map(repairRowText));
  return joinSplitStaves(lines, groupAdjacentRows(lines, parseRows(lines)))
    .flatMap(splitMixedStaves)
    .map(clearTruncatedLabel)
    .map(restoreMissingLabel)
    .map(repairDrumHits)
    .flatMap((rows) => excludeExcessRows(sourceLines, rows));
}
