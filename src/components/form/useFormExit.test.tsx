import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { fillField, pressButton } from '../../../dev/testing/userActions';

async function openFormWithHangingWrite() {
  const app = await renderApp();
  app.navigate('Tabs', { screen: 'Settings' });
  app.navigate('AddEntry', { type: 'in', title: 'Rye', amountMinor: 450 });
  await screen.findByLabelText('Title');
  app.setSwitches({ databaseWrite: 'hang' });
  return app;
}

describe('leaving a form during its save', () => {
  it('does not go back a second time when the save ends', async () => {
    const app = await openFormWithHangingWrite();
    await pressButton('Save');
    await pressButton('Close');

    app.setSwitches({ databaseWrite: 'succeed' });
    await screen.findByText(/^Rye logged/);

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('closes the discard dialog when the save ends', async () => {
    const app = await openFormWithHangingWrite();
    fillField('Note', 'Paid in cash');
    await pressButton('Save');
    await pressButton('Close');
    await screen.findByText('Discard your changes?');

    app.setSwitches({ databaseWrite: 'succeed' });

    await waitFor(() =>
      expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen(),
    );
  });
});
