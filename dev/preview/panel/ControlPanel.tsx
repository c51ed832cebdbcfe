import { type ReactNode, useSyncExternalStore } from 'react';
import appMarkUrl from '../../../assets/app-mark.svg';
import { DEFAULT_SWITCHES } from '../../standIns/switches';
import type { PreviewControl } from '../control';
import { ClockField } from './ClockField';
import { DataActions } from './DataActions';
import { PendingNotifications } from './PendingNotifications';
import { OUTCOMES, SwitchField } from './SwitchField';
import './panel.css';

const LOCALES = ['en-US', 'en-GB', 'en-IN', 'en-NG', 'de-DE', 'fr-FR', 'ja-JP'];

const wideWindowQuery = window.matchMedia('(min-width: 860px)');

/** Renders nothing in a phone-sized window. */
export function ControlPanel({
  control,
}: {
  control: PreviewControl;
}): ReactNode {
  const isWindowWide = useSyncExternalStore(
    subscribeToWindowWidth,
    () => wideWindowQuery.matches,
  );
  if (!isWindowWide) {
    return null;
  }

  function resetSwitches(): void {
    control.setSwitches(DEFAULT_SWITCHES);
    control.launchApp();
  }

  return (
    <div className="panel">
      <header>
        <img src={appMarkUrl} alt="" />
        <h1>Salejot preview</h1>
        <button onClick={control.launchApp}>Relaunch</button>
        <button onClick={resetSwitches}>Reset</button>
      </header>
      <DataActions control={control} />
      <details open>
        <summary>Phone</summary>
        <SwitchField label="Network" name="isOnline" options={[true, false]} />
        <ClockField />
        <SwitchField
          label="Locale"
          name="locale"
          options={LOCALES}
          onChange={control.launchApp}
        />
        <SwitchField
          label="App state"
          name="lifecycleState"
          options={['active', 'inactive', 'background']}
        />
        <SwitchField
          label="Font scale"
          name="fontScale"
          options={[1, 1.3, 2]}
        />
        <SwitchField
          label="Keyboard height"
          name="keyboardHeight"
          options={[0, 300]}
        />
        <SwitchField
          label="Unlock"
          name="unlock"
          options={[...OUTCOMES, 'cancel', 'unavailable']}
        />
        <p>Escape is Android’s back button.</p>
      </details>
      <details>
        <summary>Failures</summary>
        <SwitchField
          label="Open database"
          name="databaseOpen"
          options={OUTCOMES}
        />
        <SwitchField
          label="Aggregate query"
          name="databaseAggregate"
          options={OUTCOMES}
        />
        <SwitchField
          label="Database read"
          name="databaseRead"
          options={OUTCOMES}
        />
        <SwitchField
          label="Database write"
          name="databaseWrite"
          options={OUTCOMES}
        />
        <SwitchField label="File write" name="fileWrite" options={OUTCOMES} />
        <SwitchField
          label="Image resize"
          name="imageResize"
          options={OUTCOMES}
        />
        <SwitchField
          label="Render PDF or image"
          name="render"
          options={OUTCOMES}
        />
        <SwitchField label="Share sheet" name="share" options={OUTCOMES} />
      </details>
      <details>
        <summary>Store</summary>
        <SwitchField
          label="Products"
          name="products"
          options={[...OUTCOMES, 'empty']}
        />
        <SwitchField
          label="Purchase"
          name="purchase"
          options={[...OUTCOMES, 'cancel']}
        />
        <SwitchField
          label="Restore"
          name="purchaseRestore"
          options={OUTCOMES}
        />
        <SwitchField
          label="Restorable purchase"
          name="hasRestorablePurchase"
          options={[false, true]}
        />
      </details>
      <details>
        <summary>Notifications</summary>
        <SwitchField
          label="Permission"
          name="notificationPermission"
          options={['undecided', 'granted', 'denied']}
        />
        <SwitchField
          label="Answer to the prompt"
          name="notificationAnswer"
          options={['granted', 'denied']}
        />
        <PendingNotifications notifications={control.services.notifications} />
      </details>
    </div>
  );
}

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}
