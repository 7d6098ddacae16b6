/** Checks that an outline is a simple shape. Coordinates are millimetres on any one plane. */
import { getFloorDistance, type FloorPoint } from './floorPoint';
import { getOrientation } from './floorVector';
import { clampNumber } from './scalar';

export type OutlineError = 'duplicate_corner' | 'collinear' | 'self_intersection';

export const OUTLINE_ERROR_MESSAGES: Record<OutlineError, string> = {
  duplicate_corner: 'There is already a corner here',
  collinear: 'Shape has no area',
  self_intersection: 'Shape lines cross',
};

/** Points nearer than this are coincident. */
const COINCIDENCE_MM = 1;

type Edge = { start: FloorPoint; end: FloorPoint };

function isOnEdge(point: FloorPoint, { start, end }: Edge): boolean {
  const deltaX = end.x - start.x;
  const deltaZ = end.z - start.z;
  const projection = (point.x - start.x) * deltaX + (point.z - start.z) * deltaZ;
  const fraction = clampNumber(projection / (deltaX * deltaX + deltaZ * deltaZ), 0, 1);
  const closest = { x: start.x + deltaX * fraction, z: start.z + deltaZ * fraction };
  return getFloorDistance(point, closest) < COINCIDENCE_MM;
}

function areSeparatedOnAxis(a: Edge, b: Edge, axis: keyof FloorPoint): boolean {
  const overlap =
    Math.min(Math.max(a.start[axis], a.end[axis]), Math.max(b.start[axis], b.end[axis])) -
    Math.max(Math.min(a.start[axis], a.end[axis]), Math.min(b.start[axis], b.end[axis]));
  return overlap <= -COINCIDENCE_MM;
}

function doEdgesMeet(a: Edge, b: Edge): boolean {
  // Also keeps the rounding error in the orientations of collinear edges from reading as a crossing.
  if (areSeparatedOnAxis(a, b, 'x') || areSeparatedOnAxis(a, b, 'z')) return false;
  const doCross =
    getOrientation(b.start, b.end, a.start) * getOrientation(b.start, b.end, a.end) < 0 &&
    getOrientation(a.start, a.end, b.start) * getOrientation(a.start, a.end, b.end) < 0;
  return (
    doCross ||
    isOnEdge(a.start, b) ||
    isOnEdge(a.end, b) ||
    isOnEdge(b.start, a) ||
    isOnEdge(b.end, a)
  );
}

/** Consecutive edges share a corner, so they conflict only when `next` runs back over `edge`. */
function doEdgesOverlap(edge: Edge, next: Edge): boolean {
  return isOnEdge(next.end, edge) || isOnEdge(edge.start, next);
}

function hasSelfIntersection(edges: Edge[], isClosed: boolean): boolean {
  return edges.some((edge, index) =>
    edges.slice(0, index).some((earlier, earlierIndex) => {
      if (earlierIndex === index - 1) return doEdgesOverlap(earlier, edge);
      const isClosingPair = isClosed && earlierIndex === 0 && index === edges.length - 1;
      return isClosingPair ? doEdgesOverlap(edge, earlier) : doEdgesMeet(earlier, edge);
    }),
  );
}

function findFarthestCorner(corners: FloorPoint[], origin: FloorPoint): FloorPoint {
  return corners.reduce((farthest, corner) =>
    getFloorDistance(corner, origin) > getFloorDistance(farthest, origin) ? corner : farthest,
  );
}

function areCollinear(corners: FloorPoint[]): boolean {
  const start = findFarthestCorner(corners, corners[0]);
  const end = findFarthestCorner(corners, start);
  return corners.every((corner) => isOnEdge(corner, { start, end }));
}

/**
 * The first rule that `corners` break, or null. Touching and overlapping edges count as crossing.
 * An open outline has no closing edge and may be a straight line. `corners` must not be empty.
 */
export function findOutlineError(
  corners: FloorPoint[],
  { isClosed }: { isClosed: boolean },
): OutlineError | null {
  const edges = (isClosed ? corners : corners.slice(0, -1)).map((start, index) => ({
    start,
    end: corners[(index + 1) % corners.length],
  }));
  if (edges.some(({ start, end }) => getFloorDistance(start, end) < COINCIDENCE_MM))
    return 'duplicate_corner';
  if (isClosed && areCollinear(corners)) return 'collinear';
  return hasSelfIntersection(edges, isClosed) ? 'self_intersection' : null;
}
