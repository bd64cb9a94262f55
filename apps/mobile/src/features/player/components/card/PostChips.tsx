import type { Post } from '@riffcue/contracts';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui';
import { SignalChainSheet } from '@/features/gear';
import { PostTags } from '@/features/posts';
import { formatQuantity } from '@/lib/locale-format';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

export function PostChips({ post }: { post: Post }): ReactElement {
  const isCompact = useIsCompactLayout();
  const [isGearOpen, setIsGearOpen] = useState(false);

  const tags = <PostTags details={post} />;
  const gearButton = post.gearItems.length > 0 && (
    <Chip
      variant="outline"
      size="small"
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
