import { toPitchClass } from '../pitch';
import { evaluateFrets, type Frets, type Voicing } from './playability';

const MAX_FRET = 14;
/** A hand covers four frets. */
const MAX_FRET_SPAN = 3;

export interface VoicingConstraints {
  allowedPitchClasses: readonly number[];
  requiredPitchClasses: readonly number[];
  /** The pitch class of the lowest note, or null to allow any inversion. */
  bassPitchClass: number | null;
  minSoundingCount: number;
}

interface PartialVoicing {
  lowestFret: number;
  highestFret: number;
  bassMidiNote: number | null;
  /** Bit n is set when pitch class n sounds. */
  pitchClassMask: number;
  muteCount: number;
  /** Muted strings above the first sounding one. */
  upperMuteCount: number;
}

/** Lists every playable voicing that meets constraints, by depth-first search over the strings. */
export function searchVoicings(
  openStringMidiNotes: readonly number[],
  {
    allowedPitchClasses,
    requiredPitchClasses,
    bassPitchClass,
    minSoundingCount,
  }: VoicingConstraints,
): Voicing[] {
  const requiredMask = requiredPitchClasses.reduce(
    (mask, pitchClass) => mask | (1 << pitchClass),
    0,
  );
  const maxMuteCount = openStringMidiNotes.length - minSoundingCount;
  const notesByString = openStringMidiNotes.map((openMidiNote) =>
    Array.from({ length: MAX_FRET + 1 }, (_, fret) => ({
      fret,
      midiNote: openMidiNote + fret,
      pitchClass: toPitchClass(openMidiNote + fret),
    })).filter(({ pitchClass }) => allowedPitchClasses.includes(pitchClass)),
  );
  const voicings: Voicing[] = [];
  const frets: Frets = openStringMidiNotes.map(() => null);

  function visitString(stringIndex: number, partial: PartialVoicing): void {
    const notes = notesByString[stringIndex];
    if (!notes) {
      const hasRequiredNotes = (partial.pitchClassMask & requiredMask) === requiredMask;
      const voicing = hasRequiredNotes ? evaluateFrets(frets) : null;
      if (voicing) voicings.push(voicing);
      return;
    }
    const { bassMidiNote, muteCount, upperMuteCount } = partial;
    // Only the finger on the bass note can mute an inner string: the one next to it.
    const canSound =
      upperMuteCount === 0 ||
      (upperMuteCount === 1 &&
        frets.findIndex((fret) => fret !== null) === stringIndex - 2 &&
        frets[stringIndex - 2] !== 0);

    for (const { fret, midiNote, pitchClass } of canSound ? notes : []) {
      const isValidBass =
        bassMidiNote === null ? pitchClass === bassPitchClass : midiNote >= bassMidiNote;
      if (bassPitchClass !== null && !isValidBass) continue;
      const lowestFret = fret === 0 ? partial.lowestFret : Math.min(partial.lowestFret, fret);
      const highestFret = Math.max(partial.highestFret, fret);
      if (highestFret - lowestFret > MAX_FRET_SPAN) continue;
      frets[stringIndex] = fret;
      visitString(stringIndex + 1, {
        lowestFret,
        highestFret,
        bassMidiNote: bassMidiNote ?? midiNote,
        pitchClassMask: partial.pitchClassMask | (1 << pitchClass),
        muteCount,
        upperMuteCount: 0,
      });
    }

    frets[stringIndex] = null;
    if (muteCount < maxMuteCount) {
      visitString(stringIndex + 1, {
        ...partial,
        muteCount: muteCount + 1,
        upperMuteCount: bassMidiNote === null ? 0 : upperMuteCount + 1,
      });
    }
  }

  visitString(0, {
    lowestFret: Infinity,
    highestFret: 0,
    bassMidiNote: null,
    pitchClassMask: 0,
    muteCount: 0,
    upperMuteCount: 0,
  });
  return voicings;
}
