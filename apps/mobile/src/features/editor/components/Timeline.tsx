import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { IconButton, MAX_TOOLBAR_FONT_SCALE, Text, TranslatedView } from '@/components/ui';
import { useQuantizedPosition } from '@/features/playback';
import { sizes } from '@/lib/theme';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useLayoutSize } from '@/lib/useLayoutSize';

import { TimelineBackground, type TimelineMedia } from './TimelineBackground';
import { LANE_HEIGHT_PX, TimelineLane } from './TimelineLane';
import type { Editor } from '../hooks/useEditor';
import { useTimelineGestures } from '../hooks/useTimelineGestures';
import { selectTrackItems } from '../store/editor-store';

const PADDING_PX = 6;
const RULER_HEIGHT_PX = 19;
/** The window of mounted content moves each time the playhead has travelled this far. */
const WINDOW_STEP_PX = 120;
const NUDGE_MS = 50;
const PLAYHEAD_STEP_MS = 500;

const EMPTY_TRACK_HINTS = { chords: 'Pick a chord below', tab: 'Play and tap below' };
const STEP_BUTTONS = {
  back: { sign: -1, icon: ChevronLeft, nudgeLabel: 'Nudge earlier', stepLabel: 'Step back' },
  forward: { sign: 1, icon: ChevronRight, nudgeLabel: 'Nudge later', stepLabel: 'Step forward' },
};

/** The button alternative to both drags: it nudges the selected item, or else moves the playhead. */
function StepButton({
  editor: { store, actions, playback },
  direction,
}: {
  editor: Editor;
  direction: keyof typeof STEP_BUTTONS;
}): ReactElement {
  const selectedAtMs = useStore(store, (state) => state.selectedAtMs);
  const { sign, icon, nudgeLabel, stepLabel } = STEP_BUTTONS[direction];

  function applyStep(): void {
    if (selectedAtMs !== null) {
      playback.seekTo(actions.moveItem(selectedAtMs, selectedAtMs + sign * NUDGE_MS));
      return;
    }
    playback.seekTo(
      (Math.round(playback.getPositionMs() / PLAYHEAD_STEP_MS) + sign) * PLAYHEAD_STEP_MS,
    );
    actions.resetToPlayhead();
  }

  return (
    <IconButton
      icon={icon}
      iconSize={18}
      label={selectedAtMs === null ? stepLabel : nudgeLabel}
      color={selectedAtMs === null ? 'foreground' : 'primary'}
      hitSlop={5}
      className="h-[34px] w-[34px] rounded-full border-white/15 bg-background/90"
      onPress={applyStep}
    />
  );
}

interface TimelineProps extends TimelineMedia {
  editor: Editor;
  pixelsPerMs: number;
  onZoom: (factor: number) => void;
}

/** The current track over the waveform or filmstrip, scrolling under a fixed playhead. */
export function Timeline({ editor, pixelsPerMs, onZoom, ...media }: TimelineProps): ReactElement {
  const { positionMs, durationMs } = editor.playback;
  const [{ width }, onLayout] = useLayoutSize();
  const backgroundHeight = useIsCompactLayout() ? 24 : 44;
  const emptyTrack = useStore(editor.store, (state) =>
    selectTrackItems(state).length === 0 ? state.track : null,
  );
  const playheadX = width / 2;
  const laneBottom = LANE_HEIGHT_PX + 2 * PADDING_PX;
  const { gesture, drag, pressItem } = useTimelineGestures(
    editor,
    { playheadX, laneBottom, pixelsPerMs },
    onZoom,
  );
  const contentX = useDerivedValue(() => playheadX - positionMs.get() * pixelsPerMs);

  const windowCenterMs = useQuantizedPosition(positionMs, WINDOW_STEP_PX / pixelsPerMs);
  const windowRadiusMs = (playheadX + 2 * WINDOW_STEP_PX) / pixelsPerMs;
  const windowProps = {
    pixelsPerMs,
    windowStartMs: windowCenterMs - windowRadiusMs,
    windowEndMs: windowCenterMs + windowRadiusMs,
  };
  // Android delivers no touch outside a parent, and the last block may overhang the video's end.
  const contentWidth = durationMs * pixelsPerMs + sizes.touchTarget;

  return (
    <View role="group" aria-label="Timeline" onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="overflow-hidden bg-card"
          style={{ height: laneBottom + backgroundHeight + RULER_HEIGHT_PX }}
        >
          <TranslatedView
            translateX={contentX}
            style={{ flex: 1, width: contentWidth, paddingTop: PADDING_PX, gap: PADDING_PX }}
          >
            <TimelineLane editor={editor} drag={drag} onItemPress={pressItem} {...windowProps} />
            <TimelineBackground
              playback={editor.playback}
              height={backgroundHeight}
              {...windowProps}
              {...media}
            />
          </TranslatedView>
        </View>
      </GestureDetector>
      {emptyTrack && (
        <View
          pointerEvents="none"
          className="absolute left-1/2 right-0 justify-center pl-3"
          style={{ height: laneBottom }}
        >
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
            {EMPTY_TRACK_HINTS[emptyTrack]}
          </Text>
        </View>
      )}
      <View
        pointerEvents="none"
        className="absolute -bottom-1 -top-1 left-1/2 -ml-px w-0.5 rounded-full bg-foreground"
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-2 flex-row items-center justify-between"
        style={{ top: laneBottom, minHeight: backgroundHeight }}
      >
        <StepButton editor={editor} direction="back" />
        <StepButton editor={editor} direction="forward" />
      </View>
    </View>
  );
}
