import { findChordVoicings, listShapeMidiNotes, type Tuning, type Voicing } from '@riffcue/music';

const MAX_ENTRY_COUNT = 500;
const voicingsByKey = new Map<string, Voicing[]>();

/** Memoizes the voicing search, which would otherwise run at every chord change. */
export function getVoicings(symbol: string, tuning: Tuning): Voicing[] {
  const midiNotes = listShapeMidiNotes(tuning);
  const key = `${symbol} ${midiNotes.join()}`;
  const voicings = voicingsByKey.get(key) ?? findChordVoicings(symbol, midiNotes);
  if (voicingsByKey.size >= MAX_ENTRY_COUNT) voicingsByKey.clear();
  voicingsByKey.set(key, voicings);
  return voicings;
}
