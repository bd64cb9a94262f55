import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Size } from '@/lib/useLayoutSize';

/**
 * A box of a known size, which a browser lays out without its ancestors when a child mounts.
 * Position the children absolutely: on a phone, Yoga limits other children to height.
 */
export function LayoutBoundary({
  width,
  height,
  children,
}: Size & { children: ReactNode }): ReactElement {
  return (
    <View style={{ width, height }}>
      <View style={{ position: 'absolute', top: 0, left: 0, width, height, overflow: 'hidden' }}>
        {children}
      </View>
    </View>
  );
}
