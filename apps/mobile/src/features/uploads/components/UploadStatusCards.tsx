import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatQuantity } from '@/lib/locale-format';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { PublishedCard } from './PublishedCard';
import { UploadJobCard } from './UploadJobCard';
import { useUploadJobs } from '../hooks/useUploadJobs';
import { useUploadStore } from '../store/upload-store';

/** Shows the upload queue on every screen. */
export function UploadStatusCards(): ReactElement | null {
  const jobs = useUploadJobs();
  const publishedPost = useUploadStore((state) => state.publishedPost);
  const maxCardCount = useIsCompactLayout() ? 1 : 2;
  if (jobs.length === 0 && !publishedPost) return null;
  return (
    <View className="gap-2 px-4 py-2">
      {publishedPost && <PublishedCard post={publishedPost} />}
      {jobs.slice(0, maxCardCount).map((job) => (
        <UploadJobCard key={job.id} job={job} />
      ))}
      {jobs.length > maxCardCount && (
        <Text variant="caption" className="text-center">
          {formatQuantity(jobs.length - maxCardCount, 'more upload')}
        </Text>
      )}
    </View>
  );
}
