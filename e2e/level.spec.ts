import { restPhone } from './levelActions';
import { test } from './preview';

test('Level follows the phone, and Calibrate makes it level', async ({ preview }) => {
  await preview.launch();
  await preview.press('Level');
  await preview.expectText('1.2°');

  await restPhone(preview, { support: 1, rollDeg: 3.2 });
  await preview.expectText('3.2°');
  await preview.press('Calibrate');

  await preview.expectText('It’s level');
});
