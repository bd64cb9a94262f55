import { parseChordSymbol } from './chord-symbol';

export const REPEAT_PATTERN = /^\(?(?:[x×](\d{1,2})|(\d{1,2})[x×])\)?$/i;
/** Beat marks, simile marks and "no chord". */
const FILLER_PATTERN = /^(?:[^A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+|\(?N\.?C\.?\)?)$/;
const SECTION_LABEL_PATTERN = /^\s*(?:\[([^\]]*)\]|([A-Za-z][\w -]*):(?!\|))/;
/** A single dash may also be part of a suffix, as in `D-7`. */
const SEPARATING_DASH_PATTERN = /[-–—]{2,}|[-–—](?=[A-H]|[a-g](?!dd))/g;
/** Commas separate chords, except inside a suffix such as `7(9,13)`. */
const TOKEN_PATTERN = /(?:[^\s|,;>→]|,(?=[#b]?\d+[,)]))+/g;

/** Most chords of a sheet match, and are already in their stored spelling. */
const COMMON_SYMBOL_PATTERN = /^[A-G][#b]?m?7?(?:\/[A-G][#b]?)?$/;
/** A line whose note names are not chords: a tuning, a key or a melody. */
const NOTE_LIST_PATTERN = /^\s*(?:tuning|key|melody|notes|scale|(?:left|right) hand|[lr]\.?h)\b/i;
export const EMPTY_ROW_PATTERN = /^\s*[A-G][#b]?[ |]*[–—-]{2}[ |–—-]*$/i;

export interface ChordToken {
  column: number;
  text: string;
  /** The stored symbol, or null when text is not a chord. */
  symbol: string | null;
}

/** Parses a chord that a chord sheet may have bracketed or footnoted, such as `(Am)` or `G*`. */
export function parseDecoratedChord(text: string): string | null {
  if (COMMON_SYMBOL_PATTERN.test(text)) return text;
  const bareText = text.replace(/^[([:]+/, '').replace(/[\]*~.:]{1,8}$/, '');
  const chord = parseChordSymbol(bareText) ?? parseChordSymbol(bareText.replace(/\)$/, ''));
  return chord?.symbol ?? null;
}

/** Splits line into words, leaving out a leading section label, bar lines and beat marks. */
export function tokenizeLine(line: string): ChordToken[] {
  const content = line
    .replace(SECTION_LABEL_PATTERN, (label) =>
      parseDecoratedChord(label.trim().split(' ')[0] ?? '') ? label : ' '.repeat(label.length),
    )
    .replace(SEPARATING_DASH_PATTERN, (dashes) => ' '.repeat(dashes.length));
  return [...content.matchAll(TOKEN_PATTERN)]
    .filter(([text]) => !FILLER_PATTERN.test(text))
    .map(({ 0: text, index }) => ({ column: index, text, symbol: parseDecoratedChord(text) }));
}

export function isInvalidToken({ text, symbol }: ChordToken): boolean {
  return symbol === null && !REPEAT_PATTERN.test(text);
}

/** Returns the tokens of a line of capitalized chord names, or null for any other line. */
export function parseChordLine(line: string): ChordToken[] | null {
  if (NOTE_LIST_PATTERN.test(line) || EMPTY_ROW_PATTERN.test(line)) return null;
  const tokens = tokenizeLine(line);
  const hasCapitalizedChord = tokens.some(({ text, symbol }) => symbol && /^\W*[A-G]/.test(text));
  return hasCapitalizedChord && !tokens.some(isInvalidToken) ? tokens : null;
}
