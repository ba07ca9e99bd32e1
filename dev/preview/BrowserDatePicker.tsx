import { useRef, type ReactElement } from 'react';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { DatePickerProps } from '@/device/types';

/** The browser's date field stands in for the phone's picker. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmDate() {
    if (inputRef.current?.reportValidity()) props.onConfirm(inputRef.current.value);
  }

  return (
    <BottomSheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <input
        ref={inputRef}
        key={props.value}
        type="date"
        required
        data-testid="date-input"
        defaultValue={props.value}
        min={props.minimumDate}
        max={props.maximumDate}
        style={{ padding: 14, font: '16px Roboto-Regular', colorScheme: props.isDark ? 'dark' : 'light' }}
      />
      <Button label={props.confirmLabel} onPress={confirmDate} />
    </BottomSheet>
  );
}
