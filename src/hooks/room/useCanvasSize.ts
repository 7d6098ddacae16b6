import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { SPACING_SCALE } from '@/theme/tokens';

type CanvasSize = { size: ScreenSize; onLayout: (event: LayoutChangeEvent) => void };

/** The memoized size of a full-width canvas. Until its first layout, it spans the page gutters. */
export function useCanvasSize(height: number): CanvasSize {
  const frame = useSafeAreaFrame();
  const [width, setWidth] = useState(frame.width - 2 * SPACING_SCALE.lg);
  const size = useMemo(() => ({ width, height }), [width, height]);
  // A screen beneath the current one can report a width of zero.
  return { size, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) };
}
