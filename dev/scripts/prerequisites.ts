import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { API_PORT, LOOPBACK_HOST } from '../addresses';

/** Exits with one sentence that ends in `remedy` if `port` is taken. */
export async function requireFreePort(
  port: number,
  remedy: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch {
    exitWithMessage(`Port ${port} is taken: ${remedy}.`);
  }
  await once(server.close(), 'close');
}

/** Creates and migrates the database, or exits and names what is missing. */
export async function prepareServer(): Promise<void> {
  await requireFreePort(API_PORT, 'stop what uses it or set API_PORT');
  const { error, status, stderr } = spawnSync(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev.prepare_database'],
    { encoding: 'utf8', stdio: ['ignore', 'inherit', 'pipe'] },
  );
  if (error) {
    exitWithMessage(
      'Poetry is not on PATH: install version 2.2 or later (https://python-poetry.org).',
    );
  }
  if (stderr.includes('ModuleNotFoundError')) {
    exitWithMessage(
      "The server's packages are missing: run `poetry -C server install`.",
    );
  }
  if (status !== 0) {
    exitWithMessage(stderr.trim());
  }
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}
