import { setTimeZone } from './timeZone';

const INSTANT = '2027-01-31T23:30Z';

test('setTimeZone changes local time', () => {
  setTimeZone('Asia/Tokyo');

  expect(new Date(INSTANT).getHours()).toBe(8);
});

test('a test starts in UTC', () => {
  expect(new Date(INSTANT).getHours()).toBe(23);
});
