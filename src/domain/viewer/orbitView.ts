/** The viewer's camera, which orbits a target. It is pure, so labels and GL share one projection. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { createArCamera, toCameraSpace } from '@/domain/ar/camera';
import { clampNumber, toRadians } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  getCrossProduct,
  getDistance,
  getMagnitude,
  interpolateVectors,
  scaleVector,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { ScreenPoint, ScreenRect, ScreenSize } from '@/domain/overlay/screenOverlay';
import { listFrameVertices, type ModelFrame } from './modelFrame';

export type ViewMode = 'orbit' | 'top';

/** At `zoom` 1 the model fills the free area. `offset` moves the target from the model's centre. */
export type OrbitView = { yawRad: number; pitchRad: number; zoom: number; offset: Vec3 };

/** `freeArea` is the part of the viewport that no control covers. */
export type ViewerStage = { frame: ModelFrame; viewport: ScreenSize; freeArea: ScreenRect };

const ORIGIN = { x: 0, y: 0, z: 0 };

export const VIEW_PRESETS: Record<ViewMode, OrbitView> = {
  orbit: { yawRad: toRadians(32), pitchRad: toRadians(40), zoom: 1, offset: ORIGIN },
  top: { yawRad: 0, pitchRad: toRadians(90), zoom: 1, offset: ORIGIN },
};

const PITCH_RANGE_RAD = { min: toRadians(5), max: toRadians(90) };
const ZOOM_RANGE = { min: 0.5, max: 5 };
const ROTATION_RAD_PER_POINT = toRadians(0.4);
const FOCAL_LENGTH_TO_WIDTH = 2;
// Leaves room for the labels on the model's edges.
const FIT_MARGIN = 30;
const MIN_RADIUS_M = 0.05;

export function getFrameSphere(frame: ModelFrame): { center: Vec3; radiusM: number } {
  const vertices = listFrameVertices(frame);
  const [x, y, z] = (['x', 'y', 'z'] as const).map((axis) => {
    const values = vertices.map((vertex) => vertex[axis]);
    return (Math.min(...values) + Math.max(...values)) / 2;
  });
  const center = { x, y, z };
  const distancesM = vertices.map((vertex) => getDistance(vertex, center));
  return { center, radiusM: Math.max(MIN_RADIUS_M, ...distancesM) };
}

function createCameraAt(position: Vec3, view: OrbitView, viewport: ScreenSize): ArCamera {
  const { yawRad, pitchRad } = view;
  const forward = {
    x: -Math.sin(yawRad) * Math.cos(pitchRad),
    y: -Math.sin(pitchRad),
    z: -Math.cos(yawRad) * Math.cos(pitchRad),
  };
  const up = getCrossProduct({ x: Math.cos(yawRad), y: 0, z: -Math.sin(yawRad) }, forward);
  const focalLength = FOCAL_LENGTH_TO_WIDTH * viewport.width;
  return createArCamera({ position, forward, up }, focalLength, viewport);
}

/** The distance at which the model fits in both presets. It does not change while orbiting. */
function getFitDistance({ frame, viewport, freeArea }: ViewerStage): number {
  const { center } = getFrameSphere(frame);
  const halfWidth = Math.max(FIT_MARGIN, freeArea.width / 2 - FIT_MARGIN);
  const halfHeight = Math.max(FIT_MARGIN, freeArea.height / 2 - FIT_MARGIN);
  const distancesM = Object.values(VIEW_PRESETS).flatMap((preset) => {
    const camera = createCameraAt(center, preset, viewport);
    return listFrameVertices(frame).map((vertex) => {
      const { x, y, z } = toCameraSpace(vertex, camera);
      return camera.focalLength * Math.max(Math.abs(x) / halfWidth, Math.abs(y) / halfHeight) - z;
    });
  });
  return Math.max(4 * MIN_RADIUS_M, ...distancesM);
}

/** The target appears at the centre of the free area. */
export function getOrbitCamera(view: OrbitView, stage: ViewerStage): ArCamera {
  const { viewport, freeArea } = stage;
  const target = addScaledVector(getFrameSphere(stage.frame).center, view.offset, 1);
  const camera = createCameraAt(target, view, viewport);
  const distanceM = getFitDistance(stage);
  // Zooming narrows the field of view, so the camera never enters the model.
  const focalLength = camera.focalLength * view.zoom;
  const centerShift = freeArea.y + freeArea.height / 2 - viewport.height / 2;
  const position = addScaledVector(
    addScaledVector(target, camera.forward, -distanceM),
    camera.up,
    (centerShift * distanceM) / focalLength,
  );
  return { ...camera, position, focalLength };
}

export function rotateView(view: OrbitView, drag: ScreenPoint): OrbitView {
  const pitchRad = view.pitchRad + drag.y * ROTATION_RAD_PER_POINT;
  return {
    ...view,
    yawRad: view.yawRad - drag.x * ROTATION_RAD_PER_POINT,
    pitchRad: clampNumber(pitchRad, PITCH_RANGE_RAD.min, PITCH_RANGE_RAD.max),
  };
}

export function zoomView(view: OrbitView, factor: number): OrbitView {
  return { ...view, zoom: clampNumber(view.zoom * factor, ZOOM_RANGE.min, ZOOM_RANGE.max) };
}

/** The model follows the fingers, and the target stays within the model's radius. */
export function panView(view: OrbitView, drag: ScreenPoint, stage: ViewerStage): OrbitView {
  const { right, up, focalLength } = getOrbitCamera(view, stage);
  const metresPerPoint = getFitDistance(stage) / focalLength;
  const offset = addScaledVector(
    addScaledVector(view.offset, right, -drag.x * metresPerPoint),
    up,
    drag.y * metresPerPoint,
  );
  const excessRatio = getMagnitude(offset) / getFrameSphere(stage.frame).radiusM;
  return { ...view, offset: scaleVector(offset, 1 / Math.max(1, excessRatio)) };
}

/** The yaw takes the shorter way round. */
export function interpolateViews(start: OrbitView, end: OrbitView, fraction: number): OrbitView {
  const turnRad = end.yawRad - start.yawRad;
  return {
    yawRad: start.yawRad + fraction * Math.atan2(Math.sin(turnRad), Math.cos(turnRad)),
    pitchRad: start.pitchRad + fraction * (end.pitchRad - start.pitchRad),
    zoom: start.zoom + fraction * (end.zoom - start.zoom),
    offset: interpolateVectors(start.offset, end.offset, fraction),
  };
}
