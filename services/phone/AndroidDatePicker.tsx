import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';
import { toDay, toLocalDate } from '../../domain/days';
import type { DatePickerProps } from '../device';

/**
 * Uses the imperative API, because the library's component resets the open
 * dialog whenever a parent renders with a new callback.
 */
export default function AndroidDatePicker({
  day,
  maximumDay,
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const callbacks = useRef({ onSelect, onDismiss });
  useEffect(() => {
    callbacks.current = { onSelect, onDismiss };
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(day),
      maximumDate: maximumDay ? toLocalDate(maximumDay) : undefined,
      onValueChange: (_event, date) => callbacks.current.onSelect(toDay(date)),
      onDismiss: () => callbacks.current.onDismiss(),
      onError: error => {
        console.warn('Failed to open the date picker', error);
        callbacks.current.onDismiss();
      },
    });
  }, [day, maximumDay]);

  useEffect(
    () => () => {
      DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  return null;
}
