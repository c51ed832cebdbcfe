import type { LocalDate } from '../localDate';

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left < right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left > right ? left : right;
}
