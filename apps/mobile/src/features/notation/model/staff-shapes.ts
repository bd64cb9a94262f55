import type { TabNote } from '@riffcue/music';

import { NOTE_WIDTH_PX } from './column-widths';
import { getRowY, type StaffMetrics } from './staff-metrics';
import type { StaffSegment } from './staff-segments';
import { createCirclePath, createLinePath, createRectanglePath } from './svg-paths';
import { createTechniqueShapes, type NoteBox, type TechniqueShapes } from './technique-shapes';

/** The advances of the semibold font, in em: its usual digit, and the narrower glyphs of notes. */
const DIGIT_ADVANCE_EM = 0.64;
const ADVANCE_EM_BY_GLYPH: Record<string, number> = {
  1: 0.43,
  7: 0.58,
  f: 0.39,
  '(': 0.37,
  ')': 0.37,
  '‹': 0.42,
  '›': 0.42,
};

/** Characters with one position each, so that a single SVG text element draws them all. */
export interface GlyphRun {
  text: string;
  xs: number[];
  ys: number[];
}

/** A segment as a fixed number of SVG elements, however many notes it has. */
export interface StaffShapes {
  stringPath: string;
  barLinePath: string;
  repeatSignPath: string;
  /** A disc behind every note, seen only through the cursor. */
  discPath: string;
  glyphs: GlyphRun;
  techniques: TechniqueShapes;
}

function formatNote({ text, techniques }: TabNote): string {
  if (text === 'x') return '×';
  if (techniques.includes('harmonic')) return `‹${text}›`;
  return techniques.includes('ghost') ? `(${text})` : text;
}

function addNotes(shapes: StaffShapes, segment: StaffSegment, metrics: StaffMetrics): void {
  const { fontSize, top } = metrics;
  const lastBoxes: (NoteBox | undefined)[] = [];

  for (const { x, notes } of segment.events) {
    for (const note of notes) {
      const text = formatNote(note);
      const y = getRowY(metrics, note.stringIndex);
      const advances = [...text].map(
        (glyph) => fontSize * (ADVANCE_EM_BY_GLYPH[glyph] ?? DIGIT_ADVANCE_EM),
      );
      const textWidth = advances.reduce((sum, advance) => sum + advance, 0);
      const halfWidth = Math.ceil(textWidth / 2) + 2;
      const box = { left: x - halfWidth, right: x + halfWidth, y };
      const previousBox = lastBoxes[note.stringIndex];
      lastBoxes[note.stringIndex] = box;

      shapes.stringPath += createLinePath(previousBox?.right ?? 0, y, box.left, y);
      shapes.discPath += createCirclePath(x, y, Math.min(NOTE_WIDTH_PX / 2, 0.7 * fontSize));
      shapes.glyphs.text += text;
      let glyphX = x - textWidth / 2;
      for (const advance of advances) {
        shapes.glyphs.xs.push(glyphX);
        glyphX += advance;
        shapes.glyphs.ys.push(y + fontSize * (/[×o]/.test(text) ? 0.29 : 0.36));
      }
      const { path, labels } = createTechniqueShapes(note, box, previousBox, top);
      shapes.techniques.path += path;
      shapes.techniques.labels.push(...labels);
    }
  }
  segment.staff.rowLabels.forEach((_, stringIndex) => {
    const y = getRowY(metrics, stringIndex);
    shapes.stringPath += createLinePath(lastBoxes[stringIndex]?.right ?? 0, y, segment.width, y);
  });
}

function addBarLines(
  shapes: StaffShapes,
  { bars, staff }: StaffSegment,
  metrics: StaffMetrics,
): void {
  const { top, rowGap } = metrics;
  const bottom = getRowY(metrics, staff.rowLabels.length - 1);
  // Repeat dots stand in the two spaces nearest to the middle of the staff.
  const dotOffset = staff.rowLabels.length % 2 === 0 ? rowGap : rowGap / 2;
  const createRepeatSign = (x: number, direction: 1 | -1): string =>
    createRectanglePath(x, top, 2.5 * direction, bottom - top) +
    createRectanglePath(x + 4.5 * direction, top, direction, bottom - top) +
    createCirclePath(x + 9 * direction, (top + bottom) / 2 - dotOffset, 1.8) +
    createCirclePath(x + 9 * direction, (top + bottom) / 2 + dotOffset, 1.8);

  for (const { startX, endX, hasRepeatStart, hasRepeatEnd, repeatCount } of bars) {
    if (startX !== null && hasRepeatStart) shapes.repeatSignPath += createRepeatSign(startX, 1);
    if (endX === null) continue;
    if (hasRepeatEnd) shapes.repeatSignPath += createRepeatSign(endX, -1);
    else shapes.barLinePath += createLinePath(endX - 0.5, top, endX - 0.5, bottom);
    if (repeatCount !== null)
      shapes.techniques.labels.push({ text: `×${repeatCount}`, x: endX - 11 });
  }
}

export function createStaffShapes(segment: StaffSegment, metrics: StaffMetrics): StaffShapes {
  const shapes: StaffShapes = {
    stringPath: '',
    barLinePath: '',
    repeatSignPath: '',
    discPath: '',
    glyphs: { text: '', xs: [], ys: [] },
    techniques: { path: '', labels: [] },
  };
  addNotes(shapes, segment, metrics);
  addBarLines(shapes, segment, metrics);
  return shapes;
}
