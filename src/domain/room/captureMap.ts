/** The small top-down map of a room that is being walked. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { rotateFloorPoint, subtractFloorPoints } from '@/domain/geometry/floorVector';
import { clampNumber } from '@/domain/geometry/scalar';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';
import { toFloorPoint } from './captureRoom';
import { getPlanBounds } from './drawing/planDrawing';

const MIN_EXTENT_MM = 6000;
const EXTENT_RATIO = 1.4;
const EDGE_MARGIN_PT = 6;

/** The angle that makes the first wall horizontal. */
function getRotationRad([first, second]: FloorPoint[]): number {
  if (!second) return 0;
  return -Math.atan2(second.z - first.z, second.x - first.x);
}

/**
 * Returns a function from session positions to whole points on a square map of `size` points that
 * shows all of `cornerPositions`, which must not be empty. A position beyond the map stays at its edge.
 */
export function createMapProjection(
  cornerPositions: Vec3[],
  size: number,
): (position: Vec3) => ScreenPoint {
  const corners = cornerPositions.map(toFloorPoint);
  const rotationRad = getRotationRad(corners);
  const { center, widthMm, heightMm } = getPlanBounds(
    corners.map((corner) => rotateFloorPoint(corner, rotationRad)),
  );
  const pointsPerMm = size / Math.max(MIN_EXTENT_MM, EXTENT_RATIO * Math.max(widthMm, heightMm));
  const toMapCoordinate = (offsetMm: number): number =>
    Math.round(
      clampNumber(size / 2 + offsetMm * pointsPerMm, EDGE_MARGIN_PT, size - EDGE_MARGIN_PT),
    );
  return (position) => {
    const { x, z } = subtractFloorPoints(
      rotateFloorPoint(toFloorPoint(position), rotationRad),
      center,
    );
    return { x: toMapCoordinate(x), y: toMapCoordinate(z) };
  };
}
