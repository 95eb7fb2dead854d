import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import AndroidDatePicker from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
  label: 'Production date',
  day: '2026-03-10',
  maximumDay: '2026-03-12',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.calls[0]![0];
}

function selectDate(date: Date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: 0 };
  getDialogOptions().onValueChange?.({ nativeEvent }, date);
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<AndroidDatePicker {...props} />);
});

test('opens with the day and the maximum as local dates', () => {
  const { value, maximumDate } = getDialogOptions();
  expect(value.toDateString()).toBe('Tue Mar 10 2026');
  expect(maximumDate?.toDateString()).toBe('Thu Mar 12 2026');
});

test.each(['00:00', '23:59'])('returns the local day at %s', time => {
  selectDate(new Date(`2026-03-05T${time}`));
  expect(props.onSelect).toHaveBeenCalledWith('2026-03-05');
});

test('uses a new callback without reopening the dialog', () => {
  const onSelect = jest.fn();
  screen.rerender(<AndroidDatePicker {...props} onSelect={onSelect} />);
  selectDate(new Date(2026, 2, 5));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(onSelect).toHaveBeenCalledWith('2026-03-05');
});

test('calls onDismiss when the dialog is cancelled', () => {
  getDialogOptions().onDismiss?.();
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('calls onDismiss when the dialog fails to open', () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  getDialogOptions().onError?.(new Error('No activity'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
