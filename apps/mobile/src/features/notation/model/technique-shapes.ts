import type { TabNote } from '@riffcue/music';

import { createLinePath } from './svg-paths';

const SLIDE_LENGTH_PX = 12;
const BEND_WIDTH_PX = 8;
const BEND_LABELS: Record<number, string> = { 0.5: '¼', 1: '½', 2: 'full', 3: '1½', 5: '2½' };

/** The horizontal extent of a note's text, on its string at y. */
export interface NoteBox {
  left: number;
  right: number;
  y: number;
}

export interface TechniqueShapes {
  path: string;
  /** Centred at x, above the staff. */
  labels: { text: string; x: number }[];
}

function createArrowHead(x: number, y: number, direction: 1 | -1): string {
  return `M${x - 2.5} ${y - 4 * direction}L${x} ${y}L${x + 2.5} ${y - 4 * direction}`;
}

function addBend(
  shapes: TechniqueShapes,
  note: TabNote,
  { right, y }: NoteBox,
  staffTop: number,
): void {
  const x = right + BEND_WIDTH_PX;
  const peakY = staffTop - 9;
  shapes.path += `M${right} ${y}Q${x} ${y} ${x} ${peakY}${createArrowHead(x, peakY, -1)}`;
  if (note.techniques.includes('release')) {
    const endX = x + BEND_WIDTH_PX;
    shapes.path += `M${x} ${peakY}Q${endX} ${peakY} ${endX} ${y}${createArrowHead(endX, y, 1)}`;
  }
  if (note.bendSemitones !== undefined) {
    shapes.labels.push({ text: BEND_LABELS[note.bendSemitones] ?? `${note.bendSemitones / 2}`, x });
  }
}

/** Draws a note's techniques; previousBox is the preceding note of its string in this segment. */
export function createTechniqueShapes(
  note: TabNote,
  box: NoteBox,
  previousBox: NoteBox | undefined,
  staffTop: number,
): TechniqueShapes {
  const shapes: TechniqueShapes = { path: '', labels: [] };
  const { left, right, y } = box;
  const x = (left + right) / 2;

  for (const technique of note.techniques) {
    const rise = technique.endsWith('Up') ? 3.5 : -3.5;
    switch (technique) {
      case 'hammerOn':
      case 'pullOff': {
        const startX = previousBox ? previousBox.right - 3 : 0;
        const middleX = (startX + left + 3) / 2;
        shapes.path += `M${startX} ${y - 6}Q${middleX} ${y - 13} ${left + 3} ${y - 6}`;
        shapes.labels.push({ text: technique === 'hammerOn' ? 'H' : 'P', x: middleX });
        break;
      }
      case 'slideUp':
      case 'slideDown': {
        const isConnected = previousBox && left - previousBox.right < 4 * SLIDE_LENGTH_PX;
        const startX = isConnected ? previousBox.right + 1 : left - SLIDE_LENGTH_PX;
        shapes.path += createLinePath(startX, y + rise, left - 1, y - rise);
        break;
      }
      case 'slideOutUp':
      case 'slideOutDown':
        shapes.path += createLinePath(right + 1, y + rise, right + SLIDE_LENGTH_PX, y - rise);
        break;
      case 'vibrato':
        shapes.path += `M${right} ${y - 4}q1.5 -3 3 0${'t3 0'.repeat(4)}`;
        break;
      case 'bend':
        addBend(shapes, note, box, staffTop);
        break;
      case 'tap':
        shapes.labels.push({ text: 'T', x });
        break;
    }
  }
  return shapes;
}
