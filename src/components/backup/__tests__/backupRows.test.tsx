import { screen } from '@testing-library/react-native';
import { createSampleBackup } from '@dev/testing/backupFiles';
import { getSharedFiles } from '@dev/testing/exportActions';
import { createTestServices, renderApp } from '@dev/testing/renderApp';
import { storeSampleLibrary } from '@dev/testing/sampleLibrary';
import { openTab, pressButton } from '@dev/testing/userActions';

async function openSettings({ hasLibrary = false, pickedBytes = null as Uint8Array | null } = {}) {
  const services = createTestServices();
  if (hasLibrary) await storeSampleLibrary(services);
  services.exportControls.chooseFile.set(async () => pickedBytes);
  const app = await renderApp(services);
  await openTab(app, 'Settings');
  return app;
}

test('Back up hands one dated file to the share sheet', async () => {
  const app = await openSettings({ hasLibrary: true });

  await pressButton(app, 'Back up');
  await pressButton(app, 'Save backup file');

  expect(getSharedFiles(app).map(({ name }) => name)).toEqual([
    expect.stringMatching(/^Truespan_backup_\d{4}-\d\d-\d\d\.zip$/),
  ]);
});

test('Back up says so when nothing has been saved', async () => {
  const app = await openSettings();

  await pressButton(app, 'Back up');

  expect(await screen.findByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('Retry finishes a backup that failed', async () => {
  const app = await openSettings({ hasLibrary: true });
  app.services.storageFaults.failingKind.set('write');
  await pressButton(app, 'Back up');
  app.services.storageFaults.failingKind.set('none');

  await pressButton(app, 'Retry');

  expect(await screen.findByText(/^10 measurements\s1 project/)).toBeOnTheScreen();
});

test('restored measurements appear in Saved', async () => {
  const app = await openSettings({ pickedBytes: await createSampleBackup() });

  await pressButton(app, 'Restore backup');
  await pressButton(app, 'Open Saved');

  expect(await screen.findByText('Living room')).toBeOnTheScreen();
});

test('Restore names the cause when the file is not a backup', async () => {
  const app = await openSettings({ pickedBytes: Uint8Array.of(1, 2, 3, 4, 5) });

  await pressButton(app, 'Restore backup');

  expect(await screen.findByText('This is not a Truespan backup')).toBeOnTheScreen();
});

test('Restore shows nothing when the picker is cancelled', async () => {
  const app = await openSettings();

  await pressButton(app, 'Restore backup');

  expect(screen.queryByRole('heading', { name: 'Restore' })).toBeNull();
});
