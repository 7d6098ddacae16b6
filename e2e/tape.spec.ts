import { LANDMARKS } from '@dev/simulation/landmarks';
import { test } from './preview';

test('a measured desk is still in Saved after a reload', async ({ preview }) => {
  await preview.launch();
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
  await preview.press('Save');
  await preview.submitSaveSheet('Desk');

  await preview.page.reload();
  await preview.press('Saved', 'tab');

  await preview.expectText('Desk');
  await preview.expectText('1.00 m');
});
