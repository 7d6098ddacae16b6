/** Where a TV hangs. Positions are metres; the TV's size is millimetres. */
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { getAimRay } from '@/domain/ar/camera';
import { isNearRegion } from '@/domain/ar/planeRegion';
import { getPlaneAxes, getSignedPlaneDistance, type Plane } from '@/domain/geometry/plane';
import { getMean } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import { MM_PER_METRE } from '@/domain/units/units';
import { createFacingWall, findNearPlaneHit, type DefinedWall } from '@/domain/wall/definedWall';
import type { TvSize } from './tvSize';

/** A vertical plane whose origin is the centre of the screen. */
export type TvMount = Plane & { floorY: number | null };

/** From each side of the TV to the end of the wall. Negative where the TV overhangs. */
export type SideClearances = { leftMm: number; rightMm: number };

// A tracked region rarely reaches the edge of its wall.
const REGION_MARGIN_M = 0.5;
// A level plane nearer than this below the phone is furniture.
const MIN_FLOOR_DEPTH_M = 0.8;
// Ends that are further than this from the TV's plane belong to another wall.
const MAX_END_OFFSET_M = 0.15;
const CENTER_SNAP_M = 0.05;

/** The nearest wall along the aim ray, with its origin under the reticle. */
export function findAimedWall(
  { camera, planes }: ArFrame,
  definedWall: DefinedWall | null,
): Plane | null {
  const ray = getAimRay(camera);
  const hits: Plane[] = [];
  for (const plane of planes) {
    const origin = plane.alignment === 'vertical' && findNearPlaneHit(ray, plane);
    if (origin && isNearRegion(origin, plane, REGION_MARGIN_M))
      hits.push({ origin, normal: plane.normal });
  }
  const definedHit = definedWall && findNearPlaneHit(ray, definedWall);
  if (definedHit) hits.push({ origin: definedHit, normal: definedWall.normal });

  hits.sort((a, b) => getDistance(a.origin, ray.origin) - getDistance(b.origin, ray.origin));
  return hits.length > 0 ? createFacingWall(hits[0], camera.position) : null;
}

/** The height of the lowest level plane, or null while none is low enough to be the floor. */
export function findFloorY({ camera, planes }: ArFrame): number | null {
  const levelPlanes = planes.filter(({ alignment }) => alignment === 'horizontal');
  const lowestY = Math.min(...levelPlanes.map(({ origin }) => origin.y));
  return lowestY <= camera.position.y - MIN_FLOOR_DEPTH_M ? lowestY : null;
}

/** How far each end of `wall` is to the right of the TV's centre, or null for another wall. */
function getEndOffsetsM(mount: Plane, wall: DefinedWall | null): number[] | null {
  if (!wall) return null;
  const ends = [wall.start.position, wall.end.position];
  if (ends.some((end) => Math.abs(getSignedPlaneDistance(end, mount)) > MAX_END_OFFSET_M))
    return null;
  const { u } = getPlaneAxes(mount.normal);
  return ends.map((end) => getDotProduct(subtractVectors(end, mount.origin), u));
}

/** Returns null unless the TV hangs on `measuredWall`, whose two points are its ends. */
export function getSideClearances(
  mount: Plane,
  { widthMm }: TvSize,
  measuredWall: DefinedWall | null,
): SideClearances | null {
  const offsetsM = getEndOffsetsM(mount, measuredWall);
  return (
    offsetsM && {
      leftMm: -Math.min(...offsetsM) * MM_PER_METRE - widthMm / 2,
      rightMm: Math.max(...offsetsM) * MM_PER_METRE - widthMm / 2,
    }
  );
}

/** Keeps the TV above the floor, and snaps it to the middle of `measuredWall`. */
export function constrainMount(
  mount: TvMount,
  { heightMm }: TvSize,
  measuredWall: DefinedWall | null,
): TvMount {
  const middleOffsetM = getMean(getEndOffsetsM(mount, measuredWall) ?? [0]);
  const shiftM = Math.abs(middleOffsetM) <= CENTER_SNAP_M ? middleOffsetM : 0;
  const center = addScaledVector(mount.origin, getPlaneAxes(mount.normal).u, shiftM);
  const minY = (mount.floorY ?? -Infinity) + heightMm / 2 / MM_PER_METRE;
  return { ...mount, origin: { ...center, y: Math.max(center.y, minY) } };
}

/** A mount is placed as its centre, then the floor beneath it when that is known. */
export function toMountPoints(mount: TvMount, measuredPoint: PlacedPoint): PlacedPoint[] {
  const createPoint = (position: Vec3): PlacedPoint => ({
    ...measuredPoint,
    position,
    normal: mount.normal,
  });
  const center = createPoint(mount.origin);
  return mount.floorY === null
    ? [center]
    : [center, createPoint({ ...mount.origin, y: mount.floorY })];
}

export function toMount(points: PlacedPoint[]): TvMount | null {
  const center = points.at(0);
  if (!center?.normal) return null;
  const floorY = points.at(1)?.position.y ?? null;
  return { origin: center.position, normal: center.normal, floorY };
}

export function getCenterHeightMm({ origin, floorY }: TvMount): number | null {
  return floorY === null ? null : (origin.y - floorY) * MM_PER_METRE;
}
