/** Records where along a line a vertical surface was observed. */
import type { FloorPoint } from '@/domain/geometry/floorPoint';
import { getLinePosition, selectParallelSurfels, type FloorLine } from './floorLine';
import type { RoomLevels } from './roomLevels';
import { getTotalArea, SURFEL_SIZE_M, type Surfel } from './surfels';

export const EVIDENCE_STEP_M = 0.1;

const SURFACE_DISTANCE_M = 0.05;
const TOP_BAND_M = 0.18;
const BEAM_DEPTH_M = 0.7;
const MIN_BAND_AREA_M2 = 0.02;

export type Occupancy = { line: FloorLine; bins: Set<number> };

export type WallEvidence = Occupancy & {
  surfels: Surfel[];
  /** False for the front of a wardrobe. */
  reachesCeiling: boolean;
  /** True when the surface hangs from the ceiling and never comes down to eye level. */
  isBeam: boolean;
};

export function measureOccupancy(line: FloorLine, surfels: Surfel[]): Occupancy {
  const bins = new Set<number>();
  for (const surfel of surfels) {
    const positionM = getLinePosition(surfel, line);
    bins.add(Math.floor((positionM - SURFEL_SIZE_M / 2) / EVIDENCE_STEP_M));
    bins.add(Math.floor((positionM + SURFEL_SIZE_M / 2) / EVIDENCE_STEP_M));
  }
  return { line, bins };
}

export function collectWallEvidence(
  line: FloorLine,
  wallSurfels: Surfel[],
  { ceilingY }: RoomLevels,
): WallEvidence {
  const surfels = selectParallelSurfels(wallSurfels, line, SURFACE_DISTANCE_M);
  const hasSurfaceAt = (isInBand: (y: number) => boolean): boolean =>
    getTotalArea(surfels.filter(({ y }) => isInBand(y))) >= MIN_BAND_AREA_M2;
  return {
    ...measureOccupancy(line, surfels),
    surfels,
    reachesCeiling: hasSurfaceAt((y) => y > ceilingY - TOP_BAND_M),
    isBeam: !hasSurfaceAt((y) => y < ceilingY - BEAM_DEPTH_M),
  };
}

/** Whether a surface was observed, at steps of about `EVIDENCE_STEP_M` from `start` to `end`. */
export function listObservations(
  { line, bins }: Occupancy,
  { start, end }: { start: FloorPoint; end: FloorPoint },
): boolean[] {
  const startM = getLinePosition(start, line);
  const spanM = getLinePosition(end, line) - startM;
  const stepCount = Math.max(1, Math.round(Math.abs(spanM) / EVIDENCE_STEP_M));
  return Array.from({ length: stepCount }, (_, index) =>
    bins.has(Math.floor((startM + (spanM * (index + 0.5)) / stepCount) / EVIDENCE_STEP_M)),
  );
}
