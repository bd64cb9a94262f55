import { type GearItemInput, gearItemSchema } from '@riffcue/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApiQuery } from '@/api';
import { Chip } from '@/components/ui';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import { GEAR_TYPE_ICONS } from '../gear-types';

const MAX_SUGGESTION_COUNT = 4;

interface GearNameSuggestionsProps {
  name: string;
  onSelect: (suggestion: GearItemInput) => void;
}

/** Completes name from the gear that other users list. */
export function GearNameSuggestions({
  name,
  onSelect,
}: GearNameSuggestionsProps): ReactElement | null {
  const searchText = useDebouncedValue(gearItemSchema.shape.name.safeParse(name).data ?? '');
  const { data } = useApiQuery(
    'suggestGearNames',
    { query: { q: searchText } },
    { enabled: searchText !== '', placeholderData: keepPreviousData },
  );
  const suggestions = data?.items.filter((item) => item.name !== name) ?? [];
  if (!searchText || suggestions.length === 0) return null;

  return (
    <View role="group" aria-label="Suggestions" className="flex-row flex-wrap gap-2">
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion.name}
          label={suggestion.name}
          icon={GEAR_TYPE_ICONS[suggestion.type]}
          variant="outline"
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}
