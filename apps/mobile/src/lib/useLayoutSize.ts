import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** In a browser, every view of a covered screen measures 0 by 0. */
export function isCoveredLayout({ width, height }: Size): boolean {
  return width === 0 && height === 0;
}

/** Returns a view's size, 0 by 0 until measured, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    if (isCoveredLayout({ width, height })) return;
    setSize((size) => (size.width === width && size.height === height ? size : { width, height }));
  }, []);
  return [size, onLayout];
}
