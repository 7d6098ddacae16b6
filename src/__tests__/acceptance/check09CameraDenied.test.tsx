import { screen } from '@testing-library/react-native';
import { changeAppState, createTestServices, renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';

async function openTapeWithCameraDenied() {
  const services = createTestServices();
  services.permissions.cameraStatus.set('denied');
  const app = await renderApp(services);
  await pressButton(app, 'Tape');
  return app;
}

describe('check 9, camera denied', () => {
  test('Tape shows an explainer whose button opens the system settings', async () => {
    const app = await openTapeWithCameraDenied();

    await pressButton(app, 'Open Settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(app.services.permissions.settingsOpenCount.get()).toBe(1);
  });

  test('the camera starts on return from the settings with the permission granted', async () => {
    const app = await openTapeWithCameraDenied();

    app.services.permissions.cameraStatus.set('granted');
    await changeAppState('active');

    expect(screen.getByText('Move device slowly')).toBeOnTheScreen();
  });
});
