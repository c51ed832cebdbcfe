import { calculatePercentChange, formatShare } from './ratios';

describe('calculatePercentChange', () => {
  it.each([
    [108, 100, 8],
    [97, 100, -3],
    [0, 100, -100],
    [201, 200, 1],
    [199, 200, -1],
  ])('gives %i on a base of %i as %i percent', (value, base, expected) => {
    expect(calculatePercentChange(BigInt(value), BigInt(base))).toBe(expected);
  });

  it('returns null for a rise above 999 percent', () => {
    expect(calculatePercentChange(1100n, 100n)).toBeNull();
  });

  it.each([0, -100])('returns null on a base of %i', base => {
    expect(calculatePercentChange(100n, BigInt(base))).toBeNull();
  });
});

describe('formatShare', () => {
  it.each([
    [1, '<1%'],
    [445, '45%'],
    [999, '>99%'],
    [1000, '100%'],
  ])('formats %i of 1000 as %s', (part, expected) => {
    expect(formatShare(BigInt(part), 1000n)).toBe(expected);
  });
});
