/** The mean advance of a chord name's characters in the display font, in em. */
export const CHORD_CHARACTER_WIDTH_EM = 0.62;
/** Allows for the wide `m` in a short name. */
const SLACK_CHARACTER_COUNT = 0.4;

/** Returns the largest font size up to maximumFontSize at which name fits into widthPx. */
export function fitChordFontSize(name: string, widthPx: number, maximumFontSize: number): number {
  const widthEm = CHORD_CHARACTER_WIDTH_EM * (name.length + SLACK_CHARACTER_COUNT);
  return Math.min(maximumFontSize, Math.floor(widthPx / widthEm));
}
