import { expect } from '@playwright/test';
import { downloadWith, openDeskSaveSheet, pickFileWith } from './exportActions';
import { test } from './preview';
import { getRow } from './savedRows';

test('a measurement is backed up, restored on an empty install and shared', async ({ preview }) => {
  const { page } = preview;
  await preview.launch();
  await openDeskSaveSheet(preview);
  await preview.submitSaveSheet('Desk');
  await preview.press('Back');
  await preview.press('Settings', 'tab');
  await preview.press('Back up');
  const backup = await downloadWith(preview, 'Save backup file');

  await page.addInitScript(() => indexedDB.deleteDatabase('keyval-store'));
  await page.reload();
  await preview.press('Settings', 'tab');
  await pickFileWith(preview, 'Restore backup', backup);
  await preview.expectText('1 measurement added');
  await preview.press('Open Saved');
  await getRow(preview, 'Desk').click();
  await preview.press('Export');

  expect((await downloadWith(preview, 'Image')).toString('ascii', 1, 4)).toBe('PNG');
  expect((await downloadWith(preview, 'CSV table')).toString()).toContain('"1.00 m"');
});
