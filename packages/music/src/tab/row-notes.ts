import type { TabNote, Technique } from './tab-types';

const MAX_FRET = 24;
/** A bend with its optional target, then an optional release: `b`, `b9`, `b(9)r7`, `b1/2`. */
const BEND_PATTERN = /^p?b(?:\(?(full|1\/[24]|1\d|2[0-7]|\d)\)?)?/i;
const RELEASE_PATTERN = /^[~^-]{0,3}r(?:[~^]*\(?(?:1\d|2[0-4]|\d)\)?)?/i;
/** The letter O typed for an open string. Beside a bar line, `o` is a repeat dot. */
const LETTER_ZERO_PATTERN = /O(?![A-Za-gi-z])(?<![A-Za-oq-z]O)|o(?=[h-])(?<=[p-]o)/g;
const SEMITONES_BY_BEND_NAME: Record<string, number> = { full: 2, '1/2': 1, '1/4': 0.5 };
/** An artificial, natural or pinched harmonic, as in `AH12`. */
const HARMONIC_PREFIX_PATTERN = /(?:[AN]|[-|]P)\.?H\.?[[(<]?$/i;

export interface PositionedNote {
  /** A column of the staff's grid. */
  column: number;
  note: TabNote;
}

/**
 * Returns the fret number at column. Two digits form one fret up to MAX_FRET, so `1012` is 10, 12
 * and `57` is 5, 7. Within a longer run, 20 to 24 count only on a staff that goes that high.
 */
function readFretText(row: string, column: number, hasHighFrets: boolean): string {
  const pair = row.slice(column, column + 2);
  if (!/^[12]\d$/.test(pair)) return row.charAt(column);
  const isInLongerRun = /\d/.test(row.charAt(column - 1) + row.charAt(column + 2));
  const maxFret = isInLongerRun && !hasHighFrets ? 19 : MAX_FRET;
  return Number(pair) <= maxFret ? pair : row.charAt(column);
}

/** Reads the techniques in gap, the text between the previous note of the string and this one. */
function readLeadingTechniques(gap: string, isAscending: boolean): Technique[] {
  if (!/[^|-]/.test(gap)) return [];
  if (HARMONIC_PREFIX_PATTERN.test(gap)) return ['harmonic'];
  const techniques: Technique[] = [];
  const link = /([hp^/\\]|sl?)[-|]{0,2}[[(<]?$/i.exec(gap)?.[1] ?? /^[hp]/i.exec(gap)?.[0] ?? '';
  const techniqueByLink: Record<string, Technique> = {
    h: 'hammerOn',
    p: 'pullOff',
    '^': isAscending ? 'hammerOn' : 'pullOff',
    '/': isAscending ? 'slideUp' : 'slideDown',
    s: isAscending ? 'slideUp' : 'slideDown',
    '\\': 'slideDown',
  };
  const linkTechnique = techniqueByLink[link.charAt(0).toLowerCase()];
  if (linkTechnique) techniques.push(linkTechnique);
  if (/t$/i.test(gap)) techniques.push('tap');
  if (gap.endsWith('g')) techniques.push('grace');
  if (/[[<]$/.test(gap)) techniques.push('harmonic');
  return techniques;
}

/** Adds the bend and release at the start of tail to note; returns the characters consumed. */
function readBend(tail: string, fret: number, note: TabNote): number {
  const match = BEND_PATTERN.exec(tail);
  if (!match) return 0;
  const [bendText, target] = match;
  const semitones =
    target === undefined
      ? 0
      : (SEMITONES_BY_BEND_NAME[target.toLowerCase()] ?? Number(target) - fret);
  note.techniques.push('bend');
  if (semitones > 0) note.bendSemitones = semitones;
  // A number that is not above the fret is the next note, not a target.
  const bendLength = semitones > 0 ? bendText.length : bendText.search(/b/i) + 1;
  const releaseText = RELEASE_PATTERN.exec(tail.slice(bendLength))?.[0] ?? '';
  if (releaseText !== '') note.techniques.push('release');
  return bendLength + releaseText.length;
}

function readTrailingTechniques(gap: string, tail: string): Technique[] {
  const techniques: Technique[] = [];
  if (gap.endsWith('(') && tail.startsWith(')')) techniques.push('ghost');
  if (/^[)\]>]?-?[~v]/.test(tail)) techniques.push('vibrato');
  // Between two frets `^` is a legato instead.
  if (/^\^(?![-|]{0,2}[[(<]?\d)/.test(tail)) techniques.push('bend');
  const slideOut = /^[)~]*([/\\])(?![-|/\\]{0,2}[[(<]?\d)/.exec(tail)?.[1];
  if (slideOut) techniques.push(slideOut === '/' ? 'slideOutUp' : 'slideOutDown');
  return techniques;
}

function readStringRow(row: string, stringIndex: number, hasHighFrets: boolean): PositionedNote[] {
  const notes: PositionedNote[] = [];
  const notePattern = /[\dx]/gi;
  let gapStart = 0;
  for (let match = notePattern.exec(row); match; match = notePattern.exec(row)) {
    const column = match.index;
    const gap = row.slice(gapStart, column);
    if (/x/i.test(match[0])) {
      notes.push({ column, note: { stringIndex, fret: null, text: 'x', techniques: ['mute'] } });
      gapStart = column + 1;
      continue;
    }
    const text = readFretText(row, column, hasHighFrets);
    const fret = Number(text);
    // A slide that starts away from the previous note has no origin, and comes from below.
    const previousFret = gap.startsWith('--') ? null : notes[notes.length - 1]?.note.fret;
    const techniques = readLeadingTechniques(gap, fret >= (previousFret ?? 0));
    const note = { stringIndex, fret, text, techniques };
    gapStart = column + text.length;
    if (!row.startsWith('--', gapStart)) {
      gapStart += readBend(row.slice(gapStart), fret, note);
      techniques.push(...readTrailingTechniques(gap, row.slice(gapStart)));
    }
    notePattern.lastIndex = gapStart;
    notes.push({ column, note });
  }
  return notes;
}

export function readStringNotes(rows: readonly string[]): PositionedNote[] {
  const hasHighFrets = rows.some((row) => /1[5-9]/.test(row));
  const notes: PositionedNote[] = [];
  rows.forEach((row, stringIndex) =>
    notes.push(...readStringRow(row.replace(LETTER_ZERO_PATTERN, '0'), stringIndex, hasHighFrets)),
  );
  return notes;
}

export function readDrumNotes(rows: readonly string[]): PositionedNote[] {
  return rows.flatMap((row, stringIndex) =>
    [...row.matchAll(/[a-z#@]/gi)].map(({ 0: text, index }) => ({
      column: index,
      note: { stringIndex, fret: null, text, techniques: [] },
    })),
  );
}
