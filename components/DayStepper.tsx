import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatDay,
  formatRelativeDay,
  shiftDay,
  type Day,
} from '../domain/days';
import DayPicker from './fields/DayPicker';
import PeriodStepper from './PeriodStepper';

interface DayStepperProps {
  day: Day;
  today: Day;
  maximumDay?: Day;
  onChange: (day: Day) => void;
}

export default function DayStepper({
  day,
  today,
  maximumDay,
  onChange,
}: DayStepperProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <PeriodStepper
        periodName="day"
        title={formatRelativeDay(day, today, 'weekdayName')}
        caption={formatDay(day, 'date')}
        hasNext={maximumDay === undefined || day < maximumDay}
        onStep={offset => onChange(shiftDay(day, offset))}
        onPressTitle={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DayPicker
          label="Date"
          value={day}
          maximumDay={maximumDay}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
