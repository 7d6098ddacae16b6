import { GLView } from 'expo-gl';
import { nativeGlCaptureService } from '@/native/glCaptureService';

jest.mock('expo-gl', () => ({ GLView: { takeSnapshotAsync: jest.fn() } }));

test('captures a frame as a JPEG file', async () => {
  const gl = { contextId: 1 };
  GLView.takeSnapshotAsync.mockResolvedValue({ localUri: 'file:///cache/GLView/1.jpeg' });

  expect(await nativeGlCaptureService.captureFrame(gl)).toBe('file:///cache/GLView/1.jpeg');
  expect(GLView.takeSnapshotAsync).toHaveBeenCalledWith(
    gl,
    expect.objectContaining({ format: 'jpeg' }),
  );
});
