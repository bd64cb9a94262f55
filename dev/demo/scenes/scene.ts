import type { SKRSContext2D } from '@napi-rs/canvas';

import type { PerformedNote } from '../arrangement';
import type { DemoPiece } from '../pieces';

export interface SceneFrame {
  context: SKRSContext2D;
  piece: DemoPiece;
  notes: PerformedNote[];
  timeMs: number;
  /** The key light's colour as `#rrggbb`. */
  lightColor: string;
}

/** Draws an instrument around the origin. The frame's short side is 540 units. */
export type SceneRenderer = (frame: SceneFrame) => void;

type Fill = SKRSContext2D['fillStyle'];
type Gradient = ReturnType<SKRSContext2D['createLinearGradient']>;

export function isNoteHeld(note: PerformedNote, timeMs: number): boolean {
  return timeMs >= note.atMs && timeMs < note.atMs + note.durationMs;
}

/** Returns 1 at the latest onset among notes, decaying to 0 with the time constant decayMs. */
export function computeEnergy(notes: PerformedNote[], timeMs: number, decayMs: number): number {
  const startedNotes = notes.filter((note) => note.atMs <= timeMs);
  return Math.max(0, ...startedNotes.map((note) => Math.exp((note.atMs - timeMs) / decayMs)));
}

export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(255 * opacity)
      .toString(16)
      .padStart(2, '0')
  );
}

/** Spreads colors evenly over gradient and returns it. */
export function addColorStops(gradient: Gradient, colors: string[]): Gradient {
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export function fillEllipse(
  context: SKRSContext2D,
  fill: Fill,
  [x, y, radiusX, radiusY = radiusX]: [number, number, number, number?],
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillRectangle(
  context: SKRSContext2D,
  fill: Fill,
  [x, y, width, height, radius = 0]: [number, number, number, number, number?],
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
  context.fill();
}

export function drawGlow(
  context: SKRSContext2D,
  hexColor: string,
  opacity: number,
  [x, y, radius]: [number, number, number],
): void {
  const colors = [1, 0.72, 0.36, 0.11, 0].map((falloff) =>
    applyOpacity(hexColor, opacity * falloff),
  );
  fillEllipse(context, addColorStops(context.createRadialGradient(x, y, 0, x, y, radius), colors), [
    x,
    y,
    radius,
  ]);
}
