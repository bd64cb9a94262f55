import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT_PX = 700;

/** True on short screens, where overlays shrink so that they do not cover the performer's hands. */
export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT_PX;
}
