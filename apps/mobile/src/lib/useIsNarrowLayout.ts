import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PX = 370;

/** Returns whether the window, at the user's text size, is too narrow for a row's optional parts. */
export function useIsNarrowLayout(minimumWidthPx = MIN_REGULAR_WIDTH_PX): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minimumWidthPx;
}
