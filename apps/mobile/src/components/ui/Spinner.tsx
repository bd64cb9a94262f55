import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/lib/theme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ color = 'muted-foreground', size }: SpinnerProps): ReactElement {
  return <ActivityIndicator aria-label="Loading" color={colors[color]} size={size} />;
}
