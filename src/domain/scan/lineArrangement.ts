/** Divides a rectangle of the floor into convex cells along a set of lines. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { offsetFloorPoint, subtractFloorPoints } from '@/domain/geometry/floorVector';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { getLineDistance, type FloorLine } from './floorLine';

/** `lineIndex` is null on the border of the rectangle. */
export type CellEdge = { start: FloorPoint; end: FloorPoint; lineIndex: number | null };

/** `key` has one character per line: the side of that line on which the cell lies. */
export type Cell = { key: string; edges: CellEdge[] };

const MARGIN_M = 0.5;

function getSide(point: FloorPoint, line: FloorLine): '+' | '-' {
  return getLineDistance(point, line) >= 0 ? '+' : '-';
}

export function getCellKey(point: FloorPoint, lines: FloorLine[]): string {
  return lines.map((line) => getSide(point, line)).join('');
}

/** The key of the cell on the other side of line `lineIndex`. */
export function getNeighborKey({ key }: Cell, lineIndex: number): string {
  return key.slice(0, lineIndex) + (key[lineIndex] === '+' ? '-' : '+') + key.slice(lineIndex + 1);
}

/** A rectangle around `points`, with a positive signed area. */
function createBoundingCell(points: FloorPoint[]): Cell {
  const min = { x: Infinity, z: Infinity };
  const max = { x: -Infinity, z: -Infinity };
  for (const { x, z } of points) {
    min.x = Math.min(min.x, x - MARGIN_M);
    min.z = Math.min(min.z, z - MARGIN_M);
    max.x = Math.max(max.x, x + MARGIN_M);
    max.z = Math.max(max.z, z + MARGIN_M);
  }
  const corners = [min, { x: max.x, z: min.z }, max, { x: min.x, z: max.z }];
  const edges = corners.map((start, index) => ({
    start,
    end: corners[(index + 1) % corners.length],
    lineIndex: null,
  }));
  return { key: '', edges };
}

function splitCell({ key, edges }: Cell, line: FloorLine, lineIndex: number): Cell[] {
  const edgesBySide: Record<'+' | '-', CellEdge[]> = { '+': [], '-': [] };
  for (const edge of edges) {
    const startSide = getSide(edge.start, line);
    const endSide = getSide(edge.end, line);
    if (startSide === endSide) {
      edgesBySide[startSide].push(edge);
      continue;
    }
    const startDistanceM = getLineDistance(edge.start, line);
    const crossing = offsetFloorPoint(
      edge.start,
      subtractFloorPoints(edge.end, edge.start),
      startDistanceM / (startDistanceM - getLineDistance(edge.end, line)),
    );
    // The edge along the line ends where the next edge on that side starts, which is set below.
    edgesBySide[startSide].push(
      { ...edge, end: crossing },
      { start: crossing, end: crossing, lineIndex },
    );
    edgesBySide[endSide].push({ ...edge, start: crossing });
  }
  return Object.entries(edgesBySide)
    .filter(([, sideEdges]) => sideEdges.length > 0)
    .map(([side, sideEdges]) => ({
      key: key + side,
      edges: sideEdges.map((edge, index) =>
        edge.lineIndex === lineIndex
          ? { ...edge, end: sideEdges[(index + 1) % sideEdges.length].start }
          : edge,
      ),
    }));
}

/** The cells cover every one of `points`. */
export async function arrangeLines(
  lines: FloorLine[],
  points: FloorPoint[],
  task: CooperativeTask,
): Promise<Cell[]> {
  let cells = [createBoundingCell(points)];
  await task.runChunks(
    lines.length,
    (lineIndex) => {
      cells = cells.flatMap((cell) => splitCell(cell, lines[lineIndex], lineIndex));
    },
    1,
  );
  return cells;
}
