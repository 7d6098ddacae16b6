import { ROOM_CORNER_LANDMARKS } from '@dev/simulation/roomLandmarks';
import { test } from './preview';
import { openRoomCapture } from './roomActions';

test('a walked room is rescaled by a tap on its plan, and is still saved after a reload', async ({
  preview,
}) => {
  await openRoomCapture(preview);
  await preview.addPointsAt(ROOM_CORNER_LANDMARKS, 'Add corner');
  await preview.addPointsAt([ROOM_CORNER_LANDMARKS[0]], 'Close room');
  await preview.press('View plan');

  // The drawing takes the tap, not the label that is painted on it.
  await preview.page
    .getByRole('img', { name: 'Floor plan' })
    .getByText('5.00 m')
    .click({ force: true });
  await preview.fill('Length', '10 m');
  await preview.press('Apply');
  await preview.press('Save to project');
  await preview.submitSaveSheet('Lounge');
  await preview.page.reload();
  await preview.press('Saved', 'tab');

  await preview.expectText('68.00 m²');
});
