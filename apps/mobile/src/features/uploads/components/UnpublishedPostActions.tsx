import type { Post } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage, invalidateEndpoints, useApiMutation } from '@/api';
import { Button, showToast, Text } from '@/components/ui';

import { RecoveryButton } from './RecoveryButton';
import { useUploadJobs } from '../hooks/useUploadJobs';
import { getPostFailure } from '../model/upload-failures';

/** Says why an unpublished post is not advancing, and offers the way forward. */
export function UnpublishedPostActions({ post }: { post: Post }): ReactElement | null {
  const job = useUploadJobs().find((candidate) => candidate.post?.id === post.id);
  const retryMutation = useApiMutation('retryPost', {
    onSuccess: () => invalidateEndpoints('getPost', 'listUserPosts'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });
  const jobFailure = job?.state.status === 'failed' ? job.state.failure : null;
  if (!jobFailure && (job || post.status === 'processing')) return null;

  const failure = jobFailure ?? (post.failureCode && getPostFailure(post.failureCode));
  return (
    <View className="items-center gap-3">
      <Text variant="muted" className="text-center">
        {failure?.message ?? 'To finish, open Riffcue on the phone that has the clip.'}
      </Text>
      {job && jobFailure && <RecoveryButton job={job} failure={jobFailure} isOnPostScreen />}
      {!job && failure?.recovery === 'retry' && (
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
