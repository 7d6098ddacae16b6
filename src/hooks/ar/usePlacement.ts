/** The points placed in the open AR tool, with Undo and Clear. */
import { useEffect, useMemo } from 'react';
import type { PlacedPoint } from '@/domain/ar/arTypes';
import { isAffectedByShift } from '@/domain/ar/surfaceShift';
import type { Vec3 } from '@/domain/geometry/vec3';
import { useAppDispatch, useAppSelector } from '@/hooks/storeHooks';
import {
  EMPTY_PLACEMENT,
  placementChanged,
  placementReset,
  placementUndone,
  type Placement,
} from '@/store/placementSlice';
import type { ArSession } from './useArSession';

export type PlacementControls = Placement & {
  /** Memoized. Empty when the points belong to an earlier coordinate system. */
  drawablePositions: Vec3[];
  /** The session restarted after the points were placed: they can be saved, but not extended. */
  isStale: boolean;
  hasSurfaceShifted: boolean;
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
  const { current, history } = useAppSelector((state) => state.placement);
  const { points } = current;
  const isStale = points.some(({ originId }) => originId !== status.originId);
  const drawablePositions = useMemo(
    () => (isStale ? [] : points.map(({ position }) => position)),
    [isStale, points],
  );

  useEffect(() => () => void dispatch(placementReset()), [dispatch]);

  return {
    ...current,
    drawablePositions,
    isStale,
    hasSurfaceShifted: status.surfaceShifts.some((shift) =>
      points.some((point) => isAffectedByShift(point, shift)),
    ),
    canPlace: status.phase === 'tracking' && !isStale,
    canUndo: history.length > 0,
    appendPoint: (point) =>
      dispatch(placementChanged({ points: [...points, point], isClosed: false })),
    changePlacement: (placement) => dispatch(placementChanged(placement)),
    undo: () => dispatch(placementUndone()),
    clear: () => dispatch(placementChanged(EMPTY_PLACEMENT)),
    reset: () => dispatch(placementReset()),
  };
}
