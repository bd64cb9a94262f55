import type { Post } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage, invalidateEndpoints, useApiMutation } from '@/api';
import { Button, showToast, Text } from '@/components/ui';

import { useUploadJobs } from '../hooks/useUploadJobs';
import { getPostFailure } from '../model/upload-failures';

/** Explains an unpublished post that has no job on this device, and so no UploadJobCard. */
export function UnpublishedPostActions({ post }: { post: Post }): ReactElement | null {
  const hasJob = useUploadJobs().some((job) => job.post?.id === post.id);
  const retryMutation = useApiMutation('retryPost', {
    onSuccess: () => invalidateEndpoints('getPost', 'listUserPosts'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  if (hasJob || post.status === 'processing') return null;

  const failure = post.failureCode && getPostFailure(post.failureCode);
  return (
    <View className="items-center gap-3">
      <Text variant="muted" className="text-center">
        {failure?.message ?? 'To finish, open Riffcue on the phone that has the clip.'}
      </Text>
      {failure?.recovery === 'retry' && (
        <Button
          label="Retry"
          size="pill"
          isLoading={retryMutation.isPending}
          onPress={() => retryMutation.mutate({ params: { id: post.id } })}
        />
      )}
    </View>
  );
}
