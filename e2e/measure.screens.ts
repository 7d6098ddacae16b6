import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { PLAIN_WALL_BASE, TV_WALL_ENDS } from '@dev/simulation/wallLandmarks';
import { test, type Preview } from './preview';

const FIGURE_VIEW: [number, number] = [2.6, 3.3];
const RUG_VIEW: [number, number] = [1.5, 3.9];
const RUG_CORNERS = [
  createLandmark([1, 0, 1.9], RUG_VIEW),
  createLandmark([1, 0, 0.9], RUG_VIEW),
  createLandmark([2, 0, 0.9], RUG_VIEW),
  createLandmark([2, 0, 1.9], RUG_VIEW),
];
const PLAIN_WALL_VIEW: [number, number] = [1.5, 0.9];

async function captureSavedDetail(preview: Preview, name: string, prefix: string): Promise<void> {
  await preview.press('Save');
  await preview.submitSaveSheet(name);
  await preview.press('Back');
  await preview.press('Saved', 'tab');
  await preview.press(new RegExp(`^${name},`));
  await preview.page.getByText('Measurement saved').waitFor({ state: 'hidden' });
  await preview.capture(`${prefix}-detail`);
}

test('Height', async ({ preview }) => {
  await preview.launch();
  await preview.openArTool('Height');
  await preview.aimAt(LANDMARKS.figureFeet);
  await preview.capture('height-floor');
  await preview.press('Add point');
  await preview.aimAt(LANDMARKS.figureHead);
  await preview.capture('height-live');
  await preview.aimAt(createLandmark([3.5, 2.2, 0.45], [3.5, 1.1]));
  await preview.capture('height-steep');
  await preview.addPointsAt([LANDMARKS.figureHead]);
  await preview.aimAt(createLandmark([3.5, 0.8, 0.45], FIGURE_VIEW));
  await preview.capture('height-placed');
  await captureSavedDetail(preview, 'Height in January', 'height');
});

test('Area', async ({ preview }) => {
  await preview.launch();
  await preview.openArTool('Area');
  await preview.capture('area-ready');
  await preview.addPointsAt(RUG_CORNERS.slice(0, 3));
  await preview.aimAt(createLandmark([1.6, 0, 2.1], RUG_VIEW));
  await preview.capture('area-open');
  await preview.addPointsAt([createLandmark([0.8, 0, 1.6], RUG_VIEW)]);
  await preview.capture('area-crossing');
  await preview.addPointsAt([RUG_CORNERS[3], RUG_CORNERS[0]]);
  await preview.aimAt(createLandmark([1.5, 0, 1.9], RUG_VIEW));
  await preview.capture('area-closed');
  await captureSavedDetail(preview, 'Rug', 'area');
});

test('Area on a plain wall', async ({ preview }) => {
  await preview.launch(({ ar }) => ar.controls.hardware.set('noLidar'));
  await preview.openArTool('Area');
  await preview.addPointsAt([LANDMARKS.plainWall]);
  await preview.capture('area-no-surface');
  await preview.press('Plain wall', 'switch');
  await preview.addPointsAt([PLAIN_WALL_BASE[0]]);
  await preview.aimAt(createLandmark([1.5, 0, 4], PLAIN_WALL_VIEW));
  await preview.capture('area-wall-setup');
  await preview.press('Add point');
  await preview.aimAt(createLandmark([2, 0.7, 4], PLAIN_WALL_VIEW));
  await preview.capture('area-wall-set');
});

test('TV size', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.openArTool('TV size');
  await preview.aimAt(LANDMARKS.tvWall);
  await preview.capture('tv-empty');
  await preview.press('Measure');
  await preview.addPointsAt([TV_WALL_ENDS[0]]);
  await preview.aimAt(TV_WALL_ENDS[1]);
  await preview.capture('tv-measure-wall');
  await preview.press('Add point');
  await preview.press(/^Viewing distance/);
  await preview.press('Measure with the camera');
  await preview.aimAt(LANDMARKS.tvWall);
  await preview.capture('tv-measure-distance');
  await preview.press('Set distance');
  await preview.press(/^Viewing distance/);
  await preview.capture('tv-length-sheet');
  await preview.fill('From your seat to the wall', '2,000 mm');
  await preview.capture('tv-length-ambiguous');
  await preview.press('2000 mm');
  await preview.press('Done');
  await preview.capture('tv-aiming');
  await preview.press('Place TV');
  await preview.aimAt(createLandmark([5, 0.75, 1.25], [0.6, 1.4]));
  await preview.capture('tv-placed');
  await preview.press(/^Viewing distance/);
  await preview.fill('From your seat to the wall', '4 m');
  await preview.press('Done');
  await preview.press('1 inch larger');
  await preview.capture('tv-too-large');
  await preview.press('75″', 'radio');
  await captureSavedDetail(preview, 'Lounge TV', 'tv');
});
