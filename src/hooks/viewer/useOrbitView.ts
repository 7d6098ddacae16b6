/** The viewer's camera and the gestures that move it. */
import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import type { ArCamera } from '@/domain/ar/arTypes';
import {
  getOrbitCamera,
  interpolateViews,
  panView,
  rotateView,
  VIEW_PRESETS,
  zoomView,
  type OrbitView,
  type ViewerStage,
  type ViewPreset,
} from '@/domain/viewer/orbitView';
import { MOTION } from '@/theme/tokens';

const DOUBLE_TAP_ZOOM = 2;

type OrbitViewState = {
  camera: ArCamera;
  mode: ViewPreset;
  gesture: ComposedGesture;
  /** Moves to the mode's first view, also when the mode is already selected. */
  showMode: (mode: ViewPreset) => void;
};

/** `stage` must be memoized. */
export function useOrbitView(stage: ViewerStage): OrbitViewState {
  const reducesMotion = useReducedMotion();
  const [mode, setMode] = useState<ViewPreset>('orbit');
  const [view, setView] = useState(VIEW_PRESETS.orbit);
  const [transition, setTransition] = useState<{ start: OrbitView; end: OrbitView } | null>(null);

  useEffect(() => {
    if (!transition) return;
    const { start, end } = transition;
    const startMs = Date.now();
    let requestId = requestAnimationFrame(function advanceFrame() {
      const elapsed = reducesMotion ? 1 : Math.min(1, (Date.now() - startMs) / MOTION.entranceMs);
      setView(interpolateViews(start, end, 1 - (1 - elapsed) ** 3));
      if (elapsed < 1) requestId = requestAnimationFrame(advanceFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [transition, reducesMotion]);

  const gesture = useMemo(() => {
    const drag = Gesture.Pan()
      .averageTouches(true)
      .runOnJS(true)
      .onStart(() => setTransition(null))
      .onChange(({ changeX: x, changeY: y, numberOfPointers }) =>
        setView((current) =>
          mode === 'top' || numberOfPointers > 1
            ? panView(current, { x, y }, stage)
            : rotateView(current, { x, y }),
        ),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => setView((current) => zoomView(current, scaleChange)));
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(12)
      .runOnJS(true)
      .onStart(() =>
        setView((current) => ({ ...current, zoom: current.zoom > 1 ? 1 : DOUBLE_TAP_ZOOM })),
      );
    return Gesture.Simultaneous(drag, pinch, doubleTap);
  }, [mode, stage]);

  return {
    camera: useMemo(() => getOrbitCamera(view, stage), [view, stage]),
    mode,
    gesture,
    showMode(nextMode) {
      setMode(nextMode);
      setTransition({ start: view, end: VIEW_PRESETS[nextMode] });
    },
  };
}
