/** What a user does in the tests of the levels. */
import { screen } from '@testing-library/react-native';
import type { PhoneAttitude } from '@dev/simulation/accelerometer';
import { advanceTime, renderApp, type RenderedApp } from './renderApp';
import { pressButton } from './userActions';

const SETTLE_MS = 700;

/** Rests the phone and waits until the reading has settled. Omitted fields are flat and level. */
export async function restPhone(
  { services }: RenderedApp,
  attitude: Partial<PhoneAttitude>,
): Promise<void> {
  services.motion.attitude.set({ support: 'flat', pitchDeg: 0, rollDeg: 0, ...attitude });
  await advanceTime(SETTLE_MS);
}

export async function renderLevelTool(
  title: 'Level' | 'Bubble' | 'Surface',
  attitude: Partial<PhoneAttitude>,
): Promise<RenderedApp> {
  const app = await renderApp();
  await pressButton(app, title);
  await restPhone(app, attitude);
  return app;
}

export function getLevelScreen(): ReturnType<typeof screen.getByTestId> {
  return screen.getByTestId('level-screen');
}
