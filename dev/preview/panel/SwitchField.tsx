import type { ReactNode } from 'react';
import type { Outcome, Switches } from '../../standIns/switches';
import { switches, useSwitch } from '../previewSwitches';

const OUTCOMES: Outcome[] = ['succeed', 'fail', 'hang'];
const LOCALES = ['en-US', 'en-GB', 'en-IN', 'en-NG', 'de-DE', 'fr-FR', 'ja-JP'];

const FIELDS = {
  isOnline: { label: 'Network', options: [true, false] },
  locale: { label: 'Locale', options: LOCALES },
  lifecycleState: {
    label: 'App state',
    options: ['active', 'inactive', 'background'],
  },
  fontScale: { label: 'Font scale', options: [1, 1.3, 2] },
  keyboardHeight: { label: 'Keyboard height', options: [0, 300] },
  unlock: { label: 'Unlock', options: [...OUTCOMES, 'cancel', 'unavailable'] },
  databaseOpen: { label: 'Open database', options: OUTCOMES },
  databaseAggregate: { label: 'Aggregate query', options: OUTCOMES },
  databaseRead: { label: 'Database read', options: OUTCOMES },
  databaseWrite: { label: 'Database write', options: OUTCOMES },
  fileWrite: { label: 'File write', options: OUTCOMES },
  imageResize: { label: 'Image resize', options: OUTCOMES },
  render: { label: 'Render PDF or image', options: OUTCOMES },
  share: { label: 'Share sheet', options: OUTCOMES },
  products: { label: 'Products', options: [...OUTCOMES, 'empty'] },
  purchase: { label: 'Purchase', options: [...OUTCOMES, 'cancel'] },
  purchaseRestore: { label: 'Restore', options: OUTCOMES },
  hasRestorablePurchase: {
    label: 'Restorable purchase',
    options: [false, true],
  },
  notificationPermission: {
    label: 'Permission',
    options: ['undecided', 'granted', 'denied'],
  },
  notificationAnswer: {
    label: 'Answer to the prompt',
    options: ['granted', 'denied'],
  },
} satisfies {
  [Name in keyof Switches]?: { label: string; options: Switches[Name][] };
};

interface SwitchFieldProps {
  name: keyof typeof FIELDS;
  onChange?(): void;
}

export function SwitchField({ name, onChange }: SwitchFieldProps): ReactNode {
  const { label, options } = FIELDS[name];
  const value = useSwitch(name);
  return (
    <label>
      {label}
      <select
        value={formatOption(value)}
        onChange={event => {
          switches.setValues({ [name]: options[event.target.selectedIndex] });
          onChange?.();
        }}>
        {options.map(formatOption).map(text => (
          <option key={text}>{text}</option>
        ))}
      </select>
    </label>
  );
}

function formatOption(value: unknown): string {
  if (typeof value === 'boolean') {
    return value ? 'on' : 'off';
  }
  return String(value);
}
