import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const OLD_JOURNAL = { entries: [{ date: '2027-02-01' }] };

function expectNoReminder() {
  return waitFor(() =>
    expect(screen.queryByText('Time for a backup')).toBeNull(),
  );
}

test('a dismissal hides the reminder', async () => {
  await renderApp(OLD_JOURNAL);
  await pressButton('Remind me next month');
  await expectNoReminder();
});

test('a backup that starts from the reminder hides it', async () => {
  await renderApp(OLD_JOURNAL);
  await pressButton('Back up now');
  await screen.findByText('Last backup');
  await pressButton('Back up now');
  await screen.findByText(/^Backup made/);

  await pressButton('Back');

  await screen.findByRole('button', { name: /^Profit/ });
  await expectNoReminder();
});
