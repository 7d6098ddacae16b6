import { test } from './preview';

test('Tools', async ({ preview }) => {
  await preview.launch();
  await preview.capture('tools');
  await preview.page.getByRole('button', { name: '3D scanner' }).scrollIntoViewIfNeeded();
  await preview.capture('tools-end');
});

test('Tools before the depth check', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.hardware.set('androidDepth'));
  await preview.page.getByRole('button', { name: '3D scanner' }).scrollIntoViewIfNeeded();
  await preview.capture('tools-unsupported');
  await preview.press('3D room');
  await preview.capture('tools-depth-unknown');
});

test('Tools without augmented reality', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.hardware.set('noAr'));
  await preview.capture('tools-no-ar');
  await preview.press('Tape');
  await preview.capture('tools-no-ar-explanation');
});

test('Launch when storage cannot be read', async ({ preview }) => {
  await preview.launch(({ storageFaults }) => storageFaults.failingKind.set('read'));
  await preview.capture('launch-failed');
});
