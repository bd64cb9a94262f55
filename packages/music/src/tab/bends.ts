import type { NumberingVersion } from './numbering-version';

/** A bend with its optional target: `b`, `b9`, `b(9)`, `b1/2`. */
const BEND_PATTERN = /^p?b(?:\(?(full|1\/[24]|1\d|2[0-7]|\d)\)?)?/i;
const RELEASE_PATTERN = /^[~^-]{0,3}r(?:[~^]*\(?(?:1\d|2[0-4]|\d)\)?)?/i;
/** The letter of a bend, also after a bracket, a vibrato or dashes: `)b`, `(b`, `~b`, `-b`. */
const EXTENDED_BEND_PATTERN = /^[)\]>]?[~^]{0,3}(-{0,2})\(?p?b\^?/i;
const EXTENDED_TARGET_PATTERN =
  /^(-{0,3})([[({]?)(full|(?:1[ +]?)?(?:1\/[24]|3\/4|[¼½¾])|[0-2]?[.,][27]?5|1\d|2[0-7]|\d)[\])}]?/i;
/** A release, however long the bend is held. */
const EXTENDED_RELEASE_PATTERN = /^[~^=|-]*\(?r(?:([~^]*|-)\(?(1\d|2[0-4]|\d)\)?)?/i;
/** A number that starts a technique of its own is a note. */
const TECHNIQUE_PATTERN = /^[bhps/\\\d]/i;
const MAX_DETACHED_SEMITONES = 3;
/** Below this fret, the 2 of `b2` is within reach and is the next note. */
const MIN_TWO_STEP_FRET = 5;

interface Bend {
  /** The number of characters that the bend and its release take. */
  length: number;
  /** 0 when the text states no target. */
  semitones: number;
  hasRelease: boolean;
}

/** Converts a target fret, or an amount in steps such as `full`, `3/4` or `1.5`, to semitones. */
function toSemitones(target: string, fret: number): number {
  if (/^\d+$/.test(target)) return Number(target) - fret;
  if (/full/i.test(target)) return 2;
  const fraction = /^(1?)[ +]?(\d)[/⁄](\d)$/.exec(target.normalize('NFKC'));
  const steps = fraction
    ? Number(fraction[1]) + Number(fraction[2]) / Number(fraction[3])
    : Number(target.replace(',', '.'));
  return steps * 2;
}

function readPlainBend(tail: string, fret: number): Bend | null {
  const match = BEND_PATTERN.exec(tail);
  if (!match) return null;
  const [bendText, target] = match;
  const semitones = target === undefined ? 0 : Math.max(0, toSemitones(target, fret));
  // A number that is not above the fret is the next note, not a target.
  const bendLength = semitones > 0 ? bendText.length : bendText.search(/b/i) + 1;
  const releaseText = RELEASE_PATTERN.exec(tail.slice(bendLength))?.[0] ?? '';
  return { length: bendLength + releaseText.length, semitones, hasRelease: releaseText !== '' };
}

/** Reads the target or amount at the start of text; returns null for none, or for the next note. */
function readTarget(text: string, fret: number): Omit<Bend, 'hasRelease'> | null {
  const [matchedText = '', dashes, bracket, target] = EXTENDED_TARGET_PATTERN.exec(text) ?? [];
  if (target === undefined) return null;
  const { length } = matchedText;
  const semitones = toSemitones(target, fret);
  if (!dashes) {
    if (semitones > 0) return { length, semitones };
    const isStepCount = target === '1' || (target === '2' && fret >= MIN_TWO_STEP_FRET);
    return isStepCount ? { length, semitones: Number(target) * 2 } : null;
  }
  const rest = text.slice(length);
  const isTarget =
    Boolean(bracket) ||
    EXTENDED_RELEASE_PATTERN.test(rest) ||
    (dashes === '-' && !TECHNIQUE_PATTERN.test(rest));
  return isTarget && semitones > 0 && semitones <= MAX_DETACHED_SEMITONES
    ? { length, semitones }
    : null;
}

/** Returns the length of the release that starts text, or 0. After a dash it ends on originFret. */
function measureRelease(text: string, originFret: number | null): number {
  const [releaseText = '', separator, target] = EXTENDED_RELEASE_PATTERN.exec(text) ?? [];
  const isNextNote =
    separator === '-' &&
    (Number(target) !== originFret || /^b/i.test(text.slice(releaseText.length)));
  return isNextNote ? releaseText.search(/r/i) + 1 : releaseText.length;
}

/** Reads a chain of bends and releases, such as `b9r7b9`, as one bend to its highest target. */
function readExtendedBend(tail: string, fret: number): Bend | null {
  const bend = { length: 0, semitones: 0, hasRelease: false };
  let match = EXTENDED_BEND_PATTERN.exec(tail);
  while (match) {
    const targetStart = bend.length + match[0].length;
    const target = readTarget(tail.slice(targetStart), fret);
    const isInReach = target !== null && target.semitones <= MAX_DETACHED_SEMITONES;
    // In `5-b12` the letter is a prefix of the next note.
    if (match[1] && !isInReach && /\d/.test(tail.charAt(targetStart))) break;
    const releaseStart = targetStart + (target?.length ?? 0);
    const releaseLength = measureRelease(tail.slice(releaseStart), target ? fret : null);
    bend.length = releaseStart + releaseLength;
    bend.semitones = Math.max(bend.semitones, target?.semitones ?? 0);
    bend.hasRelease ||= releaseLength > 0;
    match = EXTENDED_BEND_PATTERN.exec(tail.slice(bend.length));
  }
  return bend.length > 0 ? bend : null;
}

/** Reads the bend at the start of tail, the text after the number fret. */
export function readBend(tail: string, fret: number, version: NumberingVersion): Bend | null {
  return version === 1 ? readPlainBend(tail, fret) : readExtendedBend(tail, fret);
}
