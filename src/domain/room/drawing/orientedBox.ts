/** Rotated rectangles, for keeping labels clear of each other and of the walls. */
import { getFloorDistance, type FloorPoint } from '@/domain/geometry/floorPoint';
import {
  getFloorDotProduct,
  offsetFloorPoint,
  subtractFloorPoints,
} from '@/domain/geometry/floorVector';

/** `widthMm` is measured along the unit vector `direction`. */
export type OrientedBox = {
  center: FloorPoint;
  direction: FloorPoint;
  widthMm: number;
  heightMm: number;
};

function getPerpendicular({ x, z }: FloorPoint): FloorPoint {
  return { x: -z, z: x };
}

/** Half the length of the projection of `box` onto the unit vector `axis`. */
export function getHalfExtentMm(
  { direction, widthMm, heightMm }: OrientedBox,
  axis: FloorPoint,
): number {
  const along = direction.x * axis.x + direction.z * axis.z;
  const across = direction.x * axis.z - direction.z * axis.x;
  return (Math.abs(along) * widthMm + Math.abs(across) * heightMm) / 2;
}

/** The separating axis test. Boxes nearer than `gapMm` count as overlapping. */
export function doBoxesOverlap(a: OrientedBox, b: OrientedBox, gapMm: number): boolean {
  const offset = subtractFloorPoints(a.center, b.center);
  const axes = [
    a.direction,
    getPerpendicular(a.direction),
    b.direction,
    getPerpendicular(b.direction),
  ];
  return axes.every(
    (axis) =>
      Math.abs(getFloorDotProduct(offset, axis)) <
      getHalfExtentMm(a, axis) + getHalfExtentMm(b, axis) + gapMm,
  );
}

/** A box without height. `start` and `end` must differ. */
export function createSegmentBox(start: FloorPoint, end: FloorPoint): OrientedBox {
  const widthMm = getFloorDistance(start, end);
  const direction = { x: (end.x - start.x) / widthMm, z: (end.z - start.z) / widthMm };
  return {
    center: offsetFloorPoint(start, direction, widthMm / 2),
    direction,
    widthMm,
    heightMm: 0,
  };
}

export function getBoxCorners({ center, direction, widthMm, heightMm }: OrientedBox): FloorPoint[] {
  return [-0.5, 0.5].flatMap((widthFraction) => {
    const endPoint = offsetFloorPoint(center, direction, widthMm * widthFraction);
    return [-0.5, 0.5].map((heightFraction) =>
      offsetFloorPoint(endPoint, getPerpendicular(direction), heightMm * heightFraction),
    );
  });
}
