import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

interface InlineErrorProps {
  message: string | null | undefined;
  className?: string;
}

export function InlineError({ message, className }: InlineErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className={cn('flex-row gap-1.5', className)}>
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={14} color="destructive" />
      </View>
      <Text role="alert" variant="caption" className="shrink text-destructive">
        {message}
      </Text>
    </View>
  );
}

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string | null;
  /** Shown at the end of the label's row. */
  accessory?: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Lays out a visible label, any control, and its hint or error. */
export function Field({
  label,
  hint,
  error,
  accessory,
  className,
  children,
}: FieldProps): ReactElement {
  return (
    <View className={cn('gap-2', className)}>
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      <InlineError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
