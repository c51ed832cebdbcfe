import { prepareServer } from './prerequisites';
import { API_COMMAND, runCommands } from './runCommands';

async function startServer(): Promise<void> {
  await prepareServer();
  await runCommands([API_COMMAND]);
}

void startServer();
