/** Draws a TV at true size on its wall, with its dimensions and clearances. */
import { getPlaneAxes } from '@/domain/geometry/plane';
import { addScaledVector, type Vec3 } from '@/domain/geometry/vec3';
import type { OverlayScene, SceneSegment } from '@/domain/overlay/overlayScene';
import { createMeasuredSegment } from '@/domain/overlay/pathScene';
import { MM_PER_INCH, MM_PER_METRE } from '@/domain/units/units';
import type { DefinedWall } from '@/domain/wall/definedWall';
import { getCenterHeightMm, getSideClearances, type TvMount } from './tvMount';
import type { TvSize } from './tvSize';

// The gap between the screen and its dimension lines, as a fraction of its height.
const DIMENSION_GAP_RATIO = 0.08;

type WallPoint = [rightMm: number, upMm: number];

export function buildTvScene(
  mount: TvMount,
  size: TvSize,
  measuredWall: DefinedWall | null,
): OverlayScene {
  const { u, v } = getPlaneAxes(mount.normal);
  const toPosition = ([rightMm, upMm]: WallPoint): Vec3 =>
    addScaledVector(
      addScaledVector(mount.origin, u, rightMm / MM_PER_METRE),
      v,
      upMm / MM_PER_METRE,
    );
  const createLine = (
    start: WallPoint,
    end: WallPoint,
    style: SceneSegment['style'],
  ): SceneSegment => createMeasuredSegment(toPosition(start), toPosition(end), style);

  const right = size.widthMm / 2;
  const top = size.heightMm / 2;
  const gap = size.heightMm * DIMENSION_GAP_RATIO;
  const clearances = getSideClearances(mount, size, measuredWall);
  const centerHeightMm = getCenterHeightMm(mount);

  const segments: SceneSegment[] = [];
  if (centerHeightMm !== null && centerHeightMm > top)
    segments.push(createLine([0, -top], [0, -centerHeightMm], 'guide'));
  if (clearances && clearances.leftMm > 0)
    segments.push(createLine([-right, -top], [-right - clearances.leftMm, -top], 'guide'));
  if (clearances && clearances.rightMm > 0)
    segments.push(createLine([right, -top], [right + clearances.rightMm, -top], 'guide'));
  segments.push(
    createLine([right + gap, -top], [right + gap, top], 'placed'),
    createLine([-right, top + gap], [right, top + gap], 'placed'),
  );

  const corners: WallPoint[] = [
    [-right, top],
    [right, top],
    [right, -top],
    [-right, -top],
  ];
  return {
    points: [],
    segments,
    polygons: [
      {
        corners: corners.map(toPosition),
        style: 'screen',
        label: { kind: 'diagonal', lengthMm: size.diagonalIn * MM_PER_INCH },
      },
    ],
    reticle: 'hidden',
  };
}
