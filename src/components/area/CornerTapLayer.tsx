import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';

/** Reports taps on the camera image. Screen readers use the Finish button instead. */
export function CornerTapLayer({ onTap }: { onTap: (point: ScreenPoint) => void }): ReactElement {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('corner-tap')
    .onEnd(({ x, y }, isSuccessful) => isSuccessful && onTap({ x, y }));
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
