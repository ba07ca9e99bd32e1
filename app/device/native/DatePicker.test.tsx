import SystemPicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.useFakeTimers();

function renderPicker(value = '2026-11-10') {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DatePicker
      isVisible
      value={value}
      minimumDate="2026-01-01"
      maximumDate="2026-11-19"
      locale="it-IT"
      isDark={false}
      title="Dal"
      confirmLabel="Conferma"
      cancelLabel="Annulla"
      {...callbacks}
    />
  );
  return callbacks;
}

function getPickerProps() {
  return screen.UNSAFE_getByType(SystemPicker).props;
}

function confirmDate(date: Date) {
  act(() => getPickerProps().onChange({ type: 'set' }, date));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Conferma'));
}

function cancelPicker() {
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Annulla'));
  else act(() => getPickerProps().onChange({ type: 'dismissed' }));
}

test('the picker opens on the value as a local date', () => {
  renderPicker();

  expect(getPickerProps().value).toEqual(new Date(2026, 10, 10, 12));
});

test('the first and the last day are selectable in full', () => {
  renderPicker();

  expect(getPickerProps()).toMatchObject({
    minimumDate: new Date(2026, 0, 1),
    maximumDate: new Date(2026, 10, 19, 23, 59, 59, 999),
  });
});

test('a value after the maximum opens on the maximum', () => {
  renderPicker('2026-12-31');

  expect(getPickerProps().value).toEqual(getPickerProps().maximumDate);
});

test.each([
  ['start', new Date(2026, 2, 29, 0, 0)],
  ['end', new Date(2026, 2, 29, 23, 59)],
])('the %s of a local day is confirmed as that day', (_time, date) => {
  const { onConfirm } = renderPicker();

  confirmDate(date);

  expect(onConfirm).toHaveBeenCalledWith('2026-03-29');
});

test('cancelling confirms no date', () => {
  const { onConfirm, onCancel } = renderPicker();

  cancelPicker();

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
