import { computeSum } from '../collections';
import { getFamiliarityCost } from './familiar-voicings';

const FINGER_COUNT = 4;

/** One entry for each string from the bass side: null is muted and 0 is open. */
export type Frets = (number | null)[];

/** The index finger laid across strings, which are counted from the bass side. */
interface Barre {
  fret: number;
  firstStringIndex: number;
  lastStringIndex: number;
}

export interface Voicing {
  frets: Frets;
  barre: Barre | null;
  /** The lowest and highest pressed fret; both are 0 when no string is pressed. */
  lowestFret: number;
  highestFret: number;
  /** Lower for better-known voicings; null for one that method books do not teach. */
  familiarityCost: number | null;
  /** Rises with position, stretch, fingers and muted strings. */
  effortCost: number;
}

function findBarre(frets: Frets, lowestFret: number, pressedCount: number): Barre | null {
  const firstStringIndex = frets.indexOf(lowestFret);
  const lastStringIndex = frets.lastIndexOf(lowestFret);
  const isUseful =
    pressedCount > FINGER_COUNT ||
    (pressedCount === FINGER_COUNT && lastStringIndex === frets.length - 1);
  const isPossible =
    lastStringIndex > firstStringIndex &&
    !frets.includes(0, firstStringIndex) &&
    !frets.slice(firstStringIndex, lastStringIndex).includes(null);
  return isUseful && isPossible ? { fret: lowestFret, firstStringIndex, lastStringIndex } : null;
}

function computeMuteCost(frets: Frets): number {
  const firstSoundingIndex = frets.findIndex((fret) => fret !== null);
  return computeSum(
    frets.map((fret, index) => {
      if (fret !== null) return 0;
      if (index < firstSoundingIndex) return 1.2;
      return frets.slice(index).every((upperFret) => upperFret === null) ? 2.2 : 3.5;
    }),
  );
}

/** Returns frets as a voicing, or null when it needs more than four fingers. */
export function evaluateFrets(frets: Frets): Voicing | null {
  const pressedFrets = frets.filter((fret): fret is number => fret !== null && fret > 0);
  const highestFret = Math.max(0, ...pressedFrets);
  const lowestFret = Math.min(highestFret, ...pressedFrets);
  const barre = findBarre(frets, lowestFret, pressedFrets.length);
  const fingerCount = barre
    ? 1 + pressedFrets.filter((fret) => fret > lowestFret).length
    : pressedFrets.length;
  if (fingerCount > FINGER_COUNT) return null;

  const familiarityCost = getFamiliarityCost(frets, lowestFret);
  const span = highestFret - lowestFret;
  // Without a barre, two fingers on the lowest fret cannot straddle fingers two frets higher.
  const straddledFrets = frets.slice(frets.indexOf(lowestFret), frets.lastIndexOf(lowestFret));
  const isStraddling =
    !barre &&
    straddledFrets.length > 2 &&
    straddledFrets.some((fret) => (fret ?? 0) > lowestFret + 1);
  if (isStraddling && familiarityCost === null) return null;

  const effortCost =
    0.6 * highestFret +
    0.4 * span ** 2 +
    0.7 * fingerCount +
    (barre ? 1 : 0) +
    (frets.includes(0) && highestFret > 5 ? 4 : 0) +
    computeMuteCost(frets);
  return {
    frets: [...frets],
    barre,
    lowestFret,
    highestFret,
    familiarityCost,
    effortCost,
  };
}
