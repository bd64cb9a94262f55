import type { ReactElement } from 'react';

import { PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';

interface AuthLinkProps {
  prompt?: string;
  label: string;
  disabled?: boolean;
  className?: string;
  onPress: () => void;
}

export function AuthLink({ prompt, label, className, ...props }: AuthLinkProps): ReactElement {
  return (
    <PressableScale className={cn('min-h-11 justify-center', className)} {...props}>
      <Text variant="muted" className="text-center text-[14px]">
        {prompt && `${prompt} `}
        <Text variant="inline" className="font-semibold text-primary">
          {label}
        </Text>
      </Text>
    </PressableScale>
  );
}
