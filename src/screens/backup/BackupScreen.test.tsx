import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

async function startBackup(switches) {
  const app = await renderApp({ switches });
  app.navigate('Backup');
  await pressButton('Back up now');
  return app;
}

test('shares a backup while offline', async () => {
  const app = await startBackup({ isOnline: false });

  await screen.findByText(/^Backup made/);

  expect(app.services.sharing.sharedFiles).toHaveLength(1);
});

test('shows the time of the backup', async () => {
  await startBackup();

  expect(await screen.findByText(/^Mar 24, 2027 at 9:41/)).toBeVisible();
});

test('shows a failure, and no backup time', async () => {
  await startBackup({ fileWrite: 'fail' });
  expect(await screen.findByText(/^Couldn't make the backup/)).toBeVisible();
  expect(screen.getByText('Not yet')).toBeVisible();
});

test('stays open while the file is being written', async () => {
  await startBackup({ fileWrite: 'hang' });
  await screen.findByText('Making your backup');
  await pressButton('Back');
  expect(screen.getByText('Making your backup')).toBeVisible();
});

test('can close if the share sheet never returns', async () => {
  await startBackup({ share: 'hang' });
  await screen.findByRole('button', { name: 'Back up now' });
  await pressButton('Back');
  expect(await screen.findByText('Log your first sale or cost')).toBeVisible();
});
