import { useMemo } from 'react';
import type { ArFrame } from '@/domain/ar/arTypes';
import { hasLowAccuracy } from '@/domain/ar/placedPoints';
import {
  buildLiveHeightScene,
  buildPlacedHeightScene,
  createHeightValues,
} from '@/domain/height/height';
import { isAimTooSteep } from '@/domain/height/heightAim';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { buildReticleScene } from '@/domain/overlay/reticleScene';
import { NO_SURFACE_MESSAGE, useArNotice } from '@/hooks/ar/useArNotice';
import { useArSave, type ArSave } from '@/hooks/ar/useArSave';
import { useArSession, type ArSession } from '@/hooks/ar/useArSession';
import { useFrameValue } from '@/hooks/ar/useFrameValue';
import { usePlacement, type PlacementControls } from '@/hooks/ar/usePlacement';
import { usePlacementAction } from '@/hooks/ar/usePlacementAction';
import { useSnappedAim, type SnappedAim } from '@/hooks/ar/useSnappedAim';
import { measureTopPoint } from '@/services/ar/measureTopPoint';

const STEPS = ['base', 'top', 'done'] as const;
type HeightStep = (typeof STEPS)[number];

const INSTRUCTIONS: Record<HeightStep, string> = {
  base: 'Aim at the floor beside the feet or base',
  top: 'Aim at the top and add a point',
  done: 'Save it, or start a new one',
};

export type HeightTool = {
  session: ArSession;
  placement: PlacementControls;
  aim: SnappedAim;
  save: ArSave;
  values: MeasurementValues | null;
  step: HeightStep;
  pressMainButton: () => void;
  buildScene: (frame: ArFrame) => OverlayScene;
  instruction: string;
  warning: string | null;
};

export function useHeight(): HeightTool {
  const session = useArSession();
  const placement = usePlacement(session);
  const { points, drawablePositions } = placement;
  const [notice, showNotice] = useArNotice();
  const step = STEPS[points.length];
  const aim = useSnappedAim(session, drawablePositions, step === 'base');
  const values = useMemo(
    () => createHeightValues(points, session.hasLidar),
    [points, session.hasLidar],
  );
  // Read here despite the per-frame source, because it changes only when the user moves a long way.
  const isTooSteep = useFrameValue(
    session.tracker,
    ({ camera }) => step === 'top' && isAimTooSteep(points[0].position, camera),
  );

  function buildScene(frame: ArFrame): OverlayScene {
    const [base, top] = drawablePositions;
    if (drawablePositions.length === 0) return buildReticleScene(aim.getTarget(frame));
    return step === 'top'
      ? buildLiveHeightScene(base, frame)
      : buildPlacedHeightScene(base, top, frame);
  }

  const pressMainButton = usePlacementAction(async () => {
    if (step === 'done') return placement.clear();
    const point =
      step === 'base' ? await aim.measurePoint() : measureTopPoint(session.tracker, points[0]);
    if (point) placement.appendPoint(point);
    else showNotice(step === 'base' ? NO_SURFACE_MESSAGE : 'Aim above the floor point');
  });

  function getWarning(): string | null {
    if (isTooSteep) return 'Too steep. Step back';
    return values && hasLowAccuracy(values.valuesMm) ? 'Low accuracy' : null;
  }

  return {
    session,
    placement,
    aim,
    values,
    step,
    pressMainButton,
    buildScene,
    save: useArSave({ session, values, buildScene, onSaved: placement.reset }),
    instruction: INSTRUCTIONS[step],
    warning: notice ?? getWarning(),
  };
}
