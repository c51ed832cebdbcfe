import { setTimeZone } from '../../../dev/testing/timeZone';
import { countRemainingDays } from './deletedEntry';

test.each([
  ['2027-03-01', 30],
  ['2027-03-30', 1],
  ['2027-03-31', 0],
  ['2027-04-15', 0],
])(
  'on %s an entry deleted on 2027-03-01 has %i days left',
  (today, expectedCount) => {
    expect(countRemainingDays('2027-03-01T15:00:00Z', today)).toBe(
      expectedCount,
    );
  },
);

test('the days left count from the local date of the deletion', () => {
  setTimeZone('Asia/Tokyo');

  expect(countRemainingDays('2027-01-31T23:30:00Z', '2027-02-01')).toBe(30);
});
