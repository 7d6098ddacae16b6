/** Generates an option's file, applies the free limit and opens the system share sheet. */
import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useStore } from 'react-redux';
import { useAppDispatch, useUnitFormat } from '@/hooks/storeHooks';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePaywall } from '@/hooks/usePaywall';
import { useServices } from '@/hooks/useServices';
import { writeExportFile } from '@/services/export/exportFiles';
import { isLimitedExport, type FileExportOption } from '@/services/export/exportOption';
import type { SharedFile } from '@/services/exportServices';
import { exportCounted, selectRemainingExportCount } from '@/store/exportUsageSlice';
import type { RootState } from '@/store/storeTypes';
import { useUnmountSignal } from './useUnmountSignal';

type ExportStatus =
  | { kind: 'idle' }
  | { kind: 'running'; option: FileExportOption; fraction: number | null }
  | { kind: 'failed'; option: FileExportOption };

type ExportFlow = {
  status: ExportStatus;
  startExport: (option: FileExportOption) => Promise<void>;
  isLocked: (option: FileExportOption) => boolean;
};

export function useExport(name: string, previewRef: RefObject<View | null>): ExportFlow {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const { fileStore, imageCapture, pdf, share } = useServices();
  const unitFormat = useUnitFormat();
  const openPaywall = usePaywall();
  const createSignal = useUnmountSignal();
  const [status, setStatus] = useState<ExportStatus>({ kind: 'idle' });
  // A dismissed share sheet cannot be detected, so sharing a file again is not counted again.
  const [filesByTitle, setFilesByTitle] = useState<Partial<Record<string, SharedFile>>>({});

  function isLocked(option: FileExportOption): boolean {
    const needsAllowance = isLimitedExport(option) && !filesByTitle[option.title];
    return needsAllowance && selectRemainingExportCount(store.getState()) === 0;
  }

  /** Resolves with null when the sheet was closed in the meantime. */
  async function generateFile(option: FileExportOption): Promise<SharedFile | null> {
    const signal = createSignal();
    const content = await option.createContent({
      fileStore,
      pdf,
      unitFormat,
      signal,
      capturePreview: () => imageCapture.captureView(previewRef),
      reportProgress: (fraction) => setStatus({ kind: 'running', option, fraction }),
    });
    const file = await writeExportFile(fileStore, name, option.fileType, content);
    if (signal.aborted) return null;
    const isPro = selectRemainingExportCount(store.getState()) === Infinity;
    if (isLimitedExport(option) && !isPro) dispatch(exportCounted(Date.now()));
    setFilesByTitle((files) => ({ ...files, [option.title]: file }));
    return file;
  }

  const [shareOption] = useExclusiveAction(async (option: FileExportOption) => {
    setStatus({ kind: 'running', option, fraction: null });
    try {
      const file = filesByTitle[option.title] ?? (await generateFile(option));
      setStatus({ kind: 'idle' });
      if (file) await share.shareFile(file);
    } catch {
      setStatus({ kind: 'failed', option });
    }
  });

  async function startExport(option: FileExportOption): Promise<void> {
    if (isLocked(option)) openPaywall({ kind: 'exportLimit' }, () => void shareOption(option));
    else await shareOption(option);
  }

  return { status, startExport, isLocked };
}
