import { type ReactNode, useRef } from 'react';
import { Button } from '../../../src/components/Button';
import { BottomSheet } from '../../../src/components/overlay/BottomSheet';
import { SUPPORTED_DATE_RANGE } from '../../../src/domain/localDate';
import type { DatePickerProps } from '../../../src/services/nativeViews';

export function DatePicker({
  title,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label="Picked date"
        className="date-input"
        defaultValue={value}
        min={SUPPORTED_DATE_RANGE.start}
        max={SUPPORTED_DATE_RANGE.end}
      />
      <Button label="Use this date" onPress={confirmDate} />
    </BottomSheet>
  );
}
