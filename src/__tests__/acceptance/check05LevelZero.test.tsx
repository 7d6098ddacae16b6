import { screen } from '@testing-library/react-native';
import { LEVEL_REACHED_PALETTE } from '@/theme/levelColors';
import { getLevelScreen, renderLevelTool } from '@dev/testing/levelActions';
import { pressButton } from '@dev/testing/userActions';

const GREEN_SCREEN = { backgroundColor: LEVEL_REACHED_PALETTE.page };

test('check 5, level zero: Calibrate on a 1.2° table reads 0.0° and turns green', async () => {
  const app = await renderLevelTool('Level', { pitchDeg: 1.2 });
  expect(screen.getByText('1.2°')).toBeOnTheScreen();
  expect(getLevelScreen()).not.toHaveStyle(GREEN_SCREEN);

  await pressButton(app, 'Calibrate');

  expect(screen.getByText('0.0°')).toBeOnTheScreen();
  expect(getLevelScreen()).toHaveStyle(GREEN_SCREEN);
});
