import type { Post } from '@riffcue/contracts';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui';
import { SignalChainSheet } from '@/features/gear';
import { PostTags } from '@/features/posts';
import { formatQuantity } from '@/lib/locale-format';

export const CHIP_ROW_HEIGHT_PX = 44;

export function PostChips({ post }: { post: Post }): ReactElement {
  const [isGearOpen, setIsGearOpen] = useState(false);

  const gearButton = post.gearItems.length > 0 && (
    <Chip
      variant="outline"
      size="small"
      icon={Speaker}
      label={String(post.gearItems.length)}
      aria-label={`Gear, ${formatQuantity(post.gearItems.length, 'item')}`}
      onPress={() => setIsGearOpen(true)}
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        role="group"
        aria-label="Tags"
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        style={{ flexGrow: 0, flexShrink: 0, height: CHIP_ROW_HEIGHT_PX }}
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        <PostTags details={post}>{gearButton}</PostTags>
      </ScrollView>
      <SignalChainSheet
        gearItems={post.gearItems}
        isOpen={isGearOpen}
        onClose={() => setIsGearOpen(false)}
      />
    </>
  );
}
