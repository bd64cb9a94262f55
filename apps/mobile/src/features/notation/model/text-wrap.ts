import { parseChordLine } from '@riffcue/music';

/** The advance of every glyph of the monospaced font. */
export const MONOSPACE_ADVANCE_EM = 0.6;

interface TextLine {
  text: string;
  isChordLine: boolean;
}

/** Breaks a chord line and its lyrics at the same columns, so each chord stays over its word. */
function wrapPair(chords: string, lyrics: string, columnCount: number): TextLine[] {
  const length = Math.max(chords.length, lyrics.length);
  const canBreakAt = (column: number): boolean =>
    [chords, lyrics].every((line) => (line[column - 1] ?? ' ') === ' ');
  let breakColumn = columnCount;
  while (length > columnCount && breakColumn > 0 && !canBreakAt(breakColumn)) breakColumn -= 1;
  breakColumn ||= columnCount;

  const lines = [
    { text: chords.slice(0, breakColumn).trimEnd(), isChordLine: true },
    { text: lyrics.slice(0, breakColumn).trimEnd(), isChordLine: false },
  ].filter(({ text }) => text !== '');
  return length > breakColumn
    ? [...lines, ...wrapPair(chords.slice(breakColumn), lyrics.slice(breakColumn), columnCount)]
    : lines;
}

/** Prepares monospaced lines for a width of columnCount characters; prose wraps by itself. */
export function wrapTextLines(lines: readonly string[], columnCount: number): TextLine[] {
  const isChordLine = lines.map((line) => parseChordLine(line) !== null);
  return lines.flatMap((line, index) => {
    if (isChordLine[index]) {
      const lyrics = isChordLine[index + 1] ? '' : (lines[index + 1] ?? '');
      return wrapPair(line, lyrics, Math.max(1, columnCount));
    }
    if (isChordLine[index - 1] && line !== '') return [];
    return { text: line.length > columnCount ? line.trimStart() : line, isChordLine: false };
  });
}
