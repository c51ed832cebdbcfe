import { type ReactNode, useSyncExternalStore } from 'react';
import appMarkUrl from '../../../assets/app-mark.svg';
import { DEFAULT_SWITCHES } from '../../standIns/switches';
import type { PreviewControl } from '../control';
import { ClockField } from './ClockField';
import { DataActions } from './DataActions';
import { PendingNotifications } from './PendingNotifications';
import { SwitchField } from './SwitchField';
import './panel.css';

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
        <SwitchField name="isOnline" />
        <ClockField />
        <SwitchField name="locale" onChange={control.launchApp} />
        <SwitchField name="lifecycleState" />
        <SwitchField name="fontScale" />
        <SwitchField name="keyboardHeight" />
        <SwitchField name="unlock" />
        <p>Escape is Android’s back button.</p>
      </details>
      <details>
        <summary>Failures</summary>
        <SwitchField name="databaseOpen" />
        <SwitchField name="databaseAggregate" />
        <SwitchField name="databaseRead" />
        <SwitchField name="databaseWrite" />
        <SwitchField name="fileWrite" />
        <SwitchField name="imageResize" />
        <SwitchField name="render" />
        <SwitchField name="share" />
      </details>
      <details>
        <summary>Store</summary>
        <SwitchField name="products" />
        <SwitchField name="purchase" />
        <SwitchField name="purchaseRestore" />
        <SwitchField name="hasRestorablePurchase" />
      </details>
      <details>
        <summary>Notifications</summary>
        <SwitchField name="notificationPermission" />
        <SwitchField name="notificationAnswer" />
        <PendingNotifications notifications={control.services.notifications} />
      </details>
    </div>
  );
}

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}
