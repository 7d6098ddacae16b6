import { useSyncExternalStore, type ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { OverlayDrawing } from '@/components/overlay/OverlayDrawing';
import type { ArFrame } from '@/domain/ar/arTypes';
import { buildFrameShapes, buildSearchingReticle } from '@/domain/overlay/frameShapes';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import type { ScreenRect } from '@/domain/overlay/screenOverlay';
import { useUnitFormat } from '@/hooks/storeHooks';
import type { ArTracker } from '@/services/ar/arTracker';

type Props = {
  tracker: ArTracker;
  buildScene: (frame: ArFrame) => OverlayScene;
  labelBounds: ScreenRect;
};

/** The only component that renders on every camera frame. */
export function ArOverlay({ tracker, buildScene, labelBounds }: Props): ReactElement {
  const frame = useSyncExternalStore(tracker.subscribeToFrames, tracker.getFrame);
  const format = useUnitFormat();
  const viewport = useSafeAreaFrame();
  const shapes = frame
    ? buildFrameShapes(buildScene(frame), frame.camera, format, labelBounds)
    : { paths: buildSearchingReticle(viewport), labels: [] };
  return <OverlayDrawing shapes={shapes} size={viewport} />;
}
