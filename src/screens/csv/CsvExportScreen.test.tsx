import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

const ENTRIES = [
  { title: 'Käse', amountMinor: 10000 },
  { title: 'Rent', type: 'out', amountMinor: 3050, date: '2026-12-01' },
];

async function openExport() {
  const app = await renderApp({ entries: ENTRIES });
  app.navigate('CsvExport');
  await screen.findByText('$69.50');
  return app;
}

async function shareFile({ services: { sharing } }) {
  await userEvent.press(
    await screen.findByRole('button', {
      name: 'Share CSV file',
      disabled: false,
    }),
  );
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: 'Share CSV file' });
  return sharing.sharedFiles[0];
}

test('exports all dates by default', async () => {
  expect(await shareFile(await openExport())).toMatchObject({
    fileName: 'salejot-2026-12-01-to-2027-03-24.csv',
    mimeType: 'text/csv',
    text: expect.stringMatching(/Rent.*Käse/s),
  });
});

test('encodes the file as UTF-8 with a BOM', async () => {
  const { bytes } = await shareFile(await openExport());
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('exports only the selected range', async () => {
  const app = await openExport();
  await selectOption('This month');
  const { text } = await shareFile(app);
  expect(text).toContain('Käse');
  expect(text).not.toContain('Rent');
});

test('disables sharing for a range without entries', async () => {
  await openExport();
  await selectOption('Last month');
  await screen.findByText(/no entries on these dates/);
  expect(screen.getByRole('button', { name: 'Share CSV file' })).toBeDisabled();
});

test('shows an error if the file cannot be written', async () => {
  const app = await openExport();
  app.setSwitches({ fileWrite: 'fail' });
  await pressButton('Share CSV file');
  expect(await screen.findByText(/Couldn't make the file/)).toBeVisible();
});

test('shows the empty state for an empty journal', async () => {
  const app = await renderApp();
  app.navigate('CsvExport');
  expect(await screen.findByText('Nothing to export yet')).toBeVisible();
});
