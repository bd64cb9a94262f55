import { formatChordSymbol } from '@riffcue/music';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui';
import { useActiveMarkIndex } from '@/features/playback';
import { cn } from '@/lib/class-names';
import { formatClockTime } from '@/lib/format';

import type { Editor } from '../hooks/useEditor';
import type { ItemDrag } from '../hooks/useTimelineGestures';
import { fitBlockLabel } from '../model/block-label';
import { describeEvent } from '../model/tab-taps';
import { selectTrackItems } from '../store/editor-store';

export const LANE_HEIGHT_PX = 34;
const BLOCK_GAP_PX = 2;
const MIN_BLOCK_WIDTH_PX = 2;
const MIN_LAST_BLOCK_WIDTH_PX = 44;

interface TimelineBlockProps {
  atMs: number;
  label: string;
  left: number;
  width: number;
  isSuggested: boolean;
  isSelected: boolean;
  isActive: boolean;
  onPress: (atMs: number) => void;
}

const TimelineBlock = memo(function TimelineBlock({
  atMs,
  label,
  left,
  width,
  isSuggested,
  isSelected,
  isActive,
  onPress,
}: TimelineBlockProps): ReactElement {
  const { text, isNarrow } = fitBlockLabel(label, width);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${isSuggested ? 'Suggested ' : ''}${label} at ${formatClockTime(atMs, 1)}`}
      hitSlop={{ top: 5, bottom: 5 }}
      className={cn(
        'absolute h-full justify-center overflow-hidden rounded-lg border',
        isSelected ? 'border-primary bg-primary' : 'border-transparent bg-white/15',
        isSuggested && !isSelected && 'border-dashed border-primary/70 bg-primary/10',
        isNarrow ? 'pl-px' : 'pl-2',
      )}
      style={{ left, width }}
      onPress={() => onPress(atMs)}
    >
      {text !== '' && (
        <Text
          variant="subheading"
          allowFontScaling={false}
          className={cn(
            isNarrow ? 'w-32 text-[11px]' : 'w-32 text-[13px]',
            isActive && 'text-primary',
            isSelected && 'text-primary-foreground',
          )}
        >
          {text}
        </Text>
      )}
    </Pressable>
  );
});

interface TimelineLaneProps {
  editor: Editor;
  pixelsPerMs: number;
  windowStartMs: number;
  windowEndMs: number;
  drag: ItemDrag | null;
  onItemPress: (atMs: number) => void;
}

/** The chord marks or sync points in the window, each as a block that lasts until the next one. */
export function TimelineLane({
  editor: { store, playback, tab },
  pixelsPerMs,
  windowStartMs,
  windowEndMs,
  drag,
  onItemPress,
}: TimelineLaneProps): ReactElement {
  const items = useStore(store, selectTrackItems);
  const selectedAtMs = useStore(store, (state) => state.selectedAtMs);
  const activeIndex = useActiveMarkIndex(playback, items);
  const startTimesMs = items.map(({ atMs }) => (atMs === drag?.fromMs ? drag.toMs : atMs));

  return (
    <View role="radiogroup" aria-label="Marks" style={{ height: LANE_HEIGHT_PX }}>
      {items.map((item, index) => {
        const startMs = startTimesMs[index] ?? 0;
        const endMs =
          startTimesMs[index + 1] ??
          Math.max(playback.durationMs, startMs + MIN_LAST_BLOCK_WIDTH_PX / pixelsPerMs);
        if (endMs < windowStartMs || startMs > windowEndMs) return null;
        const isChord = 'chord' in item;
        return (
          <TimelineBlock
            key={index}
            atMs={item.atMs}
            label={isChord ? formatChordSymbol(item.chord) : describeEvent(tab, item.eventIndex)}
            left={startMs * pixelsPerMs}
            width={Math.max(MIN_BLOCK_WIDTH_PX, (endMs - startMs) * pixelsPerMs - BLOCK_GAP_PX)}
            isSuggested={isChord && item.isSuggested === true}
            isSelected={item.atMs === selectedAtMs}
            isActive={index === activeIndex}
            onPress={onItemPress}
          />
        );
      })}
    </View>
  );
}
