import type { PhoneAttitude } from '@dev/simulation/accelerometer';
import type { Preview } from './preview';

export async function restPhone(preview: Preview, attitude: Partial<PhoneAttitude>): Promise<void> {
  await preview.page.evaluate(
    (value) =>
      simulator.motion.attitude.set({ support: 'flat', pitchDeg: 0, rollDeg: 0, ...value }),
    attitude,
  );
}

export async function dragSlider(preview: Preview, name: string, distance: number): Promise<void> {
  const { mouse } = preview.page;
  const handle = preview.page.getByRole('slider', { name });
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The slider named ${name} has no bounding box`);
  await mouse.down();
  await mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, { steps: 40 });
  await mouse.up();
}
