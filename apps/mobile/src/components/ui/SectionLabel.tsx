import type { ReactElement, ReactNode } from 'react';

import { cn } from '@/lib/class-names';

import { Text } from './Text';

interface SectionLabelProps {
  className?: string;
  children: ReactNode;
}

export function SectionLabel({ className, children }: SectionLabelProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="micro"
      className={cn('font-semibold uppercase tracking-[1.2px] text-muted-foreground', className)}
    >
      {children}
    </Text>
  );
}
