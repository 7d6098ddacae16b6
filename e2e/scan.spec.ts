import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test, type Preview } from './preview';
import { getRow } from './savedRows';
import { saveModel, scanRoom } from './scanActions';

async function saveAndReopen(preview: Preview, name: string): Promise<void> {
  await preview.press('Save');
  await saveModel(preview, name);
  await preview.page.reload();
  await preview.press('Saved', 'tab');
  await getRow(preview, name).click();
  await preview.press('View in 3D');
}

async function exportModel(preview: Preview, title: RegExp): Promise<Buffer> {
  await preview.press('Export');
  const download = preview.page.waitForEvent('download');
  await preview.press(title);
  return readFile(await (await download).path());
}

test('a 3D scan is saved, reopened and exported', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await scanRoom(preview, '3D scanner');
  await saveAndReopen(preview, 'Lounge');

  await expect(preview.page.getByLabel('Width: 5.00 m').last()).toBeVisible();
  expect((await exportModel(preview, /^GLB model/)).toString('ascii', 0, 4)).toBe('glTF');
});

test('a 3D room is saved, reopened and exported', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await scanRoom(preview, '3D room');
  await saveAndReopen(preview, 'Lounge');

  await expect(preview.page.getByLabel('Walls: 6').last()).toBeVisible();
  expect((await exportModel(preview, /^OBJ model/)).toString()).toContain('o Walls');
});
