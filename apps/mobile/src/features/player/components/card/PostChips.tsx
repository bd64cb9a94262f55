import type { Post } from '@riffcue/contracts';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui';
import { SignalChainSheet } from '@/features/gear';
import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { CATEGORY_LABELS, INSTRUMENT_LABELS, SKILL_LEVEL_LABELS } from '@/lib/labels';
import { formatQuantity } from '@/lib/locale-format';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { formatCapo } from '../../practice/practice-chords';

const CHIP_PROPS = { variant: 'outline', size: 'small' } as const;

export function PostChips({ post }: { post: Post }): ReactElement {
  const isCompact = useIsCompactLayout();
  const [isGearOpen, setIsGearOpen] = useState(false);

  const tags = (
    <>
      <Chip
        {...CHIP_PROPS}
        icon={INSTRUMENT_ICONS[post.instrument]}
        label={INSTRUMENT_LABELS[post.instrument]}
      />
      <Chip {...CHIP_PROPS} label={CATEGORY_LABELS[post.category]} />
      {post.tuning !== '' && <Chip {...CHIP_PROPS} label={post.tuning} />}
      {post.capoFret > 0 && <Chip {...CHIP_PROPS} label={formatCapo(post.capoFret)} />}
      <Chip {...CHIP_PROPS} label={`${SKILL_LEVEL_LABELS[post.difficulty]} level`} />
    </>
  );
  const gearButton = post.gearItems.length > 0 && (
    <Chip
      {...CHIP_PROPS}
      icon={Speaker}
      label={isCompact ? String(post.gearItems.length) : `Gear · ${post.gearItems.length}`}
      aria-label={`Gear, ${formatQuantity(post.gearItems.length, 'item')}`}
      onPress={() => setIsGearOpen(true)}
    />
  );

  return (
    <>
      <View pointerEvents="box-none" className="mt-1.5 flex-row flex-wrap gap-1.5">
        {isCompact ? (
          <ScrollView
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            className="flex-1 rounded-full"
            contentContainerClassName="gap-1.5"
          >
            {tags}
          </ScrollView>
        ) : (
          tags
        )}
        {gearButton}
      </View>
      <SignalChainSheet
        gearItems={post.gearItems}
        isOpen={isGearOpen}
        onClose={() => setIsGearOpen(false)}
      />
    </>
  );
}
