/** Triangulates a simple polygon by ear clipping. */
import { getSignedArea, type FloorPoint } from '@/domain/geometry/floorPoint';

type IndexTriple = [number, number, number];

/** Twice the signed area of the triangle. */
function getTurn(a: FloorPoint, b: FloorPoint, c: FloorPoint): number {
  return (b.x - a.x) * (c.z - a.z) - (b.z - a.z) * (c.x - a.x);
}

function isEar(corners: FloorPoint[], remainingIndexes: number[], triple: IndexTriple): boolean {
  const [a, b, c] = triple.map((index) => corners[index]);
  const isCovered = (point: FloorPoint): boolean =>
    getTurn(a, b, point) >= 0 && getTurn(b, c, point) >= 0 && getTurn(c, a, point) >= 0;
  return (
    getTurn(a, b, c) > 0 &&
    remainingIndexes.every((index) => triple.includes(index) || !isCovered(corners[index]))
  );
}

/** Returns indexes into `corners`. Each triangle has a positive signed area, for either winding. */
export function triangulateOutline(corners: FloorPoint[]): IndexTriple[] {
  let remainingIndexes = corners.map((_, index) => index);
  if (getSignedArea(corners) < 0) remainingIndexes.reverse();
  const triangles: IndexTriple[] = [];
  while (remainingIndexes.length >= 3) {
    const ring = remainingIndexes;
    const ear = ring
      .map((index, position): IndexTriple => [
        ring[(position + ring.length - 1) % ring.length],
        index,
        ring[(position + 1) % ring.length],
      ])
      .find((triple) => isEar(corners, ring, triple));
    // Only collinear corners remain.
    if (!ear) break;
    triangles.push(ear);
    remainingIndexes = ring.filter((index) => index !== ear[1]);
  }
  return triangles;
}
