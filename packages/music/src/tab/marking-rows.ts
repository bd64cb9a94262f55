import { hasStandardLabels, type StaffGroup } from './staff-groups';
import { hasOpeningBar, isStringLabel, type StaffRow } from './staff-row';
import { MIN_STRING_COUNT } from '../instruments/string-notes';

/** Any one sign may be a typing mistake or an unusual tuning, so a marking needs two. */
function isMarkingRow(row: StaffRow, otherRows: readonly StaffRow[]): boolean {
  if (otherRows.length < MIN_STRING_COUNT || /[\dxo]/i.test(row.body)) return false;
  const signs = [
    !isStringLabel(row.label),
    !hasOpeningBar(row) && otherRows.filter(hasOpeningBar).length >= MIN_STRING_COUNT,
    hasStandardLabels(otherRows),
  ];
  return signs.filter(Boolean).length >= 2;
}

/** Returns group without a first or last line, such as `Let ring----`, that is not a string. */
export function removeMarkingRows(group: StaffGroup): StaffGroup {
  if (group.kind === 'drums') return group;
  let { rows } = group;
  for (const edgeLineIndex of [group.firstLineIndex, group.lastLineIndex]) {
    const edgeRow = rows.find(({ lineIndex }) => lineIndex === edgeLineIndex);
    const otherRows = rows.filter((row) => row !== edgeRow);
    if (edgeRow && isMarkingRow(edgeRow, otherRows)) rows = otherRows;
  }
  const lineIndexes = rows.map(({ lineIndex }) => lineIndex);
  return {
    ...group,
    rows,
    firstLineIndex: Math.min(...lineIndexes),
    lastLineIndex: Math.max(...lineIndexes),
  };
}
