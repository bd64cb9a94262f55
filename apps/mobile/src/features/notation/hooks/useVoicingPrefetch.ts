import type { DiagramSetup } from '@riffcue/music';
import { useEffect } from 'react';

import { getVoicings } from '../model/voicing-cache';

/** Fills the voicing cache for marks, one chord per task, so that no seek waits for a search. */
export function useVoicingPrefetch(
  marks: readonly { chord: string }[],
  { instrument, tuning }: DiagramSetup,
): void {
  useEffect(() => {
    if (instrument !== 'guitar' || !tuning) return;
    const symbols = [...new Set(marks.map(({ chord }) => chord))];
    const prefetchNextSymbol = (): void => {
      const symbol = symbols.shift();
      if (symbol === undefined) return;
      getVoicings(symbol, tuning);
      timer = setTimeout(prefetchNextSymbol);
    };
    let timer = setTimeout(prefetchNextSymbol);
    return () => clearTimeout(timer);
  }, [marks, instrument, tuning]);
}
