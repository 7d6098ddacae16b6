import { GLView } from 'expo-gl';
import type { GlCaptureService } from '@/services/glCaptureService';

export const nativeGlCaptureService: GlCaptureService = {
  async captureFrame(gl) {
    const { localUri } = await GLView.takeSnapshotAsync(gl, { format: 'jpeg', compress: 0.9 });
    return localUri;
  },
};
