import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on a screen that is too short for the editor's regular spacing. */
export function useIsCompact(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
