import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FormLayout, Screen, ScreenHeader, Text } from '@/components/ui';
import { applyOpacity, instrumentGradients } from '@/lib/theme';

import { Wordmark } from './Wordmark';

const [SHADE_COLOR, GLOW_COLOR] = instrumentGradients.guitar;
const GRADIENT_COLORS = [applyOpacity(GLOW_COLOR, 0.22), applyOpacity(SHADE_COLOR, 0)] as const;

interface AuthLayoutProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function AuthLayout({ title, message, children }: AuthLayoutProps): ReactElement {
  return (
    <Screen>
      <LinearGradient
        colors={GRADIENT_COLORS}
        locations={[0, 0.32]}
        style={StyleSheet.absoluteFill}
      />
      <ScreenHeader variant="overlay">
        <Wordmark className="pr-2" />
      </ScreenHeader>
      <FormLayout>
        <View className="gap-1.5 pb-1 pt-3">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant="muted">{message}</Text>
        </View>
        {children}
      </FormLayout>
    </Screen>
  );
}
