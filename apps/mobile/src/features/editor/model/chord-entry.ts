import { CHORD_FORMAT_HINT, MAX_CHORD_MARK_COUNT, tabTextSchema } from '@riffcue/contracts';
import { parseProgression } from '@riffcue/music';

const MAX_QUOTED_LENGTH = 16;

interface ChordEntry {
  chords: string[];
  /** User-facing text, or null when chords can be used. */
  error: string | null;
}

/** Reads one typed chord, a progression or a pasted chord sheet. */
export function parseChordEntry(text: string): ChordEntry {
  const lengthError = tabTextSchema.safeParse(text).error?.issues[0]?.message;
  if (lengthError) return { chords: [], error: lengthError };

  const {
    chords,
    invalidTokens: [invalidToken],
  } = parseProgression(text);
  if (invalidToken !== undefined) {
    const subject = invalidToken.length > MAX_QUOTED_LENGTH ? 'That' : `“${invalidToken}”`;
    return { chords, error: `${subject} isn’t a chord. ${CHORD_FORMAT_HINT}` };
  }
  if (chords.length > MAX_CHORD_MARK_COUNT)
    return { chords, error: `Max ${MAX_CHORD_MARK_COUNT} chords` };
  return { chords, error: chords.length === 0 ? CHORD_FORMAT_HINT : null };
}
