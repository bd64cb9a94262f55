import type { SKRSContext2D } from '@napi-rs/canvas';

import type { DrumVoice } from '../synthesis';
import {
  addColorStops,
  applyOpacity,
  computeEnergy,
  drawGlow,
  fillEllipse,
  fillRectangle,
  type SceneRenderer,
} from './scene';

/** Draws one piece of the kit around the origin. energy is 1 at an onset. */
type KitPartRenderer = (context: SKRSContext2D, radius: number, energy: number) => void;

const HARDWARE_COLOR = '#8b8b93';
const PERSPECTIVE_RATIO = 0.36;
const FLOOR_Y = 270;

function drawHead(context: SKRSContext2D, radiusX: number, radiusY: number, energy: number): void {
  fillEllipse(context, HARDWARE_COLOR, [0, 0, radiusX + 4, radiusY + 4]);
  const skin = addColorStops(context.createLinearGradient(radiusX, -radiusY, -radiusX, radiusY), [
    '#e6dfd5',
    '#8f877e',
  ]);
  fillEllipse(context, skin, [0, 0, radiusX - 2, radiusY - 2]);
  fillEllipse(context, applyOpacity('#ffffff', energy), [
    0,
    0,
    radiusX * (1 - 0.45 * energy),
    radiusY * (1 - 0.45 * energy),
  ]);
}

const drawKick: KitPartRenderer = (context, radius, energy) => {
  fillEllipse(context, '#4c0d18', [0, -8, radius + 16]);
  drawHead(context, radius + 4 * energy, radius + 4 * energy, energy);
  fillEllipse(context, '#17110f', [radius * 0.42, radius * 0.45, radius * 0.18]);
};

const drawDrum: KitPartRenderer = (context, radius, energy) => {
  const depth = 0.7 * radius;
  const shell = addColorStops(context.createLinearGradient(-radius, 0, radius, 0), [
    '#26060c',
    '#7f1426',
    '#c2324a',
    '#3d0a14',
  ]);
  fillEllipse(context, HARDWARE_COLOR, [0, depth + 4, radius + 2, radius * PERSPECTIVE_RATIO]);
  fillEllipse(context, shell, [0, depth, radius, radius * PERSPECTIVE_RATIO]);
  fillRectangle(context, shell, [-radius, 0, 2 * radius, depth]);
  for (const angle of [-1.1, -0.4, 0.4, 1.1]) {
    fillRectangle(context, '#c4c4cc', [
      radius * Math.sin(angle) - 3,
      radius * PERSPECTIVE_RATIO * Math.cos(angle) + 14,
      6,
      depth - 24,
      3,
    ]);
  }
  drawHead(context, radius, radius * PERSPECTIVE_RATIO, energy);
};

const drawCymbal: KitPartRenderer = (context, radius, energy) => {
  context.rotate(0.11 * energy * Math.cos(14 * (1 - energy)));
  const bronze = addColorStops(context.createLinearGradient(-radius, 0, radius, 0), [
    '#70501a',
    '#d2a63e',
    '#8f6a20',
    '#f5d77a',
    '#94701f',
  ]);
  for (const ringRatio of [1, 0.8, 0.58]) {
    fillEllipse(context, '#00000033', [0, 2, radius * ringRatio, 0.24 * radius * ringRatio]);
    fillEllipse(context, bronze, [0, 0, radius * ringRatio, 0.24 * radius * ringRatio]);
  }
  fillEllipse(context, applyOpacity('#fff6d6', 0.75 * energy), [0, 0, radius, 0.24 * radius]);
  fillEllipse(context, '#e9c65f', [0, -4, 0.2 * radius, 0.09 * radius]);
  fillRectangle(context, '#27272a', [-4, -22, 8, 15, 2]);
};

const KIT_PARTS: {
  voice: DrumVoice;
  x: number;
  y: number;
  radius: number;
  draw: KitPartRenderer;
}[] = [
  { voice: 'crash', x: 105, y: -165, radius: 118, draw: drawCymbal },
  { voice: 'hiHat', x: -150, y: -95, radius: 88, draw: drawCymbal },
  { voice: 'tom', x: 130, y: -10, radius: 96, draw: drawDrum },
  { voice: 'snare', x: -105, y: 10, radius: 88, draw: drawDrum },
  { voice: 'kick', x: 15, y: 170, radius: 108, draw: drawKick },
];

export const drawDrumKit: SceneRenderer = ({ context, notes, timeMs, lightColor }) => {
  fillEllipse(context, '#00000055', [0, FLOOR_Y, 290, 48]);
  for (const { voice, x, y, radius, draw } of KIT_PARTS) {
    const energy = computeEnergy(
      notes.filter((note) => note.voice === voice),
      timeMs,
      voice === 'crash' ? 450 : 130,
    );
    fillRectangle(context, '#52525b', [x - 3, y, 6, FLOOR_Y - y]);
    drawGlow(context, lightColor, 0.55 * energy, [x, y, 1.7 * radius]);
    context.save();
    context.translate(x, y);
    draw(context, radius, energy);
    context.restore();
  }
};
