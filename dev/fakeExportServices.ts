/** Fakes of the services that produce and exchange files. */
import type { Services } from '@/services/services';
import type { FileStore } from '@/services/storage/fileStore';

export type FakeExportServices = Pick<
  Services,
  'documentPicker' | 'imageCapture' | 'pdf' | 'photoLibrary' | 'share'
>;

export function createFakeExportServices(fileStore: FileStore): FakeExportServices {
  async function writeTemporaryFile(name: string, content: string): Promise<string> {
    const uri = fileStore.resolveCacheUri(name);
    await fileStore.writeFile(uri, content);
    return uri;
  }
  return {
    documentPicker: { pickFile: async () => null },
    imageCapture: { captureView: () => writeTemporaryFile('capture.png', '') },
    pdf: { renderPdf: ({ html }) => writeTemporaryFile('print.pdf', html) },
    photoLibrary: { addImage: async () => 'denied' },
    share: { shareFile: async () => undefined },
  };
}
