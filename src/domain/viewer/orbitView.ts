/** The viewer's camera, which orbits a target. It is pure, so labels and GL share one projection. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { createArCamera, toCameraSpace } from '@/domain/ar/camera';
import { clampNumber, toRadians } from '@/domain/geometry/scalar';
import {
  addScaledVector,
  addVectors,
  getCrossProduct,
  getDistance,
  getMagnitude,
  interpolateVectors,
  scaleVector,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { ScreenPoint, ScreenRect, ScreenSize } from '@/domain/overlay/screenOverlay';
import { listFrameVertices, type ModelFrame } from './modelFrame';

export type ViewPreset = 'orbit' | 'top';

/** At `zoom` 1 the model fills the free area. `offset` moves the target from the model's centre. */
export type OrbitView = { yawRad: number; pitchRad: number; zoom: number; offset: Vec3 };

/** `freeArea` is the part of the viewport that no control covers. */
export type ViewerStage = { frame: ModelFrame; viewport: ScreenSize; freeArea: ScreenRect };

const ORIGIN = { x: 0, y: 0, z: 0 };

export const VIEW_PRESETS: Record<ViewPreset, OrbitView> = {
  orbit: { yawRad: toRadians(32), pitchRad: toRadians(40), zoom: 1, offset: ORIGIN },
  top: { yawRad: 0, pitchRad: toRadians(90), zoom: 1, offset: ORIGIN },
};

const PITCH_RANGE_RAD = { min: toRadians(5), max: toRadians(90) };
const ZOOM_RANGE = { min: 0.5, max: 5 };
const ROTATION_RAD_PER_POINT = toRadians(0.4);
const FOCAL_LENGTH_TO_WIDTH = 2;
// Leaves room for the labels on the model's edges.
const FIT_MARGIN = 26;
const MAX_PAN_RADIUS_RATIO = 0.9;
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

function getPresetDistance(preset: OrbitView, { frame, viewport, freeArea }: ViewerStage): number {
  const halfWidth = Math.max(FIT_MARGIN, freeArea.width / 2 - FIT_MARGIN);
  const halfHeight = Math.max(FIT_MARGIN, freeArea.height / 2 - FIT_MARGIN);
  const camera = createCameraAt(getFrameSphere(frame).center, preset, viewport);
  const distancesM = listFrameVertices(frame).map((vertex) => {
    const { x, y, z } = toCameraSpace(vertex, camera);
    return camera.focalLength * Math.max(Math.abs(x) / halfWidth, Math.abs(y) / halfHeight) - z;
  });
  return Math.max(4 * MIN_RADIUS_M, ...distancesM);
}

/** The model fits in both presets. The distance ignores the yaw, so turning does not resize it. */
function getFitDistance({ pitchRad }: OrbitView, stage: ViewerStage): number {
  const { orbit, top } = VIEW_PRESETS;
  const topWeight = Math.max(0, (pitchRad - orbit.pitchRad) / (top.pitchRad - orbit.pitchRad));
  return (
    (1 - topWeight) * getPresetDistance(orbit, stage) + topWeight * getPresetDistance(top, stage)
  );
}

/**
 * The camera's viewport starts at the top of the screen and is centred on the free area, where the
 * target appears. The screen shows more than that viewport below it.
 */
export function getOrbitCamera(view: OrbitView, stage: ViewerStage): ArCamera {
  const { y, height } = stage.freeArea;
  const target = addVectors(getFrameSphere(stage.frame).center, view.offset);
  const camera = createCameraAt(target, view, { ...stage.viewport, height: 2 * y + height });
  return {
    ...camera,
    position: addScaledVector(target, camera.forward, -getFitDistance(view, stage)),
    // Zooming narrows the field of view, so the camera never enters the model.
    focalLength: camera.focalLength * view.zoom,
  };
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
  const metresPerPoint = getFitDistance(view, stage) / focalLength;
  const offset = addScaledVector(
    addScaledVector(view.offset, right, -drag.x * metresPerPoint),
    up,
    drag.y * metresPerPoint,
  );
  const maxOffsetM = MAX_PAN_RADIUS_RATIO * getFrameSphere(stage.frame).radiusM;
  const excessRatio = getMagnitude(offset) / maxOffsetM;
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
