import type { Notification } from '@riffcue/contracts';

import type { StackRoute } from '@/lib/navigation';

import { isLiveNow } from './notification-text';

export function getTargetRoute(notification: Notification): StackRoute {
  const { type, targetId, actorId } = notification;
  if (type === 'like' || type === 'comment')
    return { name: 'Player', params: { postId: targetId, opensComments: type === 'comment' } };
  if (isLiveNow(notification)) return { name: 'LiveViewer', params: { sessionId: targetId } };
  return { name: 'UserProfile', params: { userId: actorId } };
}
