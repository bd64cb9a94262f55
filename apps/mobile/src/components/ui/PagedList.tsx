import { BottomSheetFlatList, type BottomSheetFlatListMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, type Ref, use, useState } from 'react';
import { FlatList, type FlatListProps, RefreshControl, View } from 'react-native';

import { getErrorMessage, type PagedQuery, probeServer } from '@/api';
import { colors, sizes } from '@/lib/theme';
import { useBottomInset } from '@/lib/useBottomInset';

import { Button } from './Button';
import { QueryFallback } from './QueryFallback';
import { IsInSheetContext } from './sheet-context';
import { RowListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { showToast } from './Toast';

export interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  ref?: Ref<FlatList<Item>>;
  query: PagedQuery<Item>;
  emptyState: ReactElement;
  skeleton?: ReactElement;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  if (!query.isFetchingNextPage && !query.isFetchNextPageError) return null;
  return (
    <View className="items-center gap-3 p-4">
      {query.isFetchingNextPage ? (
        <Spinner />
      ) : (
        <>
          <Text variant="caption" className="text-center">
            {getErrorMessage(query.error)}
          </Text>
          <Button
            label="Retry"
            size="small"
            variant="muted"
            onPress={() => query.fetchNextPage()}
          />
        </>
      )}
    </View>
  );
}

/**
 * A FlatList over a paged query, with its loading, empty, offline and error states. Pulling down
 * refetches and also calls `onRefresh`. A Sheet around it is then dragged by its header alone.
 */
export function PagedList<Item extends { id: string }>({
  ref,
  query,
  emptyState,
  skeleton = <RowListSkeleton />,
  contentContainerStyle,
  onRefresh,
  ...props
}: PagedListProps<Item>): ReactElement {
  const isInSheet = use(IsInSheetContext);
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    if (query.isPaused) void probeServer();
    const { isRefetchError, error } = await query.refetch();
    setIsRefreshing(false);
    if (isRefetchError) showToast(getErrorMessage(error), 'error');
  }

  const refreshProps = { refreshing: isRefreshing && !query.isPaused, onRefresh: refreshList };
  const listProps = {
    data: query.items,
    keyExtractor: (item) => item.id,
    keyboardShouldPersistTaps: 'handled',
    onEndReached: query.loadNextPage,
    onEndReachedThreshold: 1,
    ListEmptyComponent: query.data ? (
      emptyState
    ) : (
      <QueryFallback query={query} skeleton={skeleton} />
    ),
    ListFooterComponent: <NextPageStatus query={query} />,
    contentContainerStyle: [
      { flexGrow: 1, paddingBottom: sizes.gutter + (isInSheet ? 0 : bottomInset) },
      contentContainerStyle,
    ],
    refreshControl: (
      <RefreshControl
        {...refreshProps}
        // On Android, the control would take a downward drag even while the list cannot scroll.
        enabled={props.scrollEnabled ?? true}
        progressViewOffset={props.progressViewOffset}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.muted}
      />
    ),
    ...props,
  } satisfies FlatListProps<Item>;

  if (!isInSheet) return <FlatList ref={ref} {...listProps} />;
  // BottomSheetFlatList forwards ref to its FlatList, but declares a type of its own for it.
  const sheetListRef = ref as Ref<BottomSheetFlatListMethods>;
  // It yields the gesture only with onRefresh, from which it builds its own control on Android.
  return <BottomSheetFlatList ref={sheetListRef} {...listProps} {...refreshProps} />;
}
