import { test } from './preview';

test('Level follows a phone that the control panel tilts, and Calibrate zeroes it', async ({
  preview,
}) => {
  await preview.launch();
  await preview.press('Level');
  await preview.expectText('2.1% slope');

  await preview.press('Simulator controls');
  await preview.press('Left edge');
  await preview.press('+2°');
  await preview.press('Simulator controls');
  await preview.expectText('3.5% slope');
  await preview.press('Calibrate');

  await preview.expectText('It’s level');
});
