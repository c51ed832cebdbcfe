import type { ReactNode } from 'react';
import type { Outcome, Switches } from '../../standIns/switches';
import { switches, useSwitch } from '../previewSwitches';

export const OUTCOMES: Outcome[] = ['succeed', 'fail', 'hang'];

interface SwitchFieldProps<Name extends keyof Switches> {
  label: string;
  name: Name;
  options: Switches[Name][];
  onChange?(): void;
}

export function SwitchField<Name extends keyof Switches>({
  label,
  name,
  options,
  onChange,
}: SwitchFieldProps<Name>): ReactNode {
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
