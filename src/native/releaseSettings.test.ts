import { Config } from 'react-native-config';
import { readReleaseSettings } from './releaseSettings';

jest.mock('react-native-config', () => ({ Config: { SENTRY_DSN: 'dsn' } }));

test('returns an HTTPS address and the DSN', () => {
  Config.API_URL = 'https://api.example.com';

  expect(readReleaseSettings()).toEqual({
    apiUrl: 'https://api.example.com',
    sentryDsn: 'dsn',
  });
});

test.each([undefined, '', 'http://api.example.com'])(
  'throws when API_URL is %p',
  apiUrl => {
    Config.API_URL = apiUrl;

    expect(readReleaseSettings).toThrow('API_URL must start with https://');
  },
);
