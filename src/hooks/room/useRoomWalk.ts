/** The stages of walking a room: placing corners, returning to the first one, and the closed room. */
import { useMemo, useState } from 'react';
import { MAX_POINT_COUNT } from '@/config/limits';
import type { PlacedPoint } from '@/domain/ar/arTypes';
import {
  findClosingProblem,
  findCornerProblem,
  isAtFirstCorner,
  type RoomWalk,
} from '@/domain/room/captureRoom';
import type { PlacementControls } from '@/hooks/ar/usePlacement';

export type WalkStage = 'placing' | 'closing' | 'closed';

export type RoomWalkControls = {
  /** Memoized. */
  walk: RoomWalk;
  stage: WalkStage;
  /** Adds a corner, or closes the room when `point` is the first corner again. */
  submitPoint: (point: PlacedPoint) => void;
  startClosing: () => void;
  closeWithoutMeasuring: () => void;
  setCeiling: (ceilingMm: number) => void;
  undo: () => void;
};

type Progress = { stage: WalkStage; walk: RoomWalk };

/** `showProblem` receives the reason for a refused point. */
export function useRoomWalk(
  placement: PlacementControls,
  showProblem: (message: string) => void,
): RoomWalkControls {
  const { points } = placement;
  // Progress applies only to the corners that it was made with, so undoing Clear brings it back too.
  const [progress, setProgress] = useState<Progress | null>(null);
  const openWalk = useMemo(() => ({ points, closingPoint: null, ceilingMm: null }), [points]);
  const currentProgress = progress?.walk.points === points ? progress : null;
  const walk = currentProgress?.walk ?? openWalk;
  const stage = currentProgress?.stage ?? (points.length < MAX_POINT_COUNT ? 'placing' : 'closing');

  function closeRoom(closingPoint: PlacedPoint | null): void {
    const closedWalk = { ...openWalk, closingPoint };
    const problem = findClosingProblem(closedWalk);
    if (problem) showProblem(problem);
    else setProgress({ stage: 'closed', walk: closedWalk });
  }

  function submitPoint(point: PlacedPoint): void {
    if (stage === 'closing' || isAtFirstCorner(points, point.position)) return closeRoom(point);
    const problem = findCornerProblem(points, point);
    if (problem) showProblem(problem);
    else placement.appendPoint(point);
  }

  function undoStep(): void {
    if (!currentProgress) return placement.undo();
    setProgress(walk.ceilingMm === null ? null : { stage, walk: { ...walk, ceilingMm: null } });
  }

  return {
    walk,
    stage,
    submitPoint,
    undo: undoStep,
    startClosing: () => setProgress({ stage: 'closing', walk }),
    closeWithoutMeasuring: () => closeRoom(null),
    setCeiling: (ceilingMm) => setProgress({ stage, walk: { ...walk, ceilingMm } }),
  };
}
