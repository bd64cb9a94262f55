import { computeSum } from '../collections';
import { splitSourceLines } from '../source-lines';
import { parseLenientRow } from './lenient-row';
import { removeMarkingRows } from './marking-rows';
import { readDrumNotes, readStringNotes } from './row-notes';
import { countLinesAbove, countLinesBelow, parseAnnotation } from './staff-annotations';
import { findGridBars, type GridBar, groupSimultaneousNotes } from './staff-bars';
import { createStaffGrid } from './staff-grid';
import { findStaffGroups, type StaffGroup } from './staff-groups';
import { parseStaffRow, type RowParser } from './staff-row';
import type { Tab, TabBar } from './tab-types';

const REPEAT_COMMENT_PATTERN =
  /^(?:repeat|play)? ?\(?(?:[x×] ?(\d{1,2})|(\d{1,2}) ?(?:[x×]|times))\)?$/i;

/** Appends lines as a text block, without blank lines at its edges or two in a row. */
function appendText(tab: Tab, lines: readonly string[]): void {
  const keptLines = lines.filter((line, index) => line !== '' || Boolean(lines[index - 1]));
  if (keptLines[keptLines.length - 1] === '') keptLines.pop();
  if (keptLines.length > 0) tab.blocks.push({ type: 'text', lines: keptLines });
}

/** Appends the bars and events of one staff to tab and returns the new bars. */
function appendBars(
  tab: Tab,
  rows: readonly string[],
  gridBars: readonly GridBar[],
  kind: StaffGroup['kind'],
): TabBar[] {
  const groups = groupSimultaneousNotes(
    kind === 'drums' ? readDrumNotes(rows) : readStringNotes(rows),
  );
  return gridBars.map((gridBar) => {
    const startColumn = tab.bars[tab.bars.length - 1]?.endColumn ?? 0;
    const columnOffset = startColumn - gridBar.startColumn;
    const events = groups
      .filter(({ column }) => column >= gridBar.startColumn && column < gridBar.endColumn)
      .map(({ column, notes }) => ({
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
  const match = REPEAT_COMMENT_PATTERN.exec([...new Set(comments)].join(' '));
  if (!match || !lastBar) return false;
  lastBar.hasRepeatEnd = true;
  lastBar.repeatCount = Number(match[1] ?? match[2]);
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

function parseLines(lines: readonly string[], parseRow: RowParser): Tab {
  const groups = findStaffGroups(lines, parseRow);
  const tab: Tab = { blocks: [], bars: [], events: [] };
  let nextLineIndex = 0;

  groups.forEach((group, groupIndex) => {
    const { kind, rows, firstLineIndex, lastLineIndex } = removeMarkingRows(group);
    // Marking rows stay in the grid, since its alignment determines the event indexes.
    const grid = createStaffGrid(group.rows);
    const noteRows = rows.map((row) => grid.rows[group.rows.indexOf(row)] ?? '');
    const gridBars = findGridBars(grid.rows, kind === 'drums');
    if (gridBars.length === 0) return;
    const extent = {
      startColumn: grid.sourceColumn,
      endColumn: grid.sourceColumn + (grid.rows[0]?.length ?? 0),
    };
    const nextGroup = groups[groupIndex + 1];
    const precedingLines = lines.slice(nextLineIndex, firstLineIndex);
    const followingLines = lines.slice(lastLineIndex + 1, nextGroup?.firstLineIndex);
    const linesAbove = precedingLines.splice(
      precedingLines.length - countLinesAbove(precedingLines, extent),
    );
    const linesBelow = followingLines.slice(
      0,
      countLinesBelow(followingLines, extent, nextGroup !== undefined),
    );
    nextLineIndex = lastLineIndex + 1 + linesBelow.length;

    appendText(tab, precedingLines);
    const bars = appendBars(tab, noteRows, gridBars, kind);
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

    const comments = rows.map((row) => row.comment).filter(Boolean);
    if (!applyRepeatComment(bars[bars.length - 1], comments)) appendText(tab, comments);
  });

  appendText(tab, lines.slice(nextLineIndex));
  return tab;
}

/**
 * Parses text tab. It accepts any text: whatever is not a staff becomes a text block. Stored sync
 * points count the events that parseStaffRow yields, so parseLenientRow reads only text with none.
 */
export function parseTab(text: string): Tab {
  const lines = splitSourceLines(text);
  const tab = parseLines(lines, parseStaffRow);
  if (tab.events.length > 0) return tab;
  const lenientTab = parseLines(lines, parseLenientRow);
  return lenientTab.events.length > 0 ? lenientTab : tab;
}
