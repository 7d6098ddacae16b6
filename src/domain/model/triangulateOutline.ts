/** Triangulates a simple polygon by ear clipping. */
import { getSignedArea, type FloorPoint } from '@/domain/geometry/floorPoint';
import { getOrientation } from '@/domain/geometry/floorVector';

type IndexTriple = [number, number, number];

function isEar(corners: FloorPoint[], remainingIndexes: number[], triple: IndexTriple): boolean {
  const [a, b, c] = triple.map((index) => corners[index]);
  const isCovered = (point: FloorPoint): boolean =>
    getOrientation(a, b, point) >= 0 &&
    getOrientation(b, c, point) >= 0 &&
    getOrientation(c, a, point) >= 0;
  return (
    getOrientation(a, b, c) > 0 &&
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
