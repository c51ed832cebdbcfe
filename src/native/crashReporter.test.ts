import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';

const mockSend = jest.fn(async (_envelope: unknown) => ({}));

// The real client runs. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSend, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn(options => sentry.init({ ...options, transport })),
  };
});

const ENTRY_TEXT = 'Wedding cake, deposit paid, 1250.75';
const ENTRY_PATTERN = /Wedding|deposit|1250\.75/;
const FRAME_LINE = '    at saveEntry (address at index.android.bundle:1:4096)';

const enablePromiseRejectionTracker = jest.fn();
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker },
});
// Sentry calls the previous handler, which rethrows by default.
ErrorUtils.setGlobalHandler(() => {});

const { reportError } = createCrashReporter('https://key@sentry.invalid/1');

function createHermesError(message: string, cause?: Error) {
  return Object.assign(new TypeError(message), {
    cause,
    stack: `TypeError: ${message}\n${FRAME_LINE}`,
  });
}

function captureEnvelopeJson(raiseError: () => void) {
  return new Promise<string>(resolve => {
    mockSend.mockImplementationOnce(async envelope => {
      resolve(JSON.stringify(envelope));
      return {};
    });
    raiseError();
  });
}

test('sends the type and the stack of an error', async () => {
  const json = await captureEnvelopeJson(() =>
    reportError(createHermesError('failed')),
  );

  const [, [[, event]]] = JSON.parse(json);
  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: {
        frames: [
          { function: 'saveEntry', filename: 'app:///index.android.bundle' },
        ],
      },
    },
  ]);
});

test.each([
  ['a message', createHermesError(ENTRY_TEXT)],
  ['a multi-line message', createHermesError(`Invalid row\n${ENTRY_TEXT}`)],
  [
    'message lines that resemble frames',
    createHermesError(
      'Invalid row\nat Wedding cake (deposit:1:2)\nWedding@/deposit/1250.75',
    ),
  ],
  ['a cause', createHermesError('failed', createHermesError(ENTRY_TEXT))],
  ['an error property', Object.assign(new Error(), { row: ENTRY_TEXT })],
  ['a thrown string', ENTRY_TEXT],
  ['a thrown object', { [ENTRY_TEXT]: ENTRY_TEXT, name: ENTRY_TEXT }],
])('does not send entry text from %s', async (_source, error) => {
  const json = await captureEnvelopeJson(() => reportError(error));

  expect(json).not.toMatch(ENTRY_PATTERN);
});

test('sends an unhandled error without its message', async () => {
  const json = await captureEnvelopeJson(() =>
    ErrorUtils.getGlobalHandler()(
      createHermesError(`Thrown: ${ENTRY_TEXT}`),
      true,
    ),
  );

  expect(json).toContain('"level":"fatal"');
  expect(json).not.toMatch(ENTRY_PATTERN);
});

describe('an unhandled rejection', () => {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

  test('is sent without its message', async () => {
    const json = await captureEnvelopeJson(() =>
      onUnhandled(1, createHermesError(`Rejected: ${ENTRY_TEXT}`)),
    );

    expect(json).toContain('"type":"onunhandledrejection"');
    expect(json).not.toMatch(ENTRY_PATTERN);
  });
});

test('does not initialize Sentry without a DSN', () => {
  jest.mocked(Sentry.init).mockClear();

  createCrashReporter('');

  expect(Sentry.init).not.toHaveBeenCalled();
});
