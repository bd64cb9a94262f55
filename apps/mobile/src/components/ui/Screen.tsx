import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cn } from '@/lib/class-names';
import { useBottomInset } from '@/lib/useBottomInset';

interface ScreenProps extends ViewProps {
  /** The edges to keep clear. PagedList and FormLayout pad their own bottom edge. */
  edges?: readonly ('top' | 'bottom')[];
}

export function Screen({ edges = ['top'], className, style, ...props }: ScreenProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const padding = {
    paddingTop: edges.includes('top') ? topInset : 0,
    paddingBottom: edges.includes('bottom') ? bottomInset : 0,
  };
  return (
    <View className={cn('flex-1 bg-background', className)} style={[padding, style]} {...props} />
  );
}
