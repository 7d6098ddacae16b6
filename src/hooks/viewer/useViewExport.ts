/** Opens the export sheet with a picture of the model as it is shown at that moment. */
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import type { ScreenOverlay } from '@/domain/overlay/screenOverlay';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { FILE_DIRECTORIES } from '@/services/storage/repository';
import type { CapturedScreenshot } from '@/store/drafts/draftThunks';

/** Empty when the view could not be captured. */
type ViewPicture = { screenshotPath?: string; overlay?: ScreenOverlay | null };

export type ViewExport = {
  /** Null while the sheet is closed. */
  picture: ViewPicture | null;
  openSheet: () => void;
  closeSheet: () => void;
};

export function useViewExport(captureScreenshot: () => Promise<CapturedScreenshot>): ViewExport {
  const { fileStore } = useServices();
  const [picture, setPicture] = useState<ViewPicture | null>(null);
  const screenshotPath = picture?.screenshotPath;

  // A file that is left behind belongs to no draft, so the next launch removes it.
  useEffect(() => {
    if (screenshotPath === undefined) return;
    const uri = fileStore.resolveDocumentUri(screenshotPath);
    return () => void fileStore.deleteFile(uri).catch(() => undefined);
  }, [fileStore, screenshotPath]);

  async function capturePicture(): Promise<ViewPicture> {
    const { uri, overlay } = await captureScreenshot();
    const path = `${FILE_DIRECTORIES.drafts}/${randomUUID()}.jpg`;
    await fileStore.copyFile(uri, fileStore.resolveDocumentUri(path));
    await fileStore.deleteFile(uri);
    return { screenshotPath: path, overlay };
  }

  const [openSheet] = useExclusiveAction(async () =>
    setPicture(await capturePicture().catch(() => ({}))),
  );

  return { picture, openSheet: () => void openSheet(), closeSheet: () => setPicture(null) };
}
