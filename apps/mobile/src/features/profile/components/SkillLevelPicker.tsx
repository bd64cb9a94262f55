import { SKILL_LEVELS, type SkillLevel } from '@riffcue/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RadioCard, SkillBadge, Text } from '@/components/ui';
import { SKILL_LEVEL_LABELS } from '@/lib/labels';

const DESCRIPTIONS: Record<SkillLevel, string> = {
  beginner: 'Learning the basics and first songs',
  intermediate: 'Playing whole songs with ease',
  advanced: 'At home with hard parts and solos',
  pro: 'Gigging, recording or teaching',
};

interface SkillLevelPickerProps {
  value: SkillLevel | undefined;
  onChange: (level: SkillLevel) => void;
}

export function SkillLevelPicker({ value, onChange }: SkillLevelPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Skill level" className="flex-row flex-wrap gap-2">
      {SKILL_LEVELS.map((level) => (
        <RadioCard
          key={level}
          aria-label={SKILL_LEVEL_LABELS[level]}
          accessibilityHint={DESCRIPTIONS[level]}
          isSelected={level === value}
          className="grow basis-2/5 items-start"
          onPress={() => onChange(level)}
        >
          <SkillBadge level={level} isCompact />
          <Text variant="caption" className="text-foreground">
            {DESCRIPTIONS[level]}
          </Text>
        </RadioCard>
      ))}
    </View>
  );
}
