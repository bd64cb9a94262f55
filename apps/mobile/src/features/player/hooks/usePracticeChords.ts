import type { Post } from '@riffcue/contracts';
import { useMemo } from 'react';

import { usePlayerPreferences } from '@/features/preferences';

import { derivePracticeChords, type PracticeChords } from '../model/practice-chords';
import { usePracticeSettings } from '../store/practice-settings';

export function usePracticeChords(post: Post): PracticeChords {
  const { id, chordMarks, instrument, tuning, capoFret } = post;
  const diagramInstrument = usePlayerPreferences((preferences) => preferences.diagramInstrument);
  const settings = usePracticeSettings(id);
  return useMemo(
    () =>
      derivePracticeChords(
        { chordMarks, instrument, tuning, capoFret },
        diagramInstrument,
        settings,
      ),
    [chordMarks, instrument, tuning, capoFret, diagramInstrument, settings],
  );
}
