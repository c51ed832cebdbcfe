import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

export const API_COMMAND = {
  name: 'api',
  command: 'poetry -C server run python -m dev.serve',
};

/** Runs `commands` together, and stops all of them when one exits. */
export async function runCommands(
  commands: ConcurrentlyCommandInput[],
): Promise<void> {
  try {
    await concurrently(commands, {
      killOthersOn: ['success', 'failure'],
      prefixColors: ['auto'],
    }).result;
  } catch {
    // concurrently has already printed which command failed.
    process.exitCode = 1;
  }
}
