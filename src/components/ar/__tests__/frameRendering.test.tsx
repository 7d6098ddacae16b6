import * as controlBarModule from '@/components/ar/ArControlBar';
import * as overlayModule from '@/components/ar/ArOverlay';
import * as storeModule from '@/store/createAppStore';
import { createLandmark, LANDMARKS } from '@dev/simulation/landmarks';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { addPointsAt, aimAt, openArTool } from '@dev/testing/userActions';

const FRAME_COUNT = 30;

async function aimLiveSegment() {
  const app = await renderApp();
  app.services.noise.set(NOISE_PROFILES.typical);
  await openArTool(app, 'Tape');
  await addPointsAt(app, [LANDMARKS.deskFrontLeft]);
  await aimAt(app, createLandmark([2, 0, 1.5], [1.5, 2.6]));
}

async function playFrames() {
  for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex++) await advanceTime(33);
}

afterEach(() => jest.restoreAllMocks());

test('camera frames dispatch no Redux action', async () => {
  const createAppStore = jest.spyOn(storeModule, 'createAppStore');
  await aimLiveSegment();
  const onAction = jest.fn();
  createAppStore.mock.results[0].value.subscribe(onAction);

  await playFrames();

  expect(onAction).not.toHaveBeenCalled();
});

test('camera frames render the overlay but not the screen around it', async () => {
  const renderOverlay = jest.spyOn(overlayModule, 'ArOverlay');
  const renderControlBar = jest.spyOn(controlBarModule, 'ArControlBar');
  await aimLiveSegment();
  renderOverlay.mockClear();
  renderControlBar.mockClear();

  await playFrames();

  expect(renderOverlay).toHaveBeenCalledTimes(FRAME_COUNT);
  expect(renderControlBar).not.toHaveBeenCalled();
});
