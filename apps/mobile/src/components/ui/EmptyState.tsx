import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  className,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <View
      className={cn(
        'grow items-center justify-center gap-2 px-8',
        isCompact ? 'py-3' : 'py-8',
        className,
      )}
    >
      <View
        className={cn(
          'items-center justify-center rounded-full border border-primary/15 bg-primary/10',
          isCompact ? 'h-12 w-12' : 'mb-2 h-[72px] w-[72px]',
        )}
      >
        <Icon icon={icon} size={isCompact ? 22 : 30} strokeWidth={1.7} color="primary" />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text variant="muted" className="max-w-[300px] text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button
          label={action.label}
          size="pill"
          className="mt-3"
          onPress={() => action.onPress()}
        />
      )}
    </View>
  );
}
