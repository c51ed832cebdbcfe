import { hasLockTimeoutExpired } from './lockTimeout';

test.each([
  ['just under a minute', 59_999, 59_999, false],
  ['exactly a minute', 60_000, 60_000, true],
  ['a sleep that paused the monotonic clock', 3_600_000, 2000, true],
  ['a wall clock set to before the start', -1, 2000, true],
  ['a wall clock set back to just after the start', 5000, 600_000, true],
])(
  'after %s (%i ms, monotonic %i ms), expiry is %s',
  (_, wallClockMs, monotonicMs, expectedResult) => {
    const start = { wallClockMs: 0, monotonicMs: 0 };

    expect(hasLockTimeoutExpired(start, { wallClockMs, monotonicMs })).toBe(
      expectedResult,
    );
  },
);
