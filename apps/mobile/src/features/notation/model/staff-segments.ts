import {
  findMinimumBy,
  type Tab,
  type TabAnnotation,
  type TabBar,
  type TabEvent,
  type TabStaff,
} from '@riffcue/music';

import { getStaffColumnRange, measureColumns, measureWords } from './column-widths';

const MAX_STRETCH_RATIO = 2.2;
/** A word starts this far left of the centre of its column, flush with a fret number. */
const WORD_INSET_PX = 4;

interface PositionedEvent extends TabEvent {
  eventIndex: number;
  x: number;
}

interface PositionedAnnotation extends Omit<TabAnnotation, 'words'> {
  words: { text: string; x: number }[];
}

/** The columns of one staff that are drawn together: a line of the panel or a tile of the strip. */
export interface StaffSegment {
  staff: TabStaff;
  startColumn: number;
  width: number;
  /** The x of the centre of each column. */
  columnXs: number[];
  /** startX or endX is null where a bar continues in the adjacent segment. */
  bars: (TabBar & { startX: number | null; endX: number | null })[];
  events: PositionedEvent[];
  annotations: PositionedAnnotation[];
}

/** Returns the running totals of widths, starting with 0. */
function listEdges(widths: readonly number[]): number[] {
  let edge = 0;
  return [0, ...widths.map((width) => (edge += width))];
}

/** Breaks at bar lines; a bar wider than maxWidth is divided into parts of similar width. */
function findBreakColumns(staff: TabStaff, widths: readonly number[], maxWidth: number): number[] {
  const [startColumn, endColumn] = getStaffColumnRange(staff);
  const edges = listEdges(widths);
  const measureRange = (from: number, to: number): number =>
    (edges[to - startColumn] ?? 0) - (edges[from - startColumn] ?? 0);
  const breakColumns = new Set([startColumn]);
  let lineStartColumn = startColumn;
  const addBreak = (column: number): void => {
    breakColumns.add(column);
    lineStartColumn = column;
  };

  for (const bar of staff.bars) {
    if (measureRange(lineStartColumn, bar.endColumn) <= maxWidth) continue;
    addBreak(bar.startColumn);
    const barWidth = measureRange(bar.startColumn, bar.endColumn);
    const partWidth = barWidth / Math.ceil(barWidth / maxWidth);
    for (let column = bar.startColumn + 1; column < bar.endColumn; column += 1) {
      const isFull =
        measureRange(lineStartColumn, column) >= partWidth ||
        measureRange(lineStartColumn, column + 1) > maxWidth;
      if (isFull && measureRange(lineStartColumn, bar.endColumn) > maxWidth) addBreak(column);
    }
  }
  return [...breakColumns, endColumn];
}

function positionWords(
  annotation: TabAnnotation,
  { staff, startColumn, columnXs, width }: Omit<StaffSegment, 'annotations'>,
): PositionedAnnotation {
  const words: PositionedAnnotation['words'] = [];
  let rightLimit = width;
  // From right to left, so that a word at the end of a line is moved in instead of clipped.
  for (const word of measureWords(annotation, getStaffColumnRange(staff)[1]).reverse()) {
    const columnX = columnXs[word.column - startColumn];
    if (columnX === undefined) continue;
    rightLimit = Math.max(0, Math.min(columnX - WORD_INSET_PX, rightLimit - word.width));
    words.unshift({ text: word.text, x: rightLimit });
  }
  return { ...annotation, words };
}

function createSegment(
  tab: Tab,
  staff: TabStaff,
  startColumn: number,
  widths: readonly number[],
): Omit<StaffSegment, 'annotations'> {
  const edges = listEdges(widths).map(Math.round);
  const columnXs = widths.map((width, index) => Math.round((edges[index] ?? 0) + width / 2));
  const bars = staff.bars
    .filter((bar) => bar.endColumn > startColumn && bar.startColumn < startColumn + widths.length)
    .map((bar) => ({
      ...bar,
      startX: edges[bar.startColumn - startColumn] ?? null,
      endX: edges[bar.endColumn - startColumn] ?? null,
    }));
  const events = bars.flatMap(({ firstEventIndex, eventCount }) =>
    tab.events.slice(firstEventIndex, firstEventIndex + eventCount).flatMap((event, offset) => {
      const x = columnXs[event.column - startColumn];
      return x === undefined ? [] : { ...event, eventIndex: firstEventIndex + offset, x };
    }),
  );
  return { staff, startColumn, width: edges[widths.length] ?? 0, columnXs, bars, events };
}

/**
 * Splits staff into segments no wider than maxWidth. `lines` are stretched toward maxWidth and
 * carry the annotations; `tiles` keep their natural width, to be laid end to end.
 */
export function splitStaff(
  tab: Tab,
  staff: TabStaff,
  maxWidth: number,
  mode: 'lines' | 'tiles',
): StaffSegment[] {
  const annotations = mode === 'lines' ? staff.annotations : [];
  const staffWidths = measureColumns(tab, staff, annotations);
  const [staffStartColumn] = getStaffColumnRange(staff);
  const breakColumns = findBreakColumns(staff, staffWidths, maxWidth);

  return breakColumns.slice(1).map((endColumn, index) => {
    const startColumn = breakColumns[index] ?? 0;
    const widths = staffWidths.slice(startColumn - staffStartColumn, endColumn - staffStartColumn);
    const naturalWidth = widths.reduce((sum, width) => sum + width, 0);
    const ratio = mode === 'lines' ? Math.min(MAX_STRETCH_RATIO, maxWidth / naturalWidth) : 1;
    const segment = createSegment(
      tab,
      staff,
      startColumn,
      widths.map((width) => width * ratio),
    );
    return {
      ...segment,
      annotations: annotations
        .map((annotation) => positionWords(annotation, segment))
        .filter(({ words }) => words.length > 0),
    };
  });
}

export function findNearestEventIndex({ events }: StaffSegment, x: number): number | undefined {
  return findMinimumBy(events, (event) => Math.abs(event.x - x))?.eventIndex;
}
