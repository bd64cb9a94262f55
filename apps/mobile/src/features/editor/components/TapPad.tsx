import { type ReactElement, useRef } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { type Playback, usePlaybackState } from '@/features/playback';
import { cn } from '@/lib/class-names';
import { playHaptic } from '@/lib/haptics';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

const END_MARGIN_MS = 250;

interface TapPadProps {
  playback: Playback;
  /** What the next tap marks. */
  title: string;
  subtitle: string;
  isLarge?: boolean;
  onTap: () => void;
}

/** Marks the instant of touch, not of release. A tap while paused also starts playback. */
export function TapPad({
  playback,
  title,
  subtitle,
  isLarge = false,
  onTap,
}: TapPadProps): ReactElement {
  const hasEnded = usePlaybackState(playback, (state) => state.hasEnded);
  const isCompact = useIsCompactLayout();
  const isTapHandled = useRef(false);

  function handleTap(): void {
    playHaptic('impact');
    const positionMs = playback.getPositionMs();
    onTap();
    // Near the end, play() would restart the video.
    if (positionMs < playback.durationMs - END_MARGIN_MS) playback.play();
  }

  return (
    <PressableScale
      aria-label={`Tap for ${title}`}
      disabled={hasEnded}
      pressedScale={0.98}
      className={cn(
        'shrink grow items-center justify-center rounded-card border border-primary bg-primary/10 px-3',
        isLarge ? 'min-h-[84px] gap-1' : 'min-h-14 basis-0',
        isLarge && !isCompact && 'min-h-[176px]',
      )}
      onPressIn={() => {
        isTapHandled.current = true;
        handleTap();
      }}
      onPress={() => {
        // A screen reader activates the pad without a press-in event.
        if (!isTapHandled.current) handleTap();
        isTapHandled.current = false;
      }}
    >
      <Text
        variant={isLarge ? 'display' : 'subheading'}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-primary"
      >
        {title}
      </Text>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {subtitle}
      </Text>
    </PressableScale>
  );
}
