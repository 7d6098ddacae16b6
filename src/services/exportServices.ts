/** Interfaces that produce files or exchange them with other apps. */
import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageCaptureService {
  /** Resolves with the URI of a temporary PNG of a visible view that has `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}

export type SharedFile = { uri: string; mimeType: string; title: string };

export interface ShareService {
  /** Also resolves when the user dismisses the share sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

/** Sizes are in points (1/72 in). `marginPt` repeats the `@page` margin of `html`, for iOS. */
export type PdfPage = { html: string; widthPt: number; heightPt: number; marginPt: number };

export interface PdfService {
  /** Resolves with the URI of a temporary PDF. */
  renderPdf(page: PdfPage): Promise<string>;
}

export interface PhotoLibraryService {
  /** Asks for add-only access when that is still undetermined. */
  addImage(uri: string): Promise<'added' | 'denied'>;
}

export interface DocumentPickerService {
  /** Resolves with the URI of a temporary copy, or null when the user cancels. */
  pickFile(): Promise<string | null>;
}
