import UserX from 'lucide-react-native/icons/user-x';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';

import { hasErrorCode, useApiQuery, usePagedQuery } from '@/api';
import { EmptyState, QueryFallback, Screen, ScreenHeader, SectionLabel } from '@/components/ui';
import { FollowButton } from '@/features/follows';
import { PostGrid } from '@/features/posts';
import { formatQuantity } from '@/lib/locale-format';
import { useAppNavigation } from '@/lib/navigation';

import { ProfileBackdrop } from './ProfileBackdrop';
import { ProfileHeader } from './ProfileHeader';
import { ProfileMenu } from './ProfileMenu';
import { ProfileSkeleton } from './ProfileSkeleton';

export function OtherProfileView({ userId }: { userId: string }): ReactElement {
  const navigation = useAppNavigation();
  const request = { params: { id: userId } };
  const userQuery = useApiQuery('getUser', request, { refetchOnMount: 'always' });
  const postsQuery = usePagedQuery('listUserPosts', request, { refetchOnMount: 'always' });
  const isMissing = hasErrorCode(userQuery.error, 'not_found');

  if (isMissing || !userQuery.data) {
    return (
      <Screen>
        <ScreenHeader />
        {isMissing ? (
          <EmptyState
            icon={UserX}
            title="Player not found"
            message="This profile isn’t available."
            action={{ label: 'Go back', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={userQuery} skeleton={<ProfileSkeleton />} />
        )}
      </Screen>
    );
  }

  const { user } = userQuery.data;
  return (
    <Screen>
      <ProfileBackdrop user={user} />
      <ScreenHeader variant="overlay">
        <ProfileMenu user={user} />
      </ScreenHeader>
      <PostGrid
        query={postsQuery}
        onRefresh={userQuery.refetch}
        ListHeaderComponent={
          <>
            <ProfileHeader user={user} action={<FollowButton user={user} size="medium" />} />
            {user.postCount > 0 && (
              <SectionLabel className="px-4 pb-1.5">
                {formatQuantity(user.postCount, 'post')}
              </SectionLabel>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon={Video}
            title="No posts yet"
            message={
              user.isFollowing
                ? 'Their first clip will land in your feed.'
                : 'Follow to catch their first clip.'
            }
          />
        }
      />
    </Screen>
  );
}
