import { extractRoomModel } from '@/domain/scan/extractRoomModel';
import { ArTracker } from '@/services/ar/arTracker';
import { createDepthMeshSource } from '@/services/scan/depthMeshSource';
import { createControl } from '@dev/control';
import { createArControls } from '@dev/simulation/arControls';
import { LIVING_ROOM } from '@dev/simulation/livingRoom';
import { NOISE_PROFILES } from '@dev/simulation/noiseProfiles';
import { SCAN_STEP_FRAME_COUNT, SCAN_VIEWPOINTS } from '@dev/simulation/scanWalk';
import { SimulatedSession } from '@dev/simulation/simulatedSession';
import { getWallErrorMm } from '@dev/testing/outlineError';

const VIEWPORT = { width: 390, height: 844 };
// Scale error and drift cannot be observed, so they are left out.
const DEPTH_NOISE = { ...NOISE_PROFILES.typical, scaleError: 0, driftRate: 0 };
const SAMPLES_PER_VIEWPOINT = 4;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function scanLivingRoom(hardware) {
  const controls = createArControls(createControl(DEPTH_NOISE));
  controls.hardware.set(hardware);
  const tracker = new ArTracker(VIEWPORT);
  const session = new SimulatedSession(controls, tracker);
  tracker.setHandle({ hitTest: async (point) => session.hitTest(point, VIEWPORT) });
  const source = createDepthMeshSource(tracker);
  for (const viewpoint of SCAN_VIEWPOINTS) {
    controls.viewpoint.set(viewpoint);
    for (let index = 0; index < SCAN_STEP_FRAME_COUNT; index++) session.advanceFrame();
    for (let index = 0; index < SAMPLES_PER_VIEWPOINT; index++) await source.sampleView();
  }
  return extractRoomModel((await source.captureMesh()).mesh);
}

test('measures a room with a plain wall from planes and depth hits', async () => {
  const { corners, ceilingMm } = await scanLivingRoom('androidDepth');
  expect(getWallErrorMm(corners, LIVING_ROOM.corners)).toBeLessThan(20);
  expect(Math.abs(ceilingMm - 2400)).toBeLessThan(20);
});

test('does not invent the plain wall when there are no depth hits', async () => {
  expect(await scanLivingRoom('androidNoDepth')).toEqual({ error: 'missing_wall' });
});
