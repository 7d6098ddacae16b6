/** Height, Area and TV size, from the tool through Saved and Detail to each export. */
import { screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';
import { LANDMARKS } from '@dev/simulation/landmarks';
import { MAT_CORNERS } from '@dev/simulation/wallLandmarks';
import { captureViewsAsText, getSharedFiles, settleScreenshots } from '@dev/testing/exportActions';
import {
  measureFigure,
  renderArTool,
  traceShape,
  typeTvLengths,
} from '@dev/testing/measureActions';
import type { RenderedApp } from '@dev/testing/renderApp';
import { addPointsAt, openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

async function hangTv(app: RenderedApp) {
  await typeTvLengths(app, { wallWidth: '2.6 m', viewingDistance: '2 m' });
  await addPointsAt(app, [LANDMARKS.tvWall], 'Place TV');
}

describe.each([
  { title: 'Height', measure: measureFigure, headline: '1.75 m', details: [] },
  {
    title: 'Area',
    measure: (app: RenderedApp) => traceShape(app, MAT_CORNERS),
    headline: '6.00 m²',
    details: ['Perimeter', '10.00 m', 'Side 4', '3.00 m'],
  },
  {
    title: 'TV size',
    measure: hangTv,
    headline: '66″',
    details: ['1.46 m', '82.2 cm', '2.60 m', '56.9 cm', '2.00 m', '40.1°', '1.20 m'],
  },
])('a measurement saved from $title', ({ title, measure, headline, details }) => {
  async function renderSavedList() {
    const app = await renderArTool(title);
    await measure(app);
    await pressButton(app, 'Save');
    await submitSaveSheet(app, { name: 'Lounge' });
    await pressButton(app, 'Back');
    await openTab(app, 'Saved');
    return app;
  }

  test('shows its main value in the list', async () => {
    await renderSavedList();

    expect(screen.getByText(headline)).toBeOnTheScreen();
  });

  test('shows every value in the detail', async () => {
    await pressButton(await renderSavedList(), /^Lounge,/);

    for (const text of [headline, ...details])
      expect(screen.getAllByText(text, { exact: false })[0]).toBeOnTheScreen();
  });

  test('has every value in the image, the PDF and the CSV', async () => {
    const app = await renderSavedList();
    captureViewsAsText(app);
    await pressButton(app, /^Lounge,/);
    await pressButton(app, 'Export');
    await settleScreenshots();

    for (const option of ['Image', 'PDF summary', 'CSV table']) await pressButton(app, option);

    const contents = getSharedFiles(app).map(({ bytes }) => strFromU8(bytes));
    for (const text of [headline, ...details])
      expect(contents).toEqual(Array(3).fill(expect.stringContaining(text)));
  });
});
