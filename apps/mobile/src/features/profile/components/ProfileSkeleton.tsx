import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { PostGridSkeleton } from '@/features/posts';

export function ProfileSkeleton(): ReactElement {
  return (
    <View className="flex-1 gap-4 overflow-hidden">
      <View className="flex-row items-center gap-4 px-4">
        <Skeleton className="h-[88px] w-[88px] rounded-full" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-6 w-3/5" />
          <Skeleton className="h-3 w-4/5" />
          <Skeleton className="h-5 w-24" />
        </View>
      </View>
      <Skeleton className="mx-4 h-4 w-3/4" />
      <Skeleton className="mx-4 h-11" />
      <PostGridSkeleton />
    </View>
  );
}
