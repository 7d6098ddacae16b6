/** One way to export something. `ExportSheet` lists options, names their files and shares them. */
import type { IconName } from '@/config/icons';
import type { UnitFormat } from '@/domain/units/units';
import type { Services } from '@/services/services';
import type { FileContent, FileType } from './exportFiles';

export type ExportContext = Pick<Services, 'fileStore' | 'pdf'> & {
  unitFormat: UnitFormat;
  /** Resolves with the URI of a temporary PNG of the sheet's preview. */
  capturePreview: () => Promise<string>;
  /** `fraction` is from 0 to 1. */
  reportProgress: (fraction: number) => void;
  /** Aborted when the user closes the sheet. */
  signal: AbortSignal;
};

export type FileExportOption = {
  fileType: FileType;
  /** Unique within one sheet. */
  title: string;
  caption: string;
  icon: IconName;
  createContent: (context: ExportContext) => Promise<FileContent>;
};

/** Images are free. Every other type counts towards the free monthly limit. */
export function isLimitedExport({ fileType }: FileExportOption): boolean {
  return fileType !== 'png';
}

/** Shares a picture of the sheet's preview. */
export const PREVIEW_IMAGE_OPTION: FileExportOption = {
  fileType: 'png',
  title: 'Image',
  caption: 'The picture above, for a message',
  icon: 'image-outline',
  createContent: async ({ capturePreview }) => ({ temporaryUri: await capturePreview() }),
};
