import { type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Screen, Text } from '@/components/ui';
import { useSessionStore } from '@/features/session';
import type { ScreenProps } from '@/lib/navigation';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { AuthLink } from '../components/AuthLink';
import { ChordCards } from '../components/ChordCards';
import { GoogleButton } from '../components/GoogleButton';
import { StageBackdrop } from '../components/StageBackdrop';
import { Wordmark } from '../components/Wordmark';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const isCompact = useIsCompactLayout();
  const topInset = useSafeAreaInsets().top;
  const hasSessionExpired = useSessionStore((state) => state.expiredEmail !== null);
  useEffect(() => {
    if (hasSessionExpired) navigation.navigate('SignIn');
  }, [hasSessionExpired, navigation]);

  return (
    <Screen edges={['bottom']}>
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="grow items-center justify-center" style={{ paddingTop: topInset }}>
          <View className="absolute inset-x-0 -bottom-12 top-0">
            <StageBackdrop />
          </View>
          <ChordCards />
        </View>
        <View className="gap-2.5 px-6 pb-4">
          <Wordmark />
          <Text role="heading" variant={isCompact ? 'title' : 'display'}>
            {'See the riff.\nPlay it back.'}
          </Text>
          <Text variant="muted" className="mb-3">
            Short videos from players like you, with chords and tab that follow the music.
          </Text>
          <Button label="Create a free account" onPress={() => navigation.navigate('SignUp')} />
          <GoogleButton />
          <AuthLink
            prompt="Already playing here?"
            label="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
