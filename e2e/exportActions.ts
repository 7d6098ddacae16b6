/** Steps that the export walk-through and screenshots share. */
import { readFile } from 'node:fs/promises';
import { LANDMARKS } from '@dev/simulation/landmarks';
import type { Preview } from './preview';

export async function openDeskSaveSheet(preview: Preview): Promise<void> {
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
  await preview.aimAt(LANDMARKS.deskCenter);
  await preview.press('Save');
}

/** Presses the button `name`, and resolves with the file that the preview's share sheet downloads. */
export async function downloadWith(preview: Preview, name: string): Promise<Buffer> {
  const [download] = await Promise.all([
    preview.page.waitForEvent('download', { timeout: 60_000 }),
    preview.press(name),
  ]);
  return readFile(await download.path());
}

export async function pickFileWith(preview: Preview, name: string, buffer: Buffer): Promise<void> {
  const [chooser] = await Promise.all([
    preview.page.waitForEvent('filechooser'),
    preview.press(name),
  ]);
  await chooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
