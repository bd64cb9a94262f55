import { isDrumStaff } from './drum-rows';
import { findStaffStarts, formatIntervals } from './label-intervals';
import { findLabelSequence } from './staff-layout';
import { groupConsecutive } from '../../collections';
import { MIN_STRING_COUNT } from '../../instruments/string-notes';
import { isStringLabel, type StaffRow } from '../staff-row';

/** Bass drum, crash, floor tom and hi-hat, whose initials are also notes. */
const AMBIGUOUS_LABEL_PATTERN = /^[BCFH]\d?$/i;

function splitLabelledStaves(rows: StaffRow[]): StaffRow[][] {
  if (rows.length < 2 * MIN_STRING_COUNT) return [rows];
  // Such staves are split later, after the missing label is restored from the other staff.
  if (rows.some(({ label }) => label === '') && findLabelSequence(rows)) return [rows];
  const boundaryRows = new Set(
    groupConsecutive(rows, (upper, lower) => upper.label !== '' && lower.label !== '').flatMap(
      (labelledRows) => findStaffStarts(labelledRows).slice(1),
    ),
  );
  return groupConsecutive(rows, (_, lower) => !boundaryRows.has(lower));
}

/** Splits rows around each run of at least MIN_STRING_COUNT rows for which isString holds. */
function splitAroundStrings(rows: StaffRow[], isString: (row: StaffRow) => boolean): StaffRow[][] {
  const stringRows = new Set(
    groupConsecutive(rows, (upper, lower) => isString(upper) && isString(lower))
      .filter((run) => run.length >= MIN_STRING_COUNT)
      .flat(),
  );
  return groupConsecutive(rows, (upper, lower) => stringRows.has(upper) === stringRows.has(lower));
}

function splitUnlabelledStaves(rows: StaffRow[]): StaffRow[][] {
  if (rows.length < 2 * MIN_STRING_COUNT) return [rows];
  const staves = splitAroundStrings(rows, ({ label }) => /^\d?$/.test(label));
  const isStaff = (staff: StaffRow[]): boolean =>
    staff.length >= MIN_STRING_COUNT && staff.some(({ body }) => /\d/.test(body));
  return staves.every(isStaff) ? staves : [rows];
}

function canBeDrumRow({ label, body }: StaffRow): boolean {
  return AMBIGUOUS_LABEL_PATTERN.test(label) && !/\d/.test(body);
}

function isDrumRow(row: StaffRow): boolean {
  return !isStringLabel(row.label) || (canBeDrumRow(row) && /-o|o-/.test(row.body));
}

/** True when row has no fret and is not tuned to the other row of rowPair. */
function isAmbiguousDrumRow(row: StaffRow, rowPair: readonly StaffRow[]): boolean {
  return canBeDrumRow(row) && !/^[57]$/.test(formatIntervals(rowPair));
}

function findDrumRows(rows: readonly StaffRow[]): Set<StaffRow> {
  const drumRows = new Set(rows.filter(isDrumRow));
  function extendDrumRows([index, row]: [number, StaffRow], drumOffset: 1 | -1): void {
    const neighbor = rows[index + drumOffset];
    if (!neighbor || !drumRows.has(neighbor)) return;
    const pairIndex = Math.min(index, index - drumOffset);
    if (isAmbiguousDrumRow(row, rows.slice(pairIndex, pairIndex + 2))) drumRows.add(row);
  }
  const entries = [...rows.entries()];
  entries.forEach((entry) => extendDrumRows(entry, -1));
  entries.reverse().forEach((entry) => extendDrumRows(entry, 1));
  return drumRows;
}

function splitDrumStaves(rows: StaffRow[]): StaffRow[][] {
  if (rows.every(({ label }) => isStringLabel(label))) return [rows];
  const drumRows = findDrumRows(rows);
  const staves = splitAroundStrings(rows, (row) => !drumRows.has(row));
  const isStaff = (staff: StaffRow[]): boolean =>
    staff.every((row) => !drumRows.has(row)) ||
    (staff.filter(({ body }) => /[xo]/i.test(body)).length > 1 && isDrumStaff(staff));
  return staves.every(isStaff) ? staves : [rows];
}

/** Splits staves that follow each other without a blank line. */
export function splitMixedStaves(rows: StaffRow[]): StaffRow[][] {
  return splitDrumStaves(rows).flatMap(splitUnlabelledStaves).flatMap(splitLabelledStaves);
}
