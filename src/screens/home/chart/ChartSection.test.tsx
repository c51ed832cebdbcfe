import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, selectOption } from '../../../../dev/testing/userActions';

const ENTRIES = [
  { date: '2027-03-08', amountMinor: 161_200 },
  { date: '2027-03-09', amountMinor: 53_801, type: 'out' },
  { date: '2027-03-24', amountMinor: 500 },
] as const;

it('describes every bucket in text', async () => {
  await renderApp({ entries: ENTRIES });

  const buckets = await screen.findAllByRole('radio');

  expect(buckets.map(bucket => bucket.props.accessibilityLabel)).toEqual([
    'Mar 1–6: money in $0.00, money out $0.00',
    'Mar 7–13: money in $1,612.00, money out $538.01',
    'Mar 14–20: money in $0.00, money out $0.00',
    'Mar 21–27: money in $5.00, money out $0.00',
    'Mar 28–31: money in $0.00, money out $0.00',
  ]);
});

it('shows the exact figures of a pressed bucket', async () => {
  await renderApp({ entries: ENTRIES });

  await selectOption(/^Mar 7–13/);

  expect(screen.getByText('In $1,612.00')).toBeOnTheScreen();
  expect(screen.getByText('Out $538.01')).toBeOnTheScreen();
});

it('opens the entries of the selected bucket', async () => {
  await renderApp({ entries: ENTRIES });

  await pressButton('See entries for Mar 21–27');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});
