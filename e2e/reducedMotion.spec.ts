import { expect } from '@playwright/test';
import { test } from './preview';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a sheet opens and closes under reduced motion', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.hardware.set('noAr'));

  await preview.press('Tape');
  await expect(preview.page.getByRole('button', { name: 'OK' })).toBeInViewport({ ratio: 1 });
  await preview.press('OK');

  await expect(preview.page.getByRole('dialog')).toBeHidden();
});
