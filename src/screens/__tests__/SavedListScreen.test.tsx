import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildMeasurement,
  buildMeasurements,
  buildProject,
  readStoredMeasurements,
  storeRecords,
} from '@dev/testing/records';
import {
  advanceTime,
  changeAppState,
  createTestServices,
  renderApp,
  restartApp,
} from '@dev/testing/renderApp';
import { getRowLabel, renderSavedTab } from '@dev/testing/savedActions';
import { openTab, pressButton } from '@dev/testing/userActions';

const flat = buildProject({ id: 'flat', name: 'New flat' });
const desk = buildMeasurement({ id: 'desk', name: 'Desk', projectId: 'flat' });
const shelf = buildMeasurement({ id: 'shelf', name: 'Étagère' });

async function deleteWithScreenReader(name) {
  fireEvent(screen.getByRole('button', { name: getRowLabel(name) }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime(0);
}

describe('states', () => {
  test('an empty library offers to open Tape', async () => {
    const app = await renderSavedTab([]);
    expect(screen.getByText('No measurements yet')).toBeOnTheScreen();

    await pressButton(app, 'Open Tape');

    expect(screen.getByRole('heading', { name: 'Tape' })).toBeOnTheScreen();
  });

  test('a slow read shows progress, not an empty library', async () => {
    const services = createTestServices();
    services.keyValueStore.getAllKeys = () => new Promise(() => undefined);

    await renderSavedTab([desk], [], services);

    expect(screen.getByLabelText('Loading your measurements')).toBeOnTheScreen();
    expect(screen.queryByText('No measurements yet')).not.toBeOnTheScreen();
  });

  test('Retry loads the list after a read failure', async () => {
    const app = await renderApp();
    await storeRecords(app.services, [desk]);
    app.services.storageFaults.failingKind.set('read');
    await openTab(app, 'Saved');
    expect(screen.getByText('Could not load your measurements')).toBeOnTheScreen();

    app.services.storageFaults.failingKind.set('none');
    await pressButton(app, 'Retry');

    expect(screen.getByText('Desk')).toBeOnTheScreen();
  });

  test('a corrupt record is reported and hides no other', async () => {
    const services = createTestServices();
    services.keyValueStore.entries.set('truespan/measurement/corrupt', '{"version":');

    await renderSavedTab([desk], [], services);

    expect(screen.getByText('1 saved item could not be read')).toBeOnTheScreen();
    expect(screen.getByText('Desk')).toBeOnTheScreen();
  });

  test('a long list renders only the rows near the viewport', async () => {
    await renderSavedTab(buildMeasurements(300));

    expect(screen.getByText('Item 300')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(40);
  });
});

test('the date of a row is current after a night in the background', async () => {
  await renderSavedTab([buildMeasurement({ createdAt: Date.now() })]);
  const tomorrow = new Date();
  tomorrow.setDate(tomorrow.getDate() + 1);
  jest.setSystemTime(tomorrow);

  await changeAppState('active');

  expect(screen.getByText('Tape · Yesterday')).toBeOnTheScreen();
});

describe('search', () => {
  test('shows only the matching names', async () => {
    const { user } = await renderSavedTab([desk, shelf]);

    await user.paste(screen.getByLabelText('Search by name'), 'ETAG');

    expect(screen.getByText('Étagère')).toBeOnTheScreen();
    expect(screen.queryByText('Desk')).not.toBeOnTheScreen();
  });

  test('without a match offers to show everything', async () => {
    const app = await renderSavedTab([desk]);
    await app.user.paste(screen.getByLabelText('Search by name'), 'Sofa');
    expect(screen.getByText('No results')).toBeOnTheScreen();

    await pressButton(app, 'Show all');

    expect(screen.getByText('Desk')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('a screen reader can delete a row without a swipe', async () => {
    const app = await renderSavedTab([desk, shelf]);

    await deleteWithScreenReader('Desk');
    await advanceTime(5000);

    expect(await readStoredMeasurements(app.services)).toEqual([shelf]);
    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('each of two deletions has its own Undo', async () => {
    const app = await renderSavedTab([desk, shelf]);
    await deleteWithScreenReader('Desk');
    await deleteWithScreenReader('Étagère');

    await app.user.press(screen.getByHintText('Restores Desk'));
    await advanceTime(5000);

    expect(await readStoredMeasurements(app.services)).toEqual([desk]);
  });

  test('termination during the Undo window keeps the measurement', async () => {
    const app = await renderSavedTab([desk]);
    await deleteWithScreenReader('Desk');

    await openTab(await restartApp(app), 'Saved');

    expect(screen.getByText('Desk')).toBeOnTheScreen();
  });
});

describe('projects', () => {
  async function submitProjectName(app, name, buttonName) {
    await app.user.paste(screen.getByLabelText('Project name'), name);
    await pressButton(app, buttonName);
  }

  test('a new project is listed while it is still empty', async () => {
    const app = await renderSavedTab([shelf]);

    await pressButton(app, 'New project');
    await submitProjectName(app, ' Kitchen ', 'Create');

    expect(screen.getByRole('heading', { name: 'Kitchen' })).toBeOnTheScreen();
  });

  test('a name that is already used is refused beside the field', async () => {
    const app = await renderSavedTab([desk], [flat]);

    await pressButton(app, 'New project');
    await submitProjectName(app, 'new  FLAT', 'Create');

    expect(screen.getByText('You already have a project with this name')).toBeOnTheScreen();
  });

  test('a project can be renamed to its own name in another case', async () => {
    const app = await renderSavedTab([desk], [flat]);

    await pressButton(app, 'Options for New flat');
    await pressButton(app, 'Rename');
    await submitProjectName(app, 'New Flat', 'Save');

    expect(screen.getByRole('heading', { name: 'New Flat' })).toBeOnTheScreen();
  });

  test('deleting a project can keep its measurements', async () => {
    const app = await renderSavedTab([desk], [flat]);

    await pressButton(app, 'Options for New flat');
    await pressButton(app, 'Delete project');
    await pressButton(app, 'Move to “No project”');

    expect(screen.getByRole('heading', { name: 'No project' })).toBeOnTheScreen();
    expect(screen.getByText('Desk')).toBeOnTheScreen();
  });

  test('deleting a project also deletes the measurements that a search hides', async () => {
    const sofa = buildMeasurement({ id: 'sofa', name: 'Sofa', projectId: 'flat' });
    const app = await renderSavedTab([desk, sofa, shelf], [flat]);
    await app.user.paste(screen.getByLabelText('Search by name'), 'Desk');

    await pressButton(app, 'Options for New flat');
    await pressButton(app, 'Delete project');
    await pressButton(app, 'Delete 2 measurements');

    expect(await readStoredMeasurements(app.services)).toEqual([shelf]);
  });

  test('a failed project deletion is reported and can be repeated', async () => {
    const app = await renderSavedTab([desk], [flat]);
    await pressButton(app, 'Options for New flat');
    await pressButton(app, 'Delete project');
    app.services.storageFaults.failingKind.set('write');

    await pressButton(app, 'Delete 1 measurement');

    expect(screen.getByText(/^Could not delete the project/, { hidden: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete 1 measurement' })).toBeEnabled();
  });
});
