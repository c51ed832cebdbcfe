import { METRO_PORT, PREVIEW_PORT } from '../addresses';
import { prepareServer, requireFreePort } from './prerequisites';
import { API_COMMAND, runCommands } from './runCommands';

async function startDevelopment(): Promise<void> {
  await requireFreePort(PREVIEW_PORT, 'stop what uses it or set PREVIEW_PORT');
  await requireFreePort(METRO_PORT, 'stop what uses it, since Metro needs it');
  await prepareServer();
  await runCommands([
    API_COMMAND,
    { name: 'metro', command: 'react-native start --no-interactive' },
    { name: 'preview', command: 'vite --clearScreen false' },
  ]);
}

void startDevelopment();
