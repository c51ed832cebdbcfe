import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { renderApp } from '../../dev/testing/renderApp';
import { pressButton } from '../../dev/testing/userActions';

describe('JournalProvider', () => {
  it('opens the same journal on Retry after a failure', async () => {
    const app = await renderApp({
      entries: [{ amountMinor: 6950 }],
      switches: { databaseOpen: 'fail' },
    });
    await screen.findByText("Couldn't open your journal");
    app.setSwitches({ databaseOpen: 'succeed' });
    await pressButton('Retry');
    expect(await screen.findByLabelText('Profit, $69.50')).toBeVisible();
  });

  it('asks for an update when the journal has a newer schema', async () => {
    await renderApp({
      seed: database => sql`PRAGMA user_version = 99`.execute(database),
    });
    expect(
      screen.getByText('Update Salejot to open your journal'),
    ).toBeVisible();
  });
});
