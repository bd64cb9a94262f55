import { countCodePoints } from '@riffcue/contracts';
import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';
import { formatCount } from '@/lib/locale-format';

import { Text } from './Text';

interface CharacterCounterProps {
  text: string;
  limit: number;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const count = countCodePoints(text.normalize());
  return (
    <Text variant="caption" className={cn('text-[12px]', count > limit && 'text-destructive')}>
      {formatCount(count)}/{formatCount(limit)}
    </Text>
  );
}
