import { countCharacters } from './count-characters';
import { normalizeRowSymbols } from './row-symbols';
import { parseChordLine } from '../chords/chord-line';

/** A note name with an optional octave, a drum abbreviation, or a string number before a bar. */
const LABEL_PATTERN =
  /^(?:[A-Ga-g][#b]?\d?(?= *[|:[])|[A-Za-z]{1,2}\d(?= *[|:])|[A-Za-z][A-Za-z -]{0,6}[A-Za-z](?= *\|)|\d(?= *\|)|[A-Ga-g][#b]?(?=[ \d–—-])|[A-Za-z]{1,3}(?=[ |:–—-]))/;
/** Spaces, quote marks and a bullet or a number in front of a string's name, as in `1 e|`. */
const INDENT_PATTERN = /^[\s>]*(?:(?:\d[.)]?|[•*-] ) *(?=[A-Ga-g][#b]? *\|))?/;
const DASHES = '-–—';
/** A chord written as its frets, such as `x-3-2-0-1-0`. */
const CHORD_FRETS_PATTERN = /^:? *(?:[x\d]{1,2}-){3,6}[x\d]{1,2}$/i;
const WORD_PATTERN = /[a-z]{3,}/gi;

/** Stands for a label that is missing from the text and cannot be inferred. */
export const UNKNOWN_LABEL = '?';

export interface StaffRow {
  lineIndex: number;
  label: string;
  /** The column of the label: body starts at column indent + label.length of its line. */
  indent: number;
  /** The row after its label, with words replaced by dashes. */
  body: string;
  /** Text to the right of the row, such as `x2`. */
  comment: string;
  hasWords: boolean;
}

export function isNoteLabel(label: string): boolean {
  return /^[A-Ga-g][#b]?$/.test(label);
}

/** True for no label, a string number, or a note such as `Eb`, the German `H` or `Low B`. */
export function isStringLabel(label: string): boolean {
  return /(?:^| )(?:[A-H]|do|re|mi|fa|sol|la|si)[#b]?\d?$|^\d?$/i.test(label);
}

export function hasOpeningBar({ body }: StaffRow): boolean {
  return /^ *[:–—-]?\|/.test(body);
}

function splitComment(text: string): { body: string; comment: string } {
  const lastBarIndex = text.lastIndexOf('|');
  const tail = text.slice(lastBarIndex + 1);
  const isClosed = /[^\s|]/.test(text.slice(0, Math.max(0, lastBarIndex - 1)));
  const commentStart =
    isClosed && /^\(?(?:[x×]\d+|\d+[x×])\)?$/i.test(tail)
      ? 0
      : tail.search(isClosed ? /(?<! ) (?! *[–—-]{2})/ : /(?<=[^\s:]) (?! *[–—-]{2})/);
  if (commentStart < 0) return { body: text, comment: '' };
  const bodyLength = lastBarIndex + 1 + commentStart;
  return { body: text.slice(0, bodyLength), comment: text.slice(bodyLength).trim() };
}

/** Technique letters and drum hits include none of these vowels. */
function maskWords(body: string): string {
  return body.replace(WORD_PATTERN, (letters) =>
    /[aeiu]/i.test(letters.replace('full', '')) ? '-'.repeat(letters.length) : letters,
  );
}

function isStaffBody(body: string, hasLabel: boolean): boolean {
  const content = body.trim();
  if (CHORD_FRETS_PATTERN.test(body)) return false;
  if (countCharacters(content, ' ') > content.length * 0.3) return false;
  const dashCount = countCharacters(content, DASHES);
  const isDenseRow = content.startsWith('|') && (hasLabel || /^\|[\dxhp|/\\-]+\|$/.test(content));
  return (
    (dashCount >= 2 && dashCount >= content.length * 0.15) || (isDenseRow && content.length > 3)
  );
}

function findLabel(text: string): string {
  const label = LABEL_PATTERN.exec(text)?.[0] ?? '';
  // An unlabelled row may start with mutes or drum hits.
  return /^[xo-]+$/i.test(label) || label.includes('--')
    ? (/^[A-Ga-g](?=-)/.exec(text)?.[0] ?? '')
    : label;
}

/** Returns line as a candidate row of a staff, or null when it is ordinary text. */
export function parseStaffRow(line: string, lineIndex: number): StaffRow | null {
  if (line === '') return null;
  const indent = INDENT_PATTERN.exec(line)?.[0].length ?? 0;
  const text = normalizeRowSymbols(line.slice(indent));
  const label = findLabel(text);
  const { body, comment } = splitComment(text.slice(label.length));
  const isPalmMuteOrEnding = /^(?:P\.?M|\d\.)/i.test(text);
  if (isPalmMuteOrEnding || !isStaffBody(body, label !== '')) return null;
  // Chord names may be joined by dashes too, as in `Am---G---C`.
  if (/-[A-G]/.test(body) && parseChordLine(text)) return null;
  const maskedBody = maskWords(body);
  return {
    lineIndex,
    label,
    indent,
    body: maskedBody.replace(/^( *)(?::(?!\|)|\[(?!\d+\]))/, '$1|'),
    comment,
    hasWords: maskedBody !== body,
  };
}
