/** Draws the progress of a scan: its map in a square, and its markers over the camera image. */
import type { ArCamera } from '@/domain/ar/arTypes';
import { projectPoint } from '@/domain/ar/camera';
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { offsetFloorPoint } from '@/domain/geometry/floorVector';
import type { Vec3 } from '@/domain/geometry/vec3';
import { createHaloedStroke, type PathShape } from '@/domain/overlay/overlayShapes';
import { createLinePath, isInsideRect } from '@/domain/overlay/screenGeometry';
import type { ScreenPoint } from '@/domain/overlay/screenOverlay';
import { FIXED_COLORS } from '@/theme/palettes';
import { MAP_CELL_SIZE_M, type ScanMap } from './scanMap';

const MIN_SPAN_M = 4;
const MARGIN_M = 0.5;
const MARKER_DIAMETER = 4;

export type ScanSketch = {
  wallPath: string;
  /** Zero-length lines, to be stroked `cellSize` wide with round caps. */
  floorPath: string;
  cellSize: number;
  toSketchPoint: (point: FloorPoint) => ScreenPoint;
};

/** The sketch is `size` points wide and holds the whole map and `cameraPosition`. */
export function drawScanSketch(map: ScanMap, cameraPosition: FloorPoint, size: number): ScanSketch {
  const walls = [...map.walls.values()];
  const floor = [...map.floor.values()];
  const points = [cameraPosition, ...walls, ...floor];
  const [xRange, zRange] = (['x', 'z'] as const).map((axis) => {
    const values = points.map((point) => point[axis]);
    const min = values.reduce((a, b) => Math.min(a, b));
    const max = values.reduce((a, b) => Math.max(a, b));
    return { center: (min + max) / 2, spanM: max - min + 2 * MARGIN_M };
  });
  const scale = size / Math.max(MIN_SPAN_M, xRange.spanM, zRange.spanM);
  const toSketchPoint = ({ x, z }: FloorPoint): ScreenPoint => ({
    x: size / 2 + (x - xRange.center) * scale,
    y: size / 2 + (z - zRange.center) * scale,
  });

  const wallStrokes = walls.map((surfel) => {
    const tangent = { x: -surfel.normal.z, z: surfel.normal.x };
    const ends = [-0.4, 0.4].map((cells) =>
      toSketchPoint(offsetFloorPoint(surfel, tangent, cells * MAP_CELL_SIZE_M)),
    );
    return createLinePath(ends);
  });
  const floorDots = floor.map(toSketchPoint).map((point) => createLinePath([point, point]));
  return {
    wallPath: wallStrokes.join(''),
    floorPath: floorDots.join(''),
    cellSize: MAP_CELL_SIZE_M * scale,
    toSketchPoint,
  };
}

export function drawMarkers(markers: Vec3[], camera: ArCamera): PathShape[] {
  const viewport = { x: 0, y: 0, ...camera.viewport };
  let dots = '';
  for (const marker of markers) {
    const point = projectPoint(marker, camera);
    if (point && isInsideRect(point, viewport)) dots += createLinePath([point, point]);
  }
  if (dots === '') return [];
  return createHaloedStroke(dots, { stroke: FIXED_COLORS.tape, strokeWidth: MARKER_DIAMETER });
}
