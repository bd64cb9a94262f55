import type { Category, Instrument, SkillLevel } from '@riffcue/contracts';

export const INSTRUMENT_LABELS: Record<Instrument, string> = {
  guitar: 'Guitar',
  bass: 'Bass',
  drums: 'Drums',
  piano: 'Piano',
  vocals: 'Vocals',
  other: 'Other',
};

export const CATEGORY_LABELS: Record<Category, string> = {
  riff: 'Riff',
  solo: 'Solo',
  cover: 'Cover',
  lesson: 'Lesson',
  jam: 'Jam',
  original: 'Original',
};

export const SKILL_LEVEL_LABELS: Record<SkillLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  pro: 'Pro',
};

export function formatCapo(capoFret: number): string {
  return capoFret === 0 ? 'No capo' : `Capo ${capoFret}`;
}

/** False where a post's tabText holds lyrics or notes instead of tab. */
export function hasTabStaff(instrument: Instrument): boolean {
  return instrument !== 'piano' && instrument !== 'vocals';
}

export function getTabTextLabel(instrument: Instrument): string {
  if (hasTabStaff(instrument)) return 'Tab';
  return instrument === 'vocals' ? 'Lyrics' : 'Notes';
}
