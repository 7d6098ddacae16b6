/** The GL view of a model. It draws only when the camera or the model changes. */
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import type { ArCamera } from '@/domain/ar/arTypes';
import type { ModelPart } from '@/domain/model/triangleMesh';
import type { ScreenSize } from '@/domain/overlay/screenOverlay';
import type { ModelFrame } from '@/domain/viewer/modelFrame';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useServices } from '@/hooks/useServices';
import { createModelRenderer, type ModelRenderer } from './modelRenderer';

export type ModelCanvasHandle = { captureImage(): Promise<string> };

type Props = {
  ref: Ref<ModelCanvasHandle>;
  parts: ModelPart[];
  frame: ModelFrame;
  camera: ArCamera;
  size: ScreenSize;
};

/** Give it a `key` from `size`: the drawing buffer is sized only once. */
export function ModelCanvas({ ref, parts, frame, camera, size }: Props): ReactElement {
  const { glCapture } = useServices();
  // An object, because Android can report the same context again after recreating its surface.
  const [surface, setSurface] = useState<{ gl: ExpoWebGLRenderingContext } | null>(null);
  const rendererRef = useRef<ModelRenderer | null>(null);

  useEffect(() => {
    if (!surface) return;
    const renderer = createModelRenderer(surface.gl, parts, frame);
    rendererRef.current = renderer;
    return () => {
      rendererRef.current = null;
      renderer.dispose();
    };
  }, [surface, parts, frame]);

  useEffect(() => rendererRef.current?.drawFrame(camera), [surface, parts, frame, camera]);
  useForegroundEffect(() => rendererRef.current?.drawFrame(camera));

  useImperativeHandle(ref, () => ({
    async captureImage() {
      if (!surface) throw new Error('The GL context of ModelCanvas has not been created');
      rendererRef.current?.drawFrame(camera);
      return glCapture.captureFrame(surface.gl);
    },
  }));

  return (
    <GLView
      testID="model-canvas"
      onContextCreate={(gl) => setSurface({ gl })}
      style={[styles.canvas, size]}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
