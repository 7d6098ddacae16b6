import { LANDMARKS } from '@dev/simulation/landmarks';
import { test, type Preview } from './preview';
import { storeSampleLibrary } from './sampleLibrary';
import { getRow, swipeRow } from './savedRows';

async function openSampleLibrary(preview: Preview): Promise<void> {
  await preview.launch();
  await storeSampleLibrary(preview);
  await preview.press('Saved', 'tab');
}

async function scrollDown({ page }: Preview, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('Saved and Detail with a screenshot', async ({ preview }) => {
  await preview.launch();
  await storeSampleLibrary(preview);
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
  await preview.aimAt(LANDMARKS.deskCenter);
  await preview.press('Save');
  await preview.press('New flat', 'radio');
  await preview.fill('Note', 'Has to fit between the window and the door.');
  await preview.submitSaveSheet('Desk');
  await preview.press('Back');
  await preview.press('Saved', 'tab');
  await preview.page.getByText('Measurement saved').waitFor({ state: 'hidden' });
  await preview.capture('saved-list');

  await getRow(preview, 'Desk').click();
  await preview.capture('detail-tape');
  await preview.page.getByRole('img', { name: 'Screenshot' }).dblclick();
  await preview.capture('detail-zoomed');
  await preview.press('View full screen');
  await preview.capture('detail-full-screen');
  await preview.press('Close');
  await preview.press('Edit');
  await preview.capture('detail-edit');
  await preview.fill('Name', 'Standing desk');
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('write'));
  await preview.press('Save');
  await preview.capture('detail-edit-failed');
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('none'));
  await preview.press('Cancel');
  await preview.capture('detail-edit-discard');
  await preview.press('Discard');
  await preview.press('Back');

  await swipeRow(preview, 'Living room');
  await preview.capture('saved-swiped');
  await preview.press('Delete Living room');
  await preview.capture('saved-undo');
  await scrollDown(preview, 600);
  await preview.capture('saved-list-middle');
  await scrollDown(preview, 2000);
  await preview.capture('saved-list-end');
});

test('Detail of each type', async ({ preview }) => {
  await openSampleLibrary(preview);
  const namesByType = {
    room: 'Living room',
    level: 'Kitchen shelf',
    area: 'Wall between',
    height: 'ارتفاع',
    tv: 'Télé',
    ruler: 'Hinge screw',
    room3d: 'Bedroom',
    scan: 'Cellar',
  };
  for (const [type, name] of Object.entries(namesByType)) {
    await preview.fill('Search by name', name);
    await getRow(preview, name).click();
    await preview.capture(`detail-${type}`);
    await preview.press('Back');
  }
});

test('Search and projects', async ({ preview }) => {
  await openSampleLibrary(preview);
  await preview.fill('Search by name', 'sejour');
  await preview.capture('saved-search');
  await preview.fill('Search by name', 'Sofa');
  await preview.capture('saved-no-results');
  await preview.press('New project');
  await preview.fill('Project name', 'new FLAT');
  await preview.press('Create');
  await preview.capture('saved-project-duplicate');
  await preview.press('Cancel');
  await preview.press('Discard');
  await preview.press('Options for New flat');
  await preview.capture('saved-project-menu');
  await preview.press('Delete project');
  await preview.capture('saved-project-delete');
});

test('Saved while loading, after a failure, and without measurements', async ({ preview }) => {
  await preview.launch();
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('read'));
  await preview.press('Saved', 'tab');
  await preview.capture('saved-failed');
  await preview.page.evaluate(() => {
    simulator.keyValueStore.getAllKeys = () => new Promise(() => undefined);
  });
  await preview.press('Retry');
  await preview.capture('saved-loading');

  await preview.page.reload();
  await preview.press('Saved', 'tab');
  await preview.capture('saved-empty');
  await preview.press('New project');
  await preview.fill('Project name', 'Kitchen');
  await preview.press('Create');
  await preview.capture('saved-empty-project');
});

test('Saved with an unreadable record', async ({ preview }) => {
  await preview.launch(({ keyValueStore }) =>
    keyValueStore.entries.set('truespan/measurement/damaged', '{"version":'),
  );
  await storeSampleLibrary(preview);
  await preview.press('in/ft', 'radio');
  await preview.press('Saved', 'tab');
  await preview.capture('saved-unreadable');
});

test('Settings', async ({ preview }) => {
  await preview.launch();
  await preview.press('Settings', 'tab');
  await preview.capture('settings');
  await preview.press('Imperial', 'radio');
  await preview.capture('settings-imperial');
  await scrollDown(preview, 560);
  await preview.capture('settings-middle');
  await scrollDown(preview, 2000);
  await preview.capture('settings-end');
  const titlesById = {
    tips: 'Measuring tips',
    privacy: 'Privacy statement',
    terms: 'Terms of use',
  };
  for (const [articleId, title] of Object.entries(titlesById)) {
    await preview.press(title);
    await preview.capture(`settings-${articleId}`);
    await preview.press('Back');
  }
});
