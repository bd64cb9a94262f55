import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { cn } from '@/lib/class-names';

import { Chip, type ChipProps } from './Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

interface GroupProps<Value> extends Pick<ChipProps, 'variant' | 'size' | 'className'> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  /** Scrolls one row from edge to edge, with its own gutter, instead of wrapping. */
  isScrollable?: boolean;
}

function ChipList<Value>({
  label,
  options,
  isScrollable,
  className,
  chipRole,
  selectedValues,
  onPress,
  ...chipProps
}: GroupProps<Value> & {
  chipRole: 'radio' | 'checkbox';
  selectedValues: readonly (Value | undefined)[];
  onPress: (value: Value) => void;
}): ReactElement {
  const chips = (
    <View
      role={chipRole === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      className={cn('flex-row gap-2', isScrollable ? 'px-4 py-1' : 'flex-wrap', className)}
    >
      {options.map(({ value, ...option }) => (
        <Chip
          key={String(value)}
          role={chipRole}
          isSelected={selectedValues.includes(value)}
          onPress={() => onPress(value)}
          {...option}
          {...chipProps}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
    >
      {chips}
    </ScrollView>
  );
}

/** Selects one of `options`. */
export function ChipGroup<Value>({
  value,
  onChange,
  ...props
}: GroupProps<Value> & {
  value: Value | undefined;
  onChange: (value: Value) => void;
}): ReactElement {
  return <ChipList chipRole="radio" selectedValues={[value]} onPress={onChange} {...props} />;
}

/** Selects any number of `options`, in the order of selection. */
export function MultiChipGroup<Value>({
  values,
  onChange,
  ...props
}: GroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactElement {
  const toggleValue = (value: Value): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return <ChipList chipRole="checkbox" selectedValues={values} onPress={toggleValue} {...props} />;
}
