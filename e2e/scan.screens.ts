import { createRoomPlan } from '@/domain/room/createRoom';
import { SCAN_VIEWPOINTS } from '@dev/simulation/scanWalk';
import { buildRoomMeasurement, LIVING_ROOM_PLAN, OUTLINES } from '@dev/testing/sampleRooms';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { test } from './preview';
import { storeSampleLibrary } from './sampleLibrary';
import { getRow } from './savedRows';
import { dragModel, saveModel, scanRoom, sweepRoom } from './scanActions';

test('3D room', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.openArTool('3D room');
  await preview.capture('scan-start');
  await sweepRoom(preview, SCAN_VIEWPOINTS.slice(0, 9));
  await preview.aimAt(LANDMARKS.deskCenter);
  await preview.capture('scan-progress');
  await preview.press('Finish');
  await preview.capture('scan-low-coverage');
  await preview.press('Finish anyway');
  await preview.expectText('A wall is missing');
  await preview.capture('scan-missing-wall');
  await preview.press('Keep scanning');
  await sweepRoom(preview, SCAN_VIEWPOINTS.slice(9));
  await preview.aimAt(LANDMARKS.tvWall);
  await preview.expectText('All covered. Tap Finish');
  await preview.capture('scan-complete');
  await preview.page.evaluate(() => simulator.ar.controls.originResetCount.set(1));
  await preview.expectText('The camera restarted');
  await preview.capture('scan-interrupted');
  await preview.press('Finish');
  await preview.expectText('New room');
  await preview.capture('viewer-room-draft');
});

test('3D scanner', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await scanRoom(preview, '3D scanner');
  await preview.capture('viewer-scan');
  await preview.press('Top', 'radio');
  await preview.capture('viewer-scan-top');
  await preview.press('Orbit', 'radio');
  await preview.press('Export');
  await preview.capture('viewer-scan-export');
  await preview.press('Close');
  await preview.press('Save');
  await preview.expectText('Save measurement');
  await preview.capture('viewer-scan-save');
  await saveModel(preview, 'Living room');
  await preview.press('Done');
  await preview.press('Saved', 'tab');
  await preview.capture('viewer-scan-list');
  await getRow(preview, 'Living room').click();
  await preview.capture('viewer-scan-detail');
  await preview.page.evaluate(() => simulator.storageFaults.failingKind.set('read'));
  await preview.press('View in 3D');
  await preview.capture('viewer-scan-failed');
});

test('Building the model', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.openArTool('3D scanner');
  await sweepRoom(preview, SCAN_VIEWPOINTS.slice(0, 6));
  await preview.press('Finish');
  await preview.page.evaluate(() => {
    simulator.fileStore.readBytes = () => new Promise(() => undefined);
  });
  await preview.press('Finish anyway');
  await preview.capture('scan-processing');
});

test('Room plans in 3D', async ({ preview }) => {
  await preview.launch();
  await storeSampleLibrary(preview, [
    buildRoomMeasurement('Living room', LIVING_ROOM_PLAN),
    buildRoomMeasurement('Studio', createRoomPlan(OUTLINES.openPlan, 2700)),
  ]);
  await preview.press('Saved', 'tab');
  await getRow(preview, 'Living room').click();
  await preview.press('View in 3D');
  await preview.capture('viewer-plan');
  await dragModel(preview, 240, -30);
  await preview.capture('viewer-plan-orbited');
  await preview.press('Top', 'radio');
  await preview.capture('viewer-plan-top');
  await preview.press('Back');
  await preview.press('Back');
  await getRow(preview, 'Studio').click();
  await preview.press('View in 3D');
  await preview.capture('viewer-plan-large');
});

test('Depth check', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.hardware.set('androidNoDepth'));
  await preview.press('3D room');
  await preview.press('Check this phone');
  await preview.expectText('Move sideways');
  await preview.capture('depth-checking');
  await preview.page.getByRole('button', { name: 'Check again' }).waitFor({ timeout: 90_000 });
  await preview.capture('depth-unsupported');
  await preview.page.evaluate(() => simulator.ar.controls.hardware.set('androidDepth'));
  await preview.press('Check again');
  await preview.expectText('This phone senses depth');
  await preview.capture('depth-supported');
});
