import type { ChordMark } from '@riffcue/contracts';
import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type Playback, useActiveMarkIndex } from '@/features/playback';
import { sizes } from '@/lib/theme';
import { useLatestCallback } from '@/lib/useLatestCallback';

import { CHORD_CARD_GAP_PX, CHORD_CARD_SIZES, ChordCard, type ChordCardSize } from './ChordCard';
import type { PracticeChords } from '../../practice/practice-chords';

/** After a drag, the list stays where the viewer left it for this long. */
const FOLLOW_DELAY_MS = 3000;

interface ChordCardListProps {
  playback: Playback;
  chords: PracticeChords;
  size: ChordCardSize;
}

/** Every chord of a post in a row that follows playback. */
export function ChordCardList({ playback, chords, size }: ChordCardListProps): ReactElement {
  const listRef = useRef<FlatList<ChordMark>>(null);
  const dragTimestampMs = useRef(0);
  const isMotionReduced = useReducedMotion();
  const activeIndex = useActiveMarkIndex(playback, chords.marks);
  const itemWidth = CHORD_CARD_SIZES[size].width + CHORD_CARD_GAP_PX;

  const followActiveMark = useLatestCallback((isAnimated: boolean) => {
    if (Date.now() - dragTimestampMs.current < FOLLOW_DELAY_MS) return;
    const offset = Math.max(0, activeIndex) * itemWidth;
    listRef.current?.scrollToOffset({ offset, animated: isAnimated && !isMotionReduced });
  });
  useEffect(() => followActiveMark(true), [activeIndex, followActiveMark]);

  function recordDrag(): void {
    dragTimestampMs.current = Date.now();
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={chords.marks}
      keyExtractor={(mark) => String(mark.atMs)}
      renderItem={({ item, index }) => (
        <ChordCard
          mark={item}
          setup={chords.setup}
          size={size}
          isActive={index === activeIndex}
          onSeek={playback.seekTo}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: itemWidth,
        offset: sizes.gutter + index * itemWidth,
      })}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: size === 'large' ? 1 : 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter }}
      onContentSizeChange={() => followActiveMark(false)}
      onScrollBeginDrag={recordDrag}
      onScrollEndDrag={recordDrag}
    />
  );
}
