import type { ReactElement } from 'react';

import { QueryFallback, RowListSkeleton, Screen, ScreenHeader } from '@/components/ui';
import { usePost } from '@/features/posts';
import type { ScreenProps } from '@/lib/navigation';

import { EditPostForm } from '../components/EditPostForm';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactElement {
  const query = usePost(route.params.postId);
  if (query.data) return <EditPostForm post={query.data.post} />;
  return (
    <Screen>
      <ScreenHeader title="Edit post" />
      <QueryFallback query={query} skeleton={<RowListSkeleton />} />
    </Screen>
  );
}
