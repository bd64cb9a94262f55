import type { Post } from '@riffcue/contracts';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Avatar, PressableScale, SkillBadge, Text } from '@/components/ui';
import { FollowButton } from '@/features/follows';
import { useAppNavigation } from '@/lib/navigation';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

const MAX_CAPTION_HEIGHT_PX = 168;

function AuthorRow({ author }: Pick<Post, 'author'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2.5">
      <PressableScale
        aria-label={`@${author.handle}`}
        accessibilityHint="Opens this player’s profile"
        className="min-h-11 shrink flex-row items-center gap-2"
        onPress={() => navigation.push('UserProfile', { userId: author.id })}
      >
        <Avatar user={author} size={36} isLive={author.liveSessionId !== null} />
        <View className="shrink">
          <Text variant="subheading" numberOfLines={1} className="leading-[20px]">
            @{author.handle}
          </Text>
          <SkillBadge level={author.skillLevel} isCompact />
        </View>
      </PressableScale>
      <FollowButton user={author} className="min-h-[30px] px-3" />
    </View>
  );
}

function Caption({ caption }: Pick<Post, 'caption'>): ReactElement {
  const collapsedLineCount = useIsCompactLayout() ? 1 : 2;
  const [isExpanded, setIsExpanded] = useState(false);
  const text = (
    <Pressable role="button" aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Text numberOfLines={isExpanded ? undefined : collapsedLineCount}>{caption}</Text>
    </Pressable>
  );
  if (!isExpanded) return text;
  return <ScrollView style={{ maxHeight: MAX_CAPTION_HEIGHT_PX }}>{text}</ScrollView>;
}

export function PostDetails({ post }: { post: Post }): ReactElement {
  return (
    <View pointerEvents="box-none" className="gap-0.5">
      <AuthorRow author={post.author} />
      {post.caption ? <Caption caption={post.caption} /> : null}
    </View>
  );
}
