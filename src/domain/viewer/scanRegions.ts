/** Sorts the vertices of a scan into regions, which the viewer colours because LiDAR gives no colour. */
import type { ModelPart } from '@/domain/model/triangleMesh';
import { MM_PER_METRE } from '@/domain/units/units';
import type { ModelFrame } from './modelFrame';

export const SCAN_REGIONS = ['floor', 'furniture', 'wall'] as const;

const [FLOOR, FURNITURE, WALL] = SCAN_REGIONS.keys();
const FLOOR_THICKNESS_M = 0.04;
const COLUMN_WIDTH_M = 0.1;
const COLUMNS_PER_ROW = 2 ** 12;
// An upright surface that reaches this fraction of the scan's height is a wall down to the floor.
const WALL_HEIGHT_FRACTION = 0.85;
const MAX_UPRIGHT_NORMAL_Y = 0.5;

/** Returns an index into `SCAN_REGIONS` for each vertex. */
export function findScanRegions({ positions, normals }: ModelPart, frame: ModelFrame): Uint8Array {
  const wallHeightM = (WALL_HEIGHT_FRACTION * frame.heightMm) / MM_PER_METRE;
  // The model's outer walls are at 0, so rounding keeps each in the middle of its column.
  const getColumnKey = (offset: number): number =>
    Math.round(positions[offset] / COLUMN_WIDTH_M) * COLUMNS_PER_ROW +
    Math.round(positions[offset + 2] / COLUMN_WIDTH_M);

  const wallColumns = new Set<number>();
  for (let offset = 0; offset < positions.length; offset += 3)
    if (positions[offset + 1] > wallHeightM && Math.abs(normals[offset + 1]) < MAX_UPRIGHT_NORMAL_Y)
      wallColumns.add(getColumnKey(offset));

  const regions = new Uint8Array(positions.length / 3);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const y = positions[offset + 1];
    if (y < FLOOR_THICKNESS_M) regions[offset / 3] = FLOOR;
    else if (y > wallHeightM || wallColumns.has(getColumnKey(offset))) regions[offset / 3] = WALL;
    else regions[offset / 3] = FURNITURE;
  }
  return regions;
}
