import { test } from './preview';

test('Flashlight', async ({ preview }) => {
  await preview.launch();
  await preview.press('Flashlight');
  await preview.capture('flashlight-off');
  await preview.press('Light', 'switch');
  await preview.capture('flashlight-on');
  await preview.page.evaluate(() => simulator.torch.failure.set('overheated'));
  await preview.capture('flashlight-too-hot');
  await preview.press('Screen', 'radio');
  await preview.capture('flashlight-screen-off');
  await preview.press('Light', 'switch');
  await preview.press('75%', 'radio');
  await preview.capture('flashlight-screen-on');
});

test('Flashlight on an Android phone with one brightness', async ({ preview }) => {
  await preview.launch(({ torch, permissions }) => {
    torch.hardware.set('androidSingleLevel');
    permissions.cameraStatus.set('undetermined');
  });
  await preview.press('Flashlight');
  await preview.capture('flashlight-permission');
  await preview.press('Continue');
  await preview.capture('flashlight-single-level');
  await preview.press('Back');
  await preview.openArTool('Tape');
  await preview.press('Flashlight', 'switch');
  await preview.capture('flashlight-unavailable-in-ar');
});
