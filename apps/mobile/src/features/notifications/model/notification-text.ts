import type { Notification } from '@riffcue/contracts';

const MAX_EXCERPT_LENGTH = 80;

/** Returns whether the session that a `live` notification announces is still running. */
export function isLiveNow({ type, actor, targetId }: Notification): boolean {
  return type === 'live' && actor.liveSessionId === targetId;
}

/** Returns the words between the actor's handle and `notification.text`. */
export function describeAction(notification: Notification): string {
  switch (notification.type) {
    case 'follow':
      return 'started following you';
    case 'like':
      return `liked your ${notification.post?.category ?? 'post'}`;
    case 'comment':
      return 'commented:';
    case 'live':
      return isLiveNow(notification) ? 'is live:' : 'was live:';
  }
}

/** Returns text on one line, cut after MAX_EXCERPT_LENGTH code points. */
export function getExcerpt(text: string): string {
  const codePoints = Array.from(text.replace(/\s+/g, ' '));
  const ellipsis = codePoints.length > MAX_EXCERPT_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_EXCERPT_LENGTH).join('') + ellipsis;
}
