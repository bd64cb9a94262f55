import { isDrumStaff } from './drum-rows';
import { formatIntervals } from './label-intervals';
import { findLabelSequence, hasSameLayout } from './staff-layout';
import { MIN_STRING_COUNT } from '../../instruments/string-notes';
import { hasOpeningBar, isStringLabel, type StaffRow, UNKNOWN_LABEL } from '../staff-row';

/** The labelled rows that are one short of a bass or a guitar. */
const INCOMPLETE_STRING_COUNTS = [3, 5, 7];

/** Returns the label of row, or null when it is a rule, a bracket or a count beside rows. */
function inferLabel(row: StaffRow, rows: readonly StaffRow[]): string | null {
  if (isDrumStaff(rows)) {
    return /[xo0*]/i.test(row.body) && !/[1-9]/.test(row.body) ? UNKNOWN_LABEL : null;
  }
  const stringRows = rows.filter(
    (other) => other === row || (other.label !== '' && isStringLabel(other.label)),
  );
  const labelledRows = stringRows.filter((other) => other !== row);
  const isBeatCount = /^(?:1234)+$/.test(row.body.replace(/\D/g, ''));
  if (findLabelSequence(labelledRows)) return null;
  const labels = findLabelSequence(stringRows);
  const index = stringRows.indexOf(row);
  if (labels) {
    if (isBeatCount && index > 0) return null;
    const sameString = stringRows[index + labels.length] ?? stringRows[index - labels.length];
    return sameString?.label ?? labels[index] ?? null;
  }
  const isIncomplete = INCOMPLETE_STRING_COUNTS.includes(labelledRows.length);
  const isRule = !/[\d|]/.test(row.body);
  return isIncomplete && index === 0 && !isBeatCount && !isRule ? UNKNOWN_LABEL : null;
}

/** Returns the start of neighbor's body, without its notes, that a paste has cut from row. */
function restoreOpening(row: StaffRow, neighbor: StaffRow): string {
  if (hasOpeningBar(row)) return '';
  const opening = /^ *(?:[–—-]?\|)?/.exec(neighbor.body)?.[0] ?? '';
  const missingWidth = /[–—]/.test(row.body) ? 0 : neighbor.body.length - row.body.length;
  return row.body.includes('|') && missingWidth > opening.length
    ? neighbor.body.slice(0, missingWidth).replace(/[^ |]/g, '-')
    : opening;
}

/** True for the end of a row, at which a paste has started. */
function isTruncatedRow(row: StaffRow, neighbor: StaffRow): boolean {
  return (
    row.lineIndex === 0 &&
    row.indent === 0 &&
    !hasOpeningBar(row) &&
    row.body.endsWith('|') &&
    row.body.length < neighbor.body.length
  );
}

/** Clears a first label `b` above flat labels, which is the accidental of a truncated `Eb`. */
export function clearTruncatedLabel(rows: StaffRow[]): StaffRow[] {
  const [firstRow] = rows;
  if (firstRow?.label !== 'b' || rows.length < MIN_STRING_COUNT) return rows;
  const lowerRows = rows.slice(1);
  const isTunedString = formatIntervals(rows.slice(0, 2)) === '5';
  return !isTunedString && lowerRows.every(({ label }) => /^[A-Ga-g]b$/.test(label))
    ? [{ ...firstRow, label: '', indent: firstRow.indent + 1 }, ...lowerRows]
    : rows;
}

/** Labels the row that has lost its label among labelled rows, so that it stays in the staff. */
export function restoreMissingLabel(rows: StaffRow[]): StaffRow[] {
  const neighbor = rows.find(({ label }) => label !== '');
  if (!neighbor || rows.every(({ label }) => label !== '')) return rows;
  const [row, ...otherCandidates] = rows.filter(
    (other) =>
      other.label === '' &&
      !other.hasWords &&
      (hasSameLayout(other, neighbor) || isTruncatedRow(other, neighbor)),
  );
  const label = row && otherCandidates.length === 0 ? inferLabel(row, rows) : null;
  if (!row || label === null) return rows;
  const opening = restoreOpening(row, neighbor);
  const indent = row.indent - label.length - opening.length;
  return rows.map((other) =>
    other === row ? { ...row, label, indent, body: opening + row.body } : other,
  );
}
