import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { formatDay } from '../../domain/days';
import DayPicker, { type DayChoiceProps } from './DayPicker';
import FieldButton from './FieldButton';
import FieldFrame from './FieldFrame';

interface DayFieldProps extends DayChoiceProps {
  error?: string;
}

export default function DayField({
  error,
  ...pickerProps
}: DayFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, value } = pickerProps;
  return (
    <FieldFrame label={label} error={error}>
      <FieldButton
        label={label}
        text={value && formatDay(value, 'date')}
        placeholder="Any date"
        error={error}
        icon={Calendar}
        onPress={() => setIsOpen(true)}
      >
        {isOpen && (
          <DayPicker {...pickerProps} onClose={() => setIsOpen(false)} />
        )}
      </FieldButton>
    </FieldFrame>
  );
}
