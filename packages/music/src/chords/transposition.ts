import { toPitchClass } from '../pitch';
import { joinChordSymbol, parseChord } from './chord-symbol';
import { detectKey, type Key, spellInterval, spellPitchClass } from './key';

/** A chromatic diminished chord leads upward, so its root is a raised degree: C#dim in C. */
const LEADING_TONE_INTERVALS = '1P 1A 2M 2A 3M 4P 4A 5P 5A 6M 6A 7M'.split(' ');
const CHORD_TONE_INTERVALS = '1P 2m 2M 3m 3M 4P 5d 5P 5A 6M 7m 7M'.split(' ');

function transposeChord(symbol: string, semitones: number, targetKey: Key): string {
  const chord = parseChord(symbol);
  if (!chord) return symbol;
  const isLeadingTone = chord.quality === 'diminished' && targetKey.mode === 'major';
  const rootName = spellPitchClass(
    chord.rootPitchClass + semitones,
    targetKey,
    isLeadingTone ? LEADING_TONE_INTERVALS : undefined,
  );
  if (chord.bassPitchClass === null) return joinChordSymbol(rootName, chord.suffix, null);

  const bassInterval = toPitchClass(chord.bassPitchClass - chord.rootPitchClass);
  const bassName = chord.intervals.includes(bassInterval)
    ? spellInterval(rootName, bassInterval, CHORD_TONE_INTERVALS)
    : spellPitchClass(chord.bassPitchClass + semitones, targetKey);
  return joinChordSymbol(rootName, chord.suffix, bassName);
}

function spellTransposedChords(symbols: readonly string[], semitones: number): string[] {
  const key = detectKey(symbols);
  if (!key) return [...symbols];
  const targetKey = { ...key, tonicPitchClass: toPitchClass(key.tonicPitchClass + semitones) };
  const resultBySymbol = new Map(
    [...new Set(symbols)].map((symbol) => [symbol, transposeChord(symbol, semitones, targetKey)]),
  );
  return symbols.map((symbol) => resultBySymbol.get(symbol) ?? symbol);
}

/** Spells symbols for their detected key: `A#` becomes `Bb` in F. */
export function respellChords(symbols: readonly string[]): string[] {
  return spellTransposedChords(symbols, 0);
}

/** Transposes symbols and spells them for the new key. Whole octaves keep the given spelling. */
export function transposeChords(symbols: readonly string[], semitones: number): string[] {
  return toPitchClass(semitones) === 0 ? [...symbols] : spellTransposedChords(symbols, semitones);
}
