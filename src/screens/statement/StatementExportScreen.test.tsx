import { screen, waitFor } from '@testing-library/react-native';
import { buildEntries } from '../../../dev/sampleData/factories';
import { renderApp } from '../../../dev/testing/renderApp';
import { expectSharedFile } from '../../../dev/testing/sharedFiles';
import { pressButton, selectOption } from '../../../dev/testing/userActions';

async function renderExport(options, range) {
  const app = await renderApp({ isPro: true, ...options });
  app.navigate('StatementExport', { range });
  return app;
}

test('shares the statement of the selected range', async () => {
  const app = await renderExport();

  await selectOption('Last month');
  await pressButton('Share statement');

  await expectSharedFile(app, 'Statement-2027-02-01-to-2027-02-28.pdf');
});

test.each([
  ['2027-03-02', '2027-03-01', /^The start date must be/],
  ['2026-01-01', '2027-01-02', /^A statement covers up to 366 days/],
])('refuses the range %s to %s', async (start, end, expectedMessage) => {
  await renderExport({}, { start, end });

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(screen.getByLabelText('Share statement')).toBeDisabled();
});

test('shows progress for a long statement', async () => {
  const app = await renderExport({ entries: buildEntries(1000) });
  await screen.findByText('1,000');
  app.setSwitches({ databaseAggregate: 'hang' });

  await pressButton('Share statement');

  expect(await screen.findByRole('progressbar')).toHaveAccessibleName(
    'Preparing your statement',
  );
});

test('Retry shares the statement after a render failure', async () => {
  const app = await renderExport({ switches: { render: 'fail' } });
  await pressButton('Share statement');
  await screen.findByText("Couldn't share the statement.");
  app.setSwitches({ render: 'succeed' });

  await pressButton('Retry');

  await expectSharedFile(app, 'Statement-2027-03-01-to-2027-03-31.pdf');
});

test('leaving during the render deletes the PDF without sharing it', async () => {
  const app = await renderExport({ switches: { render: 'hang' } });
  const renderPdf = jest.spyOn(app.services.pdfRenderer, 'renderPdf');
  const deletePath = jest.spyOn(app.services.files, 'deletePath');
  await pressButton('Share statement');
  await waitFor(() => expect(renderPdf).toHaveBeenCalled());

  app.pressBackButton();
  app.setSwitches({ render: 'succeed' });

  await waitFor(() =>
    expect(deletePath).toHaveBeenCalledWith(expect.stringMatching(/\.pdf$/)),
  );
  expect(app.services.sharing.sharedFiles).toEqual([]);
});

test('opens the Paywall if Pro has expired since the screen opened', async () => {
  const app = await renderExport();
  await screen.findByText(/^Nothing is logged on these dates/);

  app.setSwitches({ now: '2028-03-25T09:00', lifecycleState: 'inactive' });

  expect(await screen.findByText(/^Statements are part of Pro/)).toBeVisible();
});
