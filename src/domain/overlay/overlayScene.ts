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
const RETICLE_VERTEX_COUNT = 32;

function intersectNearPlane(start: Vec3, end: Vec3): Vec3 {
  return interpolateVectors(start, end, (NEAR_PLANE_M - start.z) / (end.z - start.z));
}

function projectSegment(
  { start, end, style, label }: SceneSegment,
  camera: ArCamera,
): ScreenOverlay['segments'][number] | null {
  const a = toCameraSpace(start, camera);
  const b = toCameraSpace(end, camera);
  if (a.z < NEAR_PLANE_M && b.z < NEAR_PLANE_M) return null;
  return {
    start: toScreenPoint(a.z < NEAR_PLANE_M ? intersectNearPlane(a, b) : a, camera),
    end: toScreenPoint(b.z < NEAR_PLANE_M ? intersectNearPlane(a, b) : b, camera),
    style,
    label,
  };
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
  return {
    ...camera.viewport,
    points: scene.points
      .map((point) => projectPoint(point, camera))
      .filter((point) => point !== null),
    segments: scene.segments
      .map((segment) => projectSegment(segment, camera))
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
