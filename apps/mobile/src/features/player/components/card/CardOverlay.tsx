import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabStrip, useParsedTab } from '@/features/notation';
import { ChordOverlay, type Playback } from '@/features/playback';
import { usePlayerPreferences } from '@/features/preferences';
import { cn } from '@/lib/class-names';
import { useBottomInset } from '@/lib/useBottomInset';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useLayoutSize } from '@/lib/useLayoutSize';

import { usePracticeChords } from '../../hooks/usePracticeChords';
import { ChordChangeNote } from '../ChordChangeNote';
import { ActionRail, type ActionRailProps } from './ActionRail';
import { CardScrim } from './CardScrim';
import { CHIP_ROW_HEIGHT_PX, PostChips } from './PostChips';
import { PostDetails } from './PostDetails';
import { ProgressScrubber } from './ProgressScrubber';

export const CARD_HEADER_HEIGHT_PX = 64;
/** Without the part of its touch area that overlaps the chip row's margin. */
const SCRUBBER_HEIGHT_PX = 22;
const FOOTER_HEIGHT_PX = CHIP_ROW_HEIGHT_PX + SCRUBBER_HEIGHT_PX;
const MIN_BOTTOM_INSET_PX = 8;

interface CardOverlayProps extends ActionRailProps {
  playback: Playback;
  /** The covered height at the top, apart from the header row. */
  topInset: number;
}

/** Everything that stands on the video while the practice panel is closed. */
export const CardOverlay = memo(function CardOverlay({
  post,
  playback,
  topInset,
  ...railProps
}: CardOverlayProps): ReactElement {
  const { isChordOverlayVisible, isTabOverlayVisible, diagramInstrument } = usePlayerPreferences();
  const isCompact = useIsCompactLayout();
  const bottomInset = Math.max(MIN_BOTTOM_INSET_PX, useBottomInset());
  const [detailsSize, onDetailsLayout] = useLayoutSize();
  const chords = usePracticeChords(post);
  const tab = useParsedTab(post.tabText);

  return (
    <>
      <CardScrim bottomHeight={bottomInset + FOOTER_HEIGHT_PX + detailsSize.height} />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 justify-end"
        style={{ top: topInset + CARD_HEADER_HEIGHT_PX, bottom: bottomInset }}
      >
        <View pointerEvents="none" className="flex-1 items-start gap-1.5 overflow-hidden px-4">
          {isChordOverlayVisible && (
            <>
              <ChordOverlay
                playback={playback}
                chordMarks={chords.marks}
                instrument={post.instrument}
                tuning={post.tuning}
                diagramInstrument={diagramInstrument}
                size={isCompact ? 'compact' : 'regular'}
              />
              <ChordChangeNote chords={chords} />
            </>
          )}
        </View>
        <View
          pointerEvents="box-none"
          className={cn('pl-4 pr-[68px]', isCompact ? 'gap-0.5' : 'gap-1.5')}
        >
          {isTabOverlayVisible && (
            <TabStrip
              tab={tab}
              syncPoints={post.tabSyncPoints}
              positionMs={playback.positionMs}
              onSeek={playback.seekTo}
              isCompact={isCompact}
            />
          )}
          <View pointerEvents="box-none" onLayout={onDetailsLayout}>
            <PostDetails post={post} />
          </View>
        </View>
        <View className="absolute right-1" style={{ bottom: FOOTER_HEIGHT_PX }}>
          <ActionRail post={post} {...railProps} />
        </View>
        <PostChips post={post} />
        <ProgressScrubber playback={playback} />
      </View>
    </>
  );
});
