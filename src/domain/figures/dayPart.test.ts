import { getDayPart } from './dayPart';

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('classifies %s as %s', (time, expected) => {
  expect(getDayPart(new Date(`2027-03-24T${time}`))).toBe(expected);
});
