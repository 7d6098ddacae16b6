import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { getMonthKey } from '@/domain/entitlement/exportUsage';
import { captureViewsAsText, getSharedFiles, settleScreenshots } from '@dev/testing/exportActions';
import { buildMeasurement } from '@dev/testing/records';
import { advanceTime, createTestServices, renderApp } from '@dev/testing/renderApp';
import { SAMPLE_MEASUREMENTS, storeSampleLibrary } from '@dev/testing/sampleLibrary';
import { openTab, pressButton } from '@dev/testing/userActions';

const [desk] = SAMPLE_MEASUREMENTS;

async function openExportSheet({ measurement = buildMeasurement(), exportCount = 0 } = {}) {
  const services = createTestServices();
  await storeSampleLibrary(services, [measurement]);
  await services.keyValueStore.setItem(
    'truespan/export-usage',
    JSON.stringify({ version: 1, data: { month: getMonthKey(Date.now()), exportCount } }),
  );
  const app = await renderApp(services);
  captureViewsAsText(app);
  await openTab(app, 'Saved');
  await pressButton(app, /, (Tape|Room plan)/);
  await pressButton(app, 'Export');
  return app;
}

test('counts a CSV against the free allowance', async () => {
  const app = await openExportSheet();
  expect(screen.getByText(/^3 of 3 free exports left/)).toBeOnTheScreen();

  await pressButton(app, 'CSV table');

  expect(getSharedFiles(app)).toMatchObject([{ name: 'Desk.csv', mimeType: 'text/csv' }]);
  expect(screen.getByText(/^2 of 3 free exports left/)).toBeOnTheScreen();
});

test('shares the last free file again without asking for PRO', async () => {
  const app = await openExportSheet({ exportCount: 2 });
  await pressButton(app, 'CSV table');

  await pressButton(app, 'CSV table');

  expect(getSharedFiles(app)).toHaveLength(2);
});

test('opens the Paywall instead of a PDF when no free export is left', async () => {
  const app = await openExportSheet({ exportCount: 3 });

  await pressButton(app, 'PDF summary');

  expect(await screen.findByRole('heading', { name: 'Truespan PRO' })).toBeOnTheScreen();
  expect(getSharedFiles(app)).toEqual([]);
});

test('continues the export after a purchase', async () => {
  const app = await openExportSheet({ exportCount: 3 });
  await pressButton(app, 'PDF summary');

  await pressButton(app, 'Start free trial');
  await advanceTime(1000);

  expect(getSharedFiles(app)).toMatchObject([{ name: 'Desk.pdf' }]);
});

test('shares an image when no free export is left', async () => {
  const app = await openExportSheet({ exportCount: 3 });

  await pressButton(app, 'Image');

  expect(getSharedFiles(app)).toMatchObject([{ name: 'Desk.png' }]);
});

test('does not count a failed export', async () => {
  const app = await openExportSheet();
  app.services.exportControls.failingService.set('pdf');

  await pressButton(app, 'PDF summary');

  expect(screen.getByText('Could not export')).toBeOnTheScreen();
  expect(screen.getByText(/^3 of 3 free exports left/)).toBeOnTheScreen();
});

test('Retry shares the file after a failure', async () => {
  const app = await openExportSheet();
  app.services.exportControls.failingService.set('share');
  await pressButton(app, 'PDF summary');
  app.services.exportControls.failingService.set('none');

  await pressButton(app, 'Retry');

  expect(getSharedFiles(app)).toMatchObject([{ name: 'Desk.pdf' }]);
});

test('shares nothing when the sheet is closed during an export', async () => {
  const app = await openExportSheet();
  app.services.exportControls.renderView.set(
    () => new Promise((resolve) => setTimeout(resolve, 5000, new Uint8Array())),
  );
  await pressButton(app, 'Image');

  await pressButton(app, 'Close');
  await advanceTime(5000);

  expect(getSharedFiles(app)).toEqual([]);
});

test('holds back the image until its screenshot has been drawn', async () => {
  await openExportSheet({ measurement: desk });

  expect(screen.queryByRole('button', { name: 'Image' })).toBeNull();
  expect(screen.getByText('Preparing…')).toBeOnTheScreen();
});

test('shares a values card when the screenshot is missing', async () => {
  const app = await openExportSheet({ measurement: desk });
  await settleScreenshots('error');

  await pressButton(app, 'Image');

  expect(strFromU8(getSharedFiles(app)[0].bytes)).toMatch(/^Desk .* 1\.00 m /);
});

test('keeps a name with markup and a path as text in the image and its file name', async () => {
  const name = '../x <b> =1+1 غرفة 🛋️';
  const app = await openExportSheet({ measurement: buildMeasurement({ name }) });

  await pressButton(app, 'Image');

  const [file] = getSharedFiles(app);
  expect(file.name).toBe('x_b_1_1_غرفة.png');
  expect(strFromU8(file.bytes)).toContain(name);
});

test('offers drawings and models for a room with a ceiling height', async () => {
  await openExportSheet({ measurement: SAMPLE_MEASUREMENTS.find(({ type }) => type === 'room') });

  expect(screen.getAllByRole('button', { name: /^(DXF drawing|GLB model)$/ })).toHaveLength(2);
});
