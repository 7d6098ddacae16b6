/** What an AR tool draws, in session coordinates, and its projection onto the screen. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { NEAR_PLANE_M, projectPoint, toCameraSpace, toScreenPoint } from '@/domain/ar/camera';
import { getPlaneAxes } from '@/domain/geometry/plane';
import {
  addScaledVector,
  getDistance,
  interpolateVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { ScreenOverlay, ScreenPoint } from './screenOverlay';

export type SceneSegment = Omit<ScreenOverlay['segments'][number], 'start' | 'end'> & {
  start: Vec3;
  end: Vec3;
};
type ScenePolygon = Omit<ScreenOverlay['polygons'][number], 'corners'> & { corners: Vec3[] };

export type SceneReticle = {
  position: Vec3;
  /** The ring faces the camera when this is null. */
  normal: Vec3 | null;
  isSnapped: boolean;
};

export type OverlayScene = {
  points: Vec3[];
  /** When labels compete for space, later segments win. */
  segments: SceneSegment[];
  polygons: ScenePolygon[];
  /** `searching` draws a dashed ring at the centre of the screen. */
  reticle: SceneReticle | 'searching' | 'hidden';
};

const RETICLE_RADIUS = 34;
const RETICLE_VERTEX_COUNT = 24;

function intersectNearPlane(start: Vec3, end: Vec3): Vec3 {
  return interpolateVectors(start, end, (NEAR_PLANE_M - start.z) / (end.z - start.z));
}

/** `projectedPoints` holds the positions that are already projected, since segments share their ends. */
function projectSegment(
  { start, end, style, label }: SceneSegment,
  camera: ArCamera,
  projectedPoints: Map<Vec3, ScreenPoint | null>,
): ScreenOverlay['segments'][number] | null {
  const screenStart = projectedPoints.get(start) ?? projectPoint(start, camera);
  const screenEnd = projectedPoints.get(end) ?? projectPoint(end, camera);
  if (screenStart && screenEnd) return { start: screenStart, end: screenEnd, style, label };
  if (!screenStart && !screenEnd) return null;
  const nearPoint = toScreenPoint(
    intersectNearPlane(toCameraSpace(start, camera), toCameraSpace(end, camera)),
    camera,
  );
  return { start: screenStart ?? nearPoint, end: screenEnd ?? nearPoint, style, label };
}

/** Clips the closed outline against the near plane (Sutherland–Hodgman), then projects it. */
function projectOutline(corners: Vec3[], camera: ArCamera): ScreenPoint[] {
  const cameraCorners = corners.map((corner) => toCameraSpace(corner, camera));
  const screenCorners: ScreenPoint[] = [];
  cameraCorners.forEach((corner, index) => {
    const next = cameraCorners[(index + 1) % cameraCorners.length];
    const isVisible = corner.z >= NEAR_PLANE_M;
    if (isVisible) screenCorners.push(toScreenPoint(corner, camera));
    if (isVisible !== next.z >= NEAR_PLANE_M)
      screenCorners.push(toScreenPoint(intersectNearPlane(corner, next), camera));
  });
  return screenCorners;
}

export function projectScene(scene: OverlayScene, camera: ArCamera): ScreenOverlay {
  const projectedPoints = new Map<Vec3, ScreenPoint | null>();
  for (const point of scene.points) projectedPoints.set(point, projectPoint(point, camera));
  return {
    ...camera.viewport,
    points: [...projectedPoints.values()].filter((point) => point !== null),
    segments: scene.segments
      .map((segment) => projectSegment(segment, camera, projectedPoints))
      .filter((segment) => segment !== null),
    polygons: scene.polygons
      .map((polygon) => ({ ...polygon, corners: projectOutline(polygon.corners, camera) }))
      .filter(({ corners }) => corners.length >= 3),
  };
}

/** The outline of a ring that lies on the surface and keeps its width on screen at any distance. */
export function projectReticleRing(
  { position, normal }: SceneReticle,
  camera: ArCamera,
): ScreenPoint[] {
  const radiusM = (RETICLE_RADIUS * getDistance(position, camera.position)) / camera.focalLength;
  const { u, v } = getPlaneAxes(normal ?? camera.forward);
  const vertices = Array.from({ length: RETICLE_VERTEX_COUNT }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / RETICLE_VERTEX_COUNT;
    return addScaledVector(
      addScaledVector(position, u, radiusM * Math.cos(angleRad)),
      v,
      radiusM * Math.sin(angleRad),
    );
  });
  return projectOutline(vertices, camera);
}
