import type { ArService } from './ar/arService';
import type {
  DisplayService,
  HapticsService,
  MotionService,
  NetworkService,
  PermissionService,
  TorchService,
} from './deviceServices';
import type {
  DocumentPickerService,
  ImageCaptureService,
  PdfService,
  PhotoLibraryService,
  ShareService,
} from './exportServices';
import type { GlCaptureService } from './glCaptureService';
import type { PurchaseService } from './purchaseService';
import type { FileStore } from './storage/fileStore';
import type { KeyValueStore } from './storage/keyValueStore';

/** Everything that an entry point passes to `<App>`. */
export type Services = {
  ar: ArService;
  display: DisplayService;
  documentPicker: DocumentPickerService;
  fileStore: FileStore;
  glCapture: GlCaptureService;
  haptics: HapticsService;
  imageCapture: ImageCaptureService;
  keyValueStore: KeyValueStore;
  motion: MotionService;
  network: NetworkService;
  pdf: PdfService;
  permissions: PermissionService;
  photoLibrary: PhotoLibraryService;
  purchases: PurchaseService;
  share: ShareService;
  torch: TorchService;
};
