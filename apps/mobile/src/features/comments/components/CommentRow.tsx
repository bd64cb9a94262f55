import type { Comment, Post } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, PressableScale, SkillBadge, Text } from '@/components/ui';
import { formatRelativeTime } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';

import { CommentMenu } from './CommentMenu';
import { CommentText } from './CommentText';

interface CommentRowProps {
  comment: Comment;
  post: Post;
  onSeek: (positionMs: number) => void;
}

export function CommentRow({ comment, post, onSeek }: CommentRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { author } = comment;

  return (
    <View className="flex-row items-start gap-3 py-2.5 pl-4 pr-1.5">
      <PressableScale
        aria-label={`Open @${author.handle}`}
        hitSlop={4}
        onPress={() => navigation.push('UserProfile', { userId: author.id })}
      >
        <Avatar user={author} size={36} />
      </PressableScale>
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink text-[13px]">
            {author.handle}
          </Text>
          <SkillBadge level={author.skillLevel} isCompact />
          <Text variant="caption" className="text-[12px]">
            {author.id === post.authorId && 'Creator · '}
            {formatRelativeTime(comment.createdAt)}
          </Text>
        </View>
        {comment.deleted ? (
          <Text variant="muted">Hidden by the creator</Text>
        ) : (
          <Text>
            <CommentText text={comment.text} durationMs={post.durationMs} onSeek={onSeek} />
          </Text>
        )}
      </View>
      <CommentMenu comment={comment} post={post} />
    </View>
  );
}
