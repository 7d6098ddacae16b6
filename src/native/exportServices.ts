/** The adapters that produce files or exchange them with other apps. */
import { getDocumentAsync } from 'expo-document-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type {
  DocumentPickerService,
  ImageCaptureService,
  PdfService,
  PhotoLibraryService,
  ShareService,
} from '@/services/exportServices';
import { toFileUri } from './fileUri';

export const imageCaptureService: ImageCaptureService = {
  captureView: async (viewRef) => toFileUri(await captureRef(viewRef, { format: 'png' })),
};

export const shareService: ShareService = {
  // iOS ignores both options, and takes the type from the file's extension.
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};

export const pdfService: PdfService = {
  async renderPdf({ html, widthPt, heightPt, marginPt = 0 }) {
    // Only iOS reads margins; Android takes them from the HTML's @page rule.
    const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
    const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, margins });
    return uri;
  },
};

export const photoLibraryService: PhotoLibraryService = {
  async addImage(uri) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly);
    if (!granted) return 'denied';
    // Adding to an album would need read access.
    await Asset.create(uri);
    return 'added';
  },
};

export const documentPickerService: DocumentPickerService = {
  // No type filter: storage providers disagree on a ZIP file's MIME type.
  async pickFile() {
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    return result.canceled ? null : result.assets[0].uri;
  },
};
