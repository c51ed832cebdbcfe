const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  /** Anyone who holds the phone can change it. */
  wallClockMs: number;
  /** Cannot be changed, but may pause while the phone sleeps. */
  monotonicMs: number;
}

/** A wall clock that went backwards counts as an expired timeout. */
export function hasLockTimeoutExpired(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const wallClockElapsedMs = end.wallClockMs - start.wallClockMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallClockElapsedMs < 0 ||
    Math.max(wallClockElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
