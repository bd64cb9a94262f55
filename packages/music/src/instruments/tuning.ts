import { fromMidi, pitchClass } from '@tonaljs/note';

import { replaceSolfege } from '../solfege';
import { normalizeNotation } from '../typed-text';
import { parseNamedTuning } from './named-tunings';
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
const REMARK_PATTERN =
  /(?:[,+]|with)? ?(?:no capo|capo:?(?: on| at)?(?: fret)? ?\d+(?:st|nd|rd|th)?(?: fret)?)|\.$/gi;
const INTERVAL_SOURCE = String.raw`(?:\ba )?(?:(?:half|1/2|½|whole|full|one|1)[ -]*(?:a[ -])?(?:step|(?:semi)?tone)|half|1/2|½)`;
/** `half step down`, `down a whole step` and the like. */
const LOWERING_PATTERN = new RegExp(
  String.raw`,? ?(?:tuned )?(?:${INTERVAL_SOURCE}[ -]*down|down[ -]*${INTERVAL_SOURCE})(?![\w.])`,
  'i',
);

const GUITAR_PRESET_NAMES = ['Standard', 'Drop D', 'Half-step down', 'DADGAD', 'Open G'];
const PRESET_NAMES_BY_INSTRUMENT: Record<string, readonly string[]> = {
  guitar: GUITAR_PRESET_NAMES,
  bass: ['Bass standard', 'Drop D', 'Half-step down'],
  other: [...GUITAR_PRESET_NAMES, 'Bass standard'],
};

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

/** Returns the notes that follow a well-known name, as in `Drop D - DADGBE`. */
function parseNotesAfterName(text: string, instrument: string): StringNotes | null {
  for (const { index } of text.matchAll(/[ ,=]+/g)) {
    const strings =
      parseNamedTuning(text.slice(0, index), instrument) &&
      parseStringNotes(text.slice(index).replace('=', ''), instrument);
    if (strings) return strings;
  }
  return null;
}

function parseStrings(text: string, instrument: string): StringNotes | null {
  const parts = text.replace(/tuning/i, '').split(/[():]/);
  return (
    parts.map((part) => parseStringNotes(replaceSolfege(part), instrument)).find(Boolean) ??
    parseNamedTuning(parts.join(''), instrument) ??
    parseNotesAfterName(text, instrument)
  );
}

/** Applies a remark such as `half step down` to the tuning in baseText, or to standard tuning. */
function parseLoweredStrings(
  baseText: string,
  remark: string,
  instrument: string,
): StringNotes | null {
  const hasBase = /[a-z\d]/i.test(baseText.replace(/tuning/i, ''));
  const strings = parseStrings(hasBase ? baseText : 'Standard', instrument);
  if (!strings) return null;
  const semitones = /half|2|½|semi/i.test(remark) ? 1 : 2;
  // In `Eb standard (half step down)` the remark describes strings that are already lowered.
  const isLowered =
    findUniformOffset(strings.openStringMidiNotes) < 0 ||
    (semitones === 1 ? /^[A-E][#b]$/ : /^C$/).test(strings.stringNames[0] ?? '');
  if (isLowered) return strings;
  const openStringMidiNotes = strings.openStringMidiNotes.map((note) => note - semitones);
  return {
    openStringMidiNotes,
    stringNames: openStringMidiNotes.map((note) => pitchClass(fromMidi(note))),
  };
}

/**
 * Parses a preset, a well-known name or a list of 4 to 8 notes, each optionally lowered by a half
 * or whole step. In text with both, such as `Drop A (AEADGBE)`, the notes win. Returns null for any
 * other text.
 */
export function parseTuning(text: string, instrument: string): Tuning | null {
  const tuningText = normalizeNotation(text)
    .replace(/[\s–—]+/g, ' ')
    .replace(REMARK_PATTERN, '');
  const remark = LOWERING_PATTERN.exec(tuningText)?.[0];
  const strings = remark
    ? parseLoweredStrings(tuningText.replace(remark, ''), remark, instrument)
    : parseStrings(tuningText, instrument);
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
