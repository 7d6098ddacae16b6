import { act, fireEvent, screen } from '@testing-library/react-native';
import { createModelRenderer } from '@/components/viewer/modelRenderer';
import { createMeasurementValues } from '@/domain/measurement/measurement';
import { createRoomValues } from '@/domain/room/createRoom';
import { buildMeasurement, storeRecords } from '@dev/testing/records';
import { advanceTime, createTestServices, renderApp } from '@dev/testing/renderApp';
import { LIVING_ROOM_PLAN } from '@dev/testing/sampleRooms';
import { openTab, pressButton } from '@dev/testing/userActions';

// There is no GL under Jest. The browser walk-through runs the real renderer.
jest.mock('@/components/viewer/modelRenderer', () => ({
  createModelRenderer: jest.fn(() => ({ drawFrame: jest.fn(), dispose: jest.fn() })),
}));

const SCAN = { modelPath: 'models/lounge.glb', format: 'glb', sizeBytes: 1 };
const ROOM_VALUES = createRoomValues('scan', LIVING_ROOM_PLAN, { scan: SCAN });

async function openViewer(values = ROOM_VALUES) {
  const services = createTestServices();
  await storeRecords(services, [buildMeasurement({ id: 'lounge', name: 'Lounge' }, values)]);
  const app = await renderApp(services);
  await openTab(app, 'Saved');
  await pressButton(app, /^Lounge,/);
  await pressButton(app, 'View in 3D');
  return app;
}

async function createContext() {
  const canvas = screen.UNSAFE_getByProps({ testID: 'model-canvas' });
  await act(async () => canvas.props.onContextCreate({}));
  return createModelRenderer.mock.results.at(-1).value;
}

test('labels the walls and the height of a room', async () => {
  await openViewer();
  for (const text of ['5.00 m', '4.00 m', '1.50 m'])
    expect(screen.getAllByText(text, { includeHiddenElements: true })).not.toEqual([]);
  expect(screen.getByLabelText('Ceiling: 2.40 m')).toBeOnTheScreen();
});

test('draws only while the view changes', async () => {
  const app = await openViewer();
  const { drawFrame } = await createContext();
  await advanceTime(2000);
  expect(drawFrame).toHaveBeenCalledTimes(1);

  await app.user.press(screen.getByRole('radio', { name: 'Top' }));
  await advanceTime(1000);
  expect(drawFrame.mock.lastCall[0].forward.y).toBeCloseTo(-1);
});

test('frees its GL resources when it closes', async () => {
  const app = await openViewer();
  const { dispose } = await createContext();
  await pressButton(app, 'Done');
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('leaves its GL context alone while the plan above it is edited', async () => {
  const app = await openViewer();
  await createContext();
  await pressButton(app, 'Edit plan');
  createModelRenderer.mockClear();

  await pressButton(app, 'Ceiling');
  fireEvent.changeText(screen.getByLabelText('Ceiling height'), '3.1 m');
  await pressButton(app, 'Apply');

  expect(createModelRenderer).not.toHaveBeenCalled();
});

test('exports a scanned room as it is after an edit of its plan', async () => {
  const app = await openViewer();
  await pressButton(app, 'Edit plan');
  await pressButton(app, 'Ceiling');
  fireEvent.changeText(screen.getByLabelText('Ceiling height'), '3.1 m');
  await pressButton(app, 'Apply');
  await pressButton(app, 'Done');
  await pressButton(app, 'Export');
  await pressButton(app, /^OBJ model/);

  const [{ bytes }] = app.services.exportControls.sharedFiles.get();
  expect(Buffer.from(bytes).toString()).toMatch(/^v \S+ 3\.1 /m);
  expect(screen.getByLabelText('Ceiling: 3.10 m', { includeHiddenElements: true })).toBeTruthy();
});

test('says so when the file of a scan is missing', async () => {
  await openViewer(createMeasurementValues('scan', { valuesMm: [4000, 3000, 2400], scan: SCAN }));
  expect(screen.getByText('Could not open the model')).toBeOnTheScreen();
});
