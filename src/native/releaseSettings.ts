import { Config } from 'react-native-config';

export interface AppSettings {
  apiUrl: string;
  sentryDsn?: string;
}

/** Reads the values that the native build compiled in from `.env`. */
export function readReleaseSettings(): AppSettings {
  const { API_URL: apiUrl = '', SENTRY_DSN: sentryDsn } = Config;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, got "${apiUrl}"`,
    );
  }
  return { apiUrl, sentryDsn };
}
