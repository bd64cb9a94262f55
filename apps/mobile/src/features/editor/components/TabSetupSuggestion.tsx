import type { PostDetails } from '@riffcue/contracts';
import { suggestTabSetup, type Tab } from '@riffcue/music';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { Chip, Text } from '@/components/ui';

export type TabSetup = Pick<PostDetails, 'instrument' | 'tuning' | 'capoFret'>;

interface TabSetupSuggestionProps {
  tab: Tab;
  setup: TabSetup;
  onSetupChange: (setup: TabSetup) => void;
}

/** Offers the tuning and capo that tab states, when they differ from setup. */
export function TabSetupSuggestion({
  tab,
  setup,
  onSetupChange,
}: TabSetupSuggestionProps): ReactElement | null {
  const { instrument, tuning, capoFret } = setup;
  const changes = useMemo(
    () => suggestTabSetup(tab, { instrument, tuning, capoFret }),
    [tab, instrument, tuning, capoFret],
  );
  const capoText = changes.capoFret ? `capo ${changes.capoFret}` : 'no capo';
  const description = [changes.tuning, changes.capoFret !== undefined && capoText]
    .filter(Boolean)
    .join(', ');
  if (description === '') return null;

  return (
    <View className="flex-row items-center gap-3 rounded-card border border-primary/30 bg-primary/5 p-3">
      <Text variant="caption" className="flex-1 text-foreground">
        This tab is written for {description}. Your post says otherwise.
      </Text>
      <Chip
        label="Use it"
        aria-label={`Use it: ${description}`}
        onPress={() => onSetupChange({ ...setup, ...changes })}
      />
    </View>
  );
}
