import type { ReactElement } from 'react';
import { ArScreenFrame } from '@/components/ar/ArScreenFrame';
import { LeaveConfirmation } from '@/components/save/LeaveConfirmation';
import { ScanActionBar } from '@/components/scan/ScanActionBar';
import { ScanMarkers } from '@/components/scan/ScanMarkers';
import { getScanInstruction, getScanWarning } from '@/components/scan/scanMessages';
import { ScanPanel } from '@/components/scan/ScanPanel';
import { ScanSheets } from '@/components/scan/ScanSheets';
import { ScanSketchCard } from '@/components/scan/ScanSketchCard';
import type { RootScreenProps } from '@/config/routes';
import { TOOL_CATALOGUE } from '@/config/tools';
import type { OverlayScene } from '@/domain/overlay/overlayScene';
import { useScan } from '@/hooks/scan/useScan';

const EMPTY_SCENE: OverlayScene = { points: [], segments: [], polygons: [], reticle: 'hidden' };

export function ScanScreen({ route }: RootScreenProps<'Scan'>): ReactElement {
  const { mode } = route.params;
  const scan = useScan(mode);
  const { session, survey } = scan;
  const isLive = !scan.isInterrupted && scan.processing.kind === 'idle';

  return (
    <>
      <ArScreenFrame
        title={TOOL_CATALOGUE[mode === 'room' ? 'room3d' : 'scanner'].title}
        session={session}
        isMeshEnabled={session.hasLidar}
        instruction={getScanInstruction(scan)}
        warning={getScanWarning(scan)}
        confirmation={isLive && survey?.hint === 'complete' ? getScanInstruction(scan) : null}
        buildScene={() => EMPTY_SCENE}
        gestureLayer={
          isLive && survey && <ScanMarkers tracker={session.tracker} markers={survey.map.markers} />
        }
        floatingContent={
          survey && (
            <ScanSketchCard survey={survey} tracker={session.tracker} showsCamera={isLive} />
          )
        }
        panel={<ScanPanel scan={scan} />}
        controls={<ScanActionBar scan={scan} />}
      />
      <ScanSheets scan={scan} />
      <LeaveConfirmation hasUnsavedWork={scan.hasUnsavedWork} onDiscard={scan.resumeScan} />
    </>
  );
}
