import { countCharacters } from './count-characters';
import { isNoteLabel, type StaffRow, UNKNOWN_LABEL } from './staff-row';
import type { TabStaff } from './tab-types';
import { isTrebleFirst, MAX_STRING_COUNT, MIN_STRING_COUNT } from '../instruments/string-notes';

const MAX_DRUM_ROW_COUNT = 12;
/** Most common first. */
const STAFF_SIZES = [6, 4, 5, 7, 8, 3];
const STANDARD_LABELS = ['EBGDAE', 'EBGDAD', 'GDAE', 'AECG'];

export interface StaffGroup {
  kind: TabStaff['kind'];
  /** In stringIndex order. */
  rows: StaffRow[];
  firstLineIndex: number;
  lastLineIndex: number;
}

/** Groups rows on consecutive lines, and single rows that one blank line separates. */
export function groupAdjacentRows(
  lines: readonly string[],
  rows: readonly (StaffRow | null)[],
): StaffRow[][] {
  const isSingleRow = (index: number): boolean =>
    Boolean(rows[index]) && !rows[index - 1] && !rows[index + 1];
  const groups: StaffRow[][] = [];
  rows.forEach((row, index) => {
    if (!row) return;
    const isDoubleSpaced = lines[index - 1] === '' && isSingleRow(index) && isSingleRow(index - 2);
    if (rows[index - 1] || isDoubleSpaced) groups[groups.length - 1]?.push(row);
    else groups.push([row]);
  });
  return groups;
}

function isMajority(rows: readonly StaffRow[], isMatch: (row: StaffRow) => boolean): boolean {
  return rows.filter(isMatch).length * 2 > rows.length;
}

/** Splits rows at the rules and repeat brackets that touch a staff without being part of it. */
function splitAtForeignRows(rows: StaffRow[]): StaffRow[][] {
  if (rows.every((row) => row.label !== '')) return [rows];
  const isLabelled = isMajority(rows, (row) => row.label !== '');
  const hasBarLines = isMajority(rows, (row) => row.body.includes('|'));
  const groups: StaffRow[][] = [[]];
  rows.forEach((row, index) => {
    const isForeign =
      row.label === '' &&
      (isLabelled || (row.hasWords && index === 0) || (hasBarLines && !row.body.includes('|')));
    if (isForeign) groups.push([]);
    else groups[groups.length - 1]?.push(row);
  });
  return groups;
}

/** Splits staves that follow each other without a blank line. */
function splitStackedStaves(rows: StaffRow[]): StaffRow[][] {
  if (rows[0]?.label === '' && rows.length <= MAX_STRING_COUNT) return [rows];
  const isPeriod = (size: number): boolean =>
    size < rows.length &&
    rows.length % size === 0 &&
    rows.every((row, index) => row.label === rows[index % size]?.label);
  const periods = STAFF_SIZES.filter(isPeriod).filter(
    (size) => size >= MIN_STRING_COUNT || !rows.every((row) => isNoteLabel(row.label)),
  );
  const size = rows[0]?.label === '' ? periods[0] : periods.sort()[0];
  if (size === undefined) return [rows];
  return Array.from({ length: rows.length / size }, (_, index) =>
    rows.slice(index * size, (index + 1) * size),
  );
}

function hasDrumContent(rows: readonly StaffRow[], hasDrumLabel: boolean): boolean {
  const content = rows.map((row) => row.body).join('\n');
  const digitCount = countCharacters(content, '0123456789');
  const hitCount = countCharacters(content, 'xXoO');
  return hitCount > digitCount || (hasDrumLabel && digitCount === 0 && rows.length > 1);
}

function classifyRows(rows: readonly StaffRow[]): StaffGroup['kind'] | null {
  if (rows.filter((row) => row.hasWords).length * 2 >= rows.length) return null;
  const hasStringCount = rows.length >= MIN_STRING_COUNT && rows.length <= MAX_STRING_COUNT;
  const hasDrumLabel = rows.some(
    ({ label }) => label !== UNKNOWN_LABEL && !/^(?:[A-Ha-h][#b]?)?\d?$/.test(label),
  );
  const isDrums =
    rows.every((row) => row.label !== '') &&
    (hasDrumLabel || !hasStringCount) &&
    hasDrumContent(rows, hasDrumLabel);
  if (isDrums) return rows.length <= MAX_DRUM_ROW_COUNT ? 'drums' : null;
  return hasStringCount ? 'strings' : null;
}

export function hasStandardLabels(rows: readonly StaffRow[]): boolean {
  const labels = rows.map((row) => row.label).join('');
  return STANDARD_LABELS.includes(labels.toUpperCase());
}

/** Removes an empty row that repeats its neighbour's label in an otherwise standard staff. */
function removeDuplicatedString(rows: StaffRow[]): StaffRow[] {
  for (const [index, row] of rows.entries()) {
    const isDuplicate = [rows[index - 1]?.label, rows[index + 1]?.label].includes(row.label);
    if (!isDuplicate || /[\dx]/i.test(row.body)) continue;
    const otherRows = rows.filter((otherRow) => otherRow !== row);
    if (hasStandardLabels(otherRows)) return otherRows;
  }
  return rows;
}

/** Returns one row for each string, treble first. */
function orderStrings(writtenRows: StaffRow[]): StaffRow[] {
  if (hasStandardLabels(writtenRows)) return writtenRows;
  const rows = removeDuplicatedString(writtenRows);
  const labels = rows.map((row) => row.label);
  const isBassOnTop =
    labels.every(isNoteLabel) && !isTrebleFirst(labels) && isTrebleFirst([...labels].reverse());
  return isBassOnTop ? [...rows].reverse() : rows;
}

/** Finds the staves in rowGroups, the groups of adjacent rows, in written order. */
export function findStaffGroups(rowGroups: readonly StaffRow[][]): StaffGroup[] {
  return rowGroups
    .flatMap(splitAtForeignRows)
    .flatMap(splitStackedStaves)
    .flatMap((rows) => {
      const kind = classifyRows(rows);
      if (kind === null) return [];
      const lineIndexes = rows.map((row) => row.lineIndex);
      return {
        kind,
        rows: kind === 'strings' ? orderStrings(rows) : rows,
        firstLineIndex: Math.min(...lineIndexes),
        lastLineIndex: Math.max(...lineIndexes),
      };
    });
}
