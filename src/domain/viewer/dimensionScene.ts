/** Chooses the edges of a model that carry a dimension label from one point of view. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { projectPoint, toCameraSpace } from '@/domain/ar/camera';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorDotProduct, subtractFloorPoints } from '@/domain/geometry/floorVector';
import { interpolateVectors, type Vec3 } from '@/domain/geometry/vec3';
import { toModelPoint } from '@/domain/model/roomModel';
import type { OverlayScene, SceneSegment } from '@/domain/overlay/overlayScene';
import { createGuideSegment } from '@/domain/overlay/pathScene';
import { getWalls, type Wall } from '@/domain/room/walls';
import { createLengthQuantity } from '@/domain/units/quantity';
import { MM_PER_METRE } from '@/domain/units/units';
import type { ModelFrame } from './modelFrame';

// From a steeper angle than about 70°, a vertical edge is too short to label.
const STEEP_PITCH_SINE = 0.94;
// In points. A shorter wall gets its label when the user zooms in.
const MIN_LABELLED_LENGTH = 52;

function isLookingDown({ forward }: ArCamera): boolean {
  return -forward.y >= STEEP_PITCH_SINE;
}

/** In metres. A wall is drawn faded when the camera is outside it. */
function getOutwardDistance(point: Vec3, wall: Wall): number {
  const offset = subtractFloorPoints(point, toModelPoint(wall.start, 0));
  return getFloorDotProduct(offset, wall.outwardNormal);
}

/** Along the floor for a faded wall, and otherwise along the top, so that it covers nothing. */
function createWallSegment(wall: Wall, { heightMm }: ModelFrame, camera: ArCamera): SceneSegment {
  const isFaded = getOutwardDistance(camera.position, wall) > 0;
  const edgeHeightMm = isFaded && !isLookingDown(camera) ? 0 : heightMm;
  return {
    start: toModelPoint(wall.start, edgeHeightMm),
    end: toModelPoint(wall.end, edgeHeightMm),
    style: 'placed',
    label: createLengthQuantity(wall.lengthMm),
  };
}

function isBehindWall(point: Vec3, wall: Wall, heightMm: number, camera: ArCamera): boolean {
  const pointDistanceM = getOutwardDistance(point, wall);
  const cameraDistanceM = getOutwardDistance(camera.position, wall);
  if (cameraDistanceM >= 0 || pointDistanceM * MM_PER_METRE < 1) return false;
  const fraction = pointDistanceM / (pointDistanceM - cameraDistanceM);
  const crossing = interpolateVectors(point, camera.position, fraction);
  const offset = subtractFloorPoints(crossing, toModelPoint(wall.start, 0));
  const alongMm = getFloorDotProduct(offset, wall.direction) * MM_PER_METRE;
  return alongMm > 0 && alongMm < wall.lengthMm && crossing.y * MM_PER_METRE < heightMm;
}

function getScreenLength({ start, end }: SceneSegment, camera: ArCamera): number {
  const a = projectPoint(start, camera);
  const b = projectPoint(end, camera);
  return a && b ? Math.hypot(a.x - b.x, a.y - b.y) : 0;
}

/** Longer walls come last, which gives their labels priority. */
function listRoomSegments(frame: ModelFrame, camera: ArCamera): SceneSegment[] {
  const walls = getWalls(frame.corners).sort((a, b) => a.lengthMm - b.lengthMm);
  return walls
    .map((wall) => createWallSegment(wall, frame, camera))
    .filter((segment) => getScreenLength(segment, camera) >= MIN_LABELLED_LENGTH)
    .filter(({ start, end }) => {
      const middle = interpolateVectors(start, end, 0.5);
      return !walls.some((wall) => isBehindWall(middle, wall, frame.heightMm, camera));
    });
}

/** The width and the depth, each on the nearer of its two sides. */
function listBoxSegments(frame: ModelFrame, camera: ArCamera): SceneSegment[] {
  const walls = getWalls(frame.corners);
  // The tolerance keeps the choice stable in the top view, where both sides are equally near.
  const isNearer = (a: Wall, b: Wall): boolean =>
    getOutwardDistance(camera.position, a) > getOutwardDistance(camera.position, b) + 0.001;
  return [0, 1].map((index) => {
    const [wall, oppositeWall] = [walls[index], walls[index + 2]];
    return createWallSegment(isNearer(wall, oppositeWall) ? wall : oppositeWall, frame, camera);
  });
}

/** At the corner that is furthest left on screen, where nothing can be in front of it. */
function createHeightSegment({ corners, heightMm }: ModelFrame, camera: ArCamera): SceneSegment {
  const getScreenX = (corner: FloorPoint): number => {
    const { x, z } = toCameraSpace(toModelPoint(corner, 0), camera);
    return x / z;
  };
  const corner = corners.reduce((best, next) =>
    getScreenX(next) < getScreenX(best) ? next : best,
  );
  return {
    start: toModelPoint(corner, 0),
    end: toModelPoint(corner, heightMm),
    style: 'live',
    label: createLengthQuantity(heightMm),
  };
}

export function buildDimensionScene(frame: ModelFrame, camera: ArCamera): OverlayScene {
  const segments = (frame.kind === 'box' ? listBoxSegments : listRoomSegments)(frame, camera);
  if (!isLookingDown(camera)) segments.push(createHeightSegment(frame, camera));
  return { points: [], polygons: [], segments, reticle: 'hidden' };
}

/** Adds the top outline, because a stored picture is cropped around its overlay. */
export function buildPictureScene(frame: ModelFrame, camera: ArCamera): OverlayScene {
  const scene = buildDimensionScene(frame, camera);
  const outline = getWalls(frame.corners).map(({ start, end }) =>
    createGuideSegment(toModelPoint(start, frame.heightMm), toModelPoint(end, frame.heightMm)),
  );
  return { ...scene, segments: [...outline, ...scene.segments] };
}
