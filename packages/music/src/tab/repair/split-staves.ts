import { isDrumStaff, isOneDrumKit } from './drum-rows';
import { findLabelSequence, hasSameLayout } from './staff-layout';
import { MIN_STRING_COUNT } from '../../instruments/string-notes';
import { isStringLabel, type StaffRow } from '../staff-row';

const MAX_PART_COUNT = 4;
const MAX_BLANK_LINE_COUNT = 2;
const COMMON_STRING_COUNTS = [4, 6];

type Part = StaffRow[];

/** True when only blank lines separate two parts of the same layout, other than two equal staves. */
function isContinuation(lines: readonly string[], upperPart: Part, lowerPart: Part): boolean {
  const [upperRow, lowerRow] = [upperPart[upperPart.length - 1], lowerPart[0]];
  const areComplete = upperPart.length === lowerPart.length && upperPart.length >= MIN_STRING_COUNT;
  if (!upperRow || !lowerRow || areComplete) return false;
  const gap = lines.slice(upperRow.lineIndex + 1, lowerRow.lineIndex);
  return (
    gap.length <= MAX_BLANK_LINE_COUNT && gap.join('') === '' && hasSameLayout(upperRow, lowerRow)
  );
}

function isOneStaff(parts: readonly Part[]): boolean {
  const rows = parts.flat();
  if (isDrumStaff(rows)) return isOneDrumKit(parts);
  const unlabelledCount = rows.filter(({ label }) => label === '').length;
  const hasCommonCount = COMMON_STRING_COUNTS.includes(rows.length);
  if (unlabelledCount === rows.length) {
    return hasCommonCount && rows.some(({ body }) => /\d/.test(body));
  }
  if (unlabelledCount > 1) return false;
  const labels = findLabelSequence(rows);
  if (labels) {
    // A rule near a complete staff is not its missing string.
    return parts.every(
      (part) => part.length % labels.length !== 0 && part.some(({ label }) => label !== ''),
    );
  }
  // Licks are often written on the few strings that they use.
  const partLabels = parts.map((part) => part.map(({ label }) => label.toUpperCase()).join(''));
  const areExcerpts =
    new Set(partLabels).size < parts.length || partLabels.every((text) => 'EBGDAE'.includes(text));
  return hasCommonCount && !areExcerpts && rows.every(({ label }) => isStringLabel(label));
}

/** Joins the rowGroups that are parts of one staff with stray blank lines inside it. */
export function joinSplitStaves(
  lines: readonly string[],
  rowGroups: readonly Part[],
): StaffRow[][] {
  const joinedGroups: StaffRow[][] = [];
  let startIndex = 0;
  while (startIndex < rowGroups.length) {
    const parts: Part[] = [];
    for (const part of rowGroups.slice(startIndex, startIndex + MAX_PART_COUNT)) {
      const upperPart = parts[parts.length - 1];
      if (upperPart && !isContinuation(lines, upperPart, part)) break;
      parts.push(part);
    }
    while (parts.length > 1 && !isOneStaff(parts)) parts.pop();
    joinedGroups.push(parts.reduce((rows, part) => rows.concat(part)));
    startIndex += parts.length;
  }
  return joinedGroups;
}
