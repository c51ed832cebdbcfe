import { calculateProfitChange, getComparedRanges } from './comparison';

describe('getComparedRanges', () => {
  it('compares This month on 31 March with all of February', () => {
    expect(
      getComparedRanges(
        { kind: 'thisMonth' },
        { today: '2027-03-31', weekStartsOn: 1 },
      ).previousRange,
    ).toEqual({ start: '2027-02-01', end: '2027-02-28' });
  });

  it('ends a running period today', () => {
    expect(
      getComparedRanges(
        { kind: 'thisMonth' },
        { today: '2027-03-24', weekStartsOn: 1 },
      ).currentRange,
    ).toEqual({ start: '2027-03-01', end: '2027-03-24' });
  });

  it.each([
    ['today', '2027-03-01', '2027-02-28', '2027-02-28'],
    ['thisWeek', '2027-03-24', '2027-03-15', '2027-03-17'],
    ['thisMonth', '2027-03-24', '2027-02-01', '2027-02-24'],
    ['thisMonth', '2027-01-05', '2026-12-01', '2026-12-05'],
    ['lastMonth', '2027-03-24', '2027-01-01', '2027-01-31'],
    ['thisYear', '2027-03-24', '2026-01-01', '2026-03-24'],
    ['thisYear', '2028-02-29', '2027-01-01', '2027-02-28'],
  ] as const)('compares %s on %s with %s to %s', (kind, today, start, end) => {
    const ranges = getComparedRanges({ kind }, { today, weekStartsOn: 1 });

    expect(ranges.previousRange).toEqual({ start, end });
  });

  it('compares a custom range with the equally long range before it', () => {
    const ranges = getComparedRanges(
      { kind: 'custom', range: { start: '2027-03-01', end: '2027-03-10' } },
      { today: '2027-03-24', weekStartsOn: 1 },
    );

    expect(ranges.previousRange).toEqual({
      start: '2027-02-19',
      end: '2027-02-28',
    });
  });
});

describe('calculateProfitChange', () => {
  function buildTotals(profitMinor: number) {
    return {
      inMinor: BigInt(1000 + profitMinor),
      outMinor: 1000n,
      entryCount: 2,
    };
  }

  it.each([
    [100, 100, 'same', 'none', 0],
    [100, 150, 'more', 'up', 50],
    [100, 0, 'less', 'down', 100],
    [-100, 50, 'recovered', 'up', 150],
    [-100, -40, 'smallerLoss', 'up', 60],
    [-100, -140, 'worse', 'down', 40],
    [100, -40, 'worse', 'down', 140],
  ])(
    'classifies %i then %i as %s, %s by %i',
    (previous, current, trend, direction, difference) => {
      const change = calculateProfitChange({
        previousTotals: buildTotals(previous),
        currentTotals: buildTotals(current),
      });

      expect(change).toEqual({
        trend,
        direction,
        differenceMinor: BigInt(difference),
      });
    },
  );
});
