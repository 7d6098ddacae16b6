import { FRAME_INTERVAL_MS } from '@dev/simulation/simulatedSession';
import { SCAN_STEP_FRAME_COUNT, SCAN_VIEWPOINTS } from '@dev/simulation/scanWalk';
import type { Viewpoint } from '@dev/simulation/viewpoint';
import type { Preview } from './preview';

/** Counts frames rather than time, so that a slow machine observes just as much. */
export async function sweepRoom(
  { page }: Preview,
  viewpoints: Viewpoint[] = SCAN_VIEWPOINTS,
): Promise<void> {
  await page.evaluate(
    async ({ path, frameCount, intervalMs }) => {
      for (const viewpoint of path) {
        simulator.ar.controls.viewpoint.set(viewpoint);
        for (let frameIndex = 0; frameIndex < frameCount; frameIndex++)
          await new Promise((resolve) => setTimeout(resolve, intervalMs));
      }
    },
    { path: viewpoints, frameCount: SCAN_STEP_FRAME_COUNT, intervalMs: FRAME_INTERVAL_MS },
  );
}

/** Opens the tool, scans the whole room and waits for the viewer. */
export async function scanRoom(preview: Preview, title: '3D room' | '3D scanner'): Promise<void> {
  await preview.openArTool(title);
  await sweepRoom(preview);
  await preview.expectText('All covered. Tap Finish');
  await preview.press('Finish');
  await preview.page.getByRole('img', { name: '3D model', exact: true }).waitFor();
}

export async function dragModel({ page }: Preview, deltaX: number, deltaY: number): Promise<void> {
  const box = await page.getByRole('img', { name: '3D model', exact: true }).boundingBox();
  if (!box) throw new Error('The 3D model is not visible');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.move(x - deltaX / 2, y - deltaY / 2);
  await page.mouse.down();
  await page.mouse.move(x + deltaX / 2, y + deltaY / 2, { steps: 8 });
  await page.mouse.up();
}

/** Submits the open Save sheet. Software GL can stall the page for longer than the toast lasts. */
export async function saveModel(preview: Preview, name: string): Promise<void> {
  await preview.fill('Name', name);
  await preview.press('Save');
  await preview.page.getByRole('heading', { name }).waitFor();
}
