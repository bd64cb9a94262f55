import { capitalizeNoteName, getPitchClass, toPitchClass } from '../pitch';
import { normalizeNotation } from '../typed-text';
import {
  type ChordQuality,
  formatChordSuffix,
  getChordQuality,
  listChordIntervals,
} from './chord-formula';
import { parseChordSuffix } from './parse-chord-suffix';

const MAX_SYMBOL_LENGTH = 12;
const MAX_INPUT_LENGTH = 32;
const SYMBOL_PATTERN = /^([A-Ga-g][#b]?) ?(.*?)(?: ?\/ ?([A-Ga-g][#b]?))?$/;

export interface Chord {
  /** The stored spelling, in ASCII: root, suffix and slash bass. */
  symbol: string;
  rootName: string;
  rootPitchClass: number;
  suffix: string;
  bassName: string | null;
  bassPitchClass: number | null;
  quality: ChordQuality;
  /** Ascending semitones above the root, without the slash bass. */
  intervals: number[];
  /** Each distinct note, root first, slash bass included; 0 is C. */
  pitchClasses: number[];
}

export function joinChordSymbol(rootName: string, suffix: string, bassName: string | null): string {
  return rootName + suffix + (bassName === null ? '' : `/${bassName}`);
}

/** Like parseChordSymbol without the stored length limit, which a transposed symbol may exceed. */
export function parseChord(text: string): Chord | null {
  const input = text.trim();
  if (input.length > MAX_INPUT_LENGTH) return null;
  const [, typedRoot, typedSuffix = '', typedBass] =
    SYMBOL_PATTERN.exec(normalizeNotation(input)) ?? [];
  if (typedRoot === undefined) return null;
  const hasDoubleAccidental = typedRoot.length === 2 && typedSuffix.startsWith(typedRoot.charAt(1));
  const formula = hasDoubleAccidental ? null : parseChordSuffix(typedSuffix);
  if (!formula) return null;

  const rootName = capitalizeNoteName(typedRoot);
  const rootPitchClass = getPitchClass(rootName);
  const bassName = typedBass === undefined ? null : capitalizeNoteName(typedBass);
  const bassPitchClass = bassName === null ? null : getPitchClass(bassName);
  const suffix = formatChordSuffix(formula);
  const intervals = listChordIntervals(formula);
  const chordTones = intervals.map((interval) => toPitchClass(rootPitchClass + interval));
  return {
    symbol: joinChordSymbol(rootName, suffix, bassName),
    rootName,
    rootPitchClass,
    suffix,
    bassName,
    bassPitchClass,
    quality: getChordQuality(formula),
    intervals,
    pitchClasses: [...new Set([...chordTones, bassPitchClass ?? rootPitchClass])],
  };
}

/** Parses a chord as people type it. Returns null unless it has a valid stored spelling. */
export function parseChordSymbol(text: string): Chord | null {
  const chord = parseChord(text);
  return chord && chord.symbol.length <= MAX_SYMBOL_LENGTH ? chord : null;
}

/** Returns the display form of a stored symbol or a note name: `Bbm7b5` becomes `B♭m7♭5`. */
export function formatChordSymbol(symbol: string): string {
  return symbol
    .replace(/#/g, '♯')
    .replace(/(?!^)b/g, '♭')
    .replace('69', '6/9');
}
