import type { ExpoWebGLRenderingContext } from 'expo-gl';

export interface GlCaptureService {
  /** Resolves with the URI of a temporary JPEG. Call it directly after rendering a frame. */
  captureFrame(gl: ExpoWebGLRenderingContext): Promise<string>;
}
