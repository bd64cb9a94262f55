import { findActiveMarkIndex } from '@riffcue/music';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Playback, useActiveMarkIndex, usePlaybackState } from '@/features/playback';
import { sizes } from '@/lib/theme';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { CHORD_CARD_GAP_PX, CHORD_CARD_SIZES, ChordCard, type ChordCardSize } from './ChordCard';
import type { PracticeChords } from '../../model/practice-chords';

/** After a drag, the list stays where the viewer left it for this long. */
const FOLLOW_DELAY_MS = 3000;
const OVERSCAN_COUNT = 4;

interface ChordCardListProps {
  playback: Playback;
  chords: PracticeChords;
  size: ChordCardSize;
}

/**
 * Every chord of a post in a row that follows playback. A FlatList would mount the target of a seek
 * or loop only after scrolling to it, so this keeps those cards mounted beside the visible ones.
 */
export function ChordCardList({ playback, chords, size }: ChordCardListProps): ReactElement {
  const { marks, setup } = chords;
  const scrollRef = useRef<ScrollView>(null);
  const dragTimestampMs = useRef(0);
  const isMotionReduced = useReducedMotion();
  const activeIndex = useActiveMarkIndex(playback, marks);
  const restartIndex = usePlaybackState(playback, ({ loopRange }) =>
    findActiveMarkIndex(marks, loopRange?.startMs ?? 0),
  );
  const [scrolledIndex, setScrolledIndex] = useState(activeIndex);
  const itemWidth = CHORD_CARD_SIZES[size].width + CHORD_CARD_GAP_PX;
  const visibleCount = Math.ceil(useWindowDimensions().width / itemWidth);

  const followActiveMark = useLatestCallback((canAnimate: boolean) => {
    if (Date.now() - dragTimestampMs.current < FOLLOW_DELAY_MS) return;
    const isNearby = Math.abs(activeIndex - scrolledIndex) <= visibleCount;
    scrollRef.current?.scrollTo({
      x: Math.max(0, activeIndex) * itemWidth,
      animated: canAnimate && isNearby && !isMotionReduced,
    });
  });
  useEffect(() => followActiveMark(true), [activeIndex, followActiveMark]);

  function recordDrag(): void {
    dragTimestampMs.current = Date.now();
  }

  const isInWindow = (index: number, firstIndex: number, overscanCount = 0): boolean =>
    index >= firstIndex - overscanCount && index < firstIndex + visibleCount + overscanCount;
  const mountedEntries = [...marks.entries()].filter(
    ([index]) =>
      isInWindow(index, scrolledIndex, OVERSCAN_COUNT) ||
      isInWindow(index, activeIndex) ||
      isInWindow(index, restartIndex),
  );

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: size === 'large' ? 1 : 0, flexShrink: 0 }}
      contentContainerStyle={{
        paddingLeft: sizes.gutter,
        width: marks.length * itemWidth + 2 * sizes.gutter - CHORD_CARD_GAP_PX,
      }}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) =>
        setScrolledIndex(Math.round(nativeEvent.contentOffset.x / itemWidth))
      }
      onContentSizeChange={() => followActiveMark(false)}
      onScrollBeginDrag={recordDrag}
      onScrollEndDrag={recordDrag}
    >
      {mountedEntries.map(([index, mark], entryIndex) => (
        <ChordCard
          key={mark.atMs}
          mark={mark}
          setup={setup}
          size={size}
          marginLeft={(index - 1 - (mountedEntries[entryIndex - 1]?.[0] ?? -1)) * itemWidth}
          isActive={index === activeIndex}
          onSeek={playback.seekTo}
        />
      ))}
    </ScrollView>
  );
}
