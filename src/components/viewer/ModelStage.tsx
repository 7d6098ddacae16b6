/** The model behind the whole screen, with its dimensions, gestures and view controls. */
import { useIsFocused } from '@react-navigation/native';
import {
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { OverlayDrawing } from '@/components/overlay/OverlayDrawing';
import type { ModelPart } from '@/domain/model/triangleMesh';
import { projectScene, type OverlayScene } from '@/domain/overlay/overlayScene';
import { buildOverlayShapes } from '@/domain/overlay/overlayShapes';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { buildDimensionScene, buildPictureScene } from '@/domain/viewer/dimensionScene';
import type { ModelFrame } from '@/domain/viewer/modelFrame';
import { useUnitFormat } from '@/hooks/storeHooks';
import { usePalette } from '@/hooks/usePalette';
import type { ModelStageHandle } from '@/hooks/viewer/useModelViewer';
import { useOrbitView } from '@/hooks/viewer/useOrbitView';
import { SPACING_SCALE } from '@/theme/tokens';
import { ModelCanvas, type ModelCanvasHandle } from './ModelCanvas';
import { ViewControls } from './ViewControls';

type Props = {
  ref: Ref<ModelStageHandle>;
  /** Null while the model is loading. */
  parts: ModelPart[] | null;
  frame: ModelFrame;
  header: ReactNode;
  footer: ReactNode;
};

export function ModelStage({ ref, parts, frame, header, footer }: Props): ReactElement {
  const palette = usePalette();
  const format = useUnitFormat();
  // Android destroys the GL context of a covered screen, and three throws when it is given that one.
  const isFocused = useIsFocused();
  const { width, height } = useSafeAreaFrame();
  const [freeRange, setFreeRange] = useState({ y: 0, height });
  const stage = useMemo(
    () => ({
      frame,
      viewport: { width, height },
      freeArea: {
        x: SPACING_SCALE.xs,
        width: width - 2 * SPACING_SCALE.xs,
        y: freeRange.y,
        height: freeRange.height,
      },
    }),
    [frame, width, height, freeRange],
  );
  const { camera, mode, gesture, showMode } = useOrbitView(stage);
  const toOverlay = (scene: OverlayScene): ScreenOverlay => ({
    ...projectScene(scene, camera),
    ...stage.viewport,
  });
  const overlay = toOverlay(buildDimensionScene(frame, camera));
  const canvasRef = useRef<ModelCanvasHandle>(null);

  useImperativeHandle(ref, () => ({
    async captureScreenshot() {
      if (!canvasRef.current) throw new Error('ModelStage has no parts to capture');
      const uri = await canvasRef.current.captureImage();
      return { uri, overlay: toOverlay(buildPictureScene(frame, camera)) };
    },
  }));

  return (
    <View style={[styles.fill, { backgroundColor: palette.page }]}>
      {parts && isFocused && (
        <>
          <ModelCanvas
            key={`${width}x${height}`}
            ref={canvasRef}
            parts={parts}
            frame={frame}
            camera={camera}
            size={stage.viewport}
          />
          <OverlayDrawing
            shapes={buildOverlayShapes(overlay, format, stage.freeArea)}
            size={stage.viewport}
          />
        </>
      )}
      {header}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={parts ? '3D model' : 'Loading the 3D model'}
          // A screen beneath the current one can report a height of zero.
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFreeRange(layout)}
          style={styles.freeArea}
        >
          {!parts && <ActivityIndicator size="large" color={palette.textMuted} />}
        </View>
      </GestureDetector>
      <ViewControls mode={mode} onShowMode={showMode} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  freeArea: { flex: 1, justifyContent: 'center' },
});
