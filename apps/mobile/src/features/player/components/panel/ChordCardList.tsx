import { findActiveMarkIndex } from '@riffcue/music';
import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { shallow } from 'zustand/shallow';

import { LayoutBoundary } from '@/components/ui';
import { useVoicingPrefetch } from '@/features/notation';
import { type Playback, useActiveMarkIndex, usePlaybackState } from '@/features/playback';
import { clamp } from '@/lib/clamp';
import { sizes } from '@/lib/theme';
import { useFollowingScroll } from '@/lib/useFollowingScroll';
import { useLatestCallback } from '@/lib/useLatestCallback';
import { useLayoutSize } from '@/lib/useLayoutSize';
import { useTransitionState } from '@/lib/useTransitionState';

import { CHORD_CARD_GAP_PX, CHORD_CARD_SIZES, ChordCard, type ChordCardSize } from './ChordCard';
import type { PracticeChords } from '../../model/practice-chords';

/** A scroll animation takes about 300 ms, so a shorter chord would be moving for most of its time. */
const MIN_ANIMATED_CHORD_MS = 600;
/** Cards mounted on each side of the viewport. A swipe moves the row faster than playback does. */
const OVERSCAN_COUNTS = { playback: 1, swipe: 5 };
/** Keeps the mounting of one offscreen card out of the frames that draw a chord change. */
const OVERSCAN_DELAY_MS = 100;

interface ChordCardListProps {
  playback: Playback;
  chords: PracticeChords;
  size: ChordCardSize;
}

interface CardWindow {
  /** The index of the first card in the viewport. */
  firstIndex: number;
  overscanCount: number;
}

interface MountedCardsProps extends ChordCardListProps {
  cardWindow: CardWindow;
  visibleCount: number;
  onActiveIndexChange: (activeIndex: number) => void;
}

/**
 * A FlatList would mount the target of a seek or loop only after scrolling to it, so this keeps the
 * active card and the first cards of the loop mounted beside those around the viewport.
 */
function MountedCards({
  playback,
  chords: { marks, setup },
  size,
  cardWindow,
  visibleCount,
  onActiveIndexChange,
}: MountedCardsProps): ReactElement[] {
  const activeIndex = useActiveMarkIndex(playback, marks);
  const restartIndex = usePlaybackState(playback, ({ loopRange }) =>
    findActiveMarkIndex(marks, loopRange?.startMs ?? 0),
  );
  useEffect(() => onActiveIndexChange(activeIndex), [activeIndex, onActiveIndexChange]);

  const isInWindow = (index: number, { firstIndex, overscanCount }: CardWindow): boolean =>
    index >= firstIndex - overscanCount && index < firstIndex + visibleCount + overscanCount;
  const isMounted = (index: number): boolean =>
    index === activeIndex ||
    isInWindow(index, cardWindow) ||
    isInWindow(index, { firstIndex: restartIndex, overscanCount: 0 });

  return marks
    .map((mark, index) =>
      isMounted(index) ? (
        <ChordCard
          key={mark.atMs}
          mark={mark}
          index={index}
          setup={setup}
          size={size}
          isActive={index === activeIndex}
          onSeek={playback.seekTo}
        />
      ) : null,
    )
    .filter((card) => card !== null);
}

/** Every chord of a post in a row that follows playback. */
export function ChordCardList(props: ChordCardListProps): ReactElement {
  const { playback, chords, size } = props;
  const [viewport, onLayout] = useLayoutSize();
  const { width, minHeight } = CHORD_CARD_SIZES[size];
  const itemWidth = width + CHORD_CARD_GAP_PX;
  const visibleCount = Math.ceil(useWindowDimensions().width / itemWidth);
  const [cardWindow, setCardWindow] = useTransitionState<CardWindow>(() => ({
    firstIndex: Math.max(0, findActiveMarkIndex(chords.marks, playback.getPositionMs())),
    overscanCount: OVERSCAN_COUNTS.playback,
  }));
  const requestedWindow = useRef(cardWindow);
  useVoicingPrefetch(chords.marks, chords.setup);

  const { scrollProps, followItem } = useFollowingScroll({
    axis: 'x',
    getItemOffset: (index) => index * itemWidth,
    onOffsetChange(offsetPx, followedIndex) {
      const firstIndex = Math.round(offsetPx / itemWidth);
      // An animated step starts one card before followedIndex.
      const isFollowing = followedIndex !== null && Math.abs(firstIndex - followedIndex) <= 1;
      const overscanCount = OVERSCAN_COUNTS[isFollowing ? 'playback' : 'swipe'];
      if (shallow(requestedWindow.current, { firstIndex, overscanCount })) return;
      requestedWindow.current = { firstIndex, overscanCount };
      const isNextChord = isFollowing && firstIndex === cardWindow.firstIndex + 1;
      setCardWindow(requestedWindow.current, isNextChord ? OVERSCAN_DELAY_MS : 0);
    },
  });

  const followCard = useLatestCallback((index: number) => {
    const isNearby = Math.abs(index - requestedWindow.current.firstIndex) <= visibleCount;
    const { playbackRate } = playback.stateStore.getState();
    const remainingMs = (chords.marks[index + 1]?.atMs ?? Infinity) - playback.getPositionMs();
    followItem(Math.max(0, index), isNearby && remainingMs / playbackRate >= MIN_ANIMATED_CHORD_MS);
  });

  // The row cannot scroll its last cards to the left edge.
  const firstIndex = clamp(
    cardWindow.firstIndex,
    0,
    Math.max(0, chords.marks.length - visibleCount),
  );
  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: size === 'large' ? 1 : 0, flexShrink: 0, height: minHeight }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      onLayout={onLayout}
    >
      <LayoutBoundary
        width={chords.marks.length * itemWidth - CHORD_CARD_GAP_PX}
        height={size === 'large' ? Math.max(minHeight, viewport.height) : minHeight}
      >
        <MountedCards
          {...props}
          cardWindow={{ ...cardWindow, firstIndex }}
          visibleCount={visibleCount}
          onActiveIndexChange={followCard}
        />
      </LayoutBoundary>
    </ScrollView>
  );
}
