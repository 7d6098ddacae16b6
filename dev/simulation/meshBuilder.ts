/** Builds a mesh from cells of a grid that is laid over each flat surface of a room. */
import { isNearRegion } from '@/domain/ar/planeRegion';
import { getPlaneAxes } from '@/domain/geometry/plane';
import {
  addScaledVector,
  getDistance,
  getDotProduct,
  subtractVectors,
  type Vec3,
} from '@/domain/geometry/vec3';
import type { TriangleMesh } from '@/domain/model/triangleMesh';
import {
  getSnapshotSize,
  SNAPSHOT_HEADER_SIZE,
  SNAPSHOT_SIGNATURE,
  SNAPSHOT_VERSION,
} from '@/domain/scan/meshSnapshot';
import type { Surface } from './roomGeometry';

type GridAxis = { direction: Vec3; startM: number; stepM: number; cellCount: number };

type SurfaceGrid = {
  axes: [GridAxis, GridAxis];
  visitedCells: Set<number>;
  vertexIndexes: Map<number, number>;
};

export type Sphere = { center: Vec3; radiusM: number };

function createAxis(surface: Surface, direction: Vec3, spacingM: number): GridAxis {
  const positionsM = surface.boundary.map((vertex) =>
    getDotProduct(subtractVectors(vertex, surface.origin), direction),
  );
  const startM = Math.min(...positionsM);
  const lengthM = Math.max(...positionsM) - startM;
  const cellCount = Math.max(1, Math.round(lengthM / spacingM));
  return { direction, startM, stepM: lengthM / cellCount, cellCount };
}

function listCellIndexes(surface: Surface, axis: GridAxis, { center, radiusM }: Sphere): number[] {
  const positionM =
    getDotProduct(subtractVectors(center, surface.origin), axis.direction) - axis.startM;
  const first = Math.max(0, Math.floor((positionM - radiusM) / axis.stepM));
  const last = Math.min(axis.cellCount - 1, Math.floor((positionM + radiusM) / axis.stepM));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export class MeshBuilder {
  private readonly grids = new Map<Surface, SurfaceGrid>();
  private readonly positions: number[] = [];
  private readonly indices: number[] = [];

  /** `measurePoint` gives the reported position of a vertex, once, when it is first used. */
  constructor(
    private readonly spacingM: number,
    private readonly measurePoint: (point: Vec3) => Vec3,
  ) {}

  get triangleCount(): number {
    return this.indices.length / 3;
  }

  /** Adds the cells of `surface` around `region` whose centres pass `isObserved`. */
  addRegion(
    surface: Surface,
    region: Sphere,
    isObserved = (point: Vec3): boolean => getDistance(point, region.center) <= 2 * region.radiusM,
  ): void {
    const { axes, visitedCells, vertexIndexes } = this.getGrid(surface);
    const [u, v] = axes;
    const getPoint = (column: number, row: number): Vec3 =>
      addScaledVector(
        addScaledVector(surface.origin, u.direction, u.startM + column * u.stepM),
        v.direction,
        v.startM + row * v.stepM,
      );
    const getVertexIndex = (column: number, row: number): number => {
      const key = row * (u.cellCount + 1) + column;
      const index = vertexIndexes.get(key) ?? this.addVertex(getPoint(column, row));
      vertexIndexes.set(key, index);
      return index;
    };

    const columns = listCellIndexes(surface, u, region);
    for (const row of listCellIndexes(surface, v, region)) {
      for (const column of columns) {
        const cellKey = row * u.cellCount + column;
        if (visitedCells.has(cellKey)) continue;
        const center = getPoint(column + 0.5, row + 0.5);
        if (!isObserved(center)) continue;
        visitedCells.add(cellKey);
        if (!isNearRegion(center, surface, 0)) continue;
        const first = getVertexIndex(column, row);
        const opposite = getVertexIndex(column + 1, row + 1);
        this.indices.push(first, getVertexIndex(column + 1, row), opposite);
        this.indices.push(first, opposite, getVertexIndex(column, row + 1));
      }
    }
  }

  toMesh(): TriangleMesh {
    return { positions: new Float32Array(this.positions), indices: new Uint32Array(this.indices) };
  }

  private addVertex(point: Vec3): number {
    const { x, y, z } = this.measurePoint(point);
    return this.positions.push(x, y, z) / 3 - 1;
  }

  private getGrid(surface: Surface): SurfaceGrid {
    const existingGrid = this.grids.get(surface);
    if (existingGrid) return existingGrid;
    const { u, v } = getPlaneAxes(surface.normal);
    const grid: SurfaceGrid = {
      axes: [createAxis(surface, u, this.spacingM), createAxis(surface, v, this.spacingM)],
      visitedCells: new Set(),
      vertexIndexes: new Map(),
    };
    this.grids.set(surface, grid);
    return grid;
  }
}

/** The RVWM layout, with every confidence at 1. */
export function encodeMeshSnapshot({ positions, indices }: TriangleMesh): Uint8Array {
  const vertexCount = positions.length / 3;
  const triangleCount = indices.length / 3;
  const bytes = new Uint8Array(getSnapshotSize(vertexCount, triangleCount));
  bytes.set([...SNAPSHOT_SIGNATURE, SNAPSHOT_VERSION]);
  const header = new DataView(bytes.buffer);
  header.setUint32(5, vertexCount, true);
  header.setUint32(9, triangleCount, true);
  let offset = SNAPSHOT_HEADER_SIZE;
  for (const array of [positions, new Float32Array(vertexCount).fill(1), indices]) {
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset);
    offset += array.byteLength;
  }
  return bytes;
}
