import { readBend } from './bends';
import type { NumberingVersion } from './numbering-version';
import type { TabNote, Technique } from './tab-types';

const MAX_FRET = 24;
/** The letter O typed for an open string. Beside a bar line, `o` is a repeat dot. */
const LETTER_ZERO_PATTERN = /O(?![A-Za-gi-z])(?<![A-Za-oq-z]O)|o(?=[h-])(?<=[p-]o)/g;
/** What follows most notes; testing for it is cheaper than trying each technique. */
const PLAIN_TAIL_PATTERN = /^(?:---|-{0,2}[\d|])/;
/** An artificial, natural or pinched harmonic, as in `AH12`. */
const HARMONIC_PREFIX_PATTERN = /(?:[AN]|[-|]P)\.?H\.?[[(<]?$/i;

export interface PositionedNote {
  /** A column of the staff's grid. */
  column: number;
  /** Exclusive, after the note's bend and release. */
  endColumn: number;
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
function applyBend(note: TabNote, tail: string, version: NumberingVersion): number {
  const bend = readBend(tail, note.fret ?? 0, version);
  if (!bend) return 0;
  note.techniques.push('bend');
  if (bend.semitones > 0) note.bendSemitones = bend.semitones;
  if (bend.hasRelease) note.techniques.push('release');
  return bend.length;
}

/** noteText is the fret with its bend, and tail the text after it. */
function readTrailingTechniques(noteText: string, tail: string): Technique[] {
  const techniques: Technique[] = [];
  if (noteText.includes('~') || /^[)\]>]?-?[~v]/.test(tail)) techniques.push('vibrato');
  // Between two frets `^` is a legato instead.
  if (/^\^(?![-|]{0,2}[[(<]?\d)/.test(tail)) techniques.push('bend');
  const slideOut = /^[)~]*([/\\])(?![-|/\\]{0,2}[[(<]?\d)/.exec(tail)?.[1];
  if (slideOut) techniques.push(slideOut === '/' ? 'slideOutUp' : 'slideOutDown');
  return techniques;
}

function readStringRow(
  row: string,
  stringIndex: number,
  hasHighFrets: boolean,
  version: NumberingVersion,
): PositionedNote[] {
  const notes: PositionedNote[] = [];
  const notePattern = /[\dx]/gi;
  let gapStart = 0;
  for (let match = notePattern.exec(row); match; match = notePattern.exec(row)) {
    const column = match.index;
    const gap = row.slice(gapStart, column);
    if (/x/i.test(match[0])) {
      gapStart = column + 1;
      notes.push({
        column,
        endColumn: gapStart,
        note: { stringIndex, fret: null, text: 'x', techniques: ['mute'] },
      });
      continue;
    }
    const text = readFretText(row, column, hasHighFrets);
    const fret = Number(text);
    // A slide that starts away from the previous note has no origin, and comes from below.
    const previousFret = gap.startsWith('--') ? null : notes[notes.length - 1]?.note.fret;
    const techniques = readLeadingTechniques(gap, fret >= (previousFret ?? 0));
    const note = { stringIndex, fret, text, techniques };
    gapStart = column + text.length;
    const tail = row.slice(gapStart);
    if (!PLAIN_TAIL_PATTERN.test(tail)) {
      gapStart += applyBend(note, tail, version);
      if (gap.endsWith('(') && row.slice(column, gapStart + 1).includes(')'))
        techniques.push('ghost');
      techniques.push(...readTrailingTechniques(row.slice(column, gapStart), row.slice(gapStart)));
    }
    notePattern.lastIndex = gapStart;
    notes.push({ column, endColumn: gapStart, note });
  }
  return notes;
}

export function readStringNotes(
  rows: readonly string[],
  version: NumberingVersion,
): PositionedNote[] {
  const hasHighFrets = rows.some((row) => /1[5-9]/.test(row));
  const notes: PositionedNote[] = [];
  rows.forEach((row, stringIndex) => {
    if (!/[\dxo]/i.test(row)) return;
    const digitRow = /o/i.test(row) ? row.replace(LETTER_ZERO_PATTERN, '0') : row;
    notes.push(...readStringRow(digitRow, stringIndex, hasHighFrets, version));
  });
  return notes;
}

export function readDrumNotes(rows: readonly string[]): PositionedNote[] {
  const notes: PositionedNote[] = [];
  const hitPattern = /[a-z#@]/gi;
  rows.forEach((row, stringIndex) => {
    while (hitPattern.test(row)) {
      const column = hitPattern.lastIndex - 1;
      const note = { stringIndex, fret: null, text: row.charAt(column), techniques: [] };
      notes.push({ column, endColumn: column + 1, note });
    }
  });
  return notes;
}
