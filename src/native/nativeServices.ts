/** Assembles the real adapters, and applies the privacy settings that must precede their use. */
import { deviceHardware } from '@modules/device-hardware';
import { Platform } from 'react-native';
import type { Services } from '@/services/services';
import { viroArService } from './ar/viroArService';
import { displayService } from './displayService';
import {
  documentPickerService,
  imageCaptureService,
  pdfService,
  photoLibraryService,
  shareService,
} from './exportServices';
import { fileStore } from './fileStore';
import { nativeGlCaptureService } from './glCaptureService';
import { hapticsService } from './hapticsService';
import { keyValueStore } from './keyValueStore';
import { motionService } from './motionService';
import { createNetworkService } from './networkService';
import { createPermissionService } from './permissionService';
import { torchService } from './torchService';

/** Call once per launch, before creating the purchase service. */
export function createNativeServices(): Omit<Services, 'purchases'> {
  const network = createNetworkService();
  // AsyncStorage excludes itself on iOS, and app.json turns backup off on Android. A failed
  // attempt is repeated at the next launch.
  if (Platform.OS === 'ios') deviceHardware.excludeDocumentsFromBackup().catch(() => undefined);

  return {
    ar: viroArService,
    display: displayService,
    documentPicker: documentPickerService,
    fileStore,
    glCapture: nativeGlCaptureService,
    haptics: hapticsService,
    imageCapture: imageCaptureService,
    keyValueStore,
    motion: motionService,
    network,
    pdf: pdfService,
    permissions: createPermissionService(),
    photoLibrary: photoLibraryService,
    share: shareService,
    torch: torchService,
  };
}
