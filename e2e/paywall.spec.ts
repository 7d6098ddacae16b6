import { expect } from '@playwright/test';
import { test } from './preview';

test('a trial opens the locked tool, and PRO lasts through an offline reload', async ({
  preview,
}) => {
  const { page } = preview;
  await preview.launch();
  await preview.press('Room plan');
  await preview.expectText('$24.99 / year');
  await preview.press('Start free trial');
  await expect(page.getByRole('heading', { name: 'Room plan' })).toBeVisible();

  await preview.launch(({ network }) => network.connection.set(false));
  await preview.press('Room plan');

  await expect(page.getByRole('heading', { name: 'Room plan' })).toBeVisible();
});
