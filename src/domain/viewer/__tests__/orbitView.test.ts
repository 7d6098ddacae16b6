import { projectPoint } from '@/domain/ar/camera';
import { isInsideRect } from '@/domain/overlay/screenGeometry';
import { createRoomPlan } from '@/domain/room/createRoom';
import { buildDimensionScene } from '@/domain/viewer/dimensionScene';
import { getModelFrame, listFrameVertices } from '@/domain/viewer/modelFrame';
import {
  getFrameSphere,
  getOrbitCamera,
  interpolateViews,
  panView,
  rotateView,
  VIEW_PRESETS,
  zoomView,
} from '@/domain/viewer/orbitView';
import { OUTLINES } from '@dev/testing/sampleRooms';

function createStage(values) {
  return {
    frame: getModelFrame(values),
    viewport: { width: 320, height: 568 },
    freeArea: { x: 4, y: 80, width: 312, height: 270 },
  };
}

const createRoomStage = (corners) => createStage({ roomPlan: createRoomPlan(corners, 2400) });
const stage = createRoomStage(OUTLINES.lShape);
const projectCenter = (view) =>
  projectPoint(getFrameSphere(stage.frame).center, getOrbitCamera(view, stage));

function listLabelsMm(view, labelledStage) {
  const { segments } = buildDimensionScene(
    labelledStage.frame,
    getOrbitCamera(view, labelledStage),
  );
  return segments.map(({ label }) => Math.round(label.lengthMm));
}

test.each(Object.entries(OUTLINES))('fits the %s outline into the free area', (_name, corners) => {
  const roomStage = createRoomStage(corners);
  const points = Object.values(VIEW_PRESETS).flatMap((view) =>
    listFrameVertices(roomStage.frame).map((vertex) =>
      projectPoint(vertex, getOrbitCamera(view, roomStage)),
    ),
  );
  expect(points.filter((point) => !isInsideRect(point, roomStage.freeArea))).toEqual([]);
});

test('keeps the target at the centre of the free area while zooming', () => {
  expect(projectCenter(zoomView(VIEW_PRESETS.orbit, 3))).toEqual({
    x: expect.closeTo(160),
    y: expect.closeTo(215),
  });
});

test('moves the model with the fingers', () => {
  expect(projectCenter(panView(VIEW_PRESETS.orbit, { x: 30, y: -20 }, stage))).toEqual({
    x: expect.closeTo(190),
    y: expect.closeTo(195),
  });
});

test('does not let a pan take the model off the screen', () => {
  expect(projectCenter(panView(VIEW_PRESETS.top, { x: 9000, y: 0 }, stage)).x).toBeLessThan(320);
});

test('does not orbit below the floor', () => {
  const view = rotateView(VIEW_PRESETS.orbit, { x: 0, y: -9000 });
  expect(getOrbitCamera(view, stage).forward.y).toBeLessThan(0);
});

test('returns to a preset without unwinding full turns', () => {
  const start = { ...VIEW_PRESETS.top, yawRad: 4 * Math.PI + 0.2 };
  expect(interpolateViews(start, VIEW_PRESETS.top, 1).yawRad).toBeCloseTo(4 * Math.PI);
});

test('labels the main walls of a room and its height', () => {
  expect(listLabelsMm(VIEW_PRESETS.orbit, stage)).toEqual(
    expect.arrayContaining([3000, 4000, 5000, 2400]),
  );
});

test('labels a short wall only after zooming in', () => {
  const largeStage = createRoomStage(OUTLINES.openPlan);
  expect(listLabelsMm(VIEW_PRESETS.top, largeStage)).not.toContain(450);
  expect(listLabelsMm(zoomView(VIEW_PRESETS.top, 5), largeStage)).toContain(450);
});

test('does not label an edge that another wall hides', () => {
  const view = { ...VIEW_PRESETS.orbit, yawRad: -1, pitchRad: 0.5, zoom: 2 };
  expect(listLabelsMm(view, stage)).toEqual([1500, 2500, 3000, 4000, 5000, 2400]);
});

test('labels the width, depth and height of a scan once each', () => {
  const boxStage = createStage({ roomPlan: null, valuesMm: [5000, 4000, 2400] });
  expect(listLabelsMm(VIEW_PRESETS.orbit, boxStage)).toEqual([5000, 4000, 2400]);
});

test('leaves out the height in the top view', () => {
  expect(listLabelsMm(VIEW_PRESETS.top, stage)).not.toContain(2400);
});
