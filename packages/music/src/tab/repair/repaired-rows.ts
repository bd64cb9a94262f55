import { isDrumStaff, parseDrumRow, repairDrumHits } from './drum-rows';
import { restoreMissingLabel } from './missing-label';
import { repairRowText } from './row-text';
import { joinSplitStaves } from './split-staves';
import { repairStringNumbers } from './string-numbers';
import { groupAdjacentRows } from '../staff-groups';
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

/**
 * Groups the adjacent rows of sourceLines, with irregular forms rewritten as clean ones. A repair
 * keeps each note's lineIndex and column, by which sync points are upgraded.
 */
export function groupRepairedRows(sourceLines: readonly string[]): StaffRow[][] {
  const lines = repairStringNumbers(sourceLines.map(repairRowText));
  return joinSplitStaves(lines, groupAdjacentRows(lines, parseRows(lines)))
    .map(restoreMissingLabel)
    .map(repairDrumHits);
}
