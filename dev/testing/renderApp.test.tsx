import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { listStoredEntries } from './storedEntries';

test('the app opens on the Home tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a signed-out app has no tabs', async () => {
  await renderApp({ isSignedIn: false });

  expect(screen.queryByRole('tab')).toBeNull();
});

test('seeded entries persist across a relaunch', async () => {
  const app = await renderApp({ entries: [{ title: 'Rye' }] });

  await app.relaunch();

  expect(await listStoredEntries(app)).toMatchObject([{ title: 'Rye' }]);
});

test('the back button closes the screen that navigate opened', async () => {
  const app = await renderApp();
  app.navigate('About');
  expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();

  app.pressBackButton();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
