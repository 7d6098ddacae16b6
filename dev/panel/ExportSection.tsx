import { useSyncExternalStore, type ReactElement } from 'react';
import type { SimulatedServices } from '@dev/simulatedServices';
import { PanelChoice } from './PanelControls';

export function ExportSection({ services }: { services: SimulatedServices }): ReactElement {
  const { photos, sharedFiles, allowsPhotoAccess, failingService } = services.exportControls;
  const photoCount = useSyncExternalStore(photos.subscribe, photos.get).length;
  const lastSharedFile = useSyncExternalStore(sharedFiles.subscribe, sharedFiles.get).at(-1);
  return (
    <>
      <PanelChoice
        title={`Export (last shared: ${lastSharedFile?.name ?? 'nothing'})`}
        control={failingService}
        options={{
          Works: 'none',
          'Images fail': 'imageCapture',
          'PDFs fail': 'pdf',
          'Sharing fails': 'share',
        }}
      />
      <PanelChoice
        title={`Photo library (${photoCount} added)`}
        control={allowsPhotoAccess}
        options={{ Allowed: true, Refused: false }}
      />
    </>
  );
}
