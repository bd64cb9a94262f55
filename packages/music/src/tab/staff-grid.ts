import { findMinimumBy } from '../collections';
import { countCharacters } from './count-characters';
import { hasOpeningBar, type StaffRow } from './staff-row';

/** The hyphens that one em dash and one en dash stand for. */
interface DashWidths {
  em: number;
  en: number;
}
const TYPED_DASHES = { em: 1, en: 1 };
const PHONE_DASHES = { em: 2, en: 1 };
const BLOG_DASHES = { em: 3, en: 2 };
const WORD_PROCESSOR_DASHES = { em: 2, en: 2 };

export interface StaffGrid {
  /** Rows of equal length in which simultaneous notes share a column. */
  rows: string[];
  /** The column of the source lines at which the grid starts. */
  sourceColumn: number;
}

function expandDashes(row: string, { em, en }: DashWidths): string {
  if (!/[–—]/.test(row)) return row;
  return row.replace(/—/g, '-'.repeat(em)).replace(/–/g, '-'.repeat(en));
}

/** Undoes smart punctuation, with the dash widths that give the most rows the same length. */
function restoreHyphens(rows: string[]): string[] {
  const content = rows.join('\n');
  if (!/[–—]/.test(content)) return rows;
  const isAligned = rows.every((row) => row.length === rows[0]?.length);
  if (isAligned && content.includes('--'))
    return rows.map((row) => expandDashes(row, TYPED_DASHES));
  const collapsedWidths = content.includes('–')
    ? [BLOG_DASHES, WORD_PROCESSOR_DASHES, PHONE_DASHES]
    : [PHONE_DASHES, BLOG_DASHES];
  // Smart punctuation leaves single hyphens but no pair; that evidence breaks a tie.
  const isCollapsed = content.includes('-') && !content.includes('--');
  const candidates = isCollapsed
    ? [...collapsedWidths, TYPED_DASHES]
    : [TYPED_DASHES, ...collapsedWidths];
  const counts = rows.map((row) => ({
    length: row.length,
    emCount: countCharacters(row, '—'),
    enCount: countCharacters(row, '–'),
  }));
  const countDistinctLengths = ({ em, en }: DashWidths): number =>
    new Set(counts.map((row) => row.length + row.emCount * (em - 1) + row.enCount * (en - 1))).size;
  const widths = findMinimumBy(candidates, countDistinctLengths) ?? TYPED_DASHES;
  return rows.map((row) => expandDashes(row, widths));
}

function padToLongest(texts: string[]): string[] {
  const width = Math.max(...texts.map((text) => text.length));
  return texts.map((text) => text.padEnd(width, '-'));
}

/** Pads each bar separately, so that a missing dash does not shift the bars after it. */
function alignBarLines(rows: string[]): string[] {
  if (rows.every((row) => row.length === rows[0]?.length)) return rows;
  const segmentsByRow = rows.map((row) => row.split('|'));
  const [firstSegments = []] = segmentsByRow;
  if (segmentsByRow.some((segments) => segments.length !== firstSegments.length)) return rows;
  const paddedColumns = firstSegments.map((_, segmentIndex) =>
    padToLongest(segmentsByRow.map((segments) => segments[segmentIndex] ?? '')),
  );
  return rows.map((_, rowIndex) => paddedColumns.map((column) => column[rowIndex]).join('|'));
}

/** Aligns rows on their opening bar lines or, without those, on their labels. */
export function createStaffGrid(staffRows: readonly StaffRow[]): StaffGrid {
  const hasOpeningBars = staffRows.every(hasOpeningBar);
  const rows = staffRows.map(({ label, body }) =>
    hasOpeningBars ? body.slice(body.indexOf('|')) : ' '.repeat(label.length) + body,
  );
  // The first row is the one that trimming or markup may have shifted.
  const { indent = 0, label = '', body = '' } = staffRows[1] ?? staffRows[0] ?? {};
  return {
    rows: padToLongest(alignBarLines(restoreHyphens(rows))),
    sourceColumn: indent + (hasOpeningBars ? label.length + body.indexOf('|') : 0),
  };
}
