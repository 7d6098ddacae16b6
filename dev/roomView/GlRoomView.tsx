/** The simulated camera image. Drag to aim, and pinch to walk forward or back. */
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useImperativeHandle, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { createGlRenderer } from '@/components/viewer/createGlRenderer';
import {
  PerspectiveCamera,
  type Scene,
  type WebGLRenderer,
} from '@/components/viewer/threeClasses';
import type { CameraPose } from '@/domain/ar/arTypes';
import { addVectors } from '@/domain/geometry/vec3';
import type { RoomViewProps } from '@dev/fakeArService';
import { readFrameAsJpeg } from '@dev/fakeGlCaptureService';
import { FIELD_OF_VIEW_DEG } from '@dev/simulation/viewpoint';
import { createRoomScene } from './roomScene';
import { turnPhone, walkPhone } from './walking';

type Drawing = {
  gl: ExpoWebGLRenderingContext;
  renderer: WebGLRenderer;
  scene: Scene;
  camera: PerspectiveCamera;
  poseKey: string;
};

function renderDrawing({ gl, renderer, scene, camera }: Drawing): void {
  renderer.render(scene, camera);
  gl.endFrameEXP();
}

function drawPose(drawing: Drawing, pose: CameraPose): void {
  const poseKey = JSON.stringify(pose);
  if (poseKey === drawing.poseKey) return;
  drawing.poseKey = poseKey;
  const target = addVectors(pose.position, pose.forward);
  drawing.camera.position.copy(pose.position);
  drawing.camera.lookAt(target.x, target.y, target.z);
  renderDrawing(drawing);
}

async function captureJpeg(drawing: Drawing | null): Promise<Uint8Array> {
  if (!drawing) throw new Error('The GL context of the simulated room is not ready');
  renderDrawing(drawing);
  return readFrameAsJpeg(drawing.gl);
}

export function GlRoomView({ ref, controls }: RoomViewProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const drawingRef = useRef<Drawing | null>(null);

  useImperativeHandle(ref, () => ({
    draw: (pose) => drawingRef.current && drawPose(drawingRef.current, pose),
    captureJpeg: () => captureJpeg(drawingRef.current),
  }));

  const gesture = useMemo(() => {
    const degreesPerPoint = FIELD_OF_VIEW_DEG / height;
    return Gesture.Race(
      Gesture.Pan()
        .maxPointers(1)
        .minDistance(1)
        .runOnJS(true)
        .onChange(({ changeX, changeY }) =>
          turnPhone(controls, -changeX * degreesPerPoint, changeY * degreesPerPoint),
        ),
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => walkPhone(controls, 2 * (scaleChange - 1), 0)),
    );
  }, [controls, height]);

  function createDrawing(gl: ExpoWebGLRenderingContext): void {
    const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEG, width / height, 0.1, 12);
    drawingRef.current = {
      gl,
      renderer: createGlRenderer(gl),
      scene: createRoomScene(controls.room.get()),
      camera,
      poseKey: '',
    };
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill}>
        <GLView
          key={`${width}x${height}`}
          onContextCreate={createDrawing}
          style={{ width, height }}
        />
      </View>
    </GestureDetector>
  );
}
