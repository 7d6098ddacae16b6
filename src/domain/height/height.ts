/** The Height tool's reading and drawing. */
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { toStoredPoints } from '@/domain/ar/placedPoints';
import { getDistanceMm, getPathUncertaintyMm } from '@/domain/ar/uncertainty';
import { getPlaneAxes } from '@/domain/geometry/plane';
import { addScaledVector, UP, type Vec3 } from '@/domain/geometry/vec3';
import { createMeasurementValues, type MeasurementValues } from '@/domain/measurement/measurement';
import type { OverlayScene, SceneSegment } from '@/domain/overlay/overlayScene';
import { createGuideSegment, createMeasuredSegment } from '@/domain/overlay/pathScene';
import { findHeightAim, getHeightPlane } from './heightAim';

const CAP_HALF_WIDTH_M = 0.2;
const GUIDE_HEIGHT_M = 2;

/** Returns null until `points` holds the base and the top. */
export function createHeightValues(
  points: PlacedPoint[],
  hasLidar: boolean,
): MeasurementValues | null {
  if (points.length < 2) return null;
  const heightMm = getDistanceMm(points[0].position, points[1].position);
  return createMeasurementValues('height', {
    valuesMm: [heightMm],
    totalMm: heightMm,
    uncertaintyMm: getPathUncertaintyMm(points, hasLidar),
    points: toStoredPoints(points),
  });
}

/** A level bar across `top` that faces the camera. */
function createCap(top: Vec3, { camera }: ArFrame): SceneSegment {
  const { u } = getPlaneAxes(getHeightPlane(top, camera.position).normal);
  return {
    start: addScaledVector(top, u, -CAP_HALF_WIDTH_M),
    end: addScaledVector(top, u, CAP_HALF_WIDTH_M),
    style: 'placed',
    label: null,
  };
}

export function buildLiveHeightScene(base: Vec3, frame: ArFrame): OverlayScene {
  const aim = findHeightAim(base, frame.camera);
  if (!aim) {
    const guide = createGuideSegment(base, addScaledVector(base, UP, GUIDE_HEIGHT_M));
    return { points: [base], segments: [guide], polygons: [], reticle: 'searching' };
  }
  return {
    points: [base],
    segments: [
      createGuideSegment(aim.top, aim.position),
      createCap(aim.top, frame),
      createMeasuredSegment(base, aim.top, 'live'),
    ],
    polygons: [],
    reticle: { position: aim.position, normal: aim.plane.normal, isSnapped: false },
  };
}

export function buildPlacedHeightScene(base: Vec3, top: Vec3, frame: ArFrame): OverlayScene {
  return {
    points: [base, top],
    segments: [createCap(top, frame), createMeasuredSegment(base, top, 'placed')],
    polygons: [],
    reticle: 'hidden',
  };
}
