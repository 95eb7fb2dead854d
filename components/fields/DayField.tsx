import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { formatDay } from '../../domain/days';
import DayPicker, { type DayChoiceProps } from './DayPicker';
import FieldButton from './FieldButton';
import FieldFrame from './FieldFrame';

interface DayFieldProps extends DayChoiceProps {
  placeholder?: string;
  error?: string;
}

export default function DayField({
  placeholder = 'Any date',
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
        placeholder={placeholder}
        error={error}
        icon={Calendar}
        isExpanded={isOpen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayPicker {...pickerProps} onClose={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
}
