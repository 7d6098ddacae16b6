/** The points placed in the open AR tool, with Undo and Clear. */
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import type { PlacedPoint } from '@/domain/ar/arTypes';
import { hasPointsAcross } from '@/domain/ar/placedPoints';
import { isAffectedByShift } from '@/domain/ar/surfaceShift';
import type { Vec3 } from '@/domain/geometry/vec3';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import {
  EMPTY_PLACEMENT,
  placementChanged,
  placementReset,
  placementUndone,
  type Placement,
} from '@/store/placementSlice';
import type { RootState } from '@/store/storeTypes';
import type { ArSession } from './useArSession';

export type PlacementControls = Placement & {
  /** Memoized. Empty when the points belong to an earlier coordinate system. */
  drawablePositions: Vec3[];
  /** The session restarted after the points were placed: they can be saved, but not extended. */
  isStale: boolean;
  hasSurfaceShifted: boolean;
  /** The app was inactive between two points. A resumed session can be offset without reporting it. */
  spansPause: boolean;
  canPlace: boolean;
  canUndo: boolean;
  appendPoint: (point: PlacedPoint) => void;
  /** Replaces the whole placement as one undoable step. */
  changePlacement: (placement: Placement) => void;
  undo: () => void;
  /** Undoable. */
  clear: () => void;
  /** Also forgets the undo history. */
  reset: () => void;
};

export function usePlacement({ status }: ArSession): PlacementControls {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [resumeTimesMs, setResumeTimesMs] = useState<number[]>([]);
  const { current, history } = useAppSelector((state) => state.placement);
  const { points } = current;
  const isStale = points.some(({ originId }) => originId !== status.originId);
  const drawablePositions = useMemo(
    () => (isStale ? [] : points.map(({ position }) => position)),
    [isStale, points],
  );

  useEffect(() => () => void dispatch(placementReset()), [dispatch]);
  useForegroundEffect(() => setResumeTimesMs([...resumeTimesMs, Date.now()]));

  function changePlacement(placement: Placement): void {
    // A hit test can answer after an Undo or a Clear, whose removed points must not come back.
    if (store.getState().placement.current === current) dispatch(placementChanged(placement));
  }

  return {
    ...current,
    drawablePositions,
    isStale,
    hasSurfaceShifted: status.surfaceShifts.some((shift) =>
      points.some((point) => isAffectedByShift(point, shift)),
    ),
    spansPause: resumeTimesMs.some((timeMs) => hasPointsAcross(points, timeMs)),
    canPlace: status.phase === 'tracking' && !isStale,
    canUndo: history.length > 0,
    appendPoint: (point) => changePlacement({ points: [...points, point], isClosed: false }),
    changePlacement,
    undo: () => dispatch(placementUndone()),
    clear: () => dispatch(placementChanged(EMPTY_PLACEMENT)),
    reset: () => dispatch(placementReset()),
  };
}
