import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../services/ServicesContext';

const MINUTE_MS = 60_000;

/**
 * Returns `selectValue(now)`, and renders again when the result changes. The
 * clock is read at the start of each minute and on return to the foreground.
 */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: Date) => Value,
): Value {
  const { clock, appLifecycle } = useServices();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        const delayMs = MINUTE_MS - (clock.getNow().getTime() % MINUTE_MS);
        timer = setTimeout(() => {
          scheduleTick();
          listener();
        }, delayMs);
      }
      scheduleTick();
      const unsubscribe = appLifecycle.onChange(listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(clock.getNow()),
  );
}
