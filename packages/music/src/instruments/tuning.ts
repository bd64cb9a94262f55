import { normalizeNotation } from '../typed-text';
import { parseStringNotes, type StringNotes } from './string-notes';

export interface Tuning extends StringNotes {
  /** Negative when every string is that many semitones below standard; otherwise 0. */
  offsetSemitones: number;
}

export const STANDARD_GUITAR_MIDI_NOTES = [40, 45, 50, 55, 59, 64];

const STANDARD_TUNINGS = [
  STANDARD_GUITAR_MIDI_NOTES,
  [35, ...STANDARD_GUITAR_MIDI_NOTES],
  [30, 35, ...STANDARD_GUITAR_MIDI_NOTES],
  [28, 33, 38, 43],
  [23, 28, 33, 38, 43],
  [23, 28, 33, 38, 43, 48],
];
const MAX_LOWERING_SEMITONES = 7;
/** A capo position or a closing full stop. */
const REMARK_PATTERN = /,? ?capo ?\d+|\.$/gi;

const GUITAR_PRESET_NAMES = ['Standard', 'Drop D', 'Half-step down', 'DADGAD', 'Open G'];
const PRESET_NAMES_BY_INSTRUMENT: Record<string, readonly string[]> = {
  guitar: GUITAR_PRESET_NAMES,
  bass: ['Bass standard', 'Drop D', 'Half-step down'],
  other: [...GUITAR_PRESET_NAMES, 'Bass standard'],
};

/** Each pattern matches a whole name in lowercase, without spaces, hyphens and "tuning". */
const NAMED_TUNINGS: { pattern: RegExp; notes: string; instrument?: string }[] = [
  { pattern: /^(?:e?standard|standarde|std)$/, notes: 'E A D G B E' },
  {
    pattern:
      /^(?:a?(?:half|1\/2|½)(?:a?step)?down|downa?(?:half|1\/2|½)a?step|(?:eb|d#)(?:standard)?)$/,
    notes: 'Eb Ab Db Gb Bb Eb',
  },
  {
    pattern: /^(?:a?(?:whole|full|one|1)stepdown|downa?(?:whole|full|one|1)step|dstandard)$/,
    notes: 'D G C F A D',
  },
  { pattern: /^(?:c#|db)standard$/, notes: 'C# F# B E G# C#' },
  { pattern: /^cstandard$/, notes: 'C F Bb Eb G C' },
  { pattern: /^(?:bstandard|baritone)$/, notes: 'B E A D F# B' },
  { pattern: /^drop(?:ped)?d$/, notes: 'D A D G B E' },
  { pattern: /^doubledropd$/, notes: 'D A D G B D' },
  { pattern: /^drop(?:c#|db)$/, notes: 'C# G# C# F# A# D#' },
  { pattern: /^dropc$/, notes: 'C G C F A D' },
  { pattern: /^dropb$/, notes: 'B F# B E G# C#' },
  { pattern: /^dropa$/, notes: 'A E A D F# B' },
  { pattern: /^opena$/, notes: 'E A E A C# E' },
  { pattern: /^openc$/, notes: 'C G C G C E' },
  { pattern: /^opend$/, notes: 'D A D F# A D' },
  { pattern: /^opene$/, notes: 'E B E G# B E' },
  { pattern: /^openg$/, notes: 'D G D G B D' },
  { pattern: /^bassstandard$/, notes: 'E A D G', instrument: 'bass' },
  { pattern: /^(?:standard)?(?:ukulele|uke)(?:standard)?$/, notes: 'G C E A', instrument: 'other' },
  { pattern: /^mandolin$/, notes: 'G D A E', instrument: 'other' },
];

function parseNamedTuning(text: string, instrument: string): StringNotes | null {
  const name = text.toLowerCase().replace(/tuning|[\s–—-]/g, '');
  const tuning = NAMED_TUNINGS.find(({ pattern }) => pattern.test(name));
  if (!tuning) return null;
  const notes = instrument === 'bass' ? tuning.notes.split(' ', 4).join(' ') : tuning.notes;
  return parseStringNotes(notes, tuning.instrument ?? instrument);
}

function findUniformOffset(midiNotes: readonly number[]): number {
  for (const standardNotes of STANDARD_TUNINGS) {
    if (standardNotes.length !== midiNotes.length) continue;
    const offsets = new Set(midiNotes.map((note, index) => note - (standardNotes[index] ?? 0)));
    const [offset = 0] = offsets;
    if (offsets.size === 1 && offset < 0 && offset >= -MAX_LOWERING_SEMITONES) return offset;
  }
  return 0;
}

export function listTuningPresets(instrument: string): readonly string[] {
  return PRESET_NAMES_BY_INSTRUMENT[instrument] ?? [];
}

/**
 * Parses a preset, a well-known name or a list of 4 to 8 notes. In text with both, such as
 * `Drop A (AEADGBE)`, the notes win. Returns null for any other text.
 */
export function parseTuning(text: string, instrument: string): Tuning | null {
  const parts = normalizeNotation(text).replace(REMARK_PATTERN, '').split(/[():]/);
  const strings = [
    ...parts.map((part) => parseStringNotes(part.replace(/tuning/i, ''), instrument)),
    parseNamedTuning(parts.join(''), instrument),
  ].find(Boolean);
  return strings
    ? { ...strings, offsetSemitones: findUniformOffset(strings.openStringMidiNotes) }
    : null;
}

/** Returns the semitones from a chord as it is named (its shape) to the chord that sounds. */
export function getSoundingOffset(tuning: Tuning | null, capoFret: number): number {
  return capoFret + (tuning?.offsetSemitones ?? 0);
}

/** Returns the open strings against which shapes are named: tuning without its uniform offset. */
export function listShapeMidiNotes({ openStringMidiNotes, offsetSemitones }: Tuning): number[] {
  return openStringMidiNotes.map((midiNote) => midiNote - offsetSemitones);
}
