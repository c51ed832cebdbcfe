import type { CrashReporter } from '../../src/services/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return {
    reportedErrors,
    reportError(error) {
      reportedErrors.push(error);
    },
  };
}
