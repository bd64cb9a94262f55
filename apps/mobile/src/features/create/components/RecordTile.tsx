import { MAX_DURATION_MS } from '@riffcue/contracts';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, InstrumentGradient, PressableScale, Text } from '@/components/ui';
import { useOwnProfile } from '@/features/session';
import { cn } from '@/lib/class-names';
import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';

export function RecordTile({ onPress }: { onPress: () => void }): ReactElement {
  const [instrument = 'guitar'] = useOwnProfile().instruments;
  const isCompact = useIsCompactLayout();
  return (
    <PressableScale
      aria-label="Record a clip"
      haptic="impact"
      pressedScale={0.98}
      className={cn(
        'grow gap-4 overflow-hidden rounded-tile',
        isCompact ? 'flex-row items-center p-4' : 'min-h-[170px] justify-between p-5',
      )}
      onPress={onPress}
    >
      <InstrumentGradient instrument={instrument} />
      <View className="absolute inset-0 bg-black/20" />
      <View className={cn('absolute -right-7 top-3', isCompact ? 'opacity-10' : 'opacity-25')}>
        <Icon icon={INSTRUMENT_ICONS[instrument]} size={190} strokeWidth={1.2} color="white" />
      </View>
      <View className="h-16 w-16 items-center justify-center rounded-full bg-white">
        <Icon icon={Video} size={28} color="background" />
      </View>
      <View className="shrink">
        <Text variant={isCompact ? 'heading' : 'title'} className="text-white">
          Record a clip
        </Text>
        <Text className="font-medium text-white">
          Up to {MAX_DURATION_MS / 1000} seconds. Add chords and tab after.
        </Text>
      </View>
    </PressableScale>
  );
}
