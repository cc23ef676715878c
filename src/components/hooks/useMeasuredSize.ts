import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns a view's size, which is zero until the returned `onLayout` handler has run. */
export function useMeasuredSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A covered screen can report a zero size. Keeping the last one preserves its scroll position.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
