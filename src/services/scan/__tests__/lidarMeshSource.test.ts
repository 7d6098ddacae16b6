import { createCooperativeTask } from '@/domain/model/cooperativeTask';
import { createLidarMeshSource } from '@/services/scan/lidarMeshSource';
import { encodeMeshSnapshot } from '@dev/simulation/meshBuilder';
import { createFakeFileStore } from '@dev/storage/fakeFileStore';
import { createStorageFaults } from '@dev/storage/storageFaults';

const MESH = {
  positions: Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0),
  indices: Uint32Array.of(0, 1, 2),
};

async function captureSnapshot(bytes, handleOverrides = {}) {
  const fileStore = createFakeFileStore(createStorageFaults());
  const uri = fileStore.resolveCacheUri('mesh.rvwm');
  await fileStore.writeFile(uri, bytes);
  const readBytes = jest.spyOn(fileStore, 'readBytes');
  const handle = {
    getMeshTriangleCount: async () => 1,
    captureMeshSnapshot: async () => uri,
    ...handleOverrides,
  };
  const source = createLidarMeshSource({ getHandle: () => handle }, fileStore);
  const result = await source.captureMesh(createCooperativeTask());
  return { result, readBytes, remainingSize: await fileStore.getFileSize(uri) };
}

test('parses the snapshot and deletes its file', async () => {
  expect(await captureSnapshot(encodeMeshSnapshot(MESH))).toMatchObject({
    result: { mesh: MESH },
    remainingSize: null,
  });
});

test('refuses an oversized file without reading it', async () => {
  const { result, readBytes, remainingSize } = await captureSnapshot(new Uint8Array(40_000_001));
  expect([result, remainingSize]).toEqual([{ error: 'oversized' }, null]);
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a session that does not answer', async () => {
  const captureMeshSnapshot = () => Promise.reject(new Error('timeout'));
  const { result } = await captureSnapshot(new Uint8Array(), { captureMeshSnapshot });
  expect(result).toEqual({ error: 'unavailable' });
});
