import { type GearItemInput, gearItemSchema } from '@riffcue/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useApiQuery } from '@/api';
import { Chip, Text } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { GEAR_TYPE_ICONS } from '../model/gear-types';

interface GearNameSuggestionsProps {
  name: string;
  onSelect: (suggestion: GearItemInput) => void;
}

/** Completes name from the gear that other users list, in one row so the sheet keeps its height. */
export function GearNameSuggestions({ name, onSelect }: GearNameSuggestionsProps): ReactElement {
  const searchText = useDebouncedValue(gearItemSchema.shape.name.safeParse(name).data ?? '');
  const { data } = useApiQuery(
    'suggestGearNames',
    { query: { q: searchText } },
    { enabled: searchText !== '', placeholderData: keepPreviousData },
  );
  const suggestions = searchText && data ? data.items.filter((item) => item.name !== name) : [];

  return (
    <View role="group" aria-label="Suggestions" className="-mx-4 -my-2 min-h-11 justify-center">
      {suggestions.length === 0 ? (
        <Text variant="caption" className="px-4">
          {searchText ? '' : 'Start typing to see what others use.'}
        </Text>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <View className="flex-row items-center gap-2 px-4">
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.name}
                label={suggestion.name}
                icon={GEAR_TYPE_ICONS[suggestion.type]}
                variant="outline"
                onPress={() => onSelect(suggestion)}
              />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}
