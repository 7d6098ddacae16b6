/** Builds a mesh from tracked planes and depth hits, where the AR session offers no mesh. */
import type { TrackedPlane } from '@/domain/ar/arTypes';
import type { Vec3 } from '@/domain/geometry/vec3';
import { createMesh, type Triangle } from '@/domain/model/triangleMesh';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';
import { createDepthPatch, triangulatePlane } from '@/domain/scan/depthPatch';
import { getVoxelKey } from '@/domain/scan/voxelGrid';
import type { ArTracker } from '@/services/ar/arTracker';
import type { MeshSource } from './meshSource';

// Patch centres as fractions of the viewport. Each sample probes the next group.
const PATCH_CENTER_GROUPS: ScreenPoint[][] = [
  [
    { x: 0.25, y: 0.14 },
    { x: 0.75, y: 0.5 },
    { x: 0.25, y: 0.86 },
  ],
  [
    { x: 0.75, y: 0.32 },
    { x: 0.25, y: 0.5 },
    { x: 0.75, y: 0.68 },
  ],
  [
    { x: 0.75, y: 0.14 },
    { x: 0.25, y: 0.32 },
    { x: 0.75, y: 0.86 },
  ],
  [
    { x: 0.5, y: 0.23 },
    { x: 0.25, y: 0.68 },
    { x: 0.5, y: 0.77 },
  ],
];
// The centre, then the corners in order, in units of the patch's half-width.
const PATCH_OFFSETS = [
  [0, 0],
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
];
const PATCH_HALF_WIDTH_RATIO = 0.16;
// One patch is kept per cell, so memory depends on the room's size and not on the scan's duration.
const PATCH_CELL_SIZE_M = 0.2;

export function createDepthMeshSource(
  tracker: Pick<ArTracker, 'getFrame' | 'getStatus' | 'findSurfaceHit'>,
): MeshSource {
  const patches = new Map<number, Triangle[]>();
  let planes: TrackedPlane[] = [];
  let sampleCount = 0;

  async function findDepthPoint(point: ScreenPoint): Promise<Vec3 | null> {
    const hit = await tracker.findSurfaceHit(point);
    return hit && hit.source !== 'feature' ? hit.position : null;
  }

  async function probePatch({ x, y }: ScreenPoint, halfWidth: number): Promise<void> {
    const { originId } = tracker.getStatus();
    const points = await Promise.all(
      PATCH_OFFSETS.map(([dx, dy]) =>
        findDepthPoint({ x: x + dx * halfWidth, y: y + dy * halfWidth }),
      ),
    );
    if (originId !== tracker.getStatus().originId) return;
    if (!points.every((point) => point !== null)) return;
    const [center, ...corners] = points;
    const patch = createDepthPatch(center, corners);
    if (patch) patches.set(getVoxelKey(center.x, center.y, center.z, PATCH_CELL_SIZE_M), patch);
  }

  return {
    async sampleView() {
      const frame = tracker.getFrame();
      if (!frame) return;
      planes = frame.planes;
      const { width, height } = frame.camera.viewport;
      const centers = PATCH_CENTER_GROUPS[sampleCount++ % PATCH_CENTER_GROUPS.length];
      await Promise.all(
        centers.map(({ x, y }) =>
          probePatch({ x: x * width, y: y * height }, PATCH_HALF_WIDTH_RATIO * width),
        ),
      );
    },
    async captureMesh() {
      const triangles = [...planes.map(triangulatePlane), ...patches.values()].flat();
      return triangles.length === 0 ? { error: 'empty' } : { mesh: createMesh(triangles) };
    },
  };
}
