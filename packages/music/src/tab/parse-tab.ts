import { computeSum } from '../collections';
import { splitSourceLines } from '../source-lines';
import { CURRENT_NUMBERING_VERSION } from './numbering-version';
import { parseRepeatCount } from './repeat-marks';
import { countLinesAbove, countLinesBelow, parseAnnotation } from './staff-annotations';
import type { GridBar } from './staff-bars';
import { readStaves, type Staff } from './staves';
import type { Tab, TabBar } from './tab-types';

/** Appends lines as a text block, without blank lines at its edges or two in a row. */
function appendText(tab: Tab, lines: readonly string[]): void {
  const keptLines = lines.filter((line, index) => line !== '' || Boolean(lines[index - 1]));
  if (keptLines[keptLines.length - 1] === '') keptLines.pop();
  if (keptLines.length > 0) tab.blocks.push({ type: 'text', lines: keptLines });
}

/** Appends the bars and events of one staff to tab and returns the new bars. */
function appendBars(tab: Tab, { bars, noteGroupsByBar }: Staff): TabBar[] {
  return bars.map((gridBar, index) => {
    const startColumn = tab.bars[tab.bars.length - 1]?.endColumn ?? 0;
    const columnOffset = startColumn - gridBar.startColumn;
    const events = (noteGroupsByBar[index] ?? []).map(({ column, notes }) => ({
      notes,
      column: column + columnOffset,
      barIndex: tab.bars.length,
    }));
    const bar = {
      startColumn,
      endColumn: gridBar.endColumn + columnOffset,
      firstEventIndex: tab.events.length,
      eventCount: events.length,
      hasRepeatStart: gridBar.hasRepeatStart,
      hasRepeatEnd: gridBar.hasRepeatEnd,
      repeatCount: gridBar.repeatCount,
    };
    tab.events.push(...events);
    tab.bars.push(bar);
    return bar;
  });
}

/** Applies a comment such as `x2` to lastBar; returns false for any other comment. */
function applyRepeatComment(lastBar: TabBar | undefined, comments: readonly string[]): boolean {
  const repeatCount = parseRepeatCount([...new Set(comments)].join(' '));
  if (repeatCount === null || !lastBar) return false;
  lastBar.hasRepeatEnd = true;
  lastBar.repeatCount = repeatCount;
  return true;
}

/** Converts a grid column to columns from the start of the staff, where bar lines have no width. */
function toStaffColumn(gridBars: readonly GridBar[], gridColumn: number): number {
  return computeSum(
    gridBars.map(({ startColumn, endColumn }, index) => {
      const limit = index === gridBars.length - 1 ? Infinity : endColumn;
      return Math.max(0, Math.min(gridColumn, limit) - startColumn);
    }),
  );
}

/** Parses text tab. It accepts any text: whatever is not a staff becomes a text block. */
export function parseTab(text: string): Tab {
  const lines = splitSourceLines(text);
  const staves = readStaves(lines, CURRENT_NUMBERING_VERSION);
  const tab: Tab = { blocks: [], bars: [], events: [] };
  let nextLineIndex = 0;

  staves.forEach((staff, staffIndex) => {
    const { grid, bars: gridBars, comments } = staff;
    const { kind, rows, firstLineIndex, lastLineIndex } = staff.group;
    const extent = {
      startColumn: grid.sourceColumn,
      endColumn: grid.sourceColumn + (grid.rows[0]?.length ?? 0),
    };
    const nextStaff = staves[staffIndex + 1];
    const precedingLines = lines.slice(nextLineIndex, firstLineIndex);
    const followingLines = lines.slice(lastLineIndex + 1, nextStaff?.group.firstLineIndex);
    const linesAbove = precedingLines.splice(
      precedingLines.length - countLinesAbove(precedingLines, extent),
    );
    const linesBelow = followingLines.slice(
      0,
      countLinesBelow(followingLines, extent, nextStaff !== undefined),
    );
    nextLineIndex = lastLineIndex + 1 + linesBelow.length;

    appendText(tab, precedingLines);
    const bars = appendBars(tab, staff);
    const mapColumn = (sourceColumn: number): number =>
      (bars[0]?.startColumn ?? 0) + toStaffColumn(gridBars, sourceColumn - grid.sourceColumn);
    const annotations = [
      ...linesAbove.map((line) => parseAnnotation(line, 'above', mapColumn)),
      ...linesBelow.map((line) => parseAnnotation(line, 'below', mapColumn)),
    ].filter(({ words }) => words.length > 0);
    tab.blocks.push({
      type: 'staff',
      kind,
      rowLabels: rows.map((row) => row.label),
      bars,
      annotations,
    });

    if (!applyRepeatComment(bars[bars.length - 1], comments)) appendText(tab, comments);
  });

  appendText(tab, lines.slice(nextLineIndex));
  return tab;
}
