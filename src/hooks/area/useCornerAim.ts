/** Aiming at the next corner of a shape: on a surface, on a plain wall, or at the first corner. */
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { isOnFirstCorner } from '@/domain/area/area';
import type { Plane } from '@/domain/geometry/plane';
import type { Vec3 } from '@/domain/geometry/vec3';
import { addWallUncertainty, findPlaneReticle, type DefinedWall } from '@/domain/wall/definedWall';
import type { ArSession } from '@/hooks/ar/useArSession';
import { useSnappedAim, type SnappedAim, type SnappedTarget } from '@/hooks/ar/useSnappedAim';
import { measureNearPlanePoint } from '@/services/ar/measureNearPlanePoint';

type CornerAimOptions = {
  corners: PlacedPoint[];
  /** Memoized positions of `corners` as they are drawn. */
  cornerPositions: Vec3[];
  wall: DefinedWall | null;
  isAiming: boolean;
};

export function useCornerAim(
  session: ArSession,
  { corners, cornerPositions, wall, isAiming }: CornerAimOptions,
): SnappedAim {
  const { tracker } = session;
  const surfaceAim = useSnappedAim(session, cornerPositions, isAiming && wall === null);
  const first = corners.at(0);
  // Where the reticle finds no surface, the shape continues on the plane of its first corner.
  const plane: Plane | null = first?.normal
    ? { origin: first.position, normal: first.normal }
    : wall;

  function getPlaneTarget(frame: ArFrame): SnappedTarget | null {
    const reticle = plane && findPlaneReticle(frame, plane);
    return reticle && { ...reticle, snapKind: null };
  }

  function getTarget(frame: ArFrame): SnappedTarget | null {
    const target = (wall ? null : surfaceAim.getTarget(frame)) ?? getPlaneTarget(frame);
    return target && isOnFirstCorner(target.position, corners, frame.camera.position)
      ? { ...target, position: corners[0].position, isSnapped: true, snapKind: 'point' }
      : target;
  }

  async function measurePoint(): Promise<PlacedPoint | null> {
    const surfacePoint = wall ? null : await surfaceAim.measurePoint();
    const point = surfacePoint ?? (plane && measureNearPlanePoint(tracker, plane));
    return point && wall ? addWallUncertainty(point, wall) : point;
  }

  return { ...surfaceAim, getTarget, measurePoint };
}
