import type { PostDetails } from '@riffcue/contracts';
import type { ReactElement, ReactNode } from 'react';

import { Chip } from '@/components/ui';
import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { CATEGORY_LABELS, formatCapo, INSTRUMENT_LABELS, SKILL_LEVEL_LABELS } from '@/lib/labels';

const CHIP_PROPS = { variant: 'outline', size: 'small' } as const;

interface PostTagsProps {
  details: PostDetails;
  /** Further chips, which go before the difficulty. */
  children?: ReactNode;
}

/** The details of a post or draft as static chips, for the parent to lay out. */
export function PostTags({ details, children }: PostTagsProps): ReactElement {
  const { instrument, category, tuning, capoFret, difficulty } = details;
  return (
    <>
      <Chip
        {...CHIP_PROPS}
        icon={INSTRUMENT_ICONS[instrument]}
        label={INSTRUMENT_LABELS[instrument]}
      />
      <Chip {...CHIP_PROPS} label={CATEGORY_LABELS[category]} />
      {tuning !== '' && <Chip {...CHIP_PROPS} label={tuning} />}
      {capoFret > 0 && <Chip {...CHIP_PROPS} label={formatCapo(capoFret)} />}
      {children}
      <Chip {...CHIP_PROPS} label={`${SKILL_LEVEL_LABELS[difficulty]} level`} />
    </>
  );
}
