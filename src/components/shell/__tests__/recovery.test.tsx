import { screen } from '@testing-library/react-native';
import { createTestServices, renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

test('starts after Retry when the first read of storage failed', async () => {
  const services = createTestServices();
  services.storageFaults.failingKind.set('read');
  const app = await renderApp(services);
  services.storageFaults.failingKind.set('none');

  await pressButton(app, 'Retry');

  expect(screen.getByRole('heading', { name: 'Truespan' })).toBeOnTheScreen();
});

test('returns to Tools after a screen throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const services = createTestServices();
  services.ar.CameraView = () => {
    throw new Error('Simulated render failure');
  };
  const app = await renderApp(services);
  await pressButton(app, 'Tape');

  await pressButton(app, 'Retry');

  expect(screen.getByRole('heading', { name: 'Truespan' })).toBeOnTheScreen();
});
