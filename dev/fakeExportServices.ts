/** Fakes of the services that produce and exchange files. */
import { strToU8 } from 'fflate';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Services } from '@/services/services';
import type { FileStore } from '@/services/storage/fileStore';
import { createControl, type Control } from './control';

/** A file as the app that received it sees it. The fake PDF holds the HTML that would be printed. */
export type ReceivedFile = { name: string; mimeType: string; bytes: Uint8Array };

type FallibleService = 'imageCapture' | 'pdf' | 'photoLibrary' | 'share';

type ExportControls = {
  sharedFiles: Control<ReceivedFile[]>;
  photos: Control<Uint8Array[]>;
  allowsPhotoAccess: Control<boolean>;
  failingService: Control<FallibleService | 'none'>;
  /** Produces the PNG of a view. The default draws nothing. */
  renderView: Control<(viewRef: RefObject<View | null>) => Promise<Uint8Array>>;
  /** Answers the file picker. The default picks the file that was shared last. */
  chooseFile: Control<() => Promise<Uint8Array | null>>;
};

export type FakeExportServices = Pick<Services, 'documentPicker' | FallibleService> & {
  exportControls: ExportControls;
};

const PNG_SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

function createExportControls(): ExportControls {
  const sharedFiles = createControl<ReceivedFile[]>([]);
  return {
    sharedFiles,
    photos: createControl<Uint8Array[]>([]),
    allowsPhotoAccess: createControl(true),
    failingService: createControl<FallibleService | 'none'>('none'),
    renderView: createControl<ReturnType<ExportControls['renderView']['get']>>(
      async () => PNG_SIGNATURE,
    ),
    chooseFile: createControl(async () => sharedFiles.get().at(-1)?.bytes ?? null),
  };
}

export function createFakeExportServices(fileStore: FileStore): FakeExportServices {
  const exportControls = createExportControls();
  const { sharedFiles, photos, allowsPhotoAccess, failingService, renderView, chooseFile } =
    exportControls;
  let temporaryFileCount = 0;

  function checkService(service: FallibleService): void {
    if (failingService.get() === service) throw new Error(`Simulated ${service} failure`);
  }

  async function writeTemporaryFile(extension: string, bytes: Uint8Array): Promise<string> {
    const uri = fileStore.resolveCacheUri(`temporary/${temporaryFileCount++}.${extension}`);
    await fileStore.writeFile(uri, bytes);
    return uri;
  }

  return {
    exportControls,
    documentPicker: {
      async pickFile() {
        const bytes = await chooseFile.get()();
        return bytes && writeTemporaryFile('zip', bytes);
      },
    },
    imageCapture: {
      async captureView(viewRef) {
        checkService('imageCapture');
        if (!viewRef.current) throw new Error('viewRef is not attached to a view');
        return writeTemporaryFile('png', await renderView.get()(viewRef));
      },
    },
    pdf: {
      async renderPdf({ html }) {
        checkService('pdf');
        return writeTemporaryFile('pdf', strToU8(html));
      },
    },
    photoLibrary: {
      async addImage(uri) {
        checkService('photoLibrary');
        if (!allowsPhotoAccess.get()) return 'denied';
        const bytes = await fileStore.readBytes(uri);
        photos.set([...photos.get(), bytes]);
        return 'added';
      },
    },
    share: {
      async shareFile({ uri, mimeType }) {
        checkService('share');
        const name = uri.slice(uri.lastIndexOf('/') + 1);
        const bytes = await fileStore.readBytes(uri);
        sharedFiles.set([...sharedFiles.get(), { name, mimeType, bytes }]);
      },
    },
  };
}
