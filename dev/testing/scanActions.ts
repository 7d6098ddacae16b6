/** What a user does in the tests of 3D room and 3D scanner. */
import type { ArHardware } from '@dev/simulation/arControls';
import { SCAN_STEP_FRAME_COUNT } from '@dev/simulation/scanWalk';
import { FRAME_INTERVAL_MS } from '@dev/simulation/simulatedSession';
import type { Viewpoint } from '@dev/simulation/viewpoint';
import { advanceTime, createTestServices, renderApp, type RenderedApp } from './renderApp';

const CHECKPOINT_DELAY_MS = 1500;

export function renderProApp(hardware: ArHardware = 'lidar'): Promise<RenderedApp> {
  const services = createTestServices();
  services.purchases.state.set('active');
  services.ar.controls.hardware.set(hardware);
  return renderApp(services);
}

/** Points the phone through `viewpoints`, then waits for the coverage to follow. */
export async function sweepRoom({ services }: RenderedApp, viewpoints: Viewpoint[]): Promise<void> {
  for (const viewpoint of viewpoints) {
    services.ar.controls.viewpoint.set(viewpoint);
    await advanceTime(SCAN_STEP_FRAME_COUNT * FRAME_INTERVAL_MS);
  }
  await advanceTime(CHECKPOINT_DELAY_MS);
}
