import { writeFile } from 'node:fs/promises';
import { downloadWith, openDeskSaveSheet, pickFileWith } from './exportActions';
import { test, type Preview } from './preview';
import { storeSampleLibrary } from './sampleLibrary';
import { getRow } from './savedRows';

async function saveImage(preview: Preview, name: string): Promise<void> {
  await writeFile(`screenshots/${name}.png`, await downloadWith(preview, 'Image'));
}

/** Prints the summary with Chromium, which is also what prints it on Android. */
async function savePdf(preview: Preview, name: string): Promise<void> {
  const html = await downloadWith(preview, 'PDF summary');
  const printPage = await preview.page.context().newPage();
  await printPage.setContent(html.toString());
  await printPage.pdf({ path: `screenshots/${name}.pdf`, format: 'A4' });
  await printPage.close();
}

test('Share and Export', async ({ preview }) => {
  const { page } = preview;
  await preview.launch();
  await storeSampleLibrary(preview);
  await openDeskSaveSheet(preview);
  await preview.press('New flat', 'radio');
  await preview.fill('Note', 'Has to fit between the window and the door.');
  await preview.capture('export-save-sheet');
  await preview.submitSaveSheet('Desk');
  await preview.press('Back');
  await preview.press('Saved', 'tab');
  const photo = await page.evaluate(() => [...simulator.exportControls.photos.get()[0]]);
  await writeFile('screenshots/export-photo.png', Buffer.from(photo));

  await getRow(preview, 'Desk').click();
  await preview.press('Share');
  await preview.capture('export-share');
  await saveImage(preview, 'export-image-tape');
  await savePdf(preview, 'export-tape');
  await page.evaluate(() => simulator.exportControls.failingService.set('share'));
  await preview.press('Image');
  await preview.capture('export-failed');
  await page.evaluate(() => simulator.exportControls.failingService.set('none'));
  await preview.press('Close');
  await preview.press('Back');

  await getRow(preview, 'Living room').click();
  await preview.press('Export');
  await preview.capture('export-room');
  await saveImage(preview, 'export-image-room');
  await savePdf(preview, 'export-room');
  await preview.press('Close');
  await preview.press('Back');

  await preview.press('Options for New flat');
  await preview.press('Export');
  await preview.capture('export-project');
  await saveImage(preview, 'export-image-project');
  await savePdf(preview, 'export-project');
  await preview.press('Close');

  await getRow(preview, 'Wall between').click();
  await preview.press('Export');
  await preview.capture('export-limit-reached');
});

test('Back up and Restore', async ({ preview }) => {
  const { page } = preview;
  await preview.launch();
  await preview.press('Settings', 'tab');
  await preview.press('Back up');
  await preview.capture('backup-empty');

  await page.reload();
  await preview.press('Settings', 'tab');
  await storeSampleLibrary(preview);
  await page.evaluate(() => simulator.storageFaults.failingKind.set('write'));
  await preview.press('Back up');
  await preview.capture('backup-failed');
  await page.evaluate(() => simulator.storageFaults.failingKind.set('none'));
  await preview.press('Retry');
  await preview.capture('backup-ready');
  const backup = await downloadWith(preview, 'Save backup file');

  await page.addInitScript(() => indexedDB.deleteDatabase('keyval-store'));
  await page.reload();
  await preview.press('Settings', 'tab');
  await pickFileWith(preview, 'Restore backup', backup.subarray(0, 2000));
  await preview.capture('restore-truncated');
  await pickFileWith(preview, 'Choose a file', backup);
  await preview.expectText('Backup restored');
  await preview.capture('restore-finished');
  await preview.press('Close');

  await page.evaluate(() => {
    simulator.fileStore.openWriter = () => new Promise(() => undefined);
  });
  await preview.press('Back up');
  await preview.expectText('Backing up');
  await preview.capture('backup-running');
});
