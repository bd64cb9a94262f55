import { idSchema } from '@riffcue/contracts';

import type { StackRoute } from '@/lib/navigation';

const LINK_PATTERN = /^(?:riffcue:\/\/\/?|https?:\/\/[^/]+\/)(\w+)\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns the route of `riffcue://posts/:id`, `users/:id` or `live/:id`, or null. */
export function parseDeepLink(url: string): StackRoute | null {
  const [, collection, idText] = LINK_PATTERN.exec(url.toLowerCase()) ?? [];
  const id = idSchema.safeParse(idText).data;
  if (!id) return null;
  switch (collection) {
    case 'posts':
      return { name: 'Player', params: { postId: id } };
    case 'users':
      return { name: 'UserProfile', params: { userId: id } };
    case 'live':
      return { name: 'LiveViewer', params: { sessionId: id } };
    default:
      return null;
  }
}
