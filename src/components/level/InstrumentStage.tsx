import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const MAX_SIDE_LENGTH = 520;

/** Takes the free space, and centres in it the largest square that fits. */
export function InstrumentStage({
  children,
}: {
  children: (sideLength: number) => ReactNode;
}): ReactElement {
  const { width, height, isMeasured, onLayout } = useLayoutSize();
  const maxHeight = Math.min(width, MAX_SIDE_LENGTH);
  const sideLength = Math.min(height, maxHeight);
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.stage, { maxHeight }]}>
      {isMeasured && (
        <View style={[styles.square, { width: sideLength, height: sideLength }]}>
          {children(sideLength)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
