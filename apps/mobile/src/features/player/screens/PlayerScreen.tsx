import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';

import { hasErrorCode } from '@/api';
import { EmptyState, QueryFallback, Screen, ScreenHeader } from '@/components/ui';
import { usePost } from '@/features/posts';
import { usePostsWithJobStatus } from '@/features/uploads';
import type { ScreenProps } from '@/lib/navigation';

import { PostCard } from '../components/PostCard';
import { PostCardSkeleton } from '../components/PostCardSkeleton';
import { UnpublishedPost } from '../components/UnpublishedPost';

export function PlayerScreen({ navigation, route }: ScreenProps<'Player'>): ReactElement {
  const { postId, opensComments } = route.params;
  const query = usePost(postId);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [post] = usePostsWithJobStatus(query.data ? [query.data.post] : []);

  if (post?.status === 'published') {
    return (
      <PostCard
        key={`${postId} ${opensComments}`}
        post={post}
        isActive
        isPanelOpen={isPanelOpen}
        onPanelOpenChange={setIsPanelOpen}
        onBack={navigation.goBack}
        opensComments={opensComments}
      />
    );
  }

  function renderContent(): ReactElement {
    if (post && post.status !== 'published') {
      return <UnpublishedPost post={post} status={post.status} onDeleted={navigation.goBack} />;
    }
    if (!query.data && !hasErrorCode(query.error, 'not_found', 'validation_failed')) {
      return <QueryFallback query={query} skeleton={<PostCardSkeleton />} />;
    }
    return (
      <EmptyState
        icon={VideoOff}
        title="This post is gone"
        message="It was deleted or is no longer available."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader title={post && 'Your post'} />
      {renderContent()}
    </Screen>
  );
}
