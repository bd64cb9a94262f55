import { useApiQuery } from '@/api';

const MAX_BADGE_COUNT = 99;

/** Returns the text of the tab's badge, or undefined when everything is read. */
export function useUnreadBadge(): string | undefined {
  const unreadCount = useApiQuery('getUnreadCount').data?.unreadCount ?? 0;
  if (unreadCount === 0) return undefined;
  return unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(unreadCount);
}
