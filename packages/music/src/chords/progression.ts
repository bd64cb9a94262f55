import { splitSourceLines } from '../source-lines';
import {
  type ChordToken,
  EMPTY_ROW_PATTERN,
  isInvalidToken,
  parseChordLine,
  REPEAT_PATTERN,
} from './chord-line';
import { isMistypedChord, tokenizeProgressionLine } from './progression-tokens';

/** Words of lyrics that also spell a chord. */
const AMBIGUOUS_WORD_PATTERN = /^(?:[ae]m?|[DdGg]o)\W*$/;
const SUNG_SYLLABLE_PATTERN = /^[dg]o\W*$/i;
/** A line that names notes or a key. */
const HEADER_PATTERN = /^\s*(?:tuning|melody|notes|scale|key)\b/i;
/** A melody or strokes, such as `RH: E E F G` or `Right hand: D D U`. */
const RIGHT_HAND_PATTERN = /^\s*(?:right hand|r\.?h\.?):(?: +[A-GU][#b]?)+$/i;
/** A key that may label chords, as in `Key of G (capo 2): G C D`. */
const KEY_LABEL_PATTERN =
  /^\s*key (?!.*(?:tuning|notes|scale|signature))[^:]{1,24}?(?::| [–—-](?!(?: [A-G][#b]?){6}) )(?!.*\w:(?!\|))/i;
const STAFF_ROW_PATTERN = /^\s*[A-Ga-g][#b]? *\|(?=.*[–—-]\d+[–—-])[^A-G]*$/;
const REHEARSAL_MARK_PATTERN = /^\s*\[[A-G]\]$/;

export interface Progression {
  chords: string[];
  /** Words that stand among chords but are not chords. */
  invalidTokens: string[];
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

function isWord(token: ChordToken): boolean {
  return isInvalidToken(token) && !isMistypedChord(token.text);
}

/** isChordSheet is true when the text has a line of capitalized chords without brackets. */
function isLyricsLine(tokens: readonly ChordToken[], isChordSheet: boolean): boolean {
  const words = tokens.filter(isWord);
  if (words.length * 2 >= tokens.length) return true;
  if (!isChordSheet) return false;
  if (tokens.every(({ text }) => SUNG_SYLLABLE_PATTERN.test(text))) return true;
  const ambiguousWords = tokens.filter(
    ({ text, symbol }) => symbol !== null && AMBIGUOUS_WORD_PATTERN.test(text),
  );
  return words.length > 0 && (words.length + ambiguousWords.length) * 2 >= tokens.length;
}

/** Removes a key label when at least two chords and no other words follow it. */
function removeKeyLabel(line: string): string {
  if (!KEY_LABEL_PATTERN.test(line)) return line;
  const content = line.replace(KEY_LABEL_PATTERN, '');
  const tokens = tokenizeProgressionLine(content);
  return tokens.length > 1 && !tokens.some(isWord) ? content : line;
}

/** Appends a line that holds only a repeat mark to the line of chords above it. */
function joinRepeatLines(lines: readonly string[]): string[] {
  const joinedLines: string[] = [];
  lines.forEach((line, index) => {
    const isRepeatLine = REPEAT_PATTERN.test(line.trim()) && parseChordLine(lines[index - 1] ?? '');
    joinedLines.push(isRepeatLine ? `${joinedLines.pop()} ${line}` : line);
  });
  return joinedLines;
}

/** Reads a typed progression, or a pasted chord sheet, whose lyrics and headings are skipped. */
export function parseProgression(text: string): Progression {
  const textLines = joinRepeatLines(splitSourceLines(text).map(removeKeyLabel));
  const isChordSheet = textLines.some((line) => !line.includes('[') && parseChordLine(line));
  const lines = textLines
    .filter((line) => !HEADER_PATTERN.test(line) && !EMPTY_ROW_PATTERN.test(line))
    .filter((line) => !STAFF_ROW_PATTERN.test(line) && !RIGHT_HAND_PATTERN.test(line))
    .filter((line) => !(isChordSheet && REHEARSAL_MARK_PATTERN.test(line)))
    .map(tokenizeProgressionLine);
  const chordLines = lines.filter((tokens) => !isLyricsLine(tokens, isChordSheet));
  const sourceLines = chordLines.length > 0 ? chordLines : lines;
  return {
    chords: sourceLines.flatMap(expandRepeats),
    invalidTokens: sourceLines
      .flat()
      .filter(isInvalidToken)
      .map((token) => token.text),
  };
}
