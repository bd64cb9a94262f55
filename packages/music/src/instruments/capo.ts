import { transposeChords } from '../chords/transposition';
import { computeSum, findMinimumBy } from '../collections';
import { STANDARD_GUITAR_MIDI_NOTES } from './tuning';
import { findChordVoicings } from './voicings';

export const MAX_CAPO_FRET = 12;
const CANDIDATE_FRETS = [0, 1, 2, 3, 4, 5, 6, 7];
const COST_PER_CAPO_FRET = 0.15;
/** Bounds the search; a song's most frequent chords decide how hard it is. */
const MAX_CHORD_COUNT = 12;

function computeDifficulty(symbol: string, openStringMidiNotes: readonly number[]): number {
  const [voicing] = findChordVoicings(symbol, openStringMidiNotes);
  if (!voicing || voicing.barre || !voicing.frets.includes(0)) return 3;
  return voicing.familiarityCost === null ? 2 : 0;
}

function listFrequentSymbols(symbols: readonly string[]): string[] {
  const countBySymbol = new Map<string, number>();
  for (const symbol of symbols) countBySymbol.set(symbol, (countBySymbol.get(symbol) ?? 0) + 1);
  return [...countBySymbol]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .slice(0, MAX_CHORD_COUNT)
    .map(([symbol]) => symbol);
}

/** Returns the capo fret at which symbols, named for currentCapoFret, have the easiest voicings. */
export function suggestCapoFret(
  symbols: readonly string[],
  currentCapoFret: number,
  openStringMidiNotes: readonly number[] = STANDARD_GUITAR_MIDI_NOTES,
): number {
  const frequentSymbols = listFrequentSymbols(symbols);
  const computeCost = (capoFret: number): number =>
    capoFret * COST_PER_CAPO_FRET +
    computeSum(
      transposeChords(frequentSymbols, currentCapoFret - capoFret).map((symbol) =>
        computeDifficulty(symbol, openStringMidiNotes),
      ),
    );
  return findMinimumBy(CANDIDATE_FRETS, computeCost) ?? 0;
}
