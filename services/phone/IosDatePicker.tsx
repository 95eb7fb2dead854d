import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import { toDay, toLocalDate } from '../../domain/days';
import { usePalette } from '../../hooks/usePalette';
import type { DatePickerProps } from '../device';

/**
 * The selection needs a button: the inline calendar reports a change when its
 * month wheel turns, and none when the selected day is tapped.
 */
export default function IosDatePicker({
  label,
  day,
  maximumDay,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(() => toLocalDate(day));

  return (
    <Sheet title={label} onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          testID="calendar"
          mode="date"
          display="inline"
          value={selectedDate}
          maximumDate={
            maximumDay ? endOfDay(toLocalDate(maximumDay)) : undefined
          }
          accentColor={palette.brand}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </View>
      <SheetActions
        confirmLabel="Done"
        onConfirm={() => onSelect(toDay(selectedDate))}
        onCancel={onDismiss}
      />
    </Sheet>
  );
}
