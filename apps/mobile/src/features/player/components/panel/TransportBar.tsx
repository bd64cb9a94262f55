import type { LucideIcon } from 'lucide-react-native';
import FlipHorizontal2 from 'lucide-react-native/icons/flip-horizontal-2';
import Gauge from 'lucide-react-native/icons/gauge';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, PressableScale, Text } from '@/components/ui';
import { type Playback, usePlaybackState } from '@/features/playback';
import { updatePlayerPreferences, usePlayerPreferences } from '@/features/preferences';
import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { formatPlaybackRate } from '../../model/playback-rate';
import { describeChordChanges, type PracticeChords } from '../../model/practice-chords';

interface ToolButtonProps extends Omit<ComponentProps<typeof PressableScale>, 'children'> {
  icon: LucideIcon;
  caption: string;
  isHighlighted?: boolean;
}

function ToolButton({ icon, caption, isHighlighted, ...props }: ToolButtonProps): ReactElement {
  const isPrimary = isHighlighted ?? props.isSelected;
  return (
    <PressableScale
      aria-label={caption}
      haptic="selection"
      className="min-h-11 flex-1 items-center justify-center gap-1"
      {...props}
    >
      <Icon icon={icon} size={22} strokeWidth={1.8} color={isPrimary ? 'primary' : 'foreground'} />
      <Text
        variant="micro"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className={cn(isPrimary && 'text-primary')}
      >
        {caption}
      </Text>
    </PressableScale>
  );
}

interface TransportBarProps {
  playback: Playback;
  chords: PracticeChords;
  /** False when neither the video nor the diagrams can be mirrored. */
  canMirror: boolean;
  isSpeedOpen: boolean;
  onToggleSpeed: () => void;
  onToggleLoopRange: () => void;
  onOpenKey: () => void;
}

export function TransportBar({
  playback,
  chords,
  canMirror,
  isSpeedOpen,
  onToggleSpeed,
  onToggleLoopRange,
  onOpenKey,
}: TransportBarProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isLeftHanded = usePlayerPreferences((preferences) => preferences.isLeftHanded);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const playbackRate = usePlaybackState(playback, (state) => state.playbackRate);
  const hasLoopRange = usePlaybackState(playback, (state) => state.loopRange !== null);

  return (
    <View className={cn('-mx-2 flex-row items-center', isCompact ? 'pt-1' : 'py-1.5')}>
      <ToolButton
        icon={Gauge}
        caption={formatPlaybackRate(playbackRate)}
        aria-label={`Speed, ${formatPlaybackRate(playbackRate)}`}
        aria-expanded={isSpeedOpen}
        isHighlighted={isSpeedOpen || playbackRate !== 1}
        onPress={onToggleSpeed}
      />
      <ToolButton
        icon={Repeat}
        caption="A–B"
        aria-label="A–B loop"
        isSelected={hasLoopRange}
        onPress={onToggleLoopRange}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? 'Pause' : 'Play'}
        variant="primary"
        iconSize={isCompact ? 20 : 26}
        isFilled
        className={cn('mx-1.5', isCompact ? 'h-12 w-12' : 'h-[62px] w-[62px]')}
        onPress={playback.togglePlay}
      />
      <ToolButton
        icon={SlidersHorizontal}
        caption="Key, capo"
        disabled={chords.marks.length === 0}
        isHighlighted={describeChordChanges(chords) !== null}
        onPress={onOpenKey}
      />
      <ToolButton
        icon={FlipHorizontal2}
        caption="Left hand"
        disabled={!canMirror}
        isSelected={isLeftHanded && canMirror}
        onPress={() => updatePlayerPreferences({ isLeftHanded: !isLeftHanded })}
      />
    </View>
  );
}
