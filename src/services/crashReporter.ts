export interface CrashReporter {
  /** Sends the error's type and stack, never its message. Never throws. */
  reportError(error: unknown): void;
}
