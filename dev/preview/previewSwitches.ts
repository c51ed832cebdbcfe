import { useSyncExternalStore } from 'react';
import { createSwitchStore, type Switches } from '../standIns/switches';

const STORAGE_KEY = 'switches';

/** The switches of this page. They survive a reload. */
export const switches = createSwitchStore(
  JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
);

switches.subscribe(() =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(switches.getValues())),
);

export function useSwitch<Name extends keyof Switches>(
  name: Name,
): Switches[Name] {
  return useSyncExternalStore(
    switches.subscribe,
    () => switches.getValues()[name],
  );
}
