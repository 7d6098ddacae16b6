/**
 * The drawing that the screen and every export render. Coordinates are millimetres, centred on the
 * outline, with x to the right and z down. Annotation has a constant size in points, so a drawing
 * is built for one scale.
 */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import type { Wall } from '@/domain/room/walls';
import type { OrientedBox } from './orientedBox';

/** In painting order. */
export const SHAPE_ROLES = ['floor', 'dimension', 'wall', 'window', 'door', 'highlight'] as const;

export type ShapeRole = (typeof SHAPE_ROLES)[number];
export type PlanShape = { role: ShapeRole; points: FloorPoint[]; isClosed: boolean };

export type LabelRole = 'length' | 'wallNumber' | 'area' | 'caption';
export type PlanLabel = {
  role: LabelRole;
  text: string;
  box: OrientedBox;
  fontSizePt: number;
  wallIndex: number | null;
};

export type PlanBounds = { center: FloorPoint; widthMm: number; heightMm: number };

export type PlanDrawing = {
  mmPerPoint: number;
  walls: Wall[];
  shapes: PlanShape[];
  labels: PlanLabel[];
  bounds: PlanBounds;
};

export function getPlanBounds(points: FloorPoint[]): PlanBounds {
  const xValues = points.map(({ x }) => x);
  const zValues = points.map(({ z }) => z);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...zValues), Math.max(...zValues)];
  return {
    center: { x: (left + right) / 2, z: (top + bottom) / 2 },
    widthMm: right - left,
    heightMm: bottom - top,
  };
}
