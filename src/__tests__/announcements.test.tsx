import { AccessibilityInfo } from 'react-native';
import { renderLevelTool, restPhone } from '@dev/testing/levelActions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { measureDesk, pressButton } from '@dev/testing/userActions';

const SILENCE_MS = 3000;
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

async function settleAndClearAnnouncements() {
  await advanceTime(SILENCE_MS);
  announce.mockClear();
}

test('Tape announces a placed length', async () => {
  await measureDesk(await renderApp());

  await advanceTime(SILENCE_MS);

  expect(announce).toHaveBeenCalledWith('Length · Level: 1.00 m');
});

test('Ruler announces only the last of several quick steps', async () => {
  const app = await renderApp();
  await pressButton(app, 'Ruler');
  await settleAndClearAnnouncements();

  await pressButton(app, 'Longer');
  await pressButton(app, 'Longer');
  await advanceTime(SILENCE_MS);

  expect(announce.mock.calls).toEqual([['5.2 cm']]);
});

test('Level announces the side to lower and by how much', async () => {
  await renderLevelTool('Level', { support: 1, rollDeg: 3.1 });

  await advanceTime(SILENCE_MS);

  expect(announce).toHaveBeenLastCalledWith('Lower the right side by about 3°');
});

test('Level stays silent when the tilt changes by a tenth of a degree', async () => {
  const app = await renderLevelTool('Level', { support: 1, rollDeg: 3.1 });
  await settleAndClearAnnouncements();

  await restPhone(app, { support: 1, rollDeg: 3 });
  await advanceTime(SILENCE_MS);

  expect(announce).not.toHaveBeenCalled();
});
