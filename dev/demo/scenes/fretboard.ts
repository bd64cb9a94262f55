import { parseTuning } from '@riffcue/music';

import {
  addColorStops,
  applyOpacity,
  computeEnergy,
  drawGlow,
  fillEllipse,
  fillRectangle,
  isNoteHeld,
  type SceneRenderer,
} from './scene';

const NUT_X = -255;
/** The distance from the nut to the highest fret that the piece uses. */
const PLAYED_LENGTH = 470;
const NECK_END_X = 760;
const INLAY_FRETS = [3, 5, 7, 9, 12, 15, 17, 19];
const FRET_COUNT = 24;

export const drawFretboard: SceneRenderer = ({ context, piece, notes, timeMs, lightColor }) => {
  const { tuning, instrument, capoFret = 0 } = piece.details;
  const stringCount = parseTuning(tuning, instrument)?.openStringMidiNotes.length ?? 0;
  const halfWidth = stringCount > 4 ? 118 : 100;
  const highestFret = Math.max(5, ...notes.map((note) => capoFret + (note.position?.fret ?? 0)));
  const getFretX = (fret: number): number =>
    NUT_X + (PLAYED_LENGTH * (1 - 2 ** (-fret / 12))) / (1 - 2 ** (-highestFret / 12));

  for (const spread of [14, 30, 48]) {
    fillRectangle(context, '#00000024', [
      -NECK_END_X,
      -halfWidth,
      2 * NECK_END_X,
      2 * halfWidth + spread,
    ]);
  }
  fillRectangle(context, applyOpacity(lightColor, 0.55), [
    -NECK_END_X,
    -halfWidth - 3,
    2 * NECK_END_X,
    6,
  ]);
  const wood = addColorStops(context.createLinearGradient(0, -halfWidth, 0, halfWidth), [
    '#3a2214',
    '#24140c',
    '#1c0f09',
    '#110906',
  ]);
  fillRectangle(context, wood, [-NECK_END_X, -halfWidth, 2 * NECK_END_X, 2 * halfWidth]);
  fillRectangle(context, '#e8dcc0', [NUT_X - 14, -halfWidth, 14, 2 * halfWidth, 3]);
  for (let fret = 1; fret <= FRET_COUNT; fret++) {
    fillRectangle(context, '#00000066', [getFretX(fret) - 7, -halfWidth, 6, 2 * halfWidth]);
    fillRectangle(context, '#9a8c74', [getFretX(fret) - 2, -halfWidth, 5, 2 * halfWidth, 2]);
    if (INLAY_FRETS.includes(fret)) fillEllipse(context, '#9b9590', [getFretX(fret - 0.5), 0, 9]);
  }

  for (let stringIndex = 0; stringIndex < stringCount; stringIndex++) {
    const y = (halfWidth - 18) * ((2 * stringIndex) / (stringCount - 1) - 1);
    const gauge = (instrument === 'bass' ? 4 : 1.8) + 0.6 * stringIndex;
    const heldNotes = notes.filter(
      (note) => note.position?.stringIndex === stringIndex && isNoteHeld(note, timeMs),
    );
    const energy = computeEnergy(heldNotes, timeMs, 320);
    const fret = heldNotes[0]?.position?.fret ?? 0;
    const stopX = getFretX(capoFret + fret);

    fillRectangle(context, '#00000080', [-NECK_END_X, y + 4, 2 * NECK_END_X, gauge]);
    fillRectangle(context, '#d9c9a3', [-NECK_END_X, y - gauge / 2, 2 * NECK_END_X, gauge]);
    // The motion blur of the vibrating length.
    fillEllipse(context, applyOpacity('#fff3cf', 0.75 * energy), [
      stopX + NECK_END_X,
      y,
      NECK_END_X,
      gauge + 7 * energy,
    ]);
    if (fret > 0) {
      const fingerX = getFretX(capoFret + fret - 0.35);
      drawGlow(context, lightColor, 0.35 + 0.6 * energy, [fingerX, y, 58]);
      fillEllipse(context, '#fff3cf', [fingerX, y, 14]);
    }
  }

  if (capoFret > 0) {
    const capoX = getFretX(capoFret) - 44;
    const metal = addColorStops(context.createLinearGradient(capoX, 0, capoX + 32, 0), [
      '#2b2b30',
      '#a1a1aa',
      '#27272a',
    ]);
    fillRectangle(context, metal, [capoX, -halfWidth - 22, 32, 2 * halfWidth + 44, 15]);
  }
};
