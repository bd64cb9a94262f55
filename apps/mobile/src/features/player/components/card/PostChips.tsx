import type { Post } from '@riffcue/contracts';
import Speaker from 'lucide-react-native/icons/speaker';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui';
import { SignalChainSheet } from '@/features/gear';
import { PostTags } from '@/features/posts';
import { formatQuantity } from '@/lib/locale-format';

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
      <View pointerEvents="box-none" className="mt-1.5 flex-row gap-1.5">
        <ScrollView
          horizontal
          role="group"
          aria-label="Tags"
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          className="rounded-full"
          style={{ flexGrow: 0 }}
          contentContainerClassName="gap-1.5"
        >
          <PostTags details={post} />
        </ScrollView>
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
