import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createMeasurementValues } from '@/domain/measurement/measurement';
import { createRoomPlan, createRoomValues } from '@/domain/room/createRoom';
import { buildMeasurement, buildProject, readStoredMeasurements } from '@dev/testing/records';
import { renderApp, restartApp } from '@dev/testing/renderApp';
import { openDetail, renderSavedTab } from '@dev/testing/savedActions';
import { measureDesk, openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function renderDetail(measurement = buildMeasurement(), projects = []) {
  const app = await renderSavedTab([measurement], projects);
  await openDetail(app, measurement.name);
  return app;
}

async function editName(app, name) {
  await pressButton(app, 'Edit');
  await app.user.paste(screen.getByLabelText('Name'), name);
}

describe('values', () => {
  test('a length is shown with its ± and the other unit', async () => {
    await renderDetail();

    expect(screen.getByText('1.00 m')).toBeOnTheScreen();
    expect(screen.getByText(/^± .* · 3′ 3 3\/8″$/)).toBeOnTheScreen();
  });

  test('a tap copies the value', async () => {
    const app = await renderDetail();

    await pressButton(app, /^Length,/);

    expect(setStringAsync).toHaveBeenCalledWith('1.00 m');
    expect(screen.getByText('Copied 1.00 m')).toBeOnTheScreen();
  });

  test('a chain whose displayed segments do not add up says that they are rounded', async () => {
    const values = createMeasurementValues('tape', { valuesMm: [1004, 1004], totalMm: 2008 });

    await renderDetail(buildMeasurement({}, values));

    expect(screen.getByRole('button', { name: /^Total, 2.01 m/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Segment 2, 1.00 m/ })).toBeOnTheScreen();
    expect(screen.getByText('Values are rounded')).toBeOnTheScreen();
  });
});

describe('picture', () => {
  test('the screenshot loads after the document directory has moved', async () => {
    const app = await renderApp();
    await measureDesk(app);
    await pressButton(app, 'Save');
    await submitSaveSheet(app, { name: 'Desk' });
    app.services.fileStore.containerUri.set('file:///moved-container/');

    const restartedApp = await restartApp(app);
    await openTab(restartedApp, 'Saved');
    await openDetail(restartedApp, 'Desk');

    // The simulated file store resolves a file to its content: here, an empty JPEG.
    expect(screen.getByTestId('screenshot')).toHaveProp('source', [
      { uri: 'data:image/jpeg;base64,/9j/2Q==' },
    ]);
  });

  test('a missing screenshot shows a placeholder', async () => {
    await renderDetail(buildMeasurement({ screenshotPath: 'screenshots/desk.jpg' }));

    fireEvent(screen.getByTestId('screenshot'), 'error', { nativeEvent: { error: 'Not found' } });

    expect(screen.getByText('Screenshot not available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'View full screen' })).not.toBeOnTheScreen();
  });

  test.each([
    [2500, true],
    [null, false],
  ])('a plan with ceilingMm %s offers the 3D viewer: %s', async (ceilingMm, isOffered) => {
    const corners = [
      { x: 0, z: 0 },
      { x: 4000, z: 0 },
      { x: 4000, z: 3000 },
    ];
    const values = createRoomValues('room', createRoomPlan(corners, ceilingMm));

    await renderDetail(buildMeasurement({ name: 'Attic' }, values));

    expect(screen.getByRole('button', { name: 'Open plan' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'View in 3D' }) !== null).toBe(isOffered);
  });
});

describe('editing', () => {
  test('the name, note and project are stored', async () => {
    const app = await renderDetail(buildMeasurement(), [buildProject({ id: 'flat' })]);
    await editName(app, 'Standing desk');
    await app.user.paste(screen.getByLabelText('Note'), 'By the window');
    await app.user.press(screen.getByRole('radio', { name: 'New flat' }));

    await pressButton(app, 'Save');

    expect(await readStoredMeasurements(app.services)).toMatchObject([
      { name: 'Standing desk', note: 'By the window', projectId: 'flat' },
    ]);
  });

  test('the list shows the new name', async () => {
    const app = await renderDetail();
    await editName(app, 'Standing desk');

    await pressButton(app, 'Save');
    await pressButton(app, 'Back');

    expect(screen.getByText('Standing desk')).toBeOnTheScreen();
  });

  test('a blank name is refused', async () => {
    const app = await renderDetail();
    await editName(app, '  ');

    await pressButton(app, 'Save');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('a failed write keeps the typed text', async () => {
    const app = await renderDetail();
    await editName(app, 'Standing desk');
    app.services.storageFaults.failingKind.set('write');

    await pressButton(app, 'Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Standing desk');
  });

  test('Cancel asks before it discards a change', async () => {
    const app = await renderDetail();
    await editName(app, 'Standing desk');

    await pressButton(app, 'Cancel');
    await pressButton(app, 'Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Standing desk');
  });
});

test('Delete returns to the list, where Undo restores the measurement', async () => {
  const app = await renderDetail();

  await pressButton(app, 'Delete');
  expect(screen.getByText('No measurements yet')).toBeOnTheScreen();
  await pressButton(app, 'Undo');

  expect(screen.getByText('Desk')).toBeOnTheScreen();
});
