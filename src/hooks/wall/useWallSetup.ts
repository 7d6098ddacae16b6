/** The two-point flow that sets a wall, which Area and TV size share. */
import { useState } from 'react';
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { estimateHorizontalLength, type EstimatedLength } from '@/domain/ar/estimatedLength';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { createMeasuredSegment } from '@/domain/overlay/pathScene';
import { buildReticleScene } from '@/domain/overlay/reticleScene';
import { defineWall, type DefinedWall } from '@/domain/wall/definedWall';
import { useArNotice } from '@/hooks/ar/useArNotice';
import type { ArSession } from '@/hooks/ar/useArSession';
import { useSnappedAim, type SnappedAim } from '@/hooks/ar/useSnappedAim';
import { useStepBackButton } from '@/hooks/ar/useStepBackButton';

export const NO_WALL_MESSAGE = 'No surface here. Try Plain wall';

/** `base` takes any two points along the wall; `width` takes its two ends. */
type WallPurpose = 'base' | 'width';

const STEP_TEXTS: Record<WallPurpose, { label: string; instructions: [string, string] }> = {
  base: {
    label: 'Along the wall',
    instructions: [
      'Add a point where the wall meets the floor',
      'Add a second one further along the wall',
    ],
  },
  width: {
    label: 'Wall width',
    instructions: ['Add a point at one end of the wall', 'Add a point at the other end'],
  },
};

const NO_SNAP_POSITIONS: Vec3[] = [];

/** The running flow. */
export type WallStep = {
  session: ArSession;
  aim: SnappedAim;
  label: string;
  instruction: string;
  warning: string | null;
  firstPoint: PlacedPoint | null;
  /** Call from the tool's own placement action, so that a double tap cannot reach its next step. */
  addPoint: () => Promise<void>;
  removeFirstPoint: () => void;
  cancel: () => void;
  getLength: (frame: ArFrame) => EstimatedLength | null;
  buildScene: (frame: ArFrame) => OverlayScene;
};

export type WallSetup = {
  /** Null until the flow has finished, and after the session restarts. */
  wall: DefinedWall | null;
  step: WallStep | null;
  start: (purpose: WallPurpose) => void;
  removeWall: () => void;
};

export function useWallSetup(
  session: ArSession,
  onWidthMeasured?: (wall: DefinedWall) => void,
): WallSetup {
  const { tracker, status, hasLidar } = session;
  const [purpose, setPurpose] = useState<WallPurpose | null>(null);
  const [placedPoint, setPlacedPoint] = useState<PlacedPoint | null>(null);
  const [wall, setWall] = useState<DefinedWall | null>(null);
  const [notice, showNotice] = useArNotice();
  const aim = useSnappedAim(session, NO_SNAP_POSITIONS, purpose !== null);
  const firstPoint = placedPoint?.originId === status.originId ? placedPoint : null;

  function endStep(): void {
    setPurpose(null);
    setPlacedPoint(null);
  }

  useStepBackButton(purpose !== null, endStep);

  async function addPoint(): Promise<void> {
    const point = await aim.measurePoint();
    const frame = tracker.getFrame();
    if (!point || !frame) return showNotice('No surface here. Aim at the floor by the wall');
    if (!firstPoint) return setPlacedPoint(point);
    const newWall = defineWall(firstPoint, point, frame.camera.position);
    if (!newWall) return showNotice('Too close to the first point. Go further along');
    setWall(newWall);
    if (purpose === 'width') onWidthMeasured?.(newWall);
    endStep();
  }

  function getLength(frame: ArFrame): EstimatedLength | null {
    const target = aim.getTarget(frame);
    if (!firstPoint || !target) return null;
    const end = { ...firstPoint, position: target.position };
    return estimateHorizontalLength(firstPoint, end, hasLidar);
  }

  function buildScene(frame: ArFrame): OverlayScene {
    const target = aim.getTarget(frame);
    if (!firstPoint) return buildReticleScene(target);
    const start = firstPoint.position;
    const end = target && { ...target.position, y: start.y };
    const segments = end ? [createMeasuredSegment(start, end, 'live')] : [];
    return { ...buildReticleScene(target), points: [start], segments };
  }

  return {
    wall: wall?.start.originId === status.originId ? wall : null,
    start: setPurpose,
    removeWall: () => setWall(null),
    step: purpose && {
      session,
      aim,
      firstPoint,
      addPoint,
      getLength,
      buildScene,
      label: STEP_TEXTS[purpose].label,
      instruction: STEP_TEXTS[purpose].instructions[firstPoint ? 1 : 0],
      warning: notice,
      removeFirstPoint: () => setPlacedPoint(null),
      cancel: endStep,
    },
  };
}
