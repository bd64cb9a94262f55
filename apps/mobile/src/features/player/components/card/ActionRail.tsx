import type { Post } from '@riffcue/contracts';
import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RailButton } from '@/components/ui';
import { CommentButton } from '@/features/comments';
import { sharePost } from '@/features/posts';
import { LikeButton, SaveButton } from '@/features/reactions';
import { getTabTextLabel } from '@/lib/labels';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

export interface ActionRailProps {
  post: Post;
  isLoopEnabled: boolean;
  onToggleLoop: () => void;
  onOpenComments: () => void;
  onOpenPanel: () => void;
}

export function ActionRail({
  post,
  isLoopEnabled,
  onToggleLoop,
  onOpenComments,
  onOpenPanel,
}: ActionRailProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const tabTextLabel = getTabTextLabel(post.instrument);
  const hasTextOnly = post.tabText !== null && post.chordMarks.length === 0;
  return (
    <View className={isCompact ? 'gap-0.5' : 'gap-[18px]'}>
      <LikeButton post={post} />
      <CommentButton post={post} onPress={onOpenComments} />
      <SaveButton post={post} />
      <RailButton
        icon={Music}
        label={`Chords and ${tabTextLabel.toLowerCase()}`}
        caption={hasTextOnly ? tabTextLabel : 'Chords'}
        onPress={onOpenPanel}
      />
      <RailButton
        icon={Repeat}
        label="Loop"
        color={isLoopEnabled ? 'primary' : 'foreground'}
        isSelected={isLoopEnabled}
        onPress={onToggleLoop}
      />
      <RailButton icon={Share2} label="Share" onPress={() => void sharePost(post)} />
    </View>
  );
}
