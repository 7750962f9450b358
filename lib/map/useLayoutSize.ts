import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from './types';

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden view can report an empty layout.
    if (layout.width === 0 || layout.height === 0) return;
    setSize((previous) =>
      previous?.width === layout.width && previous.height === layout.height
        ? previous
        : { width: layout.width, height: layout.height },
    );
  }

  return [size, handleLayout];
}
