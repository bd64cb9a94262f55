import type { Tab } from '@riffcue/music';

import {
  fitStaffMetrics,
  measureRowLabels,
  measureStringsBottom,
  type StaffMetrics,
} from './staff-metrics';
import { splitStaff, type StaffSegment } from './staff-segments';

export interface StaffLineRow {
  type: 'staff';
  segment: StaffSegment;
  metrics: StaffMetrics;
  /** The accessible name, such as `Bars 3 to 4`. */
  label: string;
}

type ScoreRow = StaffLineRow | { type: 'text'; lines: readonly string[] };

function describeBars(tab: Tab, { bars }: StaffSegment): string {
  const firstNumber = tab.bars.findIndex((bar) => bar.startColumn === bars[0]?.startColumn) + 1;
  return bars.length === 1
    ? `Bar ${firstNumber}`
    : `Bars ${firstNumber} to ${firstNumber + bars.length - 1}`;
}

/** Wraps the staves of tab to width and keeps the text between them. */
export function createScoreRows(tab: Tab, width: number, maxLineHeight = Infinity): ScoreRow[] {
  if (width <= 0) return [];
  return tab.blocks.flatMap((block): ScoreRow[] => {
    if (block.type === 'text') return [block];
    return splitStaff(tab, block, width - measureRowLabels(block), 'lines').map((segment) => ({
      type: 'staff',
      segment,
      metrics: fitStaffMetrics(segment, maxLineHeight),
      label: describeBars(tab, segment),
    }));
  });
}

/** Returns how far the lowest string of row reaches below a viewport that starts at its top. */
export function measureStringOverflow(row: ScoreRow | undefined, viewportHeight: number): number {
  if (row?.type !== 'staff') return 0;
  return Math.max(0, measureStringsBottom(row.segment, row.metrics) - viewportHeight);
}

/** Returns, for each event of the tab, the index of the row that draws it. */
export function listEventRowIndexes(rows: readonly ScoreRow[]): number[] {
  return rows.flatMap((row, rowIndex) =>
    row.type === 'staff' ? row.segment.events.map(() => rowIndex) : [],
  );
}
