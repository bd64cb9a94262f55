import {
  CATEGORIES,
  type Category,
  type Instrument,
  INSTRUMENTS,
  SKILL_LEVELS,
  type SkillLevel,
} from '@riffcue/contracts';

import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { CATEGORY_LABELS, INSTRUMENT_LABELS, SKILL_LEVEL_LABELS } from '@/lib/labels';

import type { ChipOption } from './ChipGroup';

export const INSTRUMENT_OPTIONS: ChipOption<Instrument>[] = INSTRUMENTS.map((value) => ({
  value,
  label: INSTRUMENT_LABELS[value],
  icon: INSTRUMENT_ICONS[value],
}));

export const CATEGORY_OPTIONS: ChipOption<Category>[] = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LABELS[value],
}));

export const SKILL_LEVEL_OPTIONS: ChipOption<SkillLevel>[] = SKILL_LEVELS.map((value) => ({
  value,
  label: SKILL_LEVEL_LABELS[value],
}));
