import type { TabAnnotation } from './tab-types';
import { parseChordLine } from '../chords/chord-line';

const MAX_LINES_ABOVE = 3;
const MAX_LINES_BELOW = 6;
/** Lyrics may run this many columns past the end of their staff. */
const MAX_OVERHANG_COLUMNS = 12;
/** A word that no chord line has; testing for it is cheaper than parsing each word. */
const PROSE_PATTERN = /(?:^| )[h-mo-wyz]/i;
const HEADING_PATTERN =
  /^\s*(?:[[{#/]|.*:|(?:intro|verse|pre-?chorus|chorus|bridge|solo|outro|riff|part|capo|tuning)\b)/i;

/** The columns of the source lines that a staff covers. */
interface StaffExtent {
  startColumn: number;
  endColumn: number;
}

function isAligned(line: string, { startColumn, endColumn }: StaffExtent): boolean {
  const indent = line.search(/\S/);
  return (
    indent >= Math.max(1, startColumn) &&
    line.length <= endColumn + MAX_OVERHANG_COLUMNS &&
    !HEADING_PATTERN.test(line)
  );
}

function isLyrics(line: string, { endColumn }: StaffExtent): boolean {
  return (
    line.length <= endColumn + MAX_OVERHANG_COLUMNS &&
    /[^\s\d\x21-\x40_]/.test(line) &&
    !HEADING_PATTERN.test(line)
  );
}

function isChordRow(line: string): boolean {
  return (
    /[A-G]/.test(line) &&
    !PROSE_PATTERN.test(line) &&
    !HEADING_PATTERN.test(line) &&
    parseChordLine(line) !== null
  );
}

/** Returns how many of the last of precedingLines belong to the staff below them. */
export function countLinesAbove(precedingLines: readonly string[], extent: StaffExtent): number {
  const lines = precedingLines.slice(-MAX_LINES_ABOVE).reverse();
  const chordRowIndex = lines.findIndex(isChordRow);
  const endIndex = lines.findIndex((line, index) => {
    if (chordRowIndex >= 0 && index >= chordRowIndex) return index > chordRowIndex;
    return !(isAligned(line, extent) || (index === chordRowIndex - 1 && isLyrics(line, extent)));
  });
  return endIndex < 0 ? lines.length : endIndex;
}

/**
 * Returns how many of the first of followingLines belong to the staff above them. When no blank
 * line precedes the next staff, a chord line and the lines after it belong to that staff.
 */
export function countLinesBelow(
  followingLines: readonly string[],
  extent: StaffExtent,
  hasNextStaff: boolean,
): number {
  const touchesNextStaff = hasNextStaff && !followingLines.includes('');
  const lines = followingLines.slice(0, MAX_LINES_BELOW);
  const endIndex = lines.findIndex((line, index) => {
    if (isChordRow(line)) return touchesNextStaff || index > 0;
    const canBeLyrics = index === 0 || (index === 1 && isChordRow(lines[0] ?? ''));
    return !(isAligned(line, extent) || (canBeLyrics && isLyrics(line, extent)));
  });
  return endIndex < 0 ? lines.length : endIndex;
}

/** Splits line into words; mapColumn converts a source column to a column of the tab. */
export function parseAnnotation(
  line: string,
  placement: TabAnnotation['placement'],
  mapColumn: (sourceColumn: number) => number,
): TabAnnotation {
  const chordTokens = parseChordLine(line);
  const words =
    chordTokens?.map(({ column, text, symbol }) => ({ column, text: symbol ?? text })) ??
    [...line.matchAll(/[^\s|]+/g)].map(({ 0: text, index }) => ({
      column: index,
      // The dashes of a bracket such as `1.-----` or `--repeat-3x--` only show its extent.
      text: /^-$|--/.test(text) ? text.replace(/-+/g, ' ').trim() : text,
    }));
  return {
    kind: chordTokens ? 'chords' : 'text',
    placement,
    words: words
      .filter(({ text }) => text !== '')
      .map(({ column, text }) => ({ column: mapColumn(column), text })),
  };
}
