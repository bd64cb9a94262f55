import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PagedList } from '@/components/ui';
import type { Playback } from '@/features/playback';
import { CARD_HEADER_HEIGHT_PX, PostCardSkeleton } from '@/features/player';
import { useBottomInset } from '@/lib/useBottomInset';
import { useDebouncedValue } from '@/lib/useDebouncedValue';
import { useIsInBackground } from '@/lib/useIsInBackground';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { FeedPage } from './FeedPage';
import { useFeedPosition } from '../hooks/useFeedPosition';
import { dropLaterPages, type FeedName, useFeedQuery } from '../hooks/useFeedQuery';

export interface FeedPagerHandle {
  /** Returns to the first post and refetches the feed. */
  refreshFeed: () => void;
}

interface FeedPagerProps {
  ref: Ref<FeedPagerHandle>;
  feedName: FeedName;
  pageHeight: number;
  headerAccessoryHeight: number;
  emptyState: ReactElement;
  isPanelOpen: boolean;
  onPanelOpenChange: (isPanelOpen: boolean) => void;
}

/** A vertical pager that loads three posts: the active one and its neighbours. */
export function FeedPager({
  ref,
  feedName,
  pageHeight,
  headerAccessoryHeight,
  emptyState,
  isPanelOpen,
  onPanelOpenChange,
}: FeedPagerProps): ReactElement {
  const query = useFeedQuery(feedName);
  const [playbackByPostId] = useState(() => new Map<string, Playback>());

  /** Starts a preloaded video from the scroll event, before the render that activates its page. */
  function switchPlayback(nextPostId: string): void {
    playbackByPostId.forEach((playback, postId) => {
      if (postId !== nextPostId) playback.pause();
    });
    playbackByPostId.get(nextPostId)?.play();
  }

  const { listRef, activeIndex, handleScroll, pinActivePost, resetPosition } = useFeedPosition(
    query.items,
    pageHeight,
    switchPlayback,
  );
  const isFocused = useIsFocused();
  const isVisible = !useIsInBackground() && isFocused;
  const topInset = useSafeAreaInsets().top + CARD_HEADER_HEIGHT_PX + headerAccessoryHeight;
  const bottomInset = useBottomInset();
  const activePostId = query.items[activeIndex]?.id;
  const hasPosts = activePostId !== undefined;

  // The next neighbour mounts after the swipe has settled, so that it delays no first frame.
  const settledIndex = useDebouncedValue(activeIndex);
  const isLoaded = (index: number): boolean =>
    index === activeIndex ||
    (!isPanelOpen && Math.abs(index - activeIndex) <= 1 && Math.abs(index - settledIndex) <= 1);

  function prepareRefresh(): void {
    resetPosition();
    dropLaterPages(feedName);
  }

  useImperativeHandle(ref, () => ({
    refreshFeed() {
      prepareRefresh();
      void query.refetch();
    },
  }));

  const refetchAtTop = useLatestCallback(() => {
    if (activeIndex > 0 || isPanelOpen || query.isFetching || (hasPosts && !query.isStale)) return;
    dropLaterPages(feedName);
    void query.refetch();
  });
  const unpinAtTop = useLatestCallback(() => {
    if (activeIndex === 0 && !isPanelOpen) resetPosition();
  });
  useEffect(() => {
    if (isVisible) refetchAtTop();
    else if (!isFocused) unpinAtTop();
  }, [isFocused, isVisible, refetchAtTop, unpinAtTop]);

  useEffect(() => onPanelOpenChange(false), [activePostId, onPanelOpenChange]);

  return (
    <View
      className="flex-1"
      onStartShouldSetResponderCapture={() => {
        pinActivePost();
        return false;
      }}
    >
      <PagedList
        ref={listRef}
        testID={hasPosts ? 'feed-pager' : undefined}
        query={query}
        emptyState={emptyState}
        skeleton={<PostCardSkeleton />}
        renderItem={({ item, index }) => (
          <FeedPage
            post={item}
            height={pageHeight}
            isLoaded={isLoaded(index)}
            playbackByPostId={playbackByPostId}
            isActive={index === activeIndex}
            isPanelOpen={isPanelOpen && index === activeIndex}
            onPanelOpenChange={onPanelOpenChange}
            headerAccessoryHeight={headerAccessoryHeight}
          />
        )}
        getItemLayout={(_, index) => ({ index, length: pageHeight, offset: index * pageHeight })}
        contentContainerStyle={
          hasPosts ? { paddingBottom: 0 } : { paddingTop: topInset, paddingBottom: bottomInset }
        }
        pagingEnabled={hasPosts}
        scrollEnabled={!isPanelOpen}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={1}
        onScroll={handleScroll}
        onRefresh={prepareRefresh}
        progressViewOffset={topInset}
        onEndReachedThreshold={4}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={5}
        // A detached TextureView on Android would drop the preloaded first frame.
        removeClippedSubviews={false}
      />
    </View>
  );
}
