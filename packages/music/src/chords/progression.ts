import { splitSourceLines } from '../source-lines';
import { parseChordSymbol } from './chord-symbol';

const REPEAT_PATTERN = /^\(?(?:[x×](\d{1,2})|(\d{1,2})[x×])\)?$/i;
/** Beat marks, simile marks and "no chord". */
const FILLER_PATTERN = /^(?:[^A-Za-z\d\u00c0-\u1fff\u3040-\ud7ff]+|\(?N\.?C\.?\)?)$/;
const SECTION_LABEL_PATTERN = /^\s*(?:\[([^\]]*)\]|([A-Za-z][\w -]*):(?!\|))/;
/** A single dash may also be part of a suffix, as in `D-7`. */
const SEPARATING_DASH_PATTERN = /[-–—]{2,}|[-–—](?=[A-H]|[a-g](?!dd))/g;
/** Commas separate chords, except inside a suffix such as `7(9,13)`. */
const TOKEN_PATTERN = /(?:[^\s|,;>→]|,(?=[#b]?\d+[,)]))+/g;

/** Most chords of a sheet match, and are already in their stored spelling. */
const COMMON_SYMBOL_PATTERN = /^[A-G][#b]?m?7?(?:\/[A-G][#b]?)?$/;
/** Tells a mistyped chord (`H7`, `Cmm`, `Fmja7`) from a word of the lyrics. */
const MISTYPED_CHORD_PATTERN = /^[A-H](?:m*$|[a-z]{0,4}[#\d/])/;
/** A line whose note names are not chords: a tuning, a key, a melody or an empty row of a staff. */
const NOTE_LIST_PATTERN =
  /^\s*(?:tuning|key|melody|notes|scale|(?:left|right) hand|[lr]\.?h)\b|^\s*[A-G][#b]?[ |]*[–—-]{2}[ |–—-]*$/i;

interface ChordToken {
  column: number;
  text: string;
  /** The stored symbol, or null when text is not a chord. */
  symbol: string | null;
}

export interface Progression {
  chords: string[];
  /** Words that stand among chords but are not chords. */
  invalidTokens: string[];
}

/** Parses a chord that a chord sheet may have bracketed or footnoted, such as `(Am)` or `G*`. */
function parseDecoratedChord(text: string): string | null {
  if (COMMON_SYMBOL_PATTERN.test(text)) return text;
  const bareText = text.replace(/^[([:]+/, '').replace(/[\]*~.:]{1,8}$/, '');
  const chord = parseChordSymbol(bareText) ?? parseChordSymbol(bareText.replace(/\)$/, ''));
  return chord?.symbol ?? null;
}

/** Splits line into words, leaving out a leading section label, bar lines and beat marks. */
function tokenizeLine(line: string): ChordToken[] {
  const content = line
    .replace(SECTION_LABEL_PATTERN, (label) =>
      parseDecoratedChord(label.trim().split(' ')[0] ?? '') ? label : ' '.repeat(label.length),
    )
    .replace(SEPARATING_DASH_PATTERN, (dashes) => ' '.repeat(dashes.length));
  return [...content.matchAll(TOKEN_PATTERN)]
    .filter(([text]) => !FILLER_PATTERN.test(text))
    .map(({ 0: text, index }) => ({ column: index, text, symbol: parseDecoratedChord(text) }));
}

function isInvalidToken({ text, symbol }: ChordToken): boolean {
  return symbol === null && !REPEAT_PATTERN.test(text);
}

/** Returns the tokens of a line of capitalized chord names, or null for any other line. */
export function parseChordLine(line: string): ChordToken[] | null {
  if (NOTE_LIST_PATTERN.test(line)) return null;
  const tokens = tokenizeLine(line);
  const hasCapitalizedChord = tokens.some(({ text, symbol }) => symbol && /^\W*[A-G]/.test(text));
  return hasCapitalizedChord && !tokens.some(isInvalidToken) ? tokens : null;
}

/** Lists the chords of one line; `x2` repeats those since the previous repeat mark. */
function expandRepeats(tokens: readonly ChordToken[]): string[] {
  const chords: string[] = [];
  let sectionStartIndex = 0;
  for (const { text, symbol } of tokens) {
    if (symbol !== null) chords.push(symbol);
    const repeatMatch = REPEAT_PATTERN.exec(text);
    if (!repeatMatch) continue;
    const section = chords.slice(sectionStartIndex);
    const playCount = Number(repeatMatch[1] ?? repeatMatch[2]);
    for (let playIndex = 1; playIndex < playCount; playIndex += 1) chords.push(...section);
    sectionStartIndex = chords.length;
  }
  return chords;
}

/** Reads a typed progression, or a pasted chord sheet, whose lyrics and headings are skipped. */
export function parseProgression(text: string): Progression {
  const lines = splitSourceLines(text).map((line) => {
    const inlineChords = line.match(/\[[^\][\s]+\]/g)?.filter(parseDecoratedChord) ?? [];
    return tokenizeLine(inlineChords.length > 0 ? inlineChords.join(' ') : line);
  });
  const chordLines = lines.filter((tokens) => {
    const wordCount = tokens.filter(
      (token) => isInvalidToken(token) && !MISTYPED_CHORD_PATTERN.test(token.text),
    ).length;
    return wordCount * 2 < tokens.length;
  });
  const sourceLines = chordLines.length > 0 ? chordLines : lines;
  return {
    chords: sourceLines.flatMap(expandRepeats),
    invalidTokens: sourceLines
      .flat()
      .filter(isInvalidToken)
      .map((token) => token.text),
  };
}
