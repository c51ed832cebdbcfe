import {
  addEventListener,
  configure,
  type NetInfoState,
} from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function emitState(isConnected: boolean | null) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall!;
  listener({ isConnected, isInternetReachable: false } as NetInfoState);
}

test('disables the reachability requests', () => {
  createConnectivity();

  const [configuration] = jest.mocked(configure).mock.lastCall!;
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('when isConnected is %s, isOnline is %s', (isConnected, expected) => {
  const { isOnline } = createConnectivity();

  emitState(isConnected);

  expect(isOnline()).toBe(expected);
});

test('notifies a listener only when isOnline changes', () => {
  const listener = jest.fn();
  createConnectivity().onChange(listener);

  [true, false, false, true].forEach(emitState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
