/** Semitones above the root, in the order in which a suffix lists them. */
const SEMITONES_BY_TENSION = new Map([
  ['2', 2],
  ['4', 5],
  ['b9', 13],
  ['9', 14],
  ['#9', 15],
  ['11', 17],
  ['#11', 18],
  ['b13', 20],
  ['13', 21],
]);
const SEMITONES_BY_THIRD = { minor: 3, major: 4 };
const SEMITONES_BY_FIFTH = { flat: 6, perfect: 7, sharp: 8 };
const SEMITONES_BY_SEVENTH = { minor: 10, major: 11 };
const SUFFIX_BY_FIFTH = { flat: 'b5', perfect: '', sharp: '#5' };

export type ChordQuality = 'major' | 'minor' | 'diminished' | 'augmented' | 'suspended' | 'power';

/**
 * A chord's structure without its root. A sixth or a diminished seventh is the tension `13`; a
 * suspension is the tension `9` or `11` with a null third.
 */
export interface ChordFormula {
  third: keyof typeof SEMITONES_BY_THIRD | null;
  fifth: keyof typeof SEMITONES_BY_FIFTH | null;
  seventh: keyof typeof SEMITONES_BY_SEVENTH | null;
  tensions: Set<string>;
}

export function isTension(degree: string): boolean {
  return SEMITONES_BY_TENSION.has(degree);
}

export function getChordQuality({ third, fifth, tensions }: ChordFormula): ChordQuality {
  if (third === null) return tensions.has('9') || tensions.has('11') ? 'suspended' : 'power';
  if (third === 'minor') return fifth === 'flat' ? 'diminished' : 'minor';
  return fifth === 'sharp' ? 'augmented' : 'major';
}

/** Removes from tensions the degrees that the returned number (`6`, `69`, `7` to `13`) implies. */
function extractExtension(tensions: Set<string>, hasSeventh: boolean): string {
  if (!hasSeventh) {
    if (!tensions.delete('13')) return '';
    return tensions.delete('9') ? '69' : '6';
  }
  const hasAlteredNinth = tensions.has('b9') || tensions.has('#9');
  if (!hasAlteredNinth && !tensions.delete('9')) return '7';
  return ['13', '11'].find((degree) => tensions.delete(degree)) ?? (hasAlteredNinth ? '7' : '9');
}

function extractSuspension(tensions: Set<string>): string {
  if (tensions.delete('11')) return 'sus4';
  return tensions.delete('9') ? 'sus2' : 'no3';
}

/** Returns the one stored spelling of formula, such as `m7b5`. */
export function formatChordSuffix(formula: ChordFormula): string {
  const { third, fifth, seventh } = formula;
  const tensions = new Set(formula.tensions);
  const suspension = third === null ? extractSuspension(tensions) : '';

  let stem: string;
  if (third === 'minor' && fifth === 'flat' && seventh === null) {
    stem = tensions.delete('13') ? 'dim7' : 'dim';
  } else {
    stem = [
      third === 'minor' ? 'm' : '',
      seventh === 'major' ? 'maj' : '',
      extractExtension(tensions, seventh !== null),
      suspension,
      fifth === null ? 'no5' : SUFFIX_BY_FIFTH[fifth],
    ].join('');
  }
  // A suffix cannot start with an accidental, which would be read as part of the root.
  stem = { no3: '5', '#5': 'aug', b5: '(b5)' }[stem] ?? stem;
  if (tensions.size === 0) return stem;

  const additions = [...SEMITONES_BY_TENSION.keys()]
    .filter((degree) => tensions.has(degree))
    .map((degree) => (seventh !== null && /^[#b]/.test(degree) ? degree : `add${degree}`));
  return stem + additions.join('');
}

/** Returns the chord tones as ascending semitones above the root. */
export function listChordIntervals(formula: ChordFormula): number[] {
  const { third, fifth, seventh, tensions } = formula;
  // By convention a dominant chord omits the note a semitone below its 11 or its b13.
  const suffix = tensions.size > 0 ? formatChordSuffix(formula) : '';
  const hasThird = third !== null && !suffix.startsWith('11');
  const hasFifth = fifth !== null && suffix !== '7b13';
  return [
    0,
    ...(hasThird ? [SEMITONES_BY_THIRD[third]] : []),
    ...(hasFifth ? [SEMITONES_BY_FIFTH[fifth]] : []),
    ...(seventh === null ? [] : [SEMITONES_BY_SEVENTH[seventh]]),
    ...[...tensions].flatMap((degree) => SEMITONES_BY_TENSION.get(degree) ?? []),
  ].sort((left, right) => left - right);
}
