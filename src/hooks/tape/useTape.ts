import { useMemo, useState } from 'react';
import { MAX_POINT_COUNT } from '@/config/limits';
import type { ArFrame } from '@/domain/ar/arTypes';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { createMeasuredSegment, createPlacedSegments } from '@/domain/overlay/pathScene';
import { createTapeValues } from '@/domain/tape/tape';
import { NO_SURFACE_MESSAGE, useArNotice } from '@/hooks/ar/useArNotice';
import { useArSave, type ArSave } from '@/hooks/ar/useArSave';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { usePlacement, type PlacementControls } from '@/hooks/ar/usePlacement';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import { useSnappedAim, type SnappedAim } from '@/hooks/ar/useSnappedAim';

export type Tape = {
  session: ArSession;
  placement: PlacementControls;
  aim: SnappedAim;
  save: ArSave;
  values: MeasurementValues | null;
  isChained: boolean;
  toggleChain: () => void;
  /** No further point can be added, so the main button starts over. */
  isComplete: boolean;
  pressMainButton: () => void;
  buildScene: (frame: ArFrame) => OverlayScene;
  instruction: string;
  warning: string | null;
};

function getInstruction(pointCount: number, isComplete: boolean): string {
  if (pointCount === MAX_POINT_COUNT) return `That is the limit of ${MAX_POINT_COUNT} points`;
  if (isComplete) return 'Save it, or turn on Chain to go on';
  if (pointCount === 0) return 'Aim at the start and add a point';
  return pointCount === 1 ? 'Aim at the end and add a point' : 'Add the next point, or save';
}

export function useTape(): Tape {
  const session = useArSession();
  const placement = usePlacement(session);
  const { points, drawablePositions } = placement;
  const [isChained, setIsChained] = useState(false);
  const [notice, showNotice] = useArNotice();
  const isComplete = points.length >= (isChained ? MAX_POINT_COUNT : 2);

  // The last point does not attract the reticle, or a segment under 2 cm could not be measured.
  const snapPositions = useMemo(() => drawablePositions.slice(0, -1), [drawablePositions]);
  const aim = useSnappedAim(session, snapPositions, !isComplete);
  const placedSegments = useMemo(
    () => createPlacedSegments(drawablePositions),
    [drawablePositions],
  );
  const values = useMemo(
    () => createTapeValues(points, session.hasLidar),
    [points, session.hasLidar],
  );

  function buildScene(frame: ArFrame): OverlayScene {
    const placedScene = { points: drawablePositions, segments: placedSegments, polygons: [] };
    if (isComplete) return { ...placedScene, reticle: 'hidden' };
    const target = aim.getTarget(frame);
    const lastPosition = drawablePositions.at(-1);
    const liveSegments =
      target && lastPosition ? [createMeasuredSegment(lastPosition, target.position, 'live')] : [];
    return {
      ...placedScene,
      segments: [...placedSegments, ...liveSegments],
      reticle: target ?? 'searching',
    };
  }

  const pressMainButton = usePlacementAction(async () => {
    if (isComplete) return placement.clear();
    const point = await aim.measurePoint();
    if (point) placement.appendPoint(point);
    else showNotice(NO_SURFACE_MESSAGE);
  });

  return {
    session,
    placement,
    aim,
    values,
    isChained,
    isComplete,
    pressMainButton,
    buildScene,
    save: useArSave({ session, values, buildScene, onSaved: placement.reset }),
    toggleChain: () => setIsChained(!isChained),
    instruction: getInstruction(points.length, isComplete),
    warning: notice ?? (values && hasLowAccuracy(values.valuesMm) ? 'Low accuracy' : null),
  };
}
