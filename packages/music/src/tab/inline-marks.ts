import { readMarkCount, REPEAT_MARK_SOURCE, TIMESTAMP_SOURCE } from './repeat-marks';
import type { GridBar } from './staff-bars';

/** A part of every mark, which few staves have. */
const MARK_SIGN_PATTERN = /x ?\d|\d[x :]/i;
const TIMESTAMP_PATTERN = new RegExp(String.raw`[[(]?${TIMESTAMP_SOURCE}[\])]?`, 'g');
/** The words of `(repeat 2x)` and `(2 times)` are dashes in a grid. */
const REPEAT_MARK_PATTERN = new RegExp(
  String.raw`[[({][ -]{0,7}(?:${REPEAT_MARK_SOURCE}|\d{1,2} -{5})[\])}]|(?<![^ |-])${REPEAT_MARK_SOURCE}(?![^ |*:-])`,
  'gi',
);
/** A mute that touches a fret: before another note, or with a number other than 2, 3, 4 and 8. */
const INNER_MUTE_PATTERN = /(?:x\d{1,2}(?!\d)|\dx)[^\dx|]*[\dx]|-x[015679]/i;
const NOTE_PATTERN = /[\dxo]/i;
/** Without brackets or a space, any other number after an `x` is more often a fret. */
const BARE_MARK_PATTERN = /^x[2348]$/i;
/** The widest bar that holds only a mark, as in `|--x2--|`. */
const MAX_MARK_BAR_WIDTH = 6;

interface RepeatMark {
  rowIndex: number;
  /** Columns from the start of the bar. */
  offset: number;
  text: string;
}

interface MarkedGrid {
  /** The grid with dashes in place of the marks. */
  rows: string[];
  bars: GridBar[];
  timestamps: string[];
}

function toDashes(text: string): string {
  return '-'.repeat(text.length);
}

/** `3x` is more often a fret and a mute, and so is the end of a muted run such as `x-x3`. */
function isBareMark(text: string, precedingText: string): boolean {
  return (
    BARE_MARK_PATTERN.test(text) && (precedingText.endsWith('--') || !/x/i.test(precedingText))
  );
}

/**
 * Returns the repeat marks in segments, the rows of one bar. A bare `x2` may also be a mute and a
 * fret, so it must follow the bar's last note, on one row or on all.
 */
function findRepeatMarks(segments: readonly string[], hasInnerMutes: boolean): RepeatMark[] {
  const candidates = segments.flatMap((segment, rowIndex) =>
    [...segment.matchAll(REPEAT_MARK_PATTERN)]
      .slice(-1)
      .map(({ 0: text, index: offset }) => ({ rowIndex, offset, text })),
  );
  return candidates.filter(({ rowIndex, offset, text }) => {
    if (readMarkCount(text) < 2) return false;
    if (/^[[({]/.test(text)) return true;
    const tails = segments.map((segment) => segment.slice(offset));
    const markedRowCount = tails.filter((tail) => tail.startsWith(text)).length;
    const isLast = tails.every(
      (tail) => !NOTE_PATTERN.test(tail.startsWith(text) ? tail.slice(text.length) : tail),
    );
    const precedingText = segments[rowIndex]?.slice(0, offset) ?? '';
    return (
      isLast &&
      [1, segments.length].includes(markedRowCount) &&
      (text.includes(' ') ||
        precedingText.endsWith(' ') ||
        (!hasInnerMutes && isBareMark(text, precedingText)))
    );
  });
}

/** Moves the repeat marks inside gridRows to their bars, and takes out the timestamps. */
export function extractInlineMarks(gridRows: string[], gridBars: GridBar[]): MarkedGrid {
  if (!gridRows.some((row) => MARK_SIGN_PATTERN.test(row)))
    return { rows: gridRows, bars: gridBars, timestamps: [] };

  const timestamps = [...new Set(gridRows.join('\n').match(TIMESTAMP_PATTERN))];
  const rows = gridRows.map((row) => row.replace(TIMESTAMP_PATTERN, toDashes));
  const hasInnerMutes = rows.some((row) => INNER_MUTE_PATTERN.test(row));
  const sliceRows = ({ startColumn, endColumn }: GridBar): string[] =>
    rows.map((row) => row.slice(startColumn, endColumn));
  const bars: GridBar[] = [];
  for (const bar of gridBars) {
    const marks = findRepeatMarks(sliceRows(bar), hasInnerMutes);
    for (const { rowIndex, offset, text } of marks) {
      const row = rows[rowIndex] ?? '';
      const column = bar.startColumn + offset;
      rows[rowIndex] = row.slice(0, column) + toDashes(text) + row.slice(column + text.length);
    }
    if (!marks[0]) {
      bars.push(bar);
      continue;
    }
    const isMarkOnlyBar =
      bar.endColumn - bar.startColumn <= MAX_MARK_BAR_WIDTH &&
      !NOTE_PATTERN.test(sliceRows(bar).join(''));
    const repeatedBar = isMarkOnlyBar ? (bars.pop() ?? bar) : bar;
    bars.push({ ...repeatedBar, hasRepeatEnd: true, repeatCount: readMarkCount(marks[0].text) });
  }
  return { rows, bars, timestamps };
}
