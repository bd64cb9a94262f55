import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, IconButton } from '@/components/ui';

import { updatePracticeSettings, usePracticeSettings } from '../../store/practice-settings';

const MIN_PERCENT = 25;
const MAX_PERCENT = 125;
const STEP_PERCENT = 5;
const PRESET_PERCENTS = [MIN_PERCENT, 50, 75, 100, MAX_PERCENT];

export function SpeedControls({ postId }: { postId: string }): ReactElement {
  const currentPercent = Math.round(usePracticeSettings(postId).playbackRate * 100);
  const setPercent = (percent: number): void =>
    updatePracticeSettings(postId, { playbackRate: percent / 100 });

  return (
    <View className="-mx-4 flex-row items-center">
      <IconButton
        icon={Minus}
        label="Slower"
        variant="ghost"
        disabled={currentPercent <= MIN_PERCENT}
        onPress={() => setPercent(currentPercent - STEP_PERCENT)}
      />
      <View role="radiogroup" aria-label="Speed" className="flex-1 flex-row gap-1">
        {PRESET_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            role="radio"
            label={`${percent}%`}
            size="small"
            className="flex-1 px-0"
            isSelected={percent === currentPercent}
            onPress={() => setPercent(percent)}
          />
        ))}
      </View>
      <IconButton
        icon={Plus}
        label="Faster"
        variant="ghost"
        disabled={currentPercent >= MAX_PERCENT}
        onPress={() => setPercent(currentPercent + STEP_PERCENT)}
      />
    </View>
  );
}
