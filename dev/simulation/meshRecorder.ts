/** Simulates LiDAR: the mesh grows over the surfaces that the camera has been pointed at. */
import { addVectors } from '@/domain/geometry/vec3';
import { encodeMeshSnapshot, MeshBuilder } from './meshBuilder';
import { listViewRays } from './planeDiscovery';
import { createSeededRandom } from './random';
import { castRay } from './roomGeometry';
import type { SimulatedSession } from './simulatedSession';

export type MeshRecorder = {
  /** Called once per frame while the mesh is enabled. */
  recordFrame(): void;
  getTriangleCount(): number;
  /** The observed mesh in the RVWM layout. */
  createSnapshot(): Uint8Array;
};

const VERTEX_SPACING_M = 0.06;
const VERTEX_NOISE_M = 0.003;
const RANGE_M = 5;
const FRAMES_PER_OBSERVATION = 3;
const RAY_COLUMN_COUNT = 9;
const RAY_ROW_COUNT = 18;
// The radius around a ray's hit that it observes, per metre of distance. It overlaps its neighbours.
const FOOTPRINT_RATIO = 0.07;

export function createMeshRecorder(session: SimulatedSession): MeshRecorder {
  const random = createSeededRandom(1);
  const nextNoiseM = (): number => random.nextGaussian(VERTEX_NOISE_M);
  const builder = new MeshBuilder(VERTEX_SPACING_M, (point) =>
    session.space.toSessionPoint(
      addVectors(point, { x: nextNoiseM(), y: nextNoiseM(), z: nextNoiseM() }),
    ),
  );
  let frameCount = 0;
  let observedPoseKey = '';

  return {
    recordFrame() {
      if (!session.isTracking || ++frameCount % FRAMES_PER_OBSERVATION !== 0) return;
      const poseKey = JSON.stringify(session.roomPose);
      if (poseKey === observedPoseKey) return;
      observedPoseKey = poseKey;
      for (const ray of listViewRays(session.roomPose, RAY_COLUMN_COUNT, RAY_ROW_COUNT)) {
        const hit = castRay(session.room, ray);
        if (!hit || hit.distanceM > RANGE_M) continue;
        const radiusM = hit.distanceM * FOOTPRINT_RATIO;
        builder.addRegion(hit.surface, { center: hit.position, radiusM });
      }
    },
    getTriangleCount: () => builder.triangleCount,
    createSnapshot: () => encodeMeshSnapshot(builder.toMesh()),
  };
}
