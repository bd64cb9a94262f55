import type { Post } from '@riffcue/contracts';
import { type RefObject, useLayoutEffect, useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { clamp } from '@/lib/clamp';
import { useLatestCallback } from '@/lib/useLatestCallback';

interface FeedPosition {
  listRef: RefObject<FlatList<Post> | null>;
  activeIndex: number;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** Keeps the active post on screen when a refetch changes its index. */
  pinActivePost: () => void;
  /** Shows the first post, whichever that is after a refetch, until the next pin or scroll. */
  resetPosition: () => void;
}

/** Tracks the page that covers most of the list. When its post is removed, the next one follows. */
export function useFeedPosition(
  posts: readonly Post[],
  pageHeight: number,
  onScrollToPost: (postId: string) => void,
): FeedPosition {
  const listRef = useRef<FlatList<Post>>(null);
  const scrolledPage = useRef({ index: 0, height: pageHeight });
  const [pin, setPin] = useState<{ postId: string | undefined; index: number } | null>(null);

  const clampIndex = (index: number): number => clamp(index, 0, Math.max(0, posts.length - 1));
  const pinnedIndex = posts.findIndex((post) => post.id === pin?.postId);
  const activeIndex = pinnedIndex >= 0 ? pinnedIndex : clampIndex(pin?.index ?? 0);
  const activePostId = posts[activeIndex]?.id;
  const pinIndex = (index: number): void =>
    setPin(posts.length > 0 ? { postId: posts[index]?.id, index } : null);
  if (pin && (pin.index !== activeIndex || pin.postId !== activePostId)) pinIndex(activeIndex);

  const isPinned = pin !== null;
  useLayoutEffect(() => {
    const { index, height } = scrolledPage.current;
    if (isPinned && index === activeIndex && height === pageHeight) return;
    scrolledPage.current = { index: activeIndex, height: pageHeight };
    listRef.current?.scrollToOffset({ offset: activeIndex * pageHeight, animated: false });
  }, [activeIndex, activePostId, isPinned, pageHeight]);

  return {
    listRef,
    activeIndex,
    handleScroll: useLatestCallback(({ nativeEvent }) => {
      const index = clampIndex(Math.round(nativeEvent.contentOffset.y / pageHeight));
      if (index === scrolledPage.current.index) return;
      scrolledPage.current.index = index;
      const post = posts[index];
      if (post) onScrollToPost(post.id);
      pinIndex(index);
    }),
    pinActivePost: useLatestCallback(() => {
      if (!isPinned) pinIndex(activeIndex);
    }),
    resetPosition: useLatestCallback(() => setPin(null)),
  };
}
