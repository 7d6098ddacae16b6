/** Copies a frame into the simulated phone's file store. */
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import type { GlCaptureService } from '@/services/glCaptureService';
import type { FileStore } from '@/services/storage/fileStore';

export async function readFrameAsJpeg(gl: ExpoWebGLRenderingContext): Promise<Uint8Array> {
  const { uri } = await GLView.takeSnapshotAsync(gl, { format: 'jpeg', compress: 0.85 });
  // The snapshot is a file URI on a phone and a Blob in a browser.
  const response = typeof uri === 'string' ? await fetch(uri) : new Response(uri);
  return new Uint8Array(await response.arrayBuffer());
}

export function createFakeGlCaptureService(fileStore: FileStore): GlCaptureService {
  let fileCount = 0;
  return {
    async captureFrame(gl) {
      const uri = fileStore.resolveCacheUri(`gl/${++fileCount}.jpg`);
      await fileStore.writeFile(uri, await readFrameAsJpeg(gl));
      return uri;
    },
  };
}
