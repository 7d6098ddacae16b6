/** What a user does in several tests. */
import { act, screen } from '@testing-library/react-native';
import { LANDMARKS, type Landmark } from '@dev/simulation/landmarks';
import { advanceTime, renderApp, type RenderedApp } from './renderApp';

const AR_STARTUP_MS = 1000;
const DWELL_MS = 900;

export async function pressButton({ user }: RenderedApp, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

export async function openTab(
  { user }: RenderedApp,
  name: 'Tools' | 'Saved' | 'Settings',
): Promise<void> {
  await user.press(screen.getByRole('tab', { name }));
  await advanceTime(0);
}

/** Opens an AR tool from Tools home and waits until it has found a plane. */
export async function openArTool(app: RenderedApp, title: string): Promise<void> {
  await pressButton(app, title);
  await advanceTime(AR_STARTUP_MS);
}

/** Launches the app and opens Tape. */
export async function openTape(): Promise<RenderedApp> {
  const app = await renderApp();
  await openArTool(app, 'Tape');
  return app;
}

/** Restarts the AR session with a new origin, and waits until it has found a plane. */
export async function resetOrigin({ services }: RenderedApp): Promise<void> {
  const { originResetCount } = services.ar.controls;
  await act(async () => originResetCount.set(originResetCount.get() + 1));
  await advanceTime(AR_STARTUP_MS);
}

/** Moves the phone to `landmark` and holds it there. */
export async function aimAt({ services }: RenderedApp, landmark: Landmark): Promise<void> {
  services.ar.controls.aimAt(landmark);
  await advanceTime(DWELL_MS);
}

export async function addPointsAt(
  app: RenderedApp,
  landmarks: Landmark[],
  buttonName = 'Add point',
): Promise<void> {
  for (const landmark of landmarks) {
    await aimAt(app, landmark);
    await pressButton(app, buttonName);
  }
}

/** Opens Tape and measures the 1 m front edge of the desk. */
export async function measureDesk(app: RenderedApp): Promise<void> {
  await openArTool(app, 'Tape');
  await addPointsAt(app, [LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
}

/** Fills in the open Save sheet and presses Save. `newProjectName` creates that project. */
export async function submitSaveSheet(
  app: RenderedApp,
  { name, newProjectName }: { name: string; newProjectName?: string },
): Promise<void> {
  await app.user.paste(await screen.findByLabelText('Name'), name);
  if (newProjectName !== undefined) {
    await app.user.press(screen.getByRole('radio', { name: 'New project' }));
    await app.user.paste(screen.getByLabelText('Project name'), newProjectName);
  }
  await pressButton(app, 'Save');
}
