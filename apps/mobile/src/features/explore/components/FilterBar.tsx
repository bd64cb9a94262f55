import { listTuningPresets } from '@riffcue/music';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import {
  CATEGORY_OPTIONS,
  Chip,
  ChipGroup,
  INSTRUMENT_OPTIONS,
  SKILL_LEVEL_OPTIONS,
  Text,
} from '@/components/ui';

import { CustomTuningField } from './CustomTuningField';
import { FilterSelect } from './FilterSelect';
import { InstrumentTiles } from './InstrumentTiles';
import { canFilterByTuning, type PostFilters } from '../model/explore-filters';

const CATEGORY_FILTER_OPTIONS = [
  { value: undefined, label: 'All' },
  ...CATEGORY_OPTIONS.map(({ value, label }) => ({ value, label: `${label}s` })),
];

interface FilterBarProps {
  filters: PostFilters;
  /** Replaces the instrument tiles with a chip, to leave room for search results. */
  isCompact: boolean;
  onChange: (changes: PostFilters) => void;
}

export function FilterBar({ filters, isCompact, onChange }: FilterBarProps): ReactElement {
  const tunings = listTuningPresets(filters.instrument ?? 'other');
  return (
    <View className="pb-1">
      {!isCompact && (
        <InstrumentTiles
          value={filters.instrument}
          onChange={(instrument) => onChange({ instrument })}
        />
      )}
      <ChipGroup
        label="Category"
        isScrollable
        options={CATEGORY_FILTER_OPTIONS}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4 py-[7px]"
      >
        {isCompact && (
          <FilterSelect
            title="Instrument"
            anyLabel="Any instrument"
            options={INSTRUMENT_OPTIONS}
            value={filters.instrument}
            onChange={(instrument) => onChange({ instrument })}
          />
        )}
        <FilterSelect
          title="Difficulty"
          anyLabel="Any level"
          options={SKILL_LEVEL_OPTIONS}
          value={filters.difficulty}
          onChange={(difficulty) => onChange({ difficulty })}
          renderFooter={() => (
            <Text variant="caption">How hard the clip is to play, whoever posted it.</Text>
          )}
        />
        {canFilterByTuning(filters) && (
          <FilterSelect<string>
            title="Tuning"
            anyLabel="Any tuning"
            options={tunings.map((tuning) => ({ value: tuning, label: tuning }))}
            value={filters.tuning}
            onChange={(tuning) => onChange({ tuning })}
            renderFooter={(selectTuning) => <CustomTuningField onSubmit={selectTuning} />}
          />
        )}
        <Chip
          label="Has tab"
          role="checkbox"
          variant="outline"
          size="small"
          isSelected={filters.hasTab === true}
          onPress={() => onChange({ hasTab: filters.hasTab ? undefined : true })}
        />
      </ScrollView>
    </View>
  );
}
