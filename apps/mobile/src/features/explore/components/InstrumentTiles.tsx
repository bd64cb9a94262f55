import { type Instrument, INSTRUMENTS } from '@riffcue/contracts';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, InstrumentGradient, PressableScale, Text } from '@/components/ui';
import { cn } from '@/lib/class-names';
import { INSTRUMENT_ICONS } from '@/lib/instrument-icons';
import { INSTRUMENT_LABELS } from '@/lib/labels';
import { useIsCompactLayout } from '@/lib/useIsCompactLayout';
import { useLayoutSize } from '@/lib/useLayoutSize';

interface InstrumentTilesProps {
  value: Instrument | undefined;
  /** Receives undefined when the selected tile is pressed again. */
  onChange: (instrument: Instrument | undefined) => void;
}

export function InstrumentTiles({ value, onChange }: InstrumentTilesProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const isCompact = useIsCompactLayout();
  return (
    <View
      role="group"
      aria-label="Instrument"
      className="-mt-1 flex-row flex-wrap px-3 pb-1.5"
      onLayout={onLayout}
    >
      {INSTRUMENTS.map((instrument) => {
        const isSelected = instrument === value;
        return (
          <View key={instrument} className="w-[33.33%] p-1">
            <PressableScale
              aria-label={INSTRUMENT_LABELS[instrument]}
              isSelected={isSelected}
              haptic="selection"
              className={cn(
                'justify-end overflow-hidden rounded-tile bg-card',
                isCompact ? 'aspect-[9/5]' : 'aspect-[7/5]',
              )}
              onPress={() => onChange(isSelected ? undefined : instrument)}
            >
              <View
                className="absolute inset-0"
                style={{ opacity: value && !isSelected ? 0.3 : 1 }}
              >
                <InstrumentGradient instrument={instrument} />
                <View className="absolute -right-1 -top-0.5 -rotate-12 opacity-35">
                  <Icon
                    icon={INSTRUMENT_ICONS[instrument]}
                    size={Math.round(width * 0.15)}
                    strokeWidth={1.6}
                    color="white"
                  />
                </View>
              </View>
              {isSelected && (
                <View className="absolute inset-0 rounded-tile border-2 border-white p-2">
                  <View className="h-5 w-5 items-center justify-center rounded-full bg-white">
                    <Icon icon={Check} size={13} strokeWidth={3} color="background" />
                  </View>
                </View>
              )}
              <Text variant="subheading" numberOfLines={1} className="pb-2 pl-3 text-[15px]">
                {INSTRUMENT_LABELS[instrument]}
              </Text>
            </PressableScale>
          </View>
        );
      })}
    </View>
  );
}
