import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

let listeners: BackListener[] = [];

/** Makes `BackHandler` behave as on Android. Elsewhere it does nothing. */
export function installBackHandler(): void {
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return {
      remove() {
        listeners = listeners.filter(other => other !== listener);
      },
    };
  };
}

/** Calls the listeners, newest first, until one of them returns true. */
export function pressBackButton(): void {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  listeners.some(listener => listener(event));
}
