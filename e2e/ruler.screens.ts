import { DISPLAY_PRESETS } from '@dev/simulation/displayPresets';
import { dragSlider } from './instrumentActions';
import { test } from './preview';

test('Ruler', async ({ preview }) => {
  await preview.launch();
  await preview.press('Ruler');
  await preview.capture('ruler');
  await preview.press('Calibrate');
  await preview.capture('ruler-calibration');
  await preview.press('Done');
  await preview.press('in/ft', 'radio');
  await dragSlider(preview, 'Top marker', 60);
  await preview.capture('ruler-calibrated-imperial');
  await preview.press('Back');
  await preview.press('Settings', 'tab');
  await preview.press('Reset ruler calibration');
  await preview.capture('ruler-reset');
});

test('Ruler without a usable screen size', async ({ preview }) => {
  await preview.launch(({ display }) => display.metrics.set(null));
  await preview.press('Ruler');
  await preview.capture('ruler-unreadable');
  await preview.page.evaluate(
    (metrics) => simulator.display.metrics.set(metrics),
    DISPLAY_PRESETS.androidWithWrongDpi,
  );
  await preview.press('Retry');
  await preview.capture('ruler-unknown-size');
});
