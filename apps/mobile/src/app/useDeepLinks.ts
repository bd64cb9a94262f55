import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { pushRoute, type StackRoute, useAppNavigation } from '@/lib/navigation';

import { parseDeepLink } from './deep-links';

/** Opens the target of an incoming link, and holds it back until canNavigate. */
export function useDeepLinks(canNavigate: boolean, opensInitialLink: boolean): void {
  const navigation = useAppNavigation();
  const [pendingRoute, setPendingRoute] = useState<StackRoute | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const route = url && parseDeepLink(url);
      if (route) setPendingRoute(route);
    }
    if (opensInitialLink) void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', (event) => handleUrl(event.url));
    return () => subscription.remove();
  }, [opensInitialLink]);

  useEffect(() => {
    if (!canNavigate || !pendingRoute) return;
    // The navigator commits the state for its new screens after this effect.
    const timer = setTimeout(() => {
      pushRoute(navigation, pendingRoute);
      setPendingRoute(null);
    });
    return () => clearTimeout(timer);
  }, [canNavigate, navigation, pendingRoute]);
}
