import { createBufferedEmitter } from './bufferedEmitter';

const EVENT = { screen: 'addEntry' };

test('delivers a buffered event to the first subscriber only', () => {
  const { emit, subscribe } = createBufferedEmitter();
  const listeners = [jest.fn(), jest.fn()];

  emit(EVENT);
  listeners.forEach(subscribe);

  expect(listeners.map(({ mock }) => mock.calls)).toEqual([[[EVENT]], []]);
});

test('does not buffer an event that had a listener', () => {
  const { emit, subscribe } = createBufferedEmitter();
  const laterListener = jest.fn();
  subscribe(jest.fn());

  emit(EVENT);
  subscribe(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});
