import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatQuantity } from '@/lib/locale-format';

import { PublishedCard } from './PublishedCard';
import { UploadJobCard } from './UploadJobCard';
import { useUploadJobs } from '../hooks/useUploadJobs';
import { useUploadStore } from '../store/upload-store';

const MAX_CARD_COUNT = 2;

/** Shows the upload queue on every screen. */
export function UploadStatusCards(): ReactElement | null {
  const jobs = useUploadJobs();
  const publishedPost = useUploadStore((state) => state.publishedPost);
  if (jobs.length === 0 && !publishedPost) return null;
  return (
    <View className="gap-2 px-4 py-2">
      {publishedPost && <PublishedCard post={publishedPost} />}
      {jobs.slice(0, MAX_CARD_COUNT).map((job) => (
        <UploadJobCard key={job.id} job={job} />
      ))}
      {jobs.length > MAX_CARD_COUNT && (
        <Text variant="caption" className="text-center">
          {formatQuantity(jobs.length - MAX_CARD_COUNT, 'more upload')}
        </Text>
      )}
    </View>
  );
}
