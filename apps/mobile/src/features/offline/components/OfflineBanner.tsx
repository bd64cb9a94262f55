import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/api';
import { Icon, Text } from '@/components/ui';
import { formatQuantity } from '@/lib/locale-format';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { useToggleStore } from '../store/toggle-store';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const toggleCount = useToggleStore((state) => state.toggles.length);
  useAnnouncement(isOnline ? null : 'Offline');
  if (isOnline) return null;

  return (
    <View className="flex-row items-center justify-center gap-2 border-b border-border bg-card px-4 py-1.5">
      <Icon icon={WifiOff} size={14} color="primary" />
      <Text variant="label" className="shrink-0 text-[13px]">
        Offline
      </Text>
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit className="shrink">
        {toggleCount > 0
          ? `${formatQuantity(toggleCount, 'change')} will sync later`
          : 'Showing what’s on this phone'}
      </Text>
    </View>
  );
}
