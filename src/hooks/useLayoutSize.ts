import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

type LayoutSize = {
  width: number;
  height: number;
  isMeasured: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
};

/** The size of the view that receives `onLayout`. Until it is measured, the size of the screen. */
export function useLayoutSize(): LayoutSize {
  const frame = useSafeAreaFrame();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { width, height } = size ?? frame;
  return {
    width,
    height,
    isMeasured: size !== null,
    onLayout: ({ nativeEvent: { layout } }) => {
      // A screen that is covered by another can report an empty layout.
      if (layout.height > 0) setSize(layout);
    },
  };
}
