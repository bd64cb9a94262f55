import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FadeInView, Icon, Spinner, Text } from '@/components/ui';
import { useAnnouncement } from '@/lib/useAnnouncement';

export interface StatusNoticeProps {
  title: string;
  message?: string;
  /** Replaces the spinner. */
  icon?: LucideIcon;
  children?: ReactNode;
}

export function StatusNotice({ title, message, icon, children }: StatusNoticeProps): ReactElement {
  useAnnouncement(title);
  return (
    <FadeInView>
      <View
        role="status"
        className="max-w-[280px] items-center gap-1.5 rounded-tile border border-white/10 bg-background/90 px-5 py-3.5"
      >
        <View className="flex-row items-center gap-2.5">
          {icon ? <Icon icon={icon} size={18} color="primary" /> : <Spinner color="primary" />}
          <Text variant="subheading" className="shrink">
            {title}
          </Text>
        </View>
        {message ? (
          <Text variant="caption" className="text-center">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </FadeInView>
  );
}
