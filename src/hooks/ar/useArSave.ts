/** The Save flow of an AR tool: a clean camera image, with the overlay stored beside it. */
import type { ArFrame } from '@/domain/ar/arTypes';
import type { MeasurementValues } from '@/domain/measurement/measurement';
import { projectScene, type OverlayScene } from '@/domain/overlay/overlayScene';
import { useSaveFlow, type SaveFlow } from '@/hooks/save/useSaveFlow';
import type { CapturedScreenshot } from '@/store/drafts/draftThunks';
import type { ArSession } from './useArSession';

type ArSaveOptions = {
  session: ArSession;
  /** Memoized; null while there is nothing to save. */
  values: MeasurementValues | null;
  /** Live segments and the reticle are left out of the stored overlay. */
  buildScene: (frame: ArFrame) => OverlayScene;
  onSaved: () => void;
};

export type ArSave = { flow: SaveFlow; canSave: boolean; openSheet: () => void };

export function useArSave({
  session: { tracker },
  values,
  buildScene,
  onSaved,
}: ArSaveOptions): ArSave {
  const flow = useSaveFlow({ unsavedValues: values, onSaved });

  async function captureScreenshot(): Promise<CapturedScreenshot> {
    const frame = tracker.getFrame();
    const overlay = frame && projectScene(buildScene(frame), frame.camera);
    const uri = await tracker.getHandle().captureScreenshot();
    return {
      uri,
      overlay: overlay && {
        ...overlay,
        segments: overlay.segments.filter(({ style }) => style !== 'live'),
      },
    };
  }

  return {
    flow,
    canSave: values !== null,
    openSheet: () => void flow.openSheet({ captureScreenshot }),
  };
}
