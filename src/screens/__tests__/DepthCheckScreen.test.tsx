import { screen } from '@testing-library/react-native';
import { advanceTime } from '@dev/testing/renderApp';
import { renderProApp } from '@dev/testing/scanActions';
import { openArTool, pressButton } from '@dev/testing/userActions';

async function startDepthCheck(hardware) {
  const app = await renderProApp(hardware);
  await pressButton(app, '3D room');
  await openArTool(app, 'Check this phone');
  return app;
}

test('continues to 3D room on a phone that senses depth', async () => {
  const app = await startDepthCheck('androidDepth');
  await pressButton(app, 'Open 3D room');
  expect(await screen.findByRole('progressbar', { name: 'Coverage' })).toBeOnTheScreen();
});

test('shows the Paywall to a free user whose phone senses depth', async () => {
  const app = await startDepthCheck('androidDepth');
  app.services.purchases.state.set('expired');
  await advanceTime(0);
  await pressButton(app, 'Open 3D room');
  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

test('continues to 3D room after a purchase on that Paywall', async () => {
  const app = await startDepthCheck('androidDepth');
  app.services.purchases.state.set('expired');
  await advanceTime(0);
  await pressButton(app, 'Open 3D room');
  await pressButton(app, /^(Start free trial|Subscribe)$/);
  expect(await screen.findByRole('progressbar', { name: 'Coverage' })).toBeOnTheScreen();
});

test('says no after ten seconds of tracking without depth', async () => {
  await startDepthCheck('androidNoDepth');
  await advanceTime(10_500);
  expect(screen.getByRole('heading', { name: 'Not supported on this device' })).toBeOnTheScreen();
});

test('gives no answer while it is too dark to track', async () => {
  const app = await startDepthCheck('androidNoDepth');
  app.services.ar.controls.condition.set('tooDark');
  await advanceTime(100);
  await advanceTime(15_000);
  expect(screen.getByRole('progressbar', { name: 'Checking this phone' })).toBeOnTheScreen();
});
