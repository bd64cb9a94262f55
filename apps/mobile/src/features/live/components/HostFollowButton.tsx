import type { ComponentProps, ReactElement } from 'react';

import { useApiQuery } from '@/api';
import { FollowButton } from '@/features/follows';

type HostFollowButtonProps = Omit<ComponentProps<typeof FollowButton>, 'user'> & { hostId: string };

/** Reads the host from the query cache, where a follow is applied optimistically. */
export function HostFollowButton({ hostId, ...props }: HostFollowButtonProps): ReactElement | null {
  const host = useApiQuery('getUser', { params: { id: hostId } }).data?.user;
  return host ? <FollowButton user={host} {...props} /> : null;
}
