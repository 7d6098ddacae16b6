/** What a user does with a room plan in several tests. */
import { screen } from '@testing-library/react-native';
import type { Measurement } from '@/domain/measurement/measurement';
import { createTestServices, renderApp, type RenderedApp } from './renderApp';
import { openDetail, renderSavedTab } from './savedActions';
import { openArTool, pressButton } from './userActions';

export async function openRoomCapture(services = createTestServices()): Promise<RenderedApp> {
  services.purchases.state.set('active');
  const app = await renderApp(services);
  await openArTool(app, 'Room plan');
  return app;
}

/** Opens the plan of `measurement` as a user without PRO. */
export async function openSavedPlan(measurement: Measurement): Promise<RenderedApp> {
  const app = await renderSavedTab([measurement]);
  await openDetail(app, measurement.name);
  await pressButton(app, 'Open plan');
  return app;
}

/** Replaces the text of each field, by its label, and presses `buttonName`. */
export async function submitFields(
  app: RenderedApp,
  texts: Record<string, string>,
  buttonName = 'Apply',
): Promise<void> {
  for (const [label, text] of Object.entries(texts))
    await app.user.paste(await screen.findByLabelText(label), text);
  await pressButton(app, buttonName);
}
