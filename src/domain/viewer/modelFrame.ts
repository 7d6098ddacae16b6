/** The floor outline and height that enclose a model, and the dimensions drawn on them. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { toCameraSpace } from '@/domain/ar/camera';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getFloorDotProduct, subtractFloorPoints } from '@/domain/geometry/floorVector';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { toModelPoint } from '@/domain/model/roomModel';
import type { OverlayScene, SceneSegment } from '@/domain/overlay/overlayScene';
import { alignOutline } from '@/domain/room/alignOutline';
import { getWalls, type Wall } from '@/domain/room/walls';
import { createLengthQuantity } from '@/domain/units/quantity';

/** Millimetres, in the model's coordinates. A `box` is the bounds of a scanned space. */
export type ModelFrame = { kind: 'room' | 'box'; corners: FloorPoint[]; heightMm: number };

// From a steeper angle than about 70°, a vertical edge is too short to label.
const MAX_HEIGHT_LABEL_PITCH_SINE = 0.94;

export function getModelFrame({
  roomPlan,
  valuesMm,
}: Pick<MeasurementValues, 'roomPlan' | 'valuesMm'>): ModelFrame {
  if (roomPlan)
    return {
      kind: 'room',
      corners: alignOutline(roomPlan.corners),
      heightMm: roomPlan.ceilingMm ?? 0,
    };
  const [widthMm = 0, depthMm = 0, heightMm = 0] = valuesMm;
  const corners = [
    { x: 0, z: 0 },
    { x: widthMm, z: 0 },
    { x: widthMm, z: depthMm },
    { x: 0, z: depthMm },
  ];
  return { kind: 'box', corners, heightMm };
}

/** Each corner at the floor and then at the top, in metres. */
export function listFrameVertices({ corners, heightMm }: ModelFrame): Vec3[] {
  return corners.flatMap((corner) => [toModelPoint(corner, 0), toModelPoint(corner, heightMm)]);
}

/** Positive when the camera is outside the wall, which is then drawn faded. */
function getCameraDistance(wall: Wall, camera: ArCamera): number {
  const offset = subtractFloorPoints(camera.position, toModelPoint(wall.start, 0));
  return getFloorDotProduct(offset, wall.outwardNormal);
}

function createWallSegment({ start, end, lengthMm }: Wall, heightMm: number): SceneSegment {
  return {
    start: toModelPoint(start, heightMm),
    end: toModelPoint(end, heightMm),
    style: 'placed',
    label: createLengthQuantity(lengthMm),
  };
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

/** A room labels every wall: a faded one along the floor, and the others along their top. */
export function buildDimensionScene(frame: ModelFrame, camera: ArCamera): OverlayScene {
  const walls = getWalls(frame.corners);
  const selectNearerWall = (a: Wall, b: Wall): Wall =>
    getCameraDistance(a, camera) > getCameraDistance(b, camera) ? a : b;
  const segments =
    frame.kind === 'box'
      ? [0, 1].map((index) =>
          createWallSegment(selectNearerWall(walls[index], walls[index + 2]), 0),
        )
      : [...walls]
          .sort((a, b) => a.lengthMm - b.lengthMm)
          .map((wall) =>
            createWallSegment(wall, getCameraDistance(wall, camera) > 0 ? 0 : frame.heightMm),
          );
  if (-camera.forward.y < MAX_HEIGHT_LABEL_PITCH_SINE)
    segments.push(createHeightSegment(frame, camera));
  return { points: [], polygons: [], segments, reticle: 'hidden' };
}
