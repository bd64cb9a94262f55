import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { useAppNavigation } from '@/lib/navigation';

import { type DeepLinkRoute, parseDeepLink } from './deep-links';

/** Opens the target of an incoming link, and holds it back until canNavigate. */
export function useDeepLinks(canNavigate: boolean): void {
  const navigation = useAppNavigation();
  const [pendingRoute, setPendingRoute] = useState<DeepLinkRoute | null>(null);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const route = url && parseDeepLink(url);
      if (route) setPendingRoute(route);
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', (event) => handleUrl(event.url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canNavigate || !pendingRoute) return;
    // The navigator commits the state for its new screens after this effect.
    const timer = setTimeout(() => {
      navigation.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
      setPendingRoute(null);
    });
    return () => clearTimeout(timer);
  }, [canNavigate, navigation, pendingRoute]);
}
