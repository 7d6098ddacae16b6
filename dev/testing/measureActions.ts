/** What a user does in Height, Area and TV size. */
import { screen } from '@testing-library/react-native';
import { LANDMARKS, type Landmark } from '@dev/simulation/landmarks';
import { PLAIN_WALL_BASE } from '@dev/simulation/wallLandmarks';
import { createTestServices, renderApp, type RenderedApp } from './renderApp';
import { addPointsAt, openArTool, pressButton } from './userActions';

export async function renderArTool(title: string): Promise<RenderedApp> {
  const services = createTestServices();
  services.purchases.state.set('active');
  // Without LiDAR, a plain wall returns no hits at all.
  services.ar.controls.hardware.set('noLidar');
  const app = await renderApp(services);
  await openArTool(app, title);
  return app;
}

export async function measureFigure(app: RenderedApp): Promise<void> {
  await addPointsAt(app, [LANDMARKS.figureFeet, LANDMARKS.figureHead]);
}

/** Places `corners`, then closes the shape with a point on the first. */
export async function traceShape(app: RenderedApp, corners: Landmark[]): Promise<void> {
  await addPointsAt(app, [...corners, corners[0]]);
}

export async function setPlainWall(app: RenderedApp): Promise<void> {
  await app.user.press(screen.getByRole('switch', { name: 'Plain wall' }));
  await addPointsAt(app, PLAIN_WALL_BASE);
}

export async function typeWallWidth(app: RenderedApp, text: string): Promise<void> {
  await pressButton(app, /^Wall width/);
  await app.user.paste(screen.getByLabelText('Space for the TV, from end to end'), text);
  await pressButton(app, 'Done');
}

export async function typeTvLengths(
  app: RenderedApp,
  { wallWidth, viewingDistance }: { wallWidth: string; viewingDistance: string },
): Promise<void> {
  await typeWallWidth(app, wallWidth);
  await pressButton(app, /^Viewing distance/);
  await app.user.paste(screen.getByLabelText('From your seat to the wall'), viewingDistance);
  await pressButton(app, 'Done');
}
