import type { Instrument } from '@riffcue/contracts';

import { createNoiseGenerator } from '../synthesis';
import { drawDrumKit } from './drum-kit';
import { drawFretboard } from './fretboard';
import { drawKeyboard } from './keyboard';
import { drawMicrophone } from './microphone';
import { drawGlow, fillRectangle, type SceneFrame, type SceneRenderer } from './scene';

const STAGE_BY_INSTRUMENT: Record<
  Instrument,
  { lightColor: string; fillColor: string; drawInstrument: SceneRenderer }
> = {
  guitar: { lightColor: '#f59e0b', fillColor: '#c2410c', drawInstrument: drawFretboard },
  bass: { lightColor: '#8b5cf6', fillColor: '#4338ca', drawInstrument: drawFretboard },
  other: { lightColor: '#2fbf8a', fillColor: '#047857', drawInstrument: drawFretboard },
  drums: { lightColor: '#fb5a45', fillColor: '#be123c', drawInstrument: drawDrumKit },
  piano: { lightColor: '#22b8e6', fillColor: '#0369a1', drawInstrument: drawKeyboard },
  vocals: { lightColor: '#f062b0', fillColor: '#a21caf', drawInstrument: drawMicrophone },
};

const BOKEH_COUNT = 14;

/** Draws one frame. The lights move through one full cycle in durationMs, so the clip loops. */
export function drawStage(frame: Omit<SceneFrame, 'lightColor'>, durationMs: number): void {
  const { context, piece, timeMs } = frame;
  const { width, height } = context.canvas;
  const { lightColor, fillColor, drawInstrument } = STAGE_BY_INSTRUMENT[piece.details.instrument];
  const phase = (2 * Math.PI * timeMs) / durationMs;
  const lightSide = -Math.sign(piece.camera.angleDegrees);

  fillRectangle(context, '#0a0807', [0, 0, width, height]);
  context.save();
  context.translate(width / 2, 0.46 * height);
  drawGlow(context, fillColor, 0.6, [
    -0.42 * lightSide * width,
    (0.17 + 0.03 * Math.cos(phase)) * height,
    460,
  ]);
  drawGlow(context, lightColor, 0.8, [
    (0.3 * lightSide + 0.08 * Math.sin(phase)) * width,
    -0.22 * height,
    560,
  ]);

  const generateNoise = createNoiseGenerator(piece.tempoBpm);
  for (let index = 0; index < BOKEH_COUNT; index++) {
    const x = 0.5 * width * generateNoise() + 12 * Math.sin(phase + index);
    const y = 0.5 * height * generateNoise() + 16 * Math.cos(phase + 2 * index);
    drawGlow(context, '#fff7e6', 0.1 + 0.07 * Math.sin(2 * phase + index), [
      x,
      y,
      26 + 14 * generateNoise(),
    ]);
  }

  context.rotate((piece.camera.angleDegrees * Math.PI) / 180);
  drawInstrument({ ...frame, lightColor });
  context.restore();
}
