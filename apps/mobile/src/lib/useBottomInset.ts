import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height of the tab bar above the safe area inside the tab navigator, and 0 elsewhere. */
export const TabBarHeightContext = createContext(0);

/** Returns the height that the home indicator and, on a tab screen, the tab bar cover. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(TabBarHeightContext);
}
