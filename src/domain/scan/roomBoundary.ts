/**
 * Chooses the cells of the line arrangement that make up the room. A cell with floor, ceiling or
 * furniture in it should be inside, and the boundary should follow observed walls.
 */
import { getFloorDistance, getSignedArea } from '@/domain/geometry/floorPoint';
import { getMean } from '@/domain/geometry/scalar';
import type { CooperativeTask } from '@/domain/model/cooperativeTask';
import { DisjointSets } from './disjointSets';
import {
  arrangeLines,
  getCellKey,
  getNeighborKey,
  type Cell,
  type CellEdge,
} from './lineArrangement';
import { findMinimumCut, type NodeCosts, type NodeLink } from './minimumCut';
import type { Surfel } from './surfels';
import { listObservations, type WallEvidence } from './wallEvidence';

// Costs per metre of boundary. Continuing a wall behind a wardrobe is cheaper than going round it.
const BOUNDARY_COSTS = {
  wall: { observed: 0.05, unobserved: 0.6 },
  furniture: { observed: 0.7, unobserved: 1 },
  border: 1,
};
const EXCLUDED_SURFACE_COST_PER_M2 = 6;
const UNOBSERVED_INTERIOR_COST_PER_M2 = 0.1;
const MIN_PARTITION_OBSERVED_FRACTION = 0.5;
const SURFELS_PER_CHUNK = 200;
const CELLS_PER_CHUNK = 50;

type CellLink = NodeLink & { isPartition: boolean };

function getEdgeLength({ start, end }: CellEdge): number {
  return getFloorDistance(start, end);
}

function getNodeCosts({ edges }: Cell, surfaceAreaM2: number): NodeCosts {
  const cellAreaM2 = getSignedArea(edges.map(({ start }) => start));
  const observedAreaM2 = Math.min(cellAreaM2, surfaceAreaM2);
  const borderLengthM = edges
    .filter(({ lineIndex }) => lineIndex === null)
    .reduce((sum, edge) => sum + getEdgeLength(edge), 0);
  return {
    outsideCost: EXCLUDED_SURFACE_COST_PER_M2 * observedAreaM2,
    insideCost:
      UNOBSERVED_INTERIOR_COST_PER_M2 * (cellAreaM2 - observedAreaM2) +
      BOUNDARY_COSTS.border * borderLengthM,
  };
}

function createLink(nodeA: number, nodeB: number, edge: CellEdge, wall: WallEvidence): CellLink {
  const fraction = getMean(listObservations(wall, edge).map(Number));
  const { observed, unobserved } = BOUNDARY_COSTS[wall.reachesCeiling ? 'wall' : 'furniture'];
  return {
    nodeA,
    nodeB,
    cost: getEdgeLength(edge) * (fraction * observed + (1 - fraction) * unobserved),
    isPartition: wall.reachesCeiling && !wall.isBeam && fraction > MIN_PARTITION_OBSERVED_FRACTION,
  };
}

/** Drops the inside cells that lie behind a wall, such as a hallway seen through a door. */
function selectLargestSpace(isInside: boolean[], links: CellLink[], weights: number[]): boolean[] {
  const spaces = new DisjointSets(isInside.length);
  for (const { nodeA, nodeB, isPartition } of links)
    if (isInside[nodeA] && isInside[nodeB] && !isPartition) spaces.joinSets(nodeA, nodeB);
  const spaceWeights = isInside.map(() => 0);
  weights.forEach((weight, index) => {
    if (isInside[index]) spaceWeights[spaces.findRoot(index)] += weight;
  });
  const largestRoot = spaceWeights.indexOf(Math.max(...spaceWeights));
  return isInside.map((value, index) => value && spaces.findRoot(index) === largestRoot);
}

/** The edges around the room, in no order. The room is on the same side of each. */
export async function findBoundaryEdges(
  walls: WallEvidence[],
  horizontalSurfels: Surfel[],
  wallSurfels: Surfel[],
  task: CooperativeTask,
): Promise<CellEdge[]> {
  const lines = walls.map(({ line }) => line);
  const points = horizontalSurfels.concat(wallSurfels);
  const cells = await arrangeLines(lines, points, task.getStage(0, 0.2));
  const cellIndexes = new Map(cells.map(({ key }, index) => [key, index]));
  const findNeighbor = (cell: Cell, { lineIndex }: CellEdge): number | undefined =>
    lineIndex === null ? undefined : cellIndexes.get(getNeighborKey(cell, lineIndex));

  const surfaceAreasM2 = cells.map(() => 0);
  await task.getStage(0.2, 0.7).runChunks(
    horizontalSurfels.length,
    (startIndex, endIndex) => {
      for (const surfel of horizontalSurfels.slice(startIndex, endIndex)) {
        const cellIndex = cellIndexes.get(getCellKey(surfel, lines));
        if (cellIndex !== undefined) surfaceAreasM2[cellIndex] += surfel.areaM2;
      }
    },
    SURFELS_PER_CHUNK,
  );

  const nodes: NodeCosts[] = [];
  const links: CellLink[] = [];
  await task.getStage(0.7, 0.9).runChunks(
    cells.length,
    (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        nodes.push(getNodeCosts(cells[index], surfaceAreasM2[index]));
        for (const edge of cells[index].edges) {
          const neighborIndex = findNeighbor(cells[index], edge);
          if (edge.lineIndex !== null && neighborIndex !== undefined && neighborIndex > index)
            links.push(createLink(index, neighborIndex, edge, walls[edge.lineIndex]));
        }
      }
    },
    CELLS_PER_CHUNK,
  );

  const isInside = await findMinimumCut(nodes, links, task);
  const isInRoom = selectLargestSpace(isInside, links, surfaceAreasM2);
  return cells
    .filter((_, index) => isInRoom[index])
    .flatMap((cell) =>
      cell.edges.filter((edge) => {
        const neighborIndex = findNeighbor(cell, edge);
        return neighborIndex === undefined || !isInRoom[neighborIndex];
      }),
    );
}
