import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useState } from 'react';

import { Chip, ChipGroup, type ChipOption, Sheet } from '@/components/ui';

interface FilterSelectProps<Value> {
  title: string;
  /** The label of the option that clears the filter. */
  anyLabel: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Renders content under the options. */
  renderFooter?: (selectValue: (value: Value | undefined) => void) => ReactNode;
}

/** A chip that shows the filter's value and opens its options in a sheet. */
export function FilterSelect<Value extends string>({
  title,
  anyLabel,
  options,
  value,
  onChange,
  renderFooter,
}: FilterSelectProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? value ?? anyLabel;

  function selectValue(nextValue: Value | undefined): void {
    onChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        icon={ChevronDown}
        variant="outline"
        size="small"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChipGroup<Value | undefined>
          label={title}
          options={[{ value: undefined, label: anyLabel }, ...options]}
          value={value}
          onChange={selectValue}
        />
        {renderFooter?.(selectValue)}
      </Sheet>
    </>
  );
}
