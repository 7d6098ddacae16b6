import { useSyncExternalStore, type ReactElement } from 'react';
import { OverlayDrawing } from '@/components/overlay/OverlayDrawing';
import type { Vec3 } from '@/domain/geometry/vec3';
import { drawMarkers } from '@/domain/scan/scanSketch';
import type { ArTracker } from '@/services/ar/arTracker';

type Props = { tracker: ArTracker; markers: Vec3[] };

/** Dots on the surfaces that have been scanned. It renders on every camera frame. */
export function ScanMarkers({ tracker, markers }: Props): ReactElement | null {
  const frame = useSyncExternalStore(tracker.subscribeToFrames, tracker.getFrame);
  if (!frame) return null;
  const shapes = { paths: drawMarkers(markers, frame.camera), labels: [] };
  return <OverlayDrawing shapes={shapes} size={frame.camera.viewport} />;
}
