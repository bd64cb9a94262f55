import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';

const MAX_OFFSET_PX = 1_000_000;
const KEYFRAMES = {
  transform: [`translateX(${-MAX_OFFSET_PX}px)`, `translateX(${MAX_OFFSET_PX}px)`],
};
/** Keeps a browser from rasterizing the layer again at each subpixel offset. */
const COMPOSITED_STYLE: object = { willChange: 'transform' };

interface TranslatedViewProps extends Pick<ViewProps, 'children' | 'pointerEvents' | 'style'> {
  translateX: DerivedValue<number>;
}

function NativeTranslatedView({ translateX, style, ...props }: TranslatedViewProps): ReactElement {
  const translateStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }],
  }));
  return <Animated.View {...props} style={[style, translateStyle]} />;
}

/**
 * Seeks a paused animation that moves one pixel per millisecond. Chromium applies an animated
 * transform to its layer directly, but rebuilds every layer of the page after an inline one.
 */
function BrowserTranslatedView({ translateX, style, ...props }: TranslatedViewProps): ReactElement {
  const viewRef = useRef<View & HTMLElement>(null);
  const animationRef = useRef<Animation>(null);

  useLayoutEffect(() => {
    const effect = new KeyframeEffect(viewRef.current, KEYFRAMES, 2 * MAX_OFFSET_PX);
    const animation = new Animation(effect);
    animation.currentTime = MAX_OFFSET_PX + translateX.get();
    animationRef.current = animation;
    return () => {
      // A closure that outlives this view would otherwise retain its detached DOM tree.
      animationRef.current = null;
      animation.cancel();
    };
  }, [translateX]);
  useAnimatedReaction(
    () => translateX.get(),
    (offsetPx) => {
      if (animationRef.current) animationRef.current.currentTime = MAX_OFFSET_PX + offsetPx;
    },
  );

  return <View ref={viewRef} {...props} style={[style, COMPOSITED_STYLE]} />;
}

/** A view that follows translateX without a React render, at up to every frame. */
export const TranslatedView = Platform.OS === 'web' ? BrowserTranslatedView : NativeTranslatedView;
