import Heart from 'lucide-react-native/icons/heart';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useRef } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui';
import { type Playback, usePlaybackState } from '@/features/playback';
import { setPostLiked } from '@/features/reactions';
import { cn } from '@/lib/class-names';
import { playHaptic } from '@/lib/haptics';
import { TIMING_CONFIG } from '@/lib/motion';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useLatestCallback } from '@/lib/useLatestCallback';

const DOUBLE_TAP_INTERVAL_MS = 250;
const HEART_VISIBLE_MS = 350;

interface VideoTapAreaProps {
  postId: string;
  playback: Playback;
  isActive: boolean;
  hasPlayIndicator: boolean;
}

/** Covers the video: a tap plays or pauses, and a double tap likes the post. */
export function VideoTapArea({
  postId,
  playback,
  isActive,
  hasPlayIndicator,
}: VideoTapAreaProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const hasEnded = usePlaybackState(playback, (state) => state.hasEnded);
  const singleTapTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const heartProgress = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: heartProgress.get(),
    transform: [{ scale: 0.6 + 0.4 * heartProgress.get() }],
  }));

  // A swipe can deactivate the card between the tap and the end of the double-tap interval.
  const togglePlayIfActive = useLatestCallback(() => {
    if (isActive) playback.togglePlay();
  });

  function likePost(): void {
    setPostLiked(postId, true);
    playHaptic('impact');
    const fadeOut = withDelay(HEART_VISIBLE_MS, withTiming(0, TIMING_CONFIG), ReduceMotion.Never);
    heartProgress.set(withSequence(ReduceMotion.Never, withTiming(1, TIMING_CONFIG), fadeOut));
  }

  function handlePress(): void {
    const isSecondTap = singleTapTimer.current !== undefined;
    clearTimeout(singleTapTimer.current);
    singleTapTimer.current = undefined;
    if (isSecondTap) return likePost();
    singleTapTimer.current = setTimeout(() => {
      singleTapTimer.current = undefined;
      togglePlayIfActive();
    }, DOUBLE_TAP_INTERVAL_MS);
  }

  return (
    <Pressable
      role="button"
      aria-label={isPlaying ? 'Pause video' : 'Play video'}
      // On a short screen, the tab strip reaches the centre.
      className={cn(
        'absolute inset-0 items-center justify-center',
        isCompact && hasPlayIndicator && 'pb-24',
      )}
      onPress={handlePress}
    >
      {hasPlayIndicator && isActive && !isPlaying && (
        <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-background/60">
          <Icon icon={hasEnded ? RotateCcw : Play} size={30} isFilled={!hasEnded} />
        </View>
      )}
      <Animated.View pointerEvents="none" style={[{ position: 'absolute' }, heartStyle]}>
        <Icon icon={Heart} size={112} color="like" isFilled />
      </Animated.View>
    </Pressable>
  );
}
