import { MAX_DURATION_MS, type Notification } from '@riffcue/contracts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { Avatar, Text } from '@/components/ui';
import { CommentText } from '@/features/comments';
import { formatRelativeTime } from '@/lib/locale-format';
import { colors } from '@/lib/theme';

import { describeAction, getExcerpt, isLiveNow } from '../model/notification-text';

/** Ends a right-to-left excerpt, which would otherwise reorder the digits of the time after it. */
const LEFT_TO_RIGHT_MARK = '\u200e';
const THUMBNAIL_STYLE = { width: 40, height: 52, borderRadius: 8, backgroundColor: colors.muted };

/** The avatar, sentence and thumbnail of a notification, as the children of a row. */
export function NotificationSummary({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { type, actor, post, text, createdAt } = notification;
  const excerpt = text ? ` ${getExcerpt(text)}${LEFT_TO_RIGHT_MARK}` : '';
  return (
    <>
      <Avatar user={actor} isLive={isLiveNow(notification)} />
      <Text className="flex-1 text-[14px] leading-[19px]">
        <Text variant="inline" className="font-semibold">
          {actor.handle}
        </Text>{' '}
        {describeAction(notification)}
        {type === 'comment' ? (
          <CommentText text={excerpt} durationMs={MAX_DURATION_MS} />
        ) : (
          excerpt
        )}{' '}
        <Text variant="inline" className="text-muted-foreground">
          {formatRelativeTime(createdAt)}
        </Text>
      </Text>
      {post && <Image accessibilityLabel="" source={post.thumbnailUrl} style={THUMBNAIL_STYLE} />}
    </>
  );
}
