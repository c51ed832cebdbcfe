import { hasDate, parseDateCell } from './dateCell';

test.each([
  '2027-03-04',
  '2027/3/4',
  '2027. 03. 04.',
  '20270304',
  '2027年3月4日',
  '٢٠٢٧-٠٣-٠٤',
  '2027-03-04 23:30',
  '2027-03-04T23:30:00.000-06:00',
  '4 Mar 2027',
  '04-Mar-27',
  'March 4th, 2027',
  'Thursday, March 4, 2027 9:05 PM',
  '4. März 2027',
  '4 de marzo de 2027',
])('reads %s as 4 March in every order', cell => {
  expect(parseDateCell(cell)).toEqual({
    dayFirst: '2027-03-04',
    monthFirst: '2027-03-04',
    yearFirst: '2027-03-04',
  });
});

test.each([
  ['3/4/2027', null],
  ['03-04-2027 10:15', null],
  ['03.04.27', '2003-04-27'],
])('returns each reading of %s', (cell, yearFirst) => {
  expect(parseDateCell(cell)).toEqual({
    dayFirst: '2027-04-03',
    monthFirst: '2027-03-04',
    yearFirst,
  });
});

test.each([
  '',
  '24 Mar',
  'March 2027',
  '29/02/2027',
  '1969-12-31',
  '0027-03-04',
  '4 jui 2027',
  '46470',
])('finds no date in "%s"', cell => {
  expect(hasDate(parseDateCell(cell))).toBe(false);
});
