/** Finds and swipes the rows of the Saved list. */
import type { Locator } from '@playwright/test';
import type { Preview } from './preview';

const SWIPE_DISTANCE = 120;

export function getRow({ page }: Preview, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}.*,`) });
}

export async function swipeRow(preview: Preview, name: string): Promise<void> {
  const { mouse } = preview.page;
  const row = getRow(preview, name);
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error(`The row with name ${name} is not visible`);
  await mouse.down();
  await mouse.move(box.x + box.width / 2 - SWIPE_DISTANCE, box.y + box.height / 2, { steps: 10 });
  await mouse.up();
}
