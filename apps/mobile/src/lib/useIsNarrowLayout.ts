import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH_PX = 370;

/** Returns whether the window, at the user's text size, is too narrow for a row's optional parts. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH_PX;
}
