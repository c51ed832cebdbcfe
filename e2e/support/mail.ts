import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { SERVER_ENVIRONMENT } from './environment';

const { MAIL_OUTPUT_DIRECTORY } = SERVER_ENVIRONMENT;

interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string | null;
}

/** Waits until the server has sent a mail for which `isExpected` is true. */
export async function waitForMail(
  isExpected: (mail: Mail) => boolean,
): Promise<Mail> {
  await expect.poll(() => readMails().some(isExpected)).toBe(true);
  return readMails().find(isExpected)!;
}

function readMails(): Mail[] {
  if (!existsSync(MAIL_OUTPUT_DIRECTORY)) {
    return [];
  }
  return readdirSync(MAIL_OUTPUT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.join(MAIL_OUTPUT_DIRECTORY, fileName))
    .map(filePath => JSON.parse(readFileSync(filePath, 'utf8')));
}
