/** Snaps an aimed position to placed points and to the corners and edges of tracked planes. */
import { getSignedPlaneDistance, intersectRayWithPlane, type Plane } from '@/domain/geometry/plane';
import { toRadians } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDistance,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { TrackedPlane } from './arTypes';
import { findClosestBoundaryPoint, isNearRegion } from './planeRegion';

export type SnapKind = 'point' | 'corner' | 'edge';
export type SnapResult = { position: Vec3; kind: SnapKind };
export type SnapSources = { planes: TrackedPlane[]; placedPositions: Vec3[] };

// The addend keeps exactly 20 mm inside the radius despite floating-point error.
const SNAP_RADIUS_M = 0.02 + 1e-9;
// A boundary rarely reaches the next surface, so planes intersect up to this far beyond theirs.
const INTERSECTION_MARGIN_M = 0.15;
// A plane this far behind the hit can still be the aimed surface, because depth is noisy.
const DEPTH_TOLERANCE_M = 0.03;
const MIN_PLANE_ANGLE_SINE = Math.sin(toRadians(30));
// A boundary vertex that turns less than 45° only approximates a curve.
const MAX_CORNER_TURN_COSINE = Math.cos(toRadians(45));

// Best first. A boundary only outlines what has been observed, so it ranks below an intersection.
const CANDIDATE_TYPES = {
  placedPoint: { rank: 0, kind: 'point' },
  intersectionCorner: { rank: 1, kind: 'corner' },
  intersectionEdge: { rank: 2, kind: 'edge' },
  boundaryCorner: { rank: 3, kind: 'corner' },
  boundaryEdge: { rank: 4, kind: 'edge' },
} as const;

type Candidate = SnapResult & { rank: number; distanceM: number };

function intersectThreePlanes(a: Plane, b: Plane, c: Plane): Vec3 | null {
  const determinant = getDotProduct(a.normal, getCrossProduct(b.normal, c.normal));
  if (Math.abs(determinant) < MIN_PLANE_ANGLE_SINE) return null;
  const getTerm = (plane: Plane, next: Plane, last: Plane): Vec3 =>
    scaleVector(
      getCrossProduct(next.normal, last.normal),
      getDotProduct(plane.origin, plane.normal) / determinant,
    );
  return addVectors(addVectors(getTerm(a, b, c), getTerm(b, c, a)), getTerm(c, a, b));
}

/** The closest point to `position` on the line where `a` and `b` meet. */
function projectOntoIntersection(position: Vec3, a: Plane, b: Plane): Vec3 | null {
  const cosine = getDotProduct(a.normal, b.normal);
  const squaredSine = 1 - cosine * cosine;
  if (squaredSine < MIN_PLANE_ANGLE_SINE ** 2) return null;
  const distanceA = getSignedPlaneDistance(position, a);
  const distanceB = getSignedPlaneDistance(position, b);
  const alongA = addScaledVector(
    position,
    a.normal,
    (cosine * distanceB - distanceA) / squaredSine,
  );
  return addScaledVector(alongA, b.normal, (cosine * distanceA - distanceB) / squaredSine);
}

function isBoundaryCorner(boundary: Vec3[], index: number): boolean {
  const vertex = boundary[index];
  const incoming = normalizeVector(
    subtractVectors(vertex, boundary[(index + boundary.length - 1) % boundary.length]),
  );
  const outgoing = normalizeVector(
    subtractVectors(boundary[(index + 1) % boundary.length], vertex),
  );
  return getDotProduct(incoming, outgoing) <= MAX_CORNER_TURN_COSINE;
}

function listCandidates(position: Vec3, { planes, placedPositions }: SnapSources): Candidate[] {
  const candidates: Candidate[] = [];
  function addCandidate(target: Vec3 | null, type: keyof typeof CANDIDATE_TYPES): void {
    if (!target) return;
    const distanceM = getDistance(position, target);
    if (distanceM <= SNAP_RADIUS_M)
      candidates.push({ position: target, distanceM, ...CANDIDATE_TYPES[type] });
  }

  for (const placedPosition of placedPositions) addCandidate(placedPosition, 'placedPoint');

  const nearPlanes = planes.filter(
    (plane) =>
      Math.abs(getSignedPlaneDistance(position, plane)) <= SNAP_RADIUS_M &&
      isNearRegion(position, plane, INTERSECTION_MARGIN_M),
  );
  nearPlanes.forEach((first, firstIndex) => {
    nearPlanes.slice(firstIndex + 1).forEach((second, secondIndex, laterPlanes) => {
      const edgePosition = projectOntoIntersection(position, first, second);
      // A corner lies on the edge, so it is never nearer than the edge.
      if (!edgePosition || getDistance(position, edgePosition) > SNAP_RADIUS_M) return;
      addCandidate(edgePosition, 'intersectionEdge');
      for (const third of laterPlanes.slice(secondIndex + 1))
        addCandidate(intersectThreePlanes(first, second, third), 'intersectionCorner');
    });
    const edgePoint = findClosestBoundaryPoint(position, first);
    if (edgePoint.distanceM > SNAP_RADIUS_M) return;
    addCandidate(edgePoint.position, 'boundaryEdge');
    first.boundary.forEach((vertex, index) => {
      if (getDistance(position, vertex) <= SNAP_RADIUS_M && isBoundaryCorner(first.boundary, index))
        addCandidate(vertex, 'boundaryCorner');
    });
  });
  return candidates;
}

/**
 * Where the aim ray first passes a plane's region on its way to `aimPosition`. A ray that just
 * misses a table's corner hits the floor far behind it, yet the user means the corner.
 */
function findFirstRayPosition(
  aimPosition: Vec3,
  cameraPosition: Vec3,
  planes: TrackedPlane[],
): Vec3 | null {
  const ray = {
    origin: cameraPosition,
    direction: normalizeVector(subtractVectors(aimPosition, cameraPosition)),
  };
  let nearestDistanceM = getDistance(aimPosition, cameraPosition) + DEPTH_TOLERANCE_M;
  let nearestPosition: Vec3 | null = null;
  for (const plane of planes) {
    const position = intersectRayWithPlane(ray, plane);
    if (!position) continue;
    const distanceM = getDistance(position, cameraPosition);
    if (distanceM < nearestDistanceM && isNearRegion(position, plane, SNAP_RADIUS_M)) {
      nearestDistanceM = distanceM;
      nearestPosition = position;
    }
  }
  return nearestPosition;
}

/** The best target within 20 mm of the aim, or null. */
export function findSnapTarget(
  aimPosition: Vec3,
  cameraPosition: Vec3,
  sources: SnapSources,
): SnapResult | null {
  const rayPosition = findFirstRayPosition(aimPosition, cameraPosition, sources.planes);
  const [best] = (rayPosition ? [aimPosition, rayPosition] : [aimPosition])
    .flatMap((position) => listCandidates(position, sources))
    .sort((a, b) => a.rank - b.rank || a.distanceM - b.distanceM);
  return best ? { position: best.position, kind: best.kind } : null;
}
