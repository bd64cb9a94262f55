import { findTabCursor, listTabCues } from '@riffcue/music';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import {
  ChipGroup,
  Icon,
  MAX_TOOLBAR_FONT_SCALE,
  PressableScale,
  Text,
  type ChipOption,
} from '@/components/ui';
import { TabScore } from '@/features/notation';
import { usePlaybackState } from '@/features/playback';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { TapPad } from './TapPad';
import type { Editor } from '../hooks/useEditor';
import { describeEvent, type TapUnit } from '../model/tab-taps';

const TAP_UNIT_OPTIONS: ChipOption<TapUnit>[] = [
  { value: 'bar', label: 'By bar' },
  { value: 'note', label: 'By note' },
];

interface SideButtonProps {
  icon: LucideIcon;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function SideButton({ icon, label, ...props }: SideButtonProps): ReactElement {
  return (
    <PressableScale
      haptic="selection"
      className="w-[74px] items-center justify-center gap-1 rounded-card border border-border bg-card"
      {...props}
    >
      <Icon icon={icon} size={18} />
      <Text variant="micro" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} className="text-center">
        {label}
      </Text>
    </PressableScale>
  );
}

/** Syncs the tab by tapping. While paused, the staff shows the selected point or the next tap. */
export function TabControls({
  editor: { store, actions, playback, tab },
}: {
  editor: Editor;
}): ReactElement {
  const { syncPoints, nextEventIndex, tapUnit, selectedAtMs } = useStore(store);
  const isCompact = useIsCompactLayout();
  const isMoving = usePlaybackState(playback, (state) => state.isPlaying || state.isScrubbing);
  const cues = useMemo(() => listTabCues(tab, syncPoints), [tab, syncPoints]);
  const selectedPoint = syncPoints.find((point) => point.atMs === selectedAtMs);
  const pausedEventIndex = selectedPoint ? (selectedPoint.eventIndex ?? -1) : nextEventIndex;
  const { positionMs } = playback;
  const activeEventIndex = useDerivedValue(() =>
    isMoving ? findTabCursor(cues, positionMs.get()).eventIndex : pausedEventIndex,
  );

  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-2'}>
      <View className="flex-row gap-2">
        <SideButton
          icon={Repeat}
          label="Jump back"
          disabled={nextEventIndex === 0}
          onPress={() => {
            actions.selectItem(null);
            actions.chooseEvent(0);
          }}
        />
        <TapPad
          playback={playback}
          title={describeEvent(tab, nextEventIndex)}
          subtitle="Tap as it starts"
          onTap={() => actions.tapEvent(store.getState().nextEventIndex)}
        />
        <SideButton
          icon={CirclePause}
          label="Pause tab"
          disabled={syncPoints.length === 0}
          onPress={() => actions.tapEvent(null)}
        />
      </View>
      <TabScore
        tab={tab}
        activeEventIndex={activeEventIndex}
        onEventPress={actions.chooseEvent}
        hasFixedHeight
        className={isCompact ? 'h-[116px]' : 'h-[150px]'}
      />
      <View className="flex-row items-center gap-3">
        <Text
          variant="micro"
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          className="flex-1 text-muted-foreground"
        >
          {selectedPoint ? 'Pick the note for this point.' : 'Pick any note to go on from there.'}
        </Text>
        <ChipGroup
          label="Tap by"
          size="small"
          className="gap-1"
          options={TAP_UNIT_OPTIONS}
          value={tapUnit}
          onChange={actions.setTapUnit}
        />
      </View>
    </View>
  );
}
