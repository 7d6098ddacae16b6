import { expect } from '@playwright/test';
import { TOOL_CATALOGUE } from '@/config/tools';
import { test } from './preview';

test('every tool opens and closes', async ({ preview, page }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  const homeHeading = page.getByRole('heading', { name: 'Truespan', exact: true });

  for (const { title, requirement } of Object.values(TOOL_CATALOGUE)) {
    const usesAr = requirement !== 'none' && requirement !== 'torch';
    await (usesAr ? preview.openArTool(title) : preview.press(title));
    await expect(homeHeading).toBeHidden();

    await preview.press('Back');
    // A scan that has already observed something asks first.
    const discardButton = page.getByRole('button', { name: 'Discard' });
    await homeHeading.or(discardButton).first().waitFor();
    if (await discardButton.isVisible()) await discardButton.click();
    await expect(homeHeading).toBeVisible();
  }
});
