/** Draws one model into a GL context, only when it is asked to. */
import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { PerspectiveCamera } from './threeClasses';
import type { ArCamera } from '@/domain/ar/arTypes';
import { toCameraSpace } from '@/domain/ar/camera';
import { toDegrees } from '@/domain/geometry/scalar';
import { addVectors } from '@/domain/geometry/vec3';
import type { ModelPart } from '@/domain/model/triangleMesh';
import type { ModelFrame } from '@/domain/viewer/modelFrame';
import { createGlRenderer } from './createGlRenderer';
import { createModelScene, releaseSceneResources, GRID_RADIUS_RATIO } from './modelScene';

export type ModelRenderer = { drawFrame(camera: ArCamera): void; dispose(): void };

const MIN_NEAR_PLANE_RATIO = 0.2;

export function createModelRenderer(
  gl: ExpoWebGLRenderingContext,
  parts: ModelPart[],
  frame: ModelFrame,
): ModelRenderer {
  const renderer = createGlRenderer(gl);
  const { scene, fog, bounds } = createModelScene(parts, frame);
  const glCamera = new PerspectiveCamera();

  return {
    drawFrame(camera) {
      const { position, forward, up, focalLength, viewport } = camera;
      const depthM = toCameraSpace(bounds.center, camera).z;
      const gridRadiusM = GRID_RADIUS_RATIO * bounds.radius;
      const { x, y, z } = addVectors(position, forward);
      glCamera.position.copy(position);
      glCamera.up.copy(up);
      glCamera.lookAt(x, y, z);
      glCamera.fov = toDegrees(2 * Math.atan(viewport.height / 2 / focalLength));
      // Tight planes make the most of Android's 16-bit depth buffer.
      glCamera.near = Math.max(MIN_NEAR_PLANE_RATIO * bounds.radius, depthM - gridRadiusM);
      glCamera.far = depthM + gridRadiusM;
      // The canvas is as wide as the camera's viewport, and continues below it.
      const canvasHeight = (viewport.width * gl.drawingBufferHeight) / gl.drawingBufferWidth;
      glCamera.setViewOffset(viewport.width, viewport.height, 0, 0, viewport.width, canvasHeight);
      fog.near = depthM;
      fog.far = depthM + gridRadiusM * 0.7;
      renderer.render(scene, glCamera);
      gl.endFrameEXP();
    },
    dispose() {
      releaseSceneResources(scene);
      renderer.dispose();
    },
  };
}
