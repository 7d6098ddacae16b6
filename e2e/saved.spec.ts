import { expect } from '@playwright/test';
import { test } from './preview';
import { storeSampleLibrary } from './sampleLibrary';
import { getRow, swipeRow } from './savedRows';

test.beforeEach(async ({ preview }) => {
  await preview.launch();
  await storeSampleLibrary(preview);
  await preview.press('Saved', 'tab');
});

test('a swipe reveals Delete, which removes the row', async ({ preview }) => {
  await swipeRow(preview, 'Kitchen shelf');

  await preview.press('Delete Kitchen shelf');

  await expect(getRow(preview, 'Kitchen shelf')).toBeHidden();
  await expect(getRow(preview, 'Living room')).toBeVisible();
});

test('a measurement that was found and renamed keeps its name after a reload', async ({
  preview,
}) => {
  await preview.fill('Search by name', 'sejour');
  await getRow(preview, 'Télé').click();
  await preview.press('Edit');
  await preview.fill('Name', 'Lounge TV');
  await preview.press('Save');
  await preview.page.getByRole('heading', { name: 'Lounge TV' }).waitFor();

  await preview.page.reload();
  await preview.press('Saved', 'tab');
  await preview.fill('Search by name', 'lounge');

  await expect(getRow(preview, 'Lounge TV')).toBeVisible();
});
