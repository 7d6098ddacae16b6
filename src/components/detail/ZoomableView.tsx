/** Pinch, double tap and drag. Unzoomed, a drag is left to the enclosing scroll view. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyDoubleTap,
  applyPan,
  applyPinch,
  INITIAL_ZOOM,
  MAX_PICTURE_SCALE,
} from '@/domain/geometry/zoom';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import { MOTION } from '@/theme/tokens';

// Shorter than a scroll view's threshold, so that a zoomed picture receives the drag first.
const PAN_THRESHOLD = 6;

type Props = { size: ScreenSize; label: string; children: ReactNode };

export function ZoomableView({ size, label, children }: Props): ReactElement {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [isZoomed, setIsZoomed] = useState(false);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        applyPinch(zoom.get(), scaleChange, { x: focalX, y: focalY }, size, MAX_PICTURE_SCALE),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .minDistance(PAN_THRESHOLD)
    .onChange(({ changeX, changeY }) => {
      zoom.set(applyPan(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const nextZoom = applyDoubleTap(zoom.get(), { x, y }, size);
      zoom.set(withTiming(nextZoom, { duration: MOTION.entranceMs }));
      scheduleOnRN(setIsZoomed, nextZoom.scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { pointerEvents: 'none' },
});
