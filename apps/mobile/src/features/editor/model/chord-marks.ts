import { type ChordMark, MAX_CHORD_MARK_COUNT } from '@riffcue/contracts';

import { CORRECTION_RADIUS_MS, sortByTime } from './timed-items';

/** A chord that is placed this close to a mark replaces it. */
const REPLACEMENT_RADIUS_MS = 100;
/** A suggestion this close to one of the author's marks describes the same change. */
const SUGGESTION_CLEARANCE_MS = 500;

export interface EditorMark extends ChordMark {
  /** True until the author accepts, moves or renames the mark. */
  isSuggested?: boolean;
}

export function toChordMark({ atMs, chord }: EditorMark): ChordMark {
  return { atMs, chord };
}

export function insertMark(marks: readonly EditorMark[], mark: ChordMark): EditorMark[] {
  const otherMarks = marks.filter(
    ({ atMs, chord }) =>
      Math.abs(atMs - mark.atMs) >=
      (chord === mark.chord ? CORRECTION_RADIUS_MS : REPLACEMENT_RADIUS_MS),
  );
  return sortByTime([...otherMarks, mark]);
}

/** Replaces earlier suggestions with those that neither touch nor repeat one of the author's marks. */
export function mergeSuggestions(
  marks: readonly EditorMark[],
  suggestions: readonly ChordMark[],
): EditorMark[] {
  const ownMarks = marks.filter((mark) => !mark.isSuggested);
  const candidates = suggestions
    .filter(({ atMs }) =>
      ownMarks.every((mark) => Math.abs(mark.atMs - atMs) > SUGGESTION_CLEARANCE_MS),
    )
    .map((suggestion) => ({ ...toChordMark(suggestion), isSuggested: true }));
  const newSuggestions = sortByTime([...ownMarks, ...candidates])
    .filter((mark, index, merged) => mark.isSuggested && mark.chord !== merged[index - 1]?.chord)
    .slice(0, MAX_CHORD_MARK_COUNT - ownMarks.length);
  return sortByTime([...ownMarks, ...newSuggestions]);
}
