import type { ReactNode } from 'react';
import type { IconName } from '../Icon';
import { DividedList } from '../list/DividedList';
import { OptionRow } from '../list/OptionRow';
import { BottomSheet } from './BottomSheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly {
    value: Value;
    title: string;
    subtitle?: string;
    icon?: IconName;
  }[];
  selectedValue: Value | undefined;
  /** The caller closes the sheet. */
  onSelect(value: Value): unknown;
  onClose(): void;
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {options.map(({ value, ...rowProps }) => (
          <OptionRow
            key={value}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
