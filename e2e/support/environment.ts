import path from 'node:path';
import { getLoopbackUrl } from '../../dev/addresses';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** The defaults differ from those of `npm run dev`, so both can run at once. */
export const SERVER_ENVIRONMENT = {
  API_PORT: process.env.API_PORT || '8100',
  PREVIEW_PORT: process.env.PREVIEW_PORT || '5273',
  DATABASE_URL: process.env.DATABASE_URL || 'postgresql:///salejot_e2e',
  MAIL_OUTPUT_DIRECTORY: path.join(BUILD_DIRECTORY, 'test-results/mail'),
};

export const API_URL = getLoopbackUrl(Number(SERVER_ENVIRONMENT.API_PORT));
export const PREVIEW_URL = getLoopbackUrl(
  Number(SERVER_ENVIRONMENT.PREVIEW_PORT),
);
