import { calculateSpentPerBase } from './margin';

test('an exact ratio is not rounded', () => {
  expect(calculateSpentPerBase({ inMinor: 400n, outMinor: 100n }, 2)).toBe(
    2500n,
  );
});

test('a cost below the smallest unit is not rounded to zero', () => {
  expect(calculateSpentPerBase({ inMinor: 900_000n, outMinor: 1n }, 2)).toBe(
    1n,
  );
});

test('a loss below the smallest unit still exceeds the base', () => {
  const totals = { inMinor: 900_000n, outMinor: 900_001n };

  expect(calculateSpentPerBase(totals, 2)).toBe(10_001n);
});

test('a currency without decimals yields whole units', () => {
  expect(calculateSpentPerBase({ inMinor: 300n, outMinor: 200n }, 0)).toBe(
    6700n,
  );
});
