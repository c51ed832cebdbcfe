import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

test.each([
  [undefined, 'Not yet'],
  ['2027-03-23', 'Yesterday'],
  ['2027-03-21', '3 days ago'],
  ['2026-11-02', 'Nov 2, 2026'],
])('shows the backup date %s as "%s"', async (lastBackupDate, expectedText) => {
  const app = await renderApp({ lastBackupDate });
  app.navigate('Tabs', { screen: 'Settings' });
  expect(await screen.findByText(expectedText)).toBeVisible();
});
