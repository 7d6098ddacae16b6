import { strFromU8 } from 'fflate';
import { captureViewsAsText, getSharedFiles, settleScreenshots } from '@dev/testing/exportActions';
import { renderApp } from '@dev/testing/renderApp';
import { measureDesk, openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

test('check 10, share: the share sheet gets the screenshot with the values overlaid', async () => {
  const app = await renderApp();
  captureViewsAsText(app);
  await measureDesk(app);
  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Desk' });
  await pressButton(app, 'Back');
  await openTab(app, 'Saved');
  await pressButton(app, /^Desk,/);

  await pressButton(app, 'Share');
  await settleScreenshots();
  await pressButton(app, 'Image');

  const [file] = getSharedFiles(app);
  expect(file).toMatchObject({ name: 'Desk.png', mimeType: 'image/png' });
  expect(strFromU8(file.bytes)).toMatch(/^screenshot \| 1\.00 m \| Desk/);
});
