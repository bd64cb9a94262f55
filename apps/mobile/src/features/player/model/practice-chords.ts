import type { ChordMark, Post } from '@riffcue/contracts';
import {
  type DiagramInstrument,
  type DiagramSetup,
  getSoundingOffset,
  parseTuning,
  resolveDiagramSetup,
  transposeChords,
} from '@riffcue/music';

import { formatCapo } from '@/lib/labels';

export interface ChordSettings {
  /** null selects the post's capo on the post's instrument, and no capo on another. */
  capoFret: number | null;
  transposeSemitones: number;
}

export interface PracticeChords {
  /** The post's marks, renamed to the shapes that the viewer plays. */
  marks: readonly ChordMark[];
  setup: DiagramSetup;
  capoFret: number;
  defaultCapoFret: number;
  canUseCapo: boolean;
  transposeSemitones: number;
}

/** Returns shapes that sound as the post does, shifted by transposeSemitones. */
export function derivePracticeChords(
  post: Pick<Post, 'chordMarks' | 'instrument' | 'tuning' | 'capoFret'>,
  diagramInstrument: DiagramInstrument | null,
  settings: ChordSettings,
): PracticeChords {
  const { transposeSemitones } = settings;
  const setup = resolveDiagramSetup(post, diagramInstrument);
  const isPostInstrument = setup.instrument === resolveDiagramSetup(post, null).instrument;
  const canUseCapo = setup.instrument === 'guitar';
  const defaultCapoFret = isPostInstrument && setup.instrument !== 'piano' ? post.capoFret : 0;
  const capoFret = (canUseCapo ? settings.capoFret : null) ?? defaultCapoFret;

  const postOffset = getSoundingOffset(parseTuning(post.tuning, post.instrument), post.capoFret);
  const viewerOffset = getSoundingOffset(setup.tuning, capoFret);
  const chords = transposeChords(
    post.chordMarks.map((mark) => mark.chord),
    postOffset + transposeSemitones - viewerOffset,
  );
  const marks = post.chordMarks.map((mark, index) => ({
    atMs: mark.atMs,
    chord: chords[index] ?? mark.chord,
  }));
  return { marks, setup, capoFret, defaultCapoFret, canUseCapo, transposeSemitones };
}

export function formatSemitones(semitones: number): string {
  return semitones < 0 ? `−${-semitones}` : `+${semitones}`;
}

/** Returns the user-facing note on how the chords differ from the post's, or null. */
export function describeChordChanges(chords: PracticeChords): string | null {
  if (chords.transposeSemitones !== 0) {
    return `Key ${formatSemitones(chords.transposeSemitones)} · won’t match the sound`;
  }
  if (chords.capoFret === chords.defaultCapoFret) return null;
  return `Shapes for ${formatCapo(chords.capoFret).toLowerCase()}`;
}
