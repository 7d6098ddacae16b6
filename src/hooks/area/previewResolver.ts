import type { ArFrame, PlacedPoint } from '@/domain/ar/arTypes';
import { createAreaValues } from '@/domain/area/area';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import type { SnappedAim } from '@/hooks/ar/useSnappedAim';

/** Measures `corners` with one more under the reticle, or without it where that shape is invalid. */
export function createPreviewResolver(
  corners: PlacedPoint[],
  aim: SnappedAim,
  hasLidar: boolean,
): (frame: ArFrame) => MeasurementValues | null {
  // The overlay and each part of the readout ask about the same frame.
  const previews = new WeakMap<ArFrame, MeasurementValues | null>();

  function measurePreview(frame: ArFrame): MeasurementValues | null {
    const target = aim.getTarget(frame);
    const last = corners.at(-1);
    // The next corner's error is not known before the press, so the last one's stands in for it.
    const extendedValues =
      last &&
      target &&
      createAreaValues([...corners, { ...last, position: target.position }], hasLidar);
    return extendedValues ?? createAreaValues(corners, hasLidar);
  }

  return (frame) => {
    if (!previews.has(frame)) previews.set(frame, measurePreview(frame));
    return previews.get(frame) ?? null;
  };
}
