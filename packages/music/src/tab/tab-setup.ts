import { isNoteLabel } from './staff-row';
import type { Tab } from './tab-types';
import { MAX_CAPO_FRET } from '../instruments/capo';
import { listStatedCapoFrets, listStatedTunings } from '../instruments/setup-remarks';
import {
  listShapeMidiNotes,
  listTuningPresets,
  parseTuning,
  STANDARD_GUITAR_MIDI_NOTES,
  type Tuning,
} from '../instruments/tuning';
import { capitalizeNoteName, toPitchClass } from '../pitch';

interface TabSetup {
  instrument: string;
  tuning: string;
  capoFret: number;
}

/** Returns the semitones (0–11) by which every one of midiNotes is above base, or null. */
function findTransposition(midiNotes: readonly number[], base: Tuning | null): number | null {
  const baseNotes = base?.openStringMidiNotes;
  if (baseNotes?.length !== midiNotes.length) return null;
  const [semitones = null, ...otherSemitones] = new Set(
    midiNotes.map((midiNote, index) => toPitchClass(midiNote - (baseNotes[index] ?? 0))),
  );
  return otherSemitones.length === 0 ? semitones : null;
}

function isSameTuning(left: Tuning, right: Tuning | null): boolean {
  return findTransposition(left.openStringMidiNotes, right) === 0;
}

function findPresetName(tuning: Tuning, instrument: string): string | undefined {
  return listTuningPresets(instrument).find((name) =>
    isSameTuning(tuning, parseTuning(name, instrument)),
  );
}

function listTextLines({ blocks }: Tab): string[] {
  return blocks.flatMap((block) =>
    block.type === 'text'
      ? block.lines
      : block.annotations.map(({ words }) => words.map(({ text }) => text).join(' ')),
  );
}

/** Lists the labels of each staff from the bass side, without the parts of other instruments. */
function listStaffLabels({ blocks }: Tab, instrument: string): string[][] {
  return blocks.flatMap((block) => {
    if (block.type === 'text' || block.kind === 'drums') return [];
    const labels = block.rowLabels.map((label) =>
      capitalizeNoteName(label).replace(/\d$/, '').replace(/^H$/, 'B'),
    );
    // Each of these is the upper or lower strings of a guitar, and states no tuning.
    if (/^(?:EBGDA?|BGDA[ED]?)$/.test(labels.join(''))) return [];
    const isGuitar =
      labels.length >= STANDARD_GUITAR_MIDI_NOTES.length && labels.join('') !== 'CGDAEB';
    return instrument === (isGuitar ? 'bass' : 'guitar') ? [] : [labels.reverse()];
  });
}

/** True when a tab for tuning is commonly given the labels of labelled. */
function isLabelledFor(labelled: Tuning, tuning: Tuning, setup: TabSetup): boolean {
  const midiNotes = labelled.openStringMidiNotes;
  const semitones = findTransposition(midiNotes, tuning);
  // A staff tuned in fifths is stored inverted.
  if (semitones === null) return findTransposition([...midiNotes].reverse(), tuning) === 0;
  const namesShapes =
    findTransposition(listShapeMidiNotes(tuning), labelled) === 0 ||
    (labelled.offsetSemitones === 0 && findPresetName(labelled, setup.instrument) !== undefined);
  return namesShapes || semitones === 0 || semitones === setup.capoFret;
}

/** Returns the one tuning that the tuning lines and all labels agree on. */
function findStatedTuning(
  remarkTunings: readonly Tuning[],
  labelTunings: readonly Tuning[],
  setup: TabSetup,
): Tuning | undefined {
  const [tuning, ...otherTunings] = remarkTunings.length > 0 ? remarkTunings : labelTunings;
  if (!tuning || !otherTunings.every((other) => isSameTuning(other, tuning))) return undefined;
  // Under a tuning line, standard labels are those of a blank staff.
  const standard = parseTuning('Standard', setup.instrument);
  const isConsistent = labelTunings.every(
    (labelled) => isSameTuning(labelled, standard) || isLabelledFor(labelled, tuning, setup),
  );
  return isConsistent ? tuning : undefined;
}

function suggestTuning(tab: Tab, setup: TabSetup): string | undefined {
  const { instrument } = setup;
  const current = parseTuning(setup.tuning, instrument);
  // An unreadable custom tuning may mean the same as the tab.
  if (!current && setup.tuning.trim() !== '') return undefined;

  const staffLabels = listStaffLabels(tab, instrument);
  const labelTunings = staffLabels
    .filter((labels) => labels.every(isNoteLabel))
    .flatMap((labels) => parseTuning(labels.join(' '), instrument) ?? []);
  const remarkTunings = listStatedTunings(listTextLines(tab), instrument).filter(
    ({ stringNames }) =>
      tab.bars.length === 0 || staffLabels.some(({ length }) => length === stringNames.length),
  );
  const tuning = findStatedTuning(remarkTunings, labelTunings, setup);
  if (!tuning || isSameTuning(tuning, current)) return undefined;
  if (remarkTunings.length === 0 && current && isLabelledFor(tuning, current, setup))
    return undefined;
  return findPresetName(tuning, instrument) ?? tuning.stringNames.join(' ');
}

/**
 * Returns the tuning and capoFret that tab clearly states and that differ from setup. Statements
 * that contradict each other give no suggestion.
 */
export function suggestTabSetup(tab: Tab, setup: TabSetup): { tuning?: string; capoFret?: number } {
  if (listTuningPresets(setup.instrument).length === 0) return {};
  const [statedFret, ...otherFrets] = new Set(listStatedCapoFrets(listTextLines(tab)));
  const isStated =
    statedFret !== undefined && statedFret <= MAX_CAPO_FRET && otherFrets.length === 0;
  const capoFret = isStated ? statedFret : setup.capoFret;
  const tuning = suggestTuning(tab, { ...setup, capoFret });
  return {
    ...(tuning !== undefined && { tuning }),
    ...(capoFret !== setup.capoFret && { capoFret }),
  };
}
