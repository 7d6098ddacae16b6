/** The calls into a mounted Viro session. */
import type { ViroARScene } from '@reactvision/react-viro/dist/components/AR/ViroARScene';
import type { ViroARSceneNavigator } from '@reactvision/react-viro/dist/components/AR/ViroARSceneNavigator';
import { randomUUID } from 'expo-crypto';
import { PixelRatio } from 'react-native';
import { getMedian } from '@/domain/geometry/scalar';
import {
  addVectors,
  getDistance,
  getMagnitude,
  normalizeVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { ScreenPoint, ScreenSize } from '@/domain/overlay/screenOverlay';
import { toFileUri } from '@/native/fileUri';
import type { ArSessionHandle } from '@/services/ar/arService';
import { toSurfaceHits, toVec3, type ViroVector } from './viroPayloads';

const QUERY_TIMEOUT_MS = 1000;
const SCREENSHOT_TIMEOUT_MS = 5000;
const MESH_SNAPSHOT_TIMEOUT_MS = 20_000;
// The camera can move between the calls of one sample; the median discards such a sample.
const FOCAL_LENGTH_SAMPLE_COUNT = 5;
const IDENTITY_TRANSFORM = '1,0,0,0,0,1,0,0,0,0,1,0,0,0,0,1';

type NavigatorApi = ViroARSceneNavigator['arSceneNavigator'];

export type ViroSession = { scene: ViroARScene; navigator: NavigatorApi };

/** Viro's promises never settle once its view is gone, or after a garbage collection on Android. */
function withTimeout<Result>(
  callName: string,
  timeoutMs: number,
  promise: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${callName} did not settle within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Viro takes integer pixels from the top left of its view. */
function toPixels({ x, y }: ScreenPoint): [x: number, y: number] {
  return [PixelRatio.getPixelSizeForLayoutSize(x), PixelRatio.getPixelSizeForLayoutSize(y)];
}

async function measureRayDirection(navigator: NavigatorApi, point: ScreenPoint): Promise<Vec3> {
  const [nearPoint, farPoint]: { position: ViroVector }[] = await withTimeout(
    'unproject',
    QUERY_TIMEOUT_MS,
    Promise.all([0, 1].map((depth) => navigator.unproject([...toPixels(point), depth]))),
  );
  return normalizeVector(subtractVectors(toVec3(farPoint.position), toVec3(nearPoint.position)));
}

/** Viro exposes no camera intrinsics, so this measures the angle between the top and bottom rays. */
async function sampleFocalLength(navigator: NavigatorApi, viewport: ScreenSize): Promise<number> {
  const [topRay, bottomRay] = await Promise.all(
    [0, viewport.height].map((y) => measureRayDirection(navigator, { x: viewport.width / 2, y })),
  );
  const halfAngleTangent =
    getDistance(topRay, bottomRay) / getMagnitude(addVectors(topRay, bottomRay));
  const focalLength = viewport.height / 2 / halfAngleTangent;
  if (!Number.isFinite(focalLength) || focalLength <= 0)
    throw new Error(`unproject gave an invalid focalLength ${focalLength}`);
  return focalLength;
}

/** `findSession` returns null while no scene is mounted. */
export function createViroSessionHandle(findSession: () => ViroSession | null): ArSessionHandle {
  // A call into a view that is gone throws in native code on Android.
  function getSession(): ViroSession {
    const session = findSession();
    if (!session) throw new Error('The Viro scene is not mounted');
    return session;
  }

  return {
    // onCameraARHitTest is not used: it stops firing while the user aims slowly.
    async hitTest(point) {
      const results = getSession().scene.performARHitTestWithPoint(...toPixels(point));
      return toSurfaceHits(
        await withTimeout('performARHitTestWithPoint', QUERY_TIMEOUT_MS, results),
      );
    },

    async measureFocalLength(viewport) {
      const samples: number[] = [];
      while (samples.length < FOCAL_LENGTH_SAMPLE_COUNT)
        samples.push(await sampleFocalLength(getSession().navigator, viewport));
      return getMedian(samples);
    },

    async captureScreenshot() {
      const savesToCameraRoll = false;
      const result: { success: boolean; url?: string; errorCode: number } = await withTimeout(
        'takeScreenshot',
        SCREENSHOT_TIMEOUT_MS,
        getSession().navigator.takeScreenshot(randomUUID(), savesToCameraRoll),
      );
      if (!result.success || !result.url)
        throw new Error(`takeScreenshot failed with errorCode ${result.errorCode}`);
      return toFileUri(result.url);
    },

    async getMeshTriangleCount() {
      const stats = await withTimeout(
        'getWorldMeshStats',
        QUERY_TIMEOUT_MS,
        getSession().navigator.getWorldMeshStats(),
      );
      return stats.available ? stats.triangleCount : 0;
    },

    // Viro documents the transform as the result of a cloud upload, but checks only its format.
    async captureMeshSnapshot() {
      const result = await withTimeout(
        'snapshotWorldMeshToFile',
        MESH_SNAPSHOT_TIMEOUT_MS,
        getSession().navigator.snapshotWorldMeshToFile(IDENTITY_TRANSFORM),
      );
      if (!result.success || !result.filePath)
        throw new Error(`snapshotWorldMeshToFile failed: ${result.error}`);
      return toFileUri(result.filePath);
    },
  };
}
