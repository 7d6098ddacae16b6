import { screen } from '@testing-library/react-native';
import { createRoomPlan } from '@/domain/room/createRoom';
import { readStoredMeasurements } from '@dev/testing/records';
import { openSavedPlan, submitFields } from '@dev/testing/roomActions';
import { buildRoomMeasurement, LIVING_ROOM_PLAN, OUTLINES } from '@dev/testing/sampleRooms';
import { pressButton } from '@dev/testing/userActions';

const LOUNGE = buildRoomMeasurement('Lounge', LIVING_ROOM_PLAN);
const STUDY = buildRoomMeasurement('Study', createRoomPlan(OUTLINES.rectangle, null));

test('a saved plan shows its quantities without PRO', async () => {
  await openSavedPlan(LOUNGE);

  for (const label of [
    'Walls: 39.00 m²',
    'Paint: 7.8 L',
    'Flooring: 18.70 m²',
    'Skirting: 17.10 m',
  ])
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('a typed length is previewed before it is applied', async () => {
  const app = await openSavedPlan(STUDY);
  await pressButton(app, 'Wall 1: 4.00 m');

  await app.user.paste(await screen.findByLabelText('Length'), '420');

  expect(screen.getByText('Floor area 12.00 m² → 13.23 m²')).toBeOnTheScreen();
  expect(await readStoredMeasurements(app.services)).toEqual([STUDY]);
});

test('an edit of a saved plan is stored', async () => {
  const app = await openSavedPlan(STUDY);
  await pressButton(app, 'Wall 1: 4.00 m');

  await submitFields(app, { Length: '4.2 m' });

  expect((await readStoredMeasurements(app.services))[0].valuesMm).toEqual([
    4200, 3150, 4200, 3150,
  ]);
});

test('Undo restores the plan before the last edit', async () => {
  const app = await openSavedPlan(STUDY);
  await pressButton(app, 'Wall 1: 4.00 m');
  await submitFields(app, { Length: '420' });

  await pressButton(app, 'Undo');

  expect((await readStoredMeasurements(app.services))[0].roomPlan).toEqual(STUDY.roomPlan);
});

test('a failed write keeps the typed length', async () => {
  const app = await openSavedPlan(STUDY);
  await pressButton(app, 'Wall 1: 4.00 m');
  app.services.storageFaults.failingKind.set('write');

  await submitFields(app, { Length: '420' });

  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('420');
});

test('a window cannot be moved onto another', async () => {
  const app = await openSavedPlan(LOUNGE);
  await pressButton(app, /^Window 1:/);

  await submitFields(app, { 'From left corner': '250' });

  expect(screen.getByText('It would overlap a window on this wall')).toBeOnTheScreen();
});

test('removing the door adds its width to the skirting', async () => {
  const app = await openSavedPlan(LOUNGE);
  await pressButton(app, /^Door 1:/);

  await pressButton(app, 'Remove door');

  expect(screen.getByLabelText('Skirting: 18.00 m')).toBeOnTheScreen();
});

test('a third coat needs half as much paint again', async () => {
  const app = await openSavedPlan(LOUNGE);
  await pressButton(app, 'Paint: 7.8 L');

  await pressButton(app, 'Increase coats of paint');
  await pressButton(app, 'Apply');

  expect(screen.getByLabelText('Paint: 11.7 L')).toBeOnTheScreen();
});

test('the 3D switch asks for a missing ceiling height, then opens the viewer', async () => {
  const app = await openSavedPlan(STUDY);

  await app.user.press(screen.getByRole('radio', { name: '3D' }));
  await submitFields(app, { 'Ceiling height': '250' }, 'View in 3D');

  expect(await screen.findByRole('radio', { name: 'Orbit' })).toBeOnTheScreen();
});
