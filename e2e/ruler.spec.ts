import { dragSlider } from './instrumentActions';
import { test } from './preview';

test('a dragged ruler marker changes the reading', async ({ preview }) => {
  await preview.launch();
  await preview.press('Ruler');

  // 124 points are 20.5 mm on the simulated iPhone. The first few only activate the gesture.
  await dragSlider(preview, 'Bottom marker', 124);

  await preview.expectText('7.0 cm');
});
