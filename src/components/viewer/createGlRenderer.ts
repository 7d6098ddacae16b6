import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { WebGLRenderer } from './threeClasses';

/** A renderer over expo-gl's context. Call `gl.endFrameEXP()` after each render. */
export function createGlRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  // There is no canvas on a phone, and three needs only these members of one.
  const canvas = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    style: {},
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
  } as unknown as HTMLCanvasElement;
  return new WebGLRenderer({ canvas, context: gl });
}
