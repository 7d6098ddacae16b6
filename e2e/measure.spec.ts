import { expect } from '@playwright/test';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { MAT_CORNERS } from '@dev/simulation/wallLandmarks';
import { test } from './preview';

test('a tap on the first corner closes the mat at 6.00 m²', async ({ preview, page }) => {
  await preview.launch();
  await preview.openArTool('Area');
  await preview.addPointsAt(MAT_CORNERS);
  await preview.aimAt(MAT_CORNERS[0]);
  await preview.expectText('Snapped to point');

  const { width, height } = page.viewportSize()!;
  await page.mouse.click(width / 2, height / 2);

  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeEnabled();
  await preview.expectText('6.00 m²');
});

test('a TV from typed lengths hangs on the wall and follows a drag', async ({ preview, page }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.openArTool('TV size');
  await preview.press(/^Wall width/);
  await preview.fill('Space for the TV, from end to end', '2,6 m');
  await preview.press('Done');
  await preview.press(/^Viewing distance/);
  await preview.fill('From your seat to the wall', `6'6"`);
  await preview.press('Done');
  await preview.addPointsAt([LANDMARKS.tvWall], 'Place TV');
  await preview.expectText(/centre 1\.20 m high/);

  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2, height / 2 - 100, { steps: 10 });
  await page.mouse.up();

  await preview.expectText(/centre 1\.[5-9]\d m high/);
});
