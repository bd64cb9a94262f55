import type { LiveSession } from '@riffcue/contracts';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Avatar, Screen, Text } from '@/components/ui';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { LiveBackdrop } from './LiveBackdrop';

interface ClosingLayoutProps {
  session: LiveSession | null;
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The screen after a session, for its host or a viewer. */
export function ClosingLayout({
  session,
  title,
  message,
  footer,
  children,
}: ClosingLayoutProps): ReactElement {
  useAnnouncement(title);
  return (
    <Screen edges={['top', 'bottom']}>
      {session && <LiveBackdrop instrument={session.instrument} />}
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <View className="grow justify-center gap-6 p-6">
          <View className="items-center gap-2">
            {session && <Avatar user={session.host} size={80} />}
            <Text role="heading" variant="title" className="mt-2 text-center">
              {title}
            </Text>
            <Text className="max-w-full text-center text-foreground/75">{message}</Text>
          </View>
          {children}
        </View>
      </ScrollView>
      <View className="gap-2.5 px-6 pb-4 pt-2">{footer}</View>
    </Screen>
  );
}
