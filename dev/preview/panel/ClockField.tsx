import type { ReactNode } from 'react';
import { SUPPORTED_DATE_RANGE } from '../../../src/domain/localDate';
import { switches, useSwitch } from '../previewSwitches';

/** Fixes the clock at a local time. An empty field is the system clock. */
export function ClockField(): ReactNode {
  const now = useSwitch('now');
  return (
    <label>
      Fixed clock
      <input
        key={now}
        type="datetime-local"
        min={`${SUPPORTED_DATE_RANGE.start}T00:00`}
        max={`${SUPPORTED_DATE_RANGE.end}T23:59`}
        defaultValue={now ?? ''}
        // Applied on blur, since typing a year passes through 0002 and 0020.
        onBlur={({ target }) => {
          if (target.checkValidity()) {
            setClock(target.value || null);
          }
        }}
      />
    </label>
  );
}

/** The app reads the clock again when its state changes. */
function setClock(now: string | null): void {
  const { lifecycleState } = switches.getValues();
  switches.setValues({ now });
  if (lifecycleState === 'active') {
    switches.setValues({ lifecycleState: 'inactive' });
    switches.setValues({ lifecycleState });
  }
}
