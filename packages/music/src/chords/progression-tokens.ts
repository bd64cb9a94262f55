import { type ChordToken, parseDecoratedChord, REPEAT_PATTERN, tokenizeLine } from './chord-line';

/** Tells a mistyped chord (`H7`, `Cmm`, `Fmja7`) from a word of the lyrics. */
const MISTYPED_CHORD_PATTERN = /^\[?[A-H](?:m*\]?$|[a-z]{0,4}[#\d/])/;
/** A word that continues the chord before it. A bare number may be a beat count instead. */
const SUFFIX_WORD_PATTERN = /^\(?(?:sharp|flat|m|dim|aug|sus|add|[#♯♭]\d)/i;
/** After a capitalized chord this is an alteration, although it also spells a chord on B. */
const FLAT_DEGREE_PATTERN = /^\(?b(?:5|9|13)\)?$/;

/** Applied in order, these rewrite a typed line to the forms that tokenizeLine reads. */
const REWRITES: [RegExp, string][] = [
  // Long runs of spaces would make the later patterns quadratic.
  [/ {2,}/g, ' '],
  // A bar line that ends one repeat and starts the next.
  [/:\|+:/g, ':| |:'],
  // List numbers, and a rehearsal letter in front of chords.
  [/^\s*(?:\d{1,2}[.)]|[A-G]:)(?= (?:\|+:?|\()? ?[A-G])/, ''],
  [/^\s*\[[A-G]\](?= ?\|+:? ?[A-G])/, ''],
  [/\.{2,}|[…·•，、*"“”]/g, ' '],
  [/｜/g, '|'],
  // Beat slashes that touch their chord.
  [/\/{1,8}(?=[\s|]|$)/g, ''],
  [/\[?[x×] ?(\d{1,2})\]?(?=[\s|,)]|$)/gi, ' x$1'],
  [/(?<![^\s(|])(\d{1,2})[x×](?=[\s|,)]|$)/gi, 'x$1'],
  [/(?<![\w#])(\d{1,2}) times\b/gi, 'x$1'],
];
const SECTION_NAME_PATTERN =
  /\b(?:intro|verse|(?:pre-?)?chorus|bridge|solo|interlude|outro)(?: ?\d)?\b/gi;
/** Chords between repeat signs, or between brackets that a count follows. */
const REPEATED_GROUP_PATTERN =
  /\|:([^:]+):\|+(?: *\(? *x(\d{1,2})\)?)?|(?<!\S)[([]([^()[\]]+ [^()[\]]+)[)\]] *\(? *x(\d{1,2})\)?/g;

export function isMistypedChord(text: string): boolean {
  return MISTYPED_CHORD_PATTERN.test(text);
}

/** Reduces a ChordPro line, such as `A [G]day`, to its chords and repeat marks. */
function extractInlineChords(line: string): string {
  const words = line.match(/\[[^\][\s]+\]|(?<!\S)x\d+/g) ?? [];
  const chordWords = words.filter((word) => parseDecoratedChord(word) ?? isMistypedChord(word));
  if (chordWords.length === 0) return line;
  return words.filter((word) => chordWords.includes(word) || REPEAT_PATTERN.test(word)).join(' ');
}

/**
 * Brackets each repeated group with `x1` and its count, which limits the repeat to that group. The
 * bar line keeps the group from reading as a section label before a later colon.
 */
function markRepeatedGroups(line: string): string {
  return line.replace(
    REPEATED_GROUP_PATTERN,
    (match, barredChords?: string, barredCount?: string, chords?: string, count?: string) =>
      chords && !tokenizeLine(chords).some(({ symbol }) => symbol)
        ? match
        : ` | x1 ${barredChords ?? chords} x${barredCount ?? count ?? 2} `,
  );
}

function isSuffixOf(chordText: string, word: string): boolean {
  return (
    SUFFIX_WORD_PATTERN.test(word) ||
    (/^[#b]?\d+\)$/.test(word) && /\w\([^)]*$/.test(chordText)) ||
    (/^\d+$/.test(word) && /(?:maj|min|or|sus|add|dim|aug|sharp|flat| m)$/i.test(chordText)) ||
    (FLAT_DEGREE_PATTERN.test(word) && /^[A-G].*(?:[679]|1[13])/.test(chordText))
  );
}

/** Joins the words of a chord that is typed with spaces, such as `F sharp minor`. */
function joinSuffixWords(tokens: readonly ChordToken[]): ChordToken[] {
  const joinedTokens: ChordToken[] = [];
  for (const token of tokens) {
    const previousToken = joinedTokens[joinedTokens.length - 1];
    if (previousToken?.symbol && isSuffixOf(previousToken.text, token.text)) {
      const text = `${previousToken.text} ${token.text}`;
      const symbol = parseDecoratedChord(text);
      if (symbol !== null) {
        joinedTokens[joinedTokens.length - 1] = { ...previousToken, text, symbol };
        continue;
      }
    }
    joinedTokens.push(token);
  }
  return joinedTokens;
}

/** Splits one line of a progression into chords, repeat marks and other words. */
export function tokenizeProgressionLine(typedLine: string): ChordToken[] {
  const line = extractInlineChords(
    REWRITES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      typedLine,
    ),
  );
  const tokens = tokenizeLine(markRepeatedGroups(line.replace(SECTION_NAME_PATTERN, '')));
  return tokens.some(({ symbol }) => symbol !== null)
    ? joinSuffixWords(tokens)
    : tokenizeLine(line);
}
