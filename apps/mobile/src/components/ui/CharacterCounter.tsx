import { countCodePoints } from '@riffcue/contracts';
import type { ReactElement } from 'react';

import { cn } from '@/lib/class-names';
import { formatCount } from '@/lib/locale-format';

import { Text } from './Text';

const NEAR_LIMIT_FRACTION = 0.8;

interface CharacterCounterProps {
  text: string;
  limit: number;
}

/** Returns whether an input without room for a permanent counter should show one. */
export function isNearCharacterLimit(text: string, limit: number): boolean {
  return countCodePoints(text) >= NEAR_LIMIT_FRACTION * limit;
}

export function CharacterCounter({ text, limit }: CharacterCounterProps): ReactElement {
  const count = countCodePoints(text.normalize());
  return (
    <Text variant="caption" className={cn('text-[12px]', count > limit && 'text-destructive')}>
      {formatCount(count)}/{formatCount(limit)}
    </Text>
  );
}
