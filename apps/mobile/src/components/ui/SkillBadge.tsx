import { SKILL_LEVELS, type SkillLevel } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/class-names';
import { SKILL_LEVEL_LABELS } from '@/lib/labels';

import { Text } from './Text';

interface SkillBadgeProps {
  level: SkillLevel;
  /** Drops the pill, for dense rows. */
  isCompact?: boolean;
  className?: string;
}

export function SkillBadge({ level, isCompact = false, className }: SkillBadgeProps): ReactElement {
  const levelIndex = SKILL_LEVELS.indexOf(level);
  return (
    <View
      className={cn(
        'flex-row items-center gap-1',
        !isCompact && 'gap-1.5 rounded-full border border-primary/25 bg-primary/10 px-2.5 py-[3px]',
        className,
      )}
    >
      <View className="flex-row items-end gap-px">
        {SKILL_LEVELS.map((barLevel, index) => (
          <View
            key={barLevel}
            className={cn(
              'w-[3px] rounded-[1px]',
              index <= levelIndex ? 'bg-primary' : 'bg-primary/25',
            )}
            style={{ height: 4 + 2 * index }}
          />
        ))}
      </View>
      <Text variant="micro" numberOfLines={1} className="shrink font-semibold text-primary">
        {SKILL_LEVEL_LABELS[level]}
      </Text>
    </View>
  );
}
