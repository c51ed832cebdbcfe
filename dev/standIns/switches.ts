import type { LifecycleState } from '../../src/services/device';
import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type { PermissionStatus } from '../../src/services/notifications';

/** A call that hangs continues once its switch has another value. */
export type Outcome = 'succeed' | 'fail' | 'hang';

/** How each operation of the stand-ins ends. */
export interface OperationSwitches {
  databaseOpen: Outcome;
  /** Statements that contain `sum(`. */
  databaseAggregate: Outcome;
  databaseRead: Outcome;
  databaseWrite: Outcome;
  fileWrite: Outcome;
  secureStorage: Outcome;
  imagePick: Outcome;
  imageResize: Outcome;
  documentPick: Outcome;
  /** PDF rendering and view capture. */
  render: Outcome;
  share: Outcome;
  notificationScheduling: Outcome;
  unlock: Outcome | 'cancel' | 'unavailable';
  products: Outcome | 'empty';
  purchase: Outcome | 'cancel';
  purchaseRestore: Outcome;
  entitlementCheck: Outcome;
}

/** The state of the simulated phone. It is JSON, so a browser can store it. */
export interface Switches extends OperationSwitches {
  /** ISO 8601, local time unless it has an offset. Null is the system clock. */
  now: string | null;
  /** BCP 47 tag with a region. The app reads it at launch. */
  locale: string;
  isOnline: boolean;
  lifecycleState: LifecycleState;
  notificationPermission: PermissionStatus;
  /** The user's answer to the permission prompt. */
  notificationAnswer: 'granted' | 'denied';
  /** Whether Restore finds a subscription bought on another phone. */
  hasRestorablePurchase: boolean;
  /** Preview only: the system's text size. */
  fontScale: number;
  /** Preview only: the height of the on-screen keyboard. 0 is closed. */
  keyboardHeight: number;
}

export const DEFAULT_SWITCHES: Switches = {
  databaseOpen: 'succeed',
  databaseAggregate: 'succeed',
  databaseRead: 'succeed',
  databaseWrite: 'succeed',
  fileWrite: 'succeed',
  secureStorage: 'succeed',
  imagePick: 'succeed',
  imageResize: 'succeed',
  documentPick: 'succeed',
  render: 'succeed',
  share: 'succeed',
  notificationScheduling: 'succeed',
  unlock: 'succeed',
  products: 'succeed',
  purchase: 'succeed',
  purchaseRestore: 'succeed',
  entitlementCheck: 'succeed',
  now: null,
  locale: 'en-US',
  isOnline: true,
  lifecycleState: 'active',
  notificationPermission: 'undecided',
  notificationAnswer: 'granted',
  hasRestorablePurchase: false,
  fontScale: 1,
  keyboardHeight: 0,
};

export interface SwitchStore {
  getValues(): Switches;
  setValues(changes: Partial<Switches>): void;
  subscribe(listener: (previousValues: Switches) => void): Unsubscribe;
  /** Waits while the switch `name` is `hang`, then rejects if it is `fail`. */
  simulateOperation(name: keyof OperationSwitches): Promise<void>;
}

export function createSwitchStore(
  initialValues: Partial<Switches> = {},
): SwitchStore {
  const changeEmitter = createEmitter<Switches>();
  let values = { ...DEFAULT_SWITCHES, ...initialValues };

  function waitForChange(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = changeEmitter.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    getValues: () => values,
    setValues(changes) {
      const previousValues = values;
      values = { ...values, ...changes };
      changeEmitter.emit(previousValues);
    },
    subscribe: changeEmitter.subscribe,
    async simulateOperation(name) {
      while (values[name] === 'hang') {
        await waitForChange();
      }
      if (values[name] === 'fail') {
        throw new Error(`Simulated failure of ${name}`);
      }
    },
  };
}
