import { screen } from '@testing-library/react-native';
import { renderApp } from '@dev/testing/renderApp';
import { openDetail } from '@dev/testing/savedActions';
import { measureDesk, openTab, pressButton, submitSaveSheet } from '@dev/testing/userActions';

test('check 2, unit switch: a desk saved in metric shows feet and inches in Detail', async () => {
  const app = await renderApp();
  await measureDesk(app);
  await pressButton(app, 'Save');
  await submitSaveSheet(app, { name: 'Desk' });
  await pressButton(app, 'Back');

  await openTab(app, 'Settings');
  await app.user.press(screen.getByRole('radio', { name: 'Imperial' }));
  await openTab(app, 'Saved');
  await openDetail(app, 'Desk');

  expect(screen.getByRole('button', { name: /^Length, 3′ 3 3\/8″,/ })).toBeOnTheScreen();
});
