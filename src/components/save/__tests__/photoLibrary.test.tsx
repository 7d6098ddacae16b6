import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { captureViewsAsText, settleScreenshots } from '@dev/testing/exportActions';
import { readStoredMeasurements } from '@dev/testing/records';
import { renderApp } from '@dev/testing/renderApp';
import { measureDesk, pressButton, submitSaveSheet } from '@dev/testing/userActions';

async function openSaveSheet() {
  const app = await renderApp();
  captureViewsAsText(app);
  await measureDesk(app);
  await pressButton(app, 'Save');
  await settleScreenshots();
  return { app, ...app.services.exportControls };
}

test('adds the screenshot to the photo library with its values drawn on it', async () => {
  const { app, photos } = await openSaveSheet();

  await submitSaveSheet(app, { name: 'Desk' });

  expect(photos.get().map((bytes) => strFromU8(bytes))).toEqual(['screenshot | 1.00 m']);
});

test('adds the clean screenshot when the values cannot be drawn on it', async () => {
  const { app, photos, failingService } = await openSaveSheet();
  failingService.set('imageCapture');

  await submitSaveSheet(app, { name: 'Desk' });

  const [{ id }] = await readStoredMeasurements(app.services);
  expect(photos.get()).toEqual([
    app.services.fileStore.files.get(`documents/screenshots/${id}.jpg`),
  ]);
});

test('adds nothing to the photo library when the screenshot is not included', async () => {
  const { app, photos } = await openSaveSheet();
  await app.user.press(screen.getByRole('switch', { name: 'Include screenshot' }));

  await submitSaveSheet(app, { name: 'Desk' });

  expect(await readStoredMeasurements(app.services)).toMatchObject([{ screenshotPath: null }]);
  expect(photos.get()).toEqual([]);
});

test('adds nothing to the photo library when the save fails', async () => {
  const { app, photos } = await openSaveSheet();
  app.services.storageFaults.failingKind.set('write');

  await submitSaveSheet(app, { name: 'Desk' });

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(photos.get()).toEqual([]);
});

test('keeps the screenshot in the app when photo access is denied', async () => {
  const { app, allowsPhotoAccess } = await openSaveSheet();
  allowsPhotoAccess.set(false);

  await submitSaveSheet(app, { name: 'Desk' });

  expect(await readStoredMeasurements(app.services)).toMatchObject([
    { screenshotPath: expect.stringMatching(/^screenshots\//) },
  ]);
});

test('confirms the save when the photo library fails', async () => {
  const { app, failingService } = await openSaveSheet();
  failingService.set('photoLibrary');

  await submitSaveSheet(app, { name: 'Desk' });

  expect(screen.getByText('Measurement saved')).toBeOnTheScreen();
});
