/** Reads the mesh that the AR session accumulates from LiDAR. */
import { MAX_SNAPSHOT_SIZE_BYTES, parseMeshSnapshot } from '@/domain/scan/meshSnapshot';
import type { ArTracker } from '@/services/ar/arTracker';
import type { FileStore } from '@/services/storage/fileStore';
import type { CaptureError, MeshSource } from './meshSource';

export function createLidarMeshSource(
  tracker: Pick<ArTracker, 'getHandle'>,
  fileStore: FileStore,
): MeshSource {
  async function readSnapshot(): Promise<Uint8Array | CaptureError> {
    const handle = tracker.getHandle();
    if ((await handle.getMeshTriangleCount()) === 0) return 'empty';
    const uri = await handle.captureMeshSnapshot();
    try {
      const sizeBytes = (await fileStore.getFileSize(uri)) ?? 0;
      return sizeBytes > MAX_SNAPSHOT_SIZE_BYTES ? 'oversized' : await fileStore.readBytes(uri);
    } finally {
      await fileStore.deleteFile(uri).catch(() => undefined);
    }
  }

  return {
    sampleView: async () => undefined,
    async captureMesh(task) {
      const snapshot = await readSnapshot().catch(() => 'unavailable' as const);
      return typeof snapshot === 'string' ? { error: snapshot } : parseMeshSnapshot(snapshot, task);
    },
  };
}
