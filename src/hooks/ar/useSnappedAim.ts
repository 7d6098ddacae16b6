/** Aiming and placing on surfaces, with the Snap toggle applied. */
import { useEffect, useMemo, useState } from 'react';
import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { findSnapTarget, type SnapKind } from '@/domain/ar/snap';
import type { Vec3 } from '@/domain/geometry/vec3';
import type { SceneReticle } from '@/domain/overlay/overlayScene';
import { useAppSelector } from '@/hooks/storeHooks';
import { useServices } from '@/hooks/useServices';
import type { ArSession } from './useArSession';

const MIN_HAPTIC_INTERVAL_MS = 400;

export type SnappedTarget = SceneReticle & { snapKind: SnapKind | null };

export type SnappedAim = {
  isSnapEnabled: boolean;
  toggleSnap: () => void;
  /** Where a press would place a point in `frame`, or null without a surface. */
  getTarget: (frame: ArFrame) => SnappedTarget | null;
  /** Resolves with null when no surface is under the reticle. */
  measurePoint: () => Promise<PlacedPoint | null>;
};

function createTargetResolver(
  isSnapEnabled: boolean,
  placedPositions: Vec3[],
): SnappedAim['getTarget'] {
  // The overlay, the hint and the readout all ask about the same frame.
  const targets = new WeakMap<ArFrame, SnappedTarget>();
  return (frame) => {
    const { aim, camera, planes } = frame;
    if (!aim) return null;
    const cachedTarget = targets.get(frame);
    if (cachedTarget) return cachedTarget;
    const snap = isSnapEnabled
      ? findSnapTarget(aim.position, camera.position, { planes, placedPositions })
      : null;
    const target = {
      position: (snap ?? aim).position,
      normal: aim.normal,
      isSnapped: snap !== null,
      snapKind: snap?.kind ?? null,
    };
    targets.set(frame, target);
    return target;
  };
}

/** `snapPositions` is a memoized list of the placed points that attract the reticle. */
export function useSnappedAim(
  { tracker }: ArSession,
  snapPositions: Vec3[],
  isAiming: boolean,
): SnappedAim {
  const { haptics } = useServices();
  const snapDefault = useAppSelector((state) => state.settings.snapDefault);
  const [isSnapEnabled, setIsSnapEnabled] = useState(snapDefault);
  const getTarget = useMemo(
    () => createTargetResolver(isSnapEnabled, snapPositions),
    [isSnapEnabled, snapPositions],
  );

  useEffect(() => {
    if (!isAiming) return;
    const isSnapped = (): boolean => {
      const frame = tracker.getFrame();
      return frame !== null && getTarget(frame)?.isSnapped === true;
    };
    let lastSnappedMs = isSnapped() ? Date.now() : -Infinity;
    return tracker.subscribeToFrames(() => {
      if (!isSnapped()) return;
      if (Date.now() - lastSnappedMs > MIN_HAPTIC_INTERVAL_MS) haptics.play('tick');
      lastSnappedMs = Date.now();
    });
  }, [tracker, getTarget, haptics, isAiming]);

  async function measurePoint(): Promise<PlacedPoint | null> {
    const frame = tracker.getFrame();
    const point = await tracker.measureSurfacePoint();
    if (!point || !frame || !isSnapEnabled) return point;
    const snap = findSnapTarget(point.position, frame.camera.position, {
      planes: frame.planes,
      placedPositions: snapPositions,
    });
    return snap ? { ...point, position: snap.position, isSnapped: true } : point;
  }

  return {
    isSnapEnabled,
    toggleSnap: () => setIsSnapEnabled(!isSnapEnabled),
    getTarget,
    measurePoint,
  };
}
