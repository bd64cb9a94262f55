import type { Post } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PagedList, type PagedListProps, Skeleton, SkeletonGroup } from '@/components/ui';
import { sizes } from '@/lib/theme';

import { PostTile } from './PostTile';

const COLUMN_COUNT = 3;
const CELL_STYLE = { width: `${100 / COLUMN_COUNT}%`, padding: 3 } as const;
const ROW_STYLE = { paddingHorizontal: sizes.gutter - CELL_STYLE.padding };

function renderCell({ item }: { item: Post }): ReactElement {
  return (
    <View style={CELL_STYLE}>
      <PostTile post={item} />
    </View>
  );
}

export function PostGridSkeleton(): ReactElement {
  const row = (
    <View className="flex-row" style={ROW_STYLE}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={CELL_STYLE}>
          <Skeleton className="aspect-[2/3] rounded-xl" />
        </View>
      ))}
    </View>
  );
  return (
    <SkeletonGroup>
      {row}
      {row}
    </SkeletonGroup>
  );
}

/** A PagedList of tiles that open the Player. */
export function PostGrid(props: Omit<PagedListProps<Post>, 'renderItem'>): ReactElement {
  return (
    <PagedList
      numColumns={COLUMN_COUNT}
      columnWrapperStyle={ROW_STYLE}
      initialNumToRender={5}
      windowSize={7}
      showsVerticalScrollIndicator={false}
      renderItem={renderCell}
      skeleton={<PostGridSkeleton />}
      {...props}
    />
  );
}
