import { AppState } from 'react-native';
import { appLifecycle } from './appLifecycle';
import { NativeRecents } from './specs/NativeRecentsAndroid';

jest.mock('./specs/NativeRecentsAndroid', () => ({
  NativeRecents: { setSnapshotHidden: jest.fn() },
}));

const addListenerMock = jest.mocked(AppState.addEventListener);

test.each([
  ['unknown', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
] as const)('getState maps %s to %s', (status, expected) => {
  AppState.currentState = status;

  expect(appLifecycle.getState()).toBe(expected);
});

test('onChange passes on a state change', () => {
  const listener = jest.fn();
  appLifecycle.onChange(listener);

  addListenerMock.mock.lastCall![1]('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('unsubscribing removes the AppState listener', () => {
  const remove = jest.fn();
  addListenerMock.mockReturnValueOnce({ remove });
  const unsubscribe = appLifecycle.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});

test('setSnapshotHidden calls the Android module', () => {
  appLifecycle.setSnapshotHidden(true);

  expect(NativeRecents?.setSnapshotHidden).toHaveBeenCalledWith(true);
});
