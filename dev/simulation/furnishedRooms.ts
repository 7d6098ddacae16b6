/** Seeded rooms with furniture, and the LiDAR meshes that a scan of them gives. Lengths are metres. */
import { isInsideOutline, type FloorPoint } from '@/domain/geometry/floorPoint';
import { rotateFloorPoint } from '@/domain/geometry/floorVector';
import { toRadians } from '@/domain/geometry/scalar';
import { getDistance, type Vec3 } from '@/domain/geometry/vec3';
import type { TriangleMesh } from '@/domain/model/triangleMesh';
import { parseCorners } from '@dev/testing/sampleRooms';
import { MeshBuilder } from './meshBuilder';
import { createSeededRandom, type SeededRandom } from './random';
import {
  createBoxSurfaces,
  createShellSurfaces,
  type BoxBounds,
  type Surface,
} from './roomGeometry';

export const ROOM_SHAPES = ['rectangular', 'lShaped', 'oblique'] as const;
export type RoomShape = (typeof ROOM_SHAPES)[number];

export type FurnishedRoom = { corners: FloorPoint[]; ceilingM: number; furniture: BoxBounds[] };

export type ScanConditions = {
  seed?: number;
  headingDeg?: number;
  spacingM?: number;
  vertexNoiseM?: number;
  /** The number of patches, 0.3 to 0.8 m wide, that the scan missed. */
  gapCount?: number;
  /** Excludes further points, in room coordinates. */
  isMissed?: (point: Vec3, surface: Surface) => boolean;
  /** Surfaces beyond the room, such as a hallway. */
  extraSurfaces?: Surface[];
};

const SHADOW_MARGIN_M = 0.1;
const SESSION_ORIGIN = { x: 1.3, y: 1.4, z: 1.7 };

function createCorners(
  shape: RoomShape,
  widthM: number,
  depthM: number,
  random: SeededRandom,
): FloorPoint[] {
  const cutX = widthM - random.nextUniform(0.8, widthM - 2.4);
  const cutZ = depthM - random.nextUniform(0.6, depthM - 2);
  const slantM = depthM * Math.tan(toRadians(random.nextUniform(10, 20)));
  const obliqueCorners =
    random.nextUniform() < 0.5
      ? `${widthM + slantM},${depthM}`
      : `${widthM},${cutZ} ${cutX},${depthM}`;
  const farCorners: Record<RoomShape, string> = {
    rectangular: `${widthM},${depthM}`,
    lShaped: `${widthM},${cutZ} ${cutX},${cutZ} ${cutX},${depthM}`,
    oblique: obliqueCorners,
  };
  return parseCorners(`0,0 ${widthM},0 ${farCorners[shape]} 0,${depthM}`);
}

/** A wardrobe in a corner, a sofa and a bookcase against walls, and a table. */
export function createFurnishedRoom(shape: RoomShape, seed: number): FurnishedRoom {
  const random = createSeededRandom(seed);
  const widthM = random.nextUniform(3.6, 7);
  const depthM = random.nextUniform(3.2, 5.5);
  const ceilingM = random.nextUniform(2.3, 3.1);
  const wardrobeWidthM = random.nextUniform(0.8, 1.6);
  const wardrobeHeightM = random.nextUniform(1.8, 2.05);
  return {
    corners: createCorners(shape, widthM, depthM, random),
    ceilingM,
    furniture: [
      { x: [0, wardrobeWidthM], y: [0, wardrobeHeightM], z: [0, 0.6] },
      { x: [widthM - 1.9, widthM - 0.1], y: [0, 0.85], z: [0.05, 0.95] },
      { x: [0, 0.3], y: [0, 1.8], z: [depthM - 1.5, depthM - 0.6] },
      { x: [1, 2.2], y: [0.7, 0.75], z: [1.3, 2] },
    ],
  };
}

function isInShadow(point: Vec3, box: BoxBounds): boolean {
  return (['x', 'y', 'z'] as const).every(
    (axis) =>
      point[axis] > box[axis][0] - SHADOW_MARGIN_M && point[axis] < box[axis][1] + SHADOW_MARGIN_M,
  );
}

/** Walls and floor are missing behind furniture, and the origin and heading are arbitrary. */
export function createScannedMesh(
  { corners, ceilingM, furniture }: FurnishedRoom,
  {
    seed = 1,
    headingDeg = 0,
    spacingM = 0.08,
    vertexNoiseM = 0.01,
    gapCount = 0,
    isMissed = () => false,
    extraSurfaces = [],
  }: ScanConditions = {},
): TriangleMesh {
  const random = createSeededRandom(seed);
  const builder = new MeshBuilder(spacingM, (point) => {
    const [x, y, z] = (['x', 'y', 'z'] as const).map(
      (axis) => point[axis] - SESSION_ORIGIN[axis] + random.nextGaussian(vertexNoiseM),
    );
    return { ...rotateFloorPoint({ x, z }, toRadians(headingDeg)), y };
  });
  const gaps = Array.from({ length: gapCount }, (_, index) => {
    const start = corners[index % corners.length];
    const end = corners[(index + 1) % corners.length];
    const fraction = random.nextUniform();
    const center = {
      x: start.x + fraction * (end.x - start.x),
      y: random.nextUniform(0, ceilingM),
      z: start.z + fraction * (end.z - start.z),
    };
    return { center, radiusM: random.nextUniform(0.15, 0.4) };
  });

  function addSurface(surface: Surface, isVisible: (point: Vec3) => boolean): void {
    builder.addRegion(
      surface,
      { center: surface.origin, radiusM: Infinity },
      (point) =>
        isVisible(point) &&
        !isMissed(point, surface) &&
        gaps.every(({ center, radiusM }) => getDistance(point, center) > radiusM),
    );
  }

  for (const surface of [...createShellSurfaces(corners, ceilingM), ...extraSurfaces])
    addSurface(surface, (point) => !furniture.some((box) => isInShadow(point, box)));
  for (const surface of furniture.flatMap((box) => createBoxSurfaces('furniture', box, 'grey'))) {
    const { x, z } = surface.normal;
    // A side that stands against a wall cannot be seen.
    addSurface(surface, (point) =>
      isInsideOutline(
        { x: point.x + x * SHADOW_MARGIN_M, z: point.z + z * SHADOW_MARGIN_M },
        corners,
      ),
    );
  }
  return builder.toMesh();
}
