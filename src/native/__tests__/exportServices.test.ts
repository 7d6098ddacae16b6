import { getDocumentAsync } from 'expo-document-picker';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import {
  documentPickerService,
  imageCaptureService,
  pdfService,
  photoLibraryService,
  shareService,
} from '../exportServices';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ["iOS's bare path", '/tmp/ReactNative/1.png'],
  ["Android's URI", 'file:///tmp/ReactNative/1.png'],
])('resolves a view capture with a URI, given %s', async (_name, result) => {
  captureRef.mockResolvedValue(result);

  expect(await imageCaptureService.captureView({ current: {} })).toBe(
    'file:///tmp/ReactNative/1.png',
  );
});

test('shares a file with its MIME type and title', async () => {
  await shareService.shareFile({ uri: 'file:///Desk.csv', mimeType: 'text/csv', title: 'Desk' });

  expect(shareAsync).toHaveBeenCalledWith('file:///Desk.csv', {
    mimeType: 'text/csv',
    dialogTitle: 'Desk',
  });
});

test('prints with the page size and margins, and without the format that iOS rejects', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///Print/1.pdf', numberOfPages: 1 });

  await pdfService.renderPdf({ html: '<p>Desk</p>', widthPt: 595, heightPt: 842, marginPt: 36 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Desk</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('adds an image to the photo library with add-only access and no album', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await photoLibraryService.addImage('file:///1.png')).toBe('added');
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
  expect(Asset.create).toHaveBeenCalledWith('file:///1.png');
});

test('adds nothing when photo access is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibraryService.addImage('file:///1.png')).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test.each([
  [
    'the copy of a picked file',
    { canceled: false, assets: [{ uri: 'file:///1.zip' }] },
    'file:///1.zip',
  ],
  ['null after a cancellation', { canceled: true, assets: null }, null],
])('resolves the picker with %s', async (_name, result, expectedUri) => {
  getDocumentAsync.mockResolvedValue(result);

  expect(await documentPickerService.pickFile()).toBe(expectedUri);
});
