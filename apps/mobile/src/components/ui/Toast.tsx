import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { useAnnouncement } from '@/lib/useAnnouncement';

import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;
const TOAST_ICONS = {
  info: { icon: Info, color: 'primary' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'destructive' },
} as const;
type ToastVariant = keyof typeof TOAST_ICONS;

const useToastStore = create<{ toast: { message: string; variant: ToastVariant } | null }>(() => ({
  toast: null,
}));

/** Shows message for a few seconds, in place of any earlier toast. */
export function showToast(message: string, variant: ToastVariant = 'info'): void {
  useToastStore.setState({ toast: { message, variant } });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <FadeInView key={toast.message}>
      <View
        role="status"
        className="flex-row items-center gap-2.5 rounded-card border border-white/10 bg-muted px-4 py-3"
      >
        <Icon {...TOAST_ICONS[toast.variant]} size={18} />
        <Text variant="label" className="shrink font-medium">
          {toast.message}
        </Text>
      </View>
    </FadeInView>
  );
}
