import type { SqlValue } from '../../src/services/database';
import type { SwitchStore } from './switches';

const WRITE_PATTERN =
  /^\s*(insert|update|delete|replace)\b|\)\s*(insert into|update|delete from)\s/i;
const READ_PATTERN = /^\s*(select|with)\b/i;
const AGGREGATE_PATTERN = /\bsum\(/i;
const NOT_ROLLBACK_PATTERN = /^(?!rollback)/i;

interface LoggedStatement {
  sql: string;
  parameters: readonly SqlValue[];
}

export interface StatementControls {
  /** The statements so far, failed ones included, oldest first. */
  statementLog: LoggedStatement[];
  /** Fails every later statement that matches `pattern`. */
  failStatements(pattern: RegExp): void;
  /** Fails one later statement; index 0 is the next. ROLLBACK is not counted. */
  failStatementAt(statementIndex: number): void;
  /** Cancels `failStatements` and `failStatementAt`. */
  clearFailures(): void;
}

interface StatementMonitor extends StatementControls {
  /** Logs `statement`, then hangs or rejects if it is set to. */
  inspectStatement(statement: LoggedStatement): Promise<void>;
}

export function createStatementMonitor(
  switches: SwitchStore,
  isLogEnabled: boolean,
): StatementMonitor {
  const statementLog: LoggedStatement[] = [];
  let shouldFail: ((sql: string) => boolean) | null = null;

  return {
    statementLog,
    failStatements(pattern) {
      shouldFail = sql => pattern.test(sql);
    },
    failStatementAt(statementIndex) {
      let nextIndex = 0;
      shouldFail = sql =>
        NOT_ROLLBACK_PATTERN.test(sql) && nextIndex++ === statementIndex;
    },
    clearFailures() {
      shouldFail = null;
    },
    async inspectStatement(statement) {
      const { sql } = statement;
      if (isLogEnabled) {
        statementLog.push(statement);
      }
      if (shouldFail?.(sql)) {
        throw new Error(`Simulated failure of statement: ${sql}`);
      }
      if (AGGREGATE_PATTERN.test(sql)) {
        await switches.simulateOperation('databaseAggregate');
      }
      if (WRITE_PATTERN.test(sql)) {
        await switches.simulateOperation('databaseWrite');
      } else if (READ_PATTERN.test(sql)) {
        await switches.simulateOperation('databaseRead');
      }
    },
  };
}
