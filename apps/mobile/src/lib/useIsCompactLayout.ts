import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PX = 700;

/** Returns whether the window is too short for the regular spacing and overlay sizes. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PX;
}
