/** Builds simulated rooms from flat surfaces, and casts rays at them. Lengths are metres. */
import { isNearRegion, type BoundedPlane } from '@/domain/ar/planeRegion';
import { getSignedArea, type FloorPoint } from '@/domain/geometry/floorPoint';
import { intersectRayWithPlane, type Ray } from '@/domain/geometry/plane';
import {
  getDistance,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  UP,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { Viewpoint } from './viewpoint';

export type Surface = BoundedPlane & {
  id: string;
  color: string;
  /**
   * How AR perceives it. A `plane` is tracked, a `feature` surface gives hits but no plane, a
   * `plain` one is seen only by a depth sensor, and a `decal` is only drawn.
   */
  detection: 'plane' | 'feature' | 'plain' | 'decal';
};

export type SimulatedRoom = {
  /** The floor outline in metres. The floor is at y = 0. */
  corners: FloorPoint[];
  ceilingM: number;
  surfaces: Surface[];
  startViewpoint: Viewpoint;
};

export type BoxBounds = { x: [number, number]; y: [number, number]; z: [number, number] };

// Lets a ray that is aimed exactly at an edge hit the surface.
const EDGE_TOLERANCE_M = 0.0005;

function createSurface(
  id: string,
  boundary: Vec3[],
  normal: Vec3,
  color: string,
  detection: Surface['detection'],
): Surface {
  return { id, boundary, normal, color, detection, origin: getMeanVector(boundary) };
}

/** An axis-aligned box without a bottom. Only its top can be tracked as a plane. */
export function createBoxSurfaces(
  id: string,
  { x, y, z }: BoxBounds,
  color: string,
  topDetection: Surface['detection'] = 'feature',
): Surface[] {
  const sideDetection = topDetection === 'decal' ? 'decal' : 'feature';
  const footprint = [
    { x: x[0], z: z[0] },
    { x: x[0], z: z[1] },
    { x: x[1], z: z[1] },
    { x: x[1], z: z[0] },
  ];
  const sides = createSides(footprint, y).map(({ boundary, normal }, index) =>
    createSurface(`${id}-side-${index}`, boundary, normal, color, sideDetection),
  );
  return [
    createSurface(
      `${id}-top`,
      footprint.map((corner) => ({ ...corner, y: y[1] })),
      UP,
      color,
      topDetection,
    ),
    ...sides,
  ];
}

/** The normals point into an outline with a positive signed area, and out of a negative one. */
function createSides(
  outline: FloorPoint[],
  [bottomM, topM]: [number, number],
): { boundary: Vec3[]; normal: Vec3 }[] {
  return outline.map((start, index) => {
    const end = outline[(index + 1) % outline.length];
    return {
      boundary: [
        { ...start, y: bottomM },
        { ...end, y: bottomM },
        { ...end, y: topM },
        { ...start, y: topM },
      ],
      normal: normalizeVector({ x: start.z - end.z, y: 0, z: end.x - start.x }),
    };
  });
}

/** Floor, ceiling and walls. Wall `i` runs from corner `i` to corner `i + 1`. */
export function createShellSurfaces(
  corners: FloorPoint[],
  ceilingM: number,
  plainWallIndexes: number[] = [],
): Surface[] {
  if (getSignedArea(corners) <= 0) throw new RangeError('corners must have a positive signed area');
  const walls = createSides(corners, [0, ceilingM]).map(({ boundary, normal }, index) => {
    const isPlain = plainWallIndexes.includes(index);
    return createSurface(
      `wall-${index}`,
      boundary,
      normal,
      isPlain ? '#C3CFC8' : '#E6DED0',
      isPlain ? 'plain' : 'plane',
    );
  });
  return [
    createSurface(
      'floor',
      corners.map((corner) => ({ ...corner, y: 0 })),
      UP,
      '#B98E62',
      'plane',
    ),
    createSurface(
      'ceiling',
      corners.map((corner) => ({ ...corner, y: ceilingM })),
      { x: 0, y: -1, z: 0 },
      '#FBFAF7',
      'plane',
    ),
    ...walls,
  ];
}

export type RayHit = { position: Vec3; distanceM: number; surface: Surface };

/** The nearest front face along `ray`. */
export function castRay(room: SimulatedRoom, ray: Ray): RayHit | null {
  let nearestHit: RayHit | null = null;
  for (const surface of room.surfaces) {
    if (surface.detection === 'decal' || getDotProduct(ray.direction, surface.normal) >= 0)
      continue;
    const position = intersectRayWithPlane(ray, surface);
    if (!position) continue;
    const distanceM = getDistance(position, ray.origin);
    // At a shared edge the earlier surface wins, which is a box's top or the floor.
    const isNearer = !nearestHit || distanceM < nearestHit.distanceM - EDGE_TOLERANCE_M;
    if (isNearer && isNearRegion(position, surface, EDGE_TOLERANCE_M))
      nearestHit = { position, distanceM, surface };
  }
  return nearestHit;
}
