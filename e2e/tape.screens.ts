import { LANDMARKS } from '@dev/simulation/landmarks';
import { test } from './preview';

test('Tape', async ({ preview }) => {
  await preview.launch();
  await preview.openArTool('Tape');
  await preview.capture('tape-ready');
  await preview.press('Chain', 'switch');
  await preview.addPointsAt([
    LANDMARKS.deskBackRight,
    LANDMARKS.deskBackLeft,
    LANDMARKS.deskFrontLeft,
  ]);
  await preview.aimAt(LANDMARKS.deskFrontRight);
  await preview.capture('tape-chain');
  await preview.press('Back');
  await preview.capture('tape-leave');
  await preview.press('Keep measuring');
  await preview.aimAt(LANDMARKS.deskCenter);
  await preview.press('Save');
  await preview.expectText('Save measurement');
  await preview.capture('save-sheet');
  await preview.fill('Name', 'Desk');
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('write'));
  await preview.press('Save');
  await preview.capture('save-sheet-failed');
  await preview.press('Cancel');
  await preview.page.evaluate(() => simulator.ar.controls.condition.set('tooDark'));
  await preview.capture('tape-tracking-lost');
  await preview.page.evaluate(() => {
    simulator.ar.controls.condition.set('normal');
    simulator.ar.controls.originResetCount.set(1);
  });
  await preview.expectText('The camera restarted');
  await preview.capture('tape-camera-restarted');
  await preview.page.reload();
  await preview.expectText('Unsaved measurement');
  await preview.capture('tools-unsaved-draft');
  await preview.press('Discard');
  await preview.capture('tools-discard-draft');
});

test('Tape before the permission prompt and after a refusal', async ({ preview }) => {
  await preview.launch(({ permissions }) => {
    permissions.cameraStatus.set('undetermined');
    permissions.promptAnswer.set('denied');
  });
  await preview.press('Tape');
  await preview.capture('camera-request');
  await preview.press('Continue');
  await preview.capture('camera-denied');
});

test('Tape when the camera does not start', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.condition.set('unresponsive'));
  await preview.press('Tape');
  await preview.capture('tape-searching');
  await preview.page.getByText('The camera did not start').waitFor({ timeout: 60_000 });
  await preview.capture('tape-timeout');
});

test('Tape after time in the background', async ({ preview }) => {
  await preview.launch();
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft]);
  for (const visibilityState of ['hidden', 'visible']) {
    await preview.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
  await preview.addPointsAt([LANDMARKS.deskFrontRight]);
  await preview.expectText('The camera was paused');
  await preview.capture('tape-camera-paused');
});

test('Save when the screenshot fails', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.rejectsScreenshots.set(true));
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
  await preview.aimAt(LANDMARKS.deskCenter);
  await preview.capture('tape-measured');
  await preview.press('Save');
  await preview.capture('save-sheet-no-screenshot');
});
