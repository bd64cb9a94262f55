import {
  addColorStops,
  applyOpacity,
  computeEnergy,
  drawGlow,
  fillRectangle,
  isNoteHeld,
  type SceneRenderer,
} from './scene';

const WHITE_KEY_WIDTH = 39;
const KEY_TOP_Y = -110;
const CENTER_MIDI_NOTE = 69;
const VISIBLE_RANGE_SEMITONES = 24;
/** The centre of each pitch class's key, in white key widths from C. Black keys are fractional. */
const KEY_OFFSETS = [0, 0.45, 1, 1.55, 2, 3, 3.42, 4, 4.5, 5, 5.58, 6];

function getKeyOffset(midiNote: number): number {
  return 7 * Math.floor(midiNote / 12) + (KEY_OFFSETS[midiNote % 12] ?? 0);
}

function isBlackKey(midiNote: number): boolean {
  return !Number.isInteger(getKeyOffset(midiNote));
}

/** White keys come first, so that black keys are drawn over them. */
const MIDI_NOTES = Array.from(
  { length: 2 * VISIBLE_RANGE_SEMITONES },
  (_, index) => CENTER_MIDI_NOTE - VISIBLE_RANGE_SEMITONES + index,
).sort((left, right) => Number(isBlackKey(left)) - Number(isBlackKey(right)));

export const drawKeyboard: SceneRenderer = ({ context, notes, timeMs, lightColor }) => {
  fillRectangle(context, '#07080b', [-700, KEY_TOP_Y - 46, 1400, 322]);
  fillRectangle(context, applyOpacity(lightColor, 0.5), [-700, KEY_TOP_Y - 48, 1400, 3]);

  for (const midiNote of MIDI_NOTES) {
    const heldNotes = notes.filter(
      (note) => note.midiNote === midiNote && isNoteHeld(note, timeMs),
    );
    const [width, length, colors] = isBlackKey(midiNote)
      ? [24, 152, ['#050507', '#101116', '#26282f']]
      : [WHITE_KEY_WIDTH - 2.5, 246, ['#aeb9c2', '#e6edf2', '#f1f5f8']];
    const centerX = (getKeyOffset(midiNote) - getKeyOffset(CENTER_MIDI_NOTE)) * WHITE_KEY_WIDTH;
    const bounds: Parameters<typeof fillRectangle>[2] = [
      centerX - width / 2,
      KEY_TOP_Y,
      width,
      length + (heldNotes.length > 0 ? 7 : 0),
      4,
    ];
    fillRectangle(
      context,
      addColorStops(context.createLinearGradient(0, KEY_TOP_Y, 0, KEY_TOP_Y + length), colors),
      bounds,
    );
    if (heldNotes.length > 0) {
      const energy = computeEnergy(heldNotes, timeMs, 450);
      fillRectangle(context, applyOpacity(lightColor, 0.55 + 0.4 * energy), bounds);
      drawGlow(context, lightColor, 0.8 * energy, [centerX, KEY_TOP_Y - 14, 56]);
    }
  }
  fillRectangle(context, '#8f1d2c', [-700, KEY_TOP_Y - 3, 1400, 6]);
};
