import { useMemo, useState } from 'react';
import { MAX_POINT_COUNT } from '@/config/limits';
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import { getDistanceMm } from '@/domain/ar/uncertainty';
import { MIN_POLYGON_CORNER_COUNT } from '@/domain/geometry/polygon';
import type { Vec3 } from '@/domain/geometry/vec3';
import { findHeightAim } from '@/domain/height/heightAim';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import {
  createCapturedValues,
  hasLargeDrift,
  projectToFloor,
  type RoomWalk,
} from '@/domain/room/captureRoom';
import {
  addCeilingAim,
  addCornerAim,
  createOutlineScene,
  getPlacedWallLengthsMm,
} from '@/domain/room/captureScene';
import { findCeilingProblem } from '@/domain/room/editPlan';
import { NO_SURFACE_MESSAGE, useArNotice } from '@/hooks/ar/useArNotice';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { usePlacement, type PlacementControls } from '@/hooks/ar/usePlacement';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import { useSnappedAim, type SnappedAim } from '@/hooks/ar/useSnappedAim';
import { measureTopPoint } from '@/services/ar/measureTopPoint';
import { useRoomDraft, type RoomDraft } from './useRoomDraft';
import { useRoomWalk, type RoomWalkControls, type WalkStage } from './useRoomWalk';

export type RoomCapture = RoomWalkControls & {
  session: ArSession;
  placement: PlacementControls;
  aim: SnappedAim;
  draft: RoomDraft;
  /** Null until the room is closed. */
  closedValues: MeasurementValues | null;
  wallLengthsMm: number[];
  isSquared: boolean;
  toggleSquaring: () => void;
  /** Where a press would place a corner in `frame`, or null without a surface. */
  getAimedCorner: (frame: ArFrame) => Vec3 | null;
  pressMainButton: () => void;
  buildScene: (frame: ArFrame) => OverlayScene;
  instruction: string;
  warning: string | null;
};

// Snapping to the first corner's marker would hide the drift that measuring it again reveals.
const NO_SNAP_POSITIONS: Vec3[] = [];
const CEILING_AIM_MESSAGE = 'Aim at the ceiling above this corner';

function getInstruction(stage: WalkStage, { points, ceilingMm }: RoomWalk): string {
  if (stage === 'closed')
    return ceilingMm === null ? 'Optional: aim at the ceiling above' : 'All done. View your plan';
  if (points.length === MAX_POINT_COUNT)
    return `That is the limit of ${MAX_POINT_COUNT} corners. Return to the first`;
  if (stage === 'closing') return 'Walk back and aim at the first corner again';
  if (points.length === 0) return 'Aim at a floor corner and add it';
  return points.length < MIN_POLYGON_CORNER_COUNT
    ? 'Next corner. If it is hidden, aim at the wall above it'
    : 'Add the next corner, or return to the first';
}

function getWarning(walk: RoomWalk, wallLengthsMm: number[]): string | null {
  if (hasLargeDrift(walk)) return 'Tracking drifted a lot. Check one wall with a tape';
  return hasLowAccuracy(wallLengthsMm) ? 'Low accuracy' : null;
}

export function useRoomCapture(): RoomCapture {
  const session = useArSession();
  const { tracker, hasLidar } = session;
  const placement = usePlacement(session);
  const { points, drawablePositions } = placement;
  const [notice, showNotice] = useArNotice();
  const walkControls = useRoomWalk(placement, showNotice);
  const { walk, stage } = walkControls;
  const [isSquared, setIsSquared] = useState(true);
  const aim = useSnappedAim(session, NO_SNAP_POSITIONS, stage !== 'closed');

  const values = useMemo(
    () => createCapturedValues(walk, { isSquared, hasLidar }),
    [walk, isSquared, hasLidar],
  );
  const closedValues = stage === 'closed' ? values : null;
  const wallLengthsMm = useMemo(
    () => closedValues?.valuesMm ?? getPlacedWallLengthsMm(points.map(({ position }) => position)),
    [closedValues, points],
  );
  const outlineScene = useMemo(
    () => createOutlineScene(drawablePositions, wallLengthsMm),
    [drawablePositions, wallLengthsMm],
  );
  // The latest point has drifted least, so the ceiling is measured above it.
  const ceilingBase = placement.isStale ? undefined : (walk.closingPoint ?? points.at(-1));

  function getAimedCorner(frame: ArFrame): Vec3 | null {
    const target = placement.isStale ? null : aim.getTarget(frame);
    return target && projectToFloor(target.position, frame.planes, points);
  }

  function buildScene(frame: ArFrame): OverlayScene {
    if (stage === 'closed' && ceilingBase) {
      const heightAim = findHeightAim(ceilingBase.position, frame.camera);
      return addCeilingAim(outlineScene, ceilingBase.position, heightAim, walk.ceilingMm);
    }
    const target = aim.getTarget(frame);
    const corner = getAimedCorner(frame);
    return target && corner ? addCornerAim(outlineScene, target, corner) : outlineScene;
  }

  async function measureCorner(): Promise<void> {
    const point = await aim.measurePoint();
    if (!point) return showNotice(NO_SURFACE_MESSAGE);
    const position = projectToFloor(point.position, tracker.getFrame()?.planes ?? [], points);
    walkControls.submitPoint({ ...point, position });
  }

  function measureCeiling(base: PlacedPoint): void {
    const top = measureTopPoint(tracker, base);
    const ceilingMm = top ? getDistanceMm(base.position, top.position) : 0;
    if (findCeilingProblem([], ceilingMm)) showNotice(CEILING_AIM_MESSAGE);
    else walkControls.setCeiling(ceilingMm);
  }

  return {
    ...walkControls,
    session,
    placement,
    aim,
    closedValues,
    wallLengthsMm,
    isSquared,
    getAimedCorner,
    buildScene,
    draft: useRoomDraft(values),
    toggleSquaring: () => setIsSquared(!isSquared),
    pressMainButton: usePlacementAction(() =>
      stage === 'closed' && ceilingBase ? measureCeiling(ceilingBase) : measureCorner(),
    ),
    instruction: getInstruction(stage, walk),
    warning: notice ?? getWarning(walk, wallLengthsMm),
  };
}
