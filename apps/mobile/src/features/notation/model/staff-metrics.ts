import type { TabNote, TabStaff } from '@riffcue/music';

import type { StaffSegment } from './staff-segments';

export const ANNOTATION_HEIGHT_PX = 16;
const TECHNIQUE_LABEL_HEIGHT_PX = 10;
const MIN_PANEL_ROW_GAP_PX = 11;
const LABELLED_TECHNIQUES: TabNote['techniques'] = ['hammerOn', 'pullOff', 'tap', 'bend'];

export const STAFF_SIZES = {
  panel: { rowGap: 17, fontSize: 14, padding: 14 },
  strip: { rowGap: 13, fontSize: 13, padding: 13 },
  compactStrip: { rowGap: 10, fontSize: 11, padding: 10 },
};
type StaffSize = (typeof STAFF_SIZES)['panel'];

export interface StaffMetrics extends StaffSize {
  /** The y of the first string. */
  top: number;
  height: number;
  labelWidth: number;
}

/** Returns the width of the column that names the rows of staff. */
export function measureRowLabels({ rowLabels }: TabStaff): number {
  const characterCount = Math.max(...rowLabels.map((label) => label.length));
  return characterCount === 0 ? 0 : characterCount * 9 + 7;
}

function hasTechniqueLabels({ events, bars }: StaffSegment): boolean {
  return (
    bars.some((bar) => bar.repeatCount !== null) ||
    events.some(({ notes }) =>
      notes.some(({ techniques }) => techniques.some((name) => LABELLED_TECHNIQUES.includes(name))),
    )
  );
}

/** Returns the metrics that fit every one of segments. */
export function computeStaffMetrics(
  segments: readonly StaffSegment[],
  size: StaffSize,
): StaffMetrics {
  const findMaximum = (getCount: (segment: StaffSegment) => number): number =>
    Math.max(0, ...segments.map(getCount));
  const measureAnnotations = (placement: 'above' | 'below'): number =>
    ANNOTATION_HEIGHT_PX *
    findMaximum(
      ({ annotations }) => annotations.filter((row) => row.placement === placement).length,
    );

  const labelHeight = segments.some(hasTechniqueLabels) ? TECHNIQUE_LABEL_HEIGHT_PX : 0;
  const top = measureAnnotations('above') + labelHeight + size.padding;
  const staffHeight = size.rowGap * findMaximum(({ staff }) => staff.rowLabels.length - 1);
  return {
    ...size,
    top,
    height: top + staffHeight + size.padding + measureAnnotations('below'),
    labelWidth: findMaximum(({ staff }) => measureRowLabels(staff)),
  };
}

/** Returns the height of a line without the lyrics or fingering below its strings. */
export function measureStringsBottom({ staff }: StaffSegment, metrics: StaffMetrics): number {
  return getRowY(metrics, staff.rowLabels.length - 1) + metrics.padding;
}

/** Returns the panel's metrics, with the strings as close as it takes to end within maxHeight. */
export function fitStaffMetrics(
  segment: StaffSegment,
  maxHeight: number,
  rowGap = STAFF_SIZES.panel.rowGap,
): StaffMetrics {
  const metrics = computeStaffMetrics([segment], {
    rowGap,
    fontSize: Math.min(STAFF_SIZES.panel.fontSize, rowGap + 1),
    padding: Math.min(STAFF_SIZES.panel.padding, rowGap),
  });
  return measureStringsBottom(segment, metrics) > maxHeight && rowGap > MIN_PANEL_ROW_GAP_PX
    ? fitStaffMetrics(segment, maxHeight, rowGap - 1)
    : metrics;
}

export function getRowY({ top, rowGap }: StaffMetrics, stringIndex: number): number {
  return top + stringIndex * rowGap;
}
