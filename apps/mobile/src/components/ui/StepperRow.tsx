import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useIsNarrowLayout } from '@/lib/useIsNarrowLayout';

import { IconButton } from './IconButton';
import { SettingsRow } from './SettingsRow';
import { Text } from './Text';

interface StepperRowProps extends Pick<
  ComponentProps<typeof SettingsRow>,
  'icon' | 'label' | 'description'
> {
  value: number;
  valueText: string;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  value,
  valueText,
  minimum,
  maximum,
  onChange,
  icon,
  ...rowProps
}: StepperRowProps): ReactElement {
  const hasIcon = !useIsNarrowLayout();
  const stepper = (
    <View className="-mr-1 flex-row items-center rounded-full bg-muted">
      <IconButton
        icon={Minus}
        label={`${rowProps.label} down`}
        variant="ghost"
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="subheading" className="min-w-7 text-center">
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        label={`${rowProps.label} up`}
        variant="ghost"
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
  return <SettingsRow {...rowProps} icon={hasIcon ? icon : undefined} trailing={stepper} />;
}
