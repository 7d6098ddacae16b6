import { CEILING_LANDMARK, ROOM_CORNER_LANDMARKS } from '@dev/simulation/roomLandmarks';
import { buildRoomMeasurement } from '@dev/testing/sampleRooms';
import { test, type Preview } from './preview';
import { openRoomCapture, SAMPLE_PLANS } from './roomActions';
import { storeSampleLibrary } from './sampleLibrary';
import { getRow } from './savedRows';

async function openSavedPlan(preview: Preview, name: string): Promise<void> {
  await getRow(preview, name).click();
  await preview.press('Open plan');
}

async function launchWithPlans(preview: Preview): Promise<void> {
  await preview.launch();
  const measurements = Object.entries(SAMPLE_PLANS).map(([name, plan]) =>
    buildRoomMeasurement(name, plan),
  );
  await storeSampleLibrary(preview, measurements);
  await preview.press('Saved', 'tab');
}

test('Room capture', async ({ preview }) => {
  const [firstCorner] = ROOM_CORNER_LANDMARKS;
  await openRoomCapture(preview);
  await preview.aimAt(firstCorner);
  await preview.capture('room-capture-hidden-corner');
  await preview.addPointsAt(ROOM_CORNER_LANDMARKS.slice(0, 4), 'Add corner');
  await preview.aimAt(ROOM_CORNER_LANDMARKS[4]);
  await preview.capture('room-capture-walking');
  await preview.addPointsAt(ROOM_CORNER_LANDMARKS.slice(4), 'Add corner');
  await preview.press('Finish');
  await preview.press('Close room');
  await preview.capture('room-capture-refused');
  await preview.addPointsAt([firstCorner], 'Close room');
  await preview.aimAt(CEILING_LANDMARK);
  await preview.expectText(/^Optional/);
  await preview.capture('room-capture-closed');
  await preview.press('Set ceiling');
  await preview.capture('room-capture-ceiling');
  await preview.press('View plan');
  await preview.capture('room-plan-draft');
  await preview.press('Save to project');
  await preview.expectText('Save measurement');
  await preview.capture('room-plan-save');
});

test('Plans of different shapes', async ({ preview }) => {
  await launchWithPlans(preview);
  for (const name of Object.keys(SAMPLE_PLANS)) {
    await openSavedPlan(preview, name);
    await preview.capture(`room-plan-${name.toLowerCase()}`);
    if (name === 'Loft') {
      await preview.press('Zoom in');
      await preview.capture('room-plan-zoomed');
    }
    await preview.press('Back');
    await preview.press('Back');
  }
});

test('Editing a plan', async ({ preview }) => {
  await launchWithPlans(preview);
  await openSavedPlan(preview, 'Lounge');
  await preview.press(/^Paint:/);
  await preview.capture('room-edit-assumptions');
  await preview.press('Cancel');
  await preview.capture('room-plan-quantities');
  await preview.press(/^Wall 1:/);
  await preview.fill('Length', '540');
  await preview.capture('room-edit-wall');
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('write'));
  await preview.press('Apply');
  await preview.capture('room-edit-failed');
  await preview.press('Cancel');
  await preview.press('Discard');
  await preview.capture('room-plan-lists');
  await preview.press(/^Window 1:/);
  await preview.fill('From left corner', '250');
  await preview.press('Apply');
  await preview.capture('room-edit-window-overlap');
  await preview.press('Cancel');
  await preview.press('Discard');
  await preview.press('Door');
  await preview.capture('room-edit-door');
  await preview.press('Cancel');
  await preview.press('Export');
  await preview.capture('room-export');
});

test('A plan without a ceiling height, in feet and inches', async ({ preview }) => {
  await launchWithPlans(preview);
  await preview.press('Tools', 'tab');
  await preview.press(/in/, 'radio');
  await preview.press('Saved', 'tab');
  await openSavedPlan(preview, 'Loft');
  await preview.capture('room-plan-imperial');
  await preview.press('Back');
  await preview.press('Back');
  await openSavedPlan(preview, 'Attic');
  await preview.press('3D', 'radio');
  await preview.capture('room-edit-ceiling');
});
