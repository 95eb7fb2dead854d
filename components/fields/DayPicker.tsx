import type { ReactElement } from 'react';
import { toDay, type Day } from '../../domain/days';
import { useDevice } from '../../hooks/useServices';

export interface DayChoiceProps {
  label: string;
  /** The picker opens on today without a value. */
  value: Day | undefined;
  maximumDay?: Day;
  onChange: (day: Day) => void;
}

interface DayPickerProps extends DayChoiceProps {
  onClose: () => void;
}

export default function DayPicker({
  label,
  value,
  maximumDay,
  onChange,
  onClose,
}: DayPickerProps): ReactElement {
  const device = useDevice();
  return (
    <device.DatePicker
      label={label}
      day={value ?? toDay(device.getCurrentTime())}
      maximumDay={maximumDay}
      onSelect={day => {
        onClose();
        onChange(day);
      }}
      onDismiss={onClose}
    />
  );
}
