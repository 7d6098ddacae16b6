/** Measures the viewing distance: the level distance from the phone to what the reticle is on. */
import { useState } from 'react';
import type { ArFrame } from '@/domain/ar/arTypes';
import { estimateHorizontalLength, type EstimatedLength } from '@/domain/ar/estimatedLength';
import type { UncertainPoint } from '@/domain/ar/uncertainty';
import type { OverlayScene, SceneReticle } from '@/domain/overlay/overlayScene';
import { buildReticleScene } from '@/domain/overlay/reticleScene';
import { findAimedWall } from '@/domain/tv/tvMount';
import type { DefinedWall } from '@/domain/wall/definedWall';
import { useArNotice } from '@/hooks/ar/useArNotice';
import type { ArSession } from '@/hooks/ar/useArSession';
import { useStepBackButton } from '@/hooks/ar/useStepBackButton';

export type DistanceStep = {
  isRunning: boolean;
  warning: string | null;
  start: () => void;
  cancel: () => void;
  measureDistance: () => Promise<void>;
  getLength: (frame: ArFrame) => EstimatedLength | null;
  buildScene: (frame: ArFrame) => OverlayScene;
};

export function useDistanceStep(
  { tracker, hasLidar }: ArSession,
  definedWall: DefinedWall | null,
  onMeasured: (distance: EstimatedLength) => void,
): DistanceStep {
  const [isRunning, setIsRunning] = useState(false);
  const [notice, showNotice] = useArNotice();
  const cancel = (): void => setIsRunning(false);
  useStepBackButton(isRunning, cancel);

  function estimateDistance({ camera }: ArFrame, point: UncertainPoint): EstimatedLength {
    const eyePoint = { position: camera.position, uncertaintyMm: 0 };
    return estimateHorizontalLength(eyePoint, point, hasLidar);
  }

  function getTarget(frame: ArFrame): SceneReticle | null {
    const wall = findAimedWall(frame, definedWall);
    const hit = wall ? { position: wall.origin, normal: wall.normal } : frame.aim;
    return hit && { ...hit, isSnapped: false };
  }

  async function measureDistance(): Promise<void> {
    const frame = tracker.getFrame();
    const wall = frame && findAimedWall(frame, definedWall);
    const point = wall ? tracker.measurePointOnPlane(wall) : await tracker.measureSurfacePoint();
    if (!frame || !point) return showNotice('No surface here. Aim where the wall meets the floor');
    onMeasured(estimateDistance(frame, point));
    setIsRunning(false);
  }

  return {
    isRunning,
    cancel,
    measureDistance,
    warning: notice,
    start: () => setIsRunning(true),
    buildScene: (frame) => buildReticleScene(getTarget(frame)),
    getLength(frame) {
      const target = getTarget(frame);
      return target && estimateDistance(frame, { ...target, uncertaintyMm: 0 });
    },
  };
}
