/** What the camera overlay shows while a room is walked. */
import { getFloorDistance } from '@/domain/geometry/floorPoint';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { HeightAim } from '@/domain/height/heightAim';
import type { OverlayScene, SceneReticle } from '@/domain/overlay/overlayScene';
import { createGuideSegment, createMeasuredSegment } from '@/domain/overlay/pathScene';
import { createLengthQuantity } from '@/domain/units/quantity';
import { MM_PER_METRE } from '@/domain/units/units';
import { toFloorPoint } from './captureRoom';

/** A wall's length ignores any difference in height between its corners. */
export function getWallLengthMm(start: Vec3, end: Vec3): number {
  return getFloorDistance(toFloorPoint(start), toFloorPoint(end));
}

export function getPlacedWallLengthsMm(positions: Vec3[]): number[] {
  return positions.slice(1).map((end, index) => getWallLengthMm(positions[index], end));
}

/** The placed corners, joined by one labelled wall for each of `wallLengthsMm`. */
export function createOutlineScene(positions: Vec3[], wallLengthsMm: number[]): OverlayScene {
  const isClosed = positions.length > 0 && wallLengthsMm.length === positions.length;
  return {
    points: positions,
    segments: wallLengthsMm.slice(0, positions.length).map((lengthMm, index) => ({
      start: positions[index],
      end: positions[(index + 1) % positions.length],
      style: 'placed',
      label: createLengthQuantity(lengthMm),
    })),
    polygons: isClosed ? [{ corners: positions, style: 'area', label: null }] : [],
    reticle: 'searching',
  };
}

/** Adds the reticle, the line from it down to `floorPosition`, and the wall that would end there. */
export function addCornerAim(
  scene: OverlayScene,
  reticle: SceneReticle,
  floorPosition: Vec3,
): OverlayScene {
  const segments = [...scene.segments];
  const start = scene.points.at(-1);
  if (floorPosition.y !== reticle.position.y)
    segments.push(createGuideSegment(reticle.position, floorPosition));
  if (start) {
    const label = createLengthQuantity(getWallLengthMm(start, floorPosition));
    segments.push({ start, end: floorPosition, style: 'live', label });
  }
  return { ...scene, segments, reticle };
}

/** Adds the height above `base`: the measured `ceilingMm` if there is one, otherwise the aimed one. */
export function addCeilingAim(
  scene: OverlayScene,
  base: Vec3,
  heightAim: HeightAim | null,
  ceilingMm: number | null,
): OverlayScene {
  const segments = [...scene.segments];
  if (ceilingMm !== null)
    segments.push(
      createMeasuredSegment(base, { ...base, y: base.y + ceilingMm / MM_PER_METRE }, 'placed'),
    );
  if (!heightAim) return { ...scene, segments };
  const { position, top, plane } = heightAim;
  segments.push(createGuideSegment(position, top));
  if (ceilingMm === null) segments.push(createMeasuredSegment(base, top, 'live'));
  return { ...scene, segments, reticle: { position, normal: plane.normal, isSnapped: false } };
}
