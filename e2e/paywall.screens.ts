import { LANDMARKS } from '@dev/simulation/landmarks';
import { buildMeasurements } from '@dev/testing/records';
import { test, type Preview } from './preview';
import { storeSampleLibrary } from './sampleLibrary';

async function openFromSettings(preview: Preview): Promise<void> {
  await preview.press('Settings', 'tab');
  await preview.press('Upgrade to PRO');
}

test('Paywall through a purchase that does not complete', async ({ preview }) => {
  const { page } = preview;
  await preview.launch(({ purchases }) => {
    purchases.hasOffer.set(true);
    purchases.purchaseResult.set('cancelled');
  });
  await preview.press('Room plan');
  await preview.capture('paywall-offer');
  await preview.press(/^Monthly/, 'radio');
  await preview.press('Subscribe');
  await preview.capture('paywall-cancelled');
  await page.evaluate(() => simulator.purchases.purchaseResult.set('failed'));
  await preview.press('Subscribe');
  await preview.capture('paywall-failed');
  await preview.press('Restore');
  await preview.capture('paywall-nothing-to-restore');
  await page.evaluate(() => simulator.purchases.purchaseResult.set('pending'));
  await preview.press('Subscribe');
  await preview.capture('paywall-pending');
  await preview.press('Back to the plans');
  await page.evaluate(() => simulator.purchases.delayMs.set(600_000));
  await preview.press('Subscribe');
  await preview.capture('paywall-purchasing');
});

test('Paywall without the store, on a phone without LiDAR', async ({ preview }) => {
  await preview.launch(({ purchases, ar }) => {
    purchases.isReachable.set(false);
    ar.controls.hardware.set('noLidar');
  });
  await preview.press('TV size');
  await preview.capture('paywall-unreachable');
  await preview.page.evaluate(() => simulator.purchases.delayMs.set(600_000));
  await preview.press('Retry');
  await preview.capture('paywall-loading');
});

test('Paywall through the life of a subscription', async ({ preview }) => {
  const { page } = preview;
  await preview.launch();
  await openFromSettings(preview);
  await preview.capture('paywall-upgrade');
  await preview.press('Start free trial');
  await preview.capture('paywall-success');
  await page.getByText('Welcome to Truespan PRO').waitFor({ state: 'hidden' });
  await page.evaluate(() => simulator.purchases.state.set('grace'));
  await preview.capture('paywall-grace');
  await page.evaluate(() => simulator.purchases.state.set('expired'));
  await preview.press('Close');
  await preview.press('Upgrade to PRO');
  await preview.capture('paywall-expired');
});

test('Subscription in Settings', async ({ preview }) => {
  await preview.launch(({ purchases }) => purchases.state.set('active'));
  await preview.press('Settings', 'tab');
  await preview.page.getByRole('button', { name: 'Restore purchases' }).scrollIntoViewIfNeeded();
  await preview.capture('subscription-active');
  await preview.page.evaluate(() => simulator.purchases.state.set('expired'));
  await preview.press('Restore purchases');
  await preview.capture('subscription-expired');
});

test('Paywall at the free save limit', async ({ preview }) => {
  await preview.launch();
  await storeSampleLibrary(preview, buildMeasurements(20));
  await preview.press('Saved', 'tab');
  await preview.capture('subscription-save-usage');
  await preview.press('Tools', 'tab');
  await preview.openArTool('Tape');
  await preview.addPointsAt([LANDMARKS.deskFrontLeft, LANDMARKS.deskFrontRight]);
  await preview.press('Save');
  await preview.fill('Name', 'Desk');
  await preview.press('Save');
  await preview.expectText('All 20 free saves are used');
  await preview.capture('subscription-save-limit');
  await preview.press('Start free trial');
  await preview.expectText('Measurement saved');
  await preview.capture('subscription-save-completed');
});
