import { type Chord, parseChord } from '../chords/chord-symbol';
import { toPitchClass } from '../pitch';
import type { Voicing } from './playability';
import { searchVoicings, type VoicingConstraints } from './voicing-search';

const MIN_VOICING_COUNT = 3;
const MAX_VOICING_COUNT = 6;
/** Exceeds every familiarityCost. */
const UNFAMILIAR_COST = 20;
const MAX_ALTERNATIVE_EFFORT_COST = 10;
const PERFECT_FIFTH = 7;
/** An instrument with no string below F3, such as a ukulele, plays chords in any inversion. */
const MIN_TREBLE_MIDI_NOTE = 53;

/** Returns the notes that identify chord, the most essential first. */
function listEssentialPitchClasses(chord: Chord): number[] {
  const { intervals, rootPitchClass, bassPitchClass } = chord;
  const guideTones = intervals.filter(
    (interval) => interval > 0 && interval < 12 && interval !== PERFECT_FIFTH,
  );
  const tensions = intervals.filter((interval) => interval > 12).reverse();
  const orderedIntervals = [
    ...guideTones,
    ...tensions.slice(0, 1),
    0,
    // A natural ninth under a higher tension is optional.
    ...tensions.slice(1).filter((interval) => interval !== 14 || guideTones.length < 2),
    ...(intervals.length <= 3 ? intervals : []),
  ];
  const pitchClasses = orderedIntervals.map((interval) => toPitchClass(rootPitchClass + interval));
  return [...new Set([...(bassPitchClass === null ? [] : [bassPitchClass]), ...pitchClasses])];
}

/** Lists constraints from the strictest to the loosest: thinner, inverted, then with fewer notes. */
function listConstraints(
  chord: Chord,
  openStringMidiNotes: readonly number[],
): VoicingConstraints[] {
  const stringCount = openStringMidiNotes.length;
  const isTreble = Math.min(...openStringMidiNotes) >= MIN_TREBLE_MIDI_NOTE;
  const essentialPitchClasses = listEssentialPitchClasses(chord).slice(0, stringCount);
  const bassPitchClasses = isTreble ? [null] : [chord.bassPitchClass ?? chord.rootPitchClass, null];
  const soundingCounts = chord.pitchClasses.length === 2 ? [3, 2] : [4, 3];
  const omissionCounts = [0, 1, 2, 3].filter(
    (count) => count === 0 || essentialPitchClasses.length - count >= 2,
  );
  return omissionCounts.flatMap((omissionCount) =>
    bassPitchClasses.flatMap((bassPitchClass) =>
      soundingCounts.map((minSoundingCount) => ({
        allowedPitchClasses: chord.pitchClasses,
        requiredPitchClasses: essentialPitchClasses.slice(
          0,
          essentialPitchClasses.length - omissionCount,
        ),
        bassPitchClass,
        minSoundingCount,
      })),
    ),
  );
}

function isSimilarVoicing(left: Voicing, right: Voicing): boolean {
  const differenceCount = left.frets.filter(
    (fret, index) => fret !== null && right.frets[index] !== null && fret !== right.frets[index],
  ).length;
  return differenceCount <= 1 || (differenceCount === 2 && left.lowestFret === right.lowestFret);
}

function hasStandardIntervals(openStringMidiNotes: readonly number[]): boolean {
  const intervals = openStringMidiNotes
    .slice(1)
    .map((midiNote, index) => toPitchClass(midiNote - (openStringMidiNotes[index] ?? 0)));
  return /^(?:5,)+4,5$/.test(intervals.join());
}

/** Familiar voicings lead in standard tuning; in any other an easier voicing may precede them. */
function selectVoicings(candidates: Voicing[], isStandardTuning: boolean): Voicing[] {
  const getCost = ({ familiarityCost, effortCost }: Voicing): number =>
    familiarityCost ?? effortCost + (isStandardTuning ? UNFAMILIAR_COST : 0);
  const voicings: Voicing[] = [];
  for (const candidate of candidates.sort((left, right) => getCost(left) - getCost(right))) {
    const isUseful =
      (voicings.length < MIN_VOICING_COUNT ||
        candidate.effortCost <= MAX_ALTERNATIVE_EFFORT_COST) &&
      !voicings.some((voicing) => isSimilarVoicing(voicing, candidate));
    if (candidate.familiarityCost !== null || isUseful) voicings.push(candidate);
    if (voicings.length === MAX_VOICING_COUNT) break;
  }
  return voicings;
}

/**
 * Returns up to six playable voicings of symbol, best first. Every note belongs to the chord.
 * openStringMidiNotes and each voicing's frets run from the bass side.
 */
export function findChordVoicings(
  symbol: string,
  openStringMidiNotes: readonly number[],
): Voicing[] {
  const chord = parseChord(symbol);
  if (!chord) return [];
  for (const constraints of listConstraints(chord, openStringMidiNotes)) {
    const candidates = searchVoicings(openStringMidiNotes, constraints);
    if (candidates.length > 0) {
      return selectVoicings(candidates, hasStandardIntervals(openStringMidiNotes));
    }
  }
  return [];
}
