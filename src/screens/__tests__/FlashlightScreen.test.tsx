import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeAppState,
  createTestServices,
  renderApp,
  type RenderedApp,
} from '@dev/testing/renderApp';
import { measureDesk, openArTool, pressButton } from '@dev/testing/userActions';

type TorchHardware = ReturnType<RenderedApp['services']['torch']['hardware']['get']>;

async function renderPhone(hardware: TorchHardware = 'iPhone') {
  const services = createTestServices();
  services.torch.hardware.set(hardware);
  return renderApp(services);
}

async function pressControl({ user }: RenderedApp, role: 'switch' | 'radio', name: string) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

async function switchOnFlashlight(app: RenderedApp) {
  await pressButton(app, 'Flashlight');
  await pressControl(app, 'switch', 'Light');
}

describe('the Flashlight tool', () => {
  test('lights the torch at the chosen brightness', async () => {
    const app = await renderPhone();
    await switchOnFlashlight(app);

    await pressControl(app, 'radio', '50%');

    expect(app.services.torch.brightness.get()).toBe(0.5);
  });

  test('puts the torch out when the user leaves', async () => {
    const app = await renderPhone();
    await switchOnFlashlight(app);

    await pressButton(app, 'Back');

    expect(app.services.torch.brightness.get()).toBe(0);
  });

  test.each([
    ['busy', 'The flashlight is busy'],
    ['overheated', 'The flashlight is too hot'],
  ] as const)('explains a torch that is %s and switches off', async (failure, message) => {
    const app = await renderPhone();
    app.services.torch.failure.set(failure);

    await switchOnFlashlight(app);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Light' })).not.toBeChecked();
  });

  test('has no brightness control for a single-level torch', async () => {
    await switchOnFlashlight(await renderPhone('androidSingleLevel'));

    expect(screen.queryByLabelText('Brightness')).not.toBeOnTheScreen();
  });

  test('replaces the torch with a dimmable screen light', async () => {
    const app = await renderPhone('androidSingleLevel');
    await switchOnFlashlight(app);

    await pressControl(app, 'radio', 'Screen');
    await pressControl(app, 'radio', '25%');

    expect(screen.getByTestId('screen-light')).toHaveStyle({ opacity: 0.25 });
    expect(app.services.torch.brightness.get()).toBe(0);
  });

  test('explains a denied camera where the torch needs it', async () => {
    const app = await renderPhone();
    app.services.permissions.cameraStatus.set('denied');

    await pressButton(app, 'Flashlight');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('works with a denied camera where the torch does not need it', async () => {
    const app = await renderPhone('androidWithLevels');
    app.services.permissions.cameraStatus.set('denied');

    await switchOnFlashlight(app);

    expect(app.services.torch.brightness.get()).toBe(1);
  });

  test('is hidden without a torch', async () => {
    await renderPhone('none');

    expect(screen.queryByRole('button', { name: 'Flashlight' })).not.toBeOnTheScreen();
  });
});

describe('the torch button of an AR tool', () => {
  test('relights the torch after a resume', async () => {
    const app = await renderPhone();
    await openArTool(app, 'Tape');
    await pressControl(app, 'switch', 'Flashlight');

    await changeAppState('background');
    expect(app.services.torch.brightness.get()).toBe(0);

    await changeAppState('active');
    expect(app.services.torch.brightness.get()).toBe(1);
  });

  test('says that Android cannot light it, and keeps the points', async () => {
    const app = await renderPhone('androidWithLevels');
    await measureDesk(app);

    await pressControl(app, 'switch', 'Flashlight');

    expect(screen.getByText(/cannot use the flashlight while measuring/)).toBeOnTheScreen();
    expect(screen.getAllByText('1.00 m')).not.toHaveLength(0);
  });

  test('is hidden without a torch', async () => {
    await openArTool(await renderPhone('none'), 'Tape');

    expect(screen.queryByRole('switch', { name: 'Flashlight' })).not.toBeOnTheScreen();
  });
});
