import { usePreventRemove } from '@react-navigation/native';

import { useAppNavigation } from '@/lib/navigation';

import { confirmDiscardChanges } from './ui';

/** While hasChanges, asks before the screen is left by any button or gesture. */
export function useDiscardGuard(hasChanges: boolean, message: string): void {
  const navigation = useAppNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscardChanges(message)) navigation.dispatch(data.action);
  });
}
