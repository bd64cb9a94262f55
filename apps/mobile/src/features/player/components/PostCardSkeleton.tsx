import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';

const RAIL_BUTTON_COUNT = 5;

export function PostCardSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-1 justify-between px-4 pb-4">
      <Skeleton className="h-24 w-44 rounded-tile" />
      <View className="flex-row items-end gap-5">
        <View className="flex-1 gap-3">
          <View className="flex-row items-center gap-2">
            <Skeleton className="h-9 w-9 rounded-full" />
            <Skeleton className="h-4 w-32" />
          </View>
          <Skeleton className="h-3.5" />
          <Skeleton className="h-3.5 w-3/5" />
          <Skeleton className="h-[30px] w-4/5 rounded-full" />
        </View>
        <View className="gap-6">
          {Array.from({ length: RAIL_BUTTON_COUNT }, (_, index) => (
            <Skeleton key={index} className="h-9 w-9 rounded-full" />
          ))}
        </View>
      </View>
    </SkeletonGroup>
  );
}
