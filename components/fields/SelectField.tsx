import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import type { ChoiceProps } from '../options';
import FieldButton from './FieldButton';
import FieldFrame, { type FieldProps } from './FieldFrame';
import OptionList from './OptionList';

/** A drop-down for a few options, such as units. */
export default function SelectField<T extends string>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<T> & FieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps} isActive={isOpen}>
      <FieldButton
        label={label}
        text={options.find(option => option.value === value)?.label}
        placeholder="Choose"
        error={error}
        icon={ChevronDown}
        onPress={() => setIsOpen(!isOpen)}
      >
        {isOpen && (
          <OptionList
            label={label}
            options={options}
            value={value}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </FieldButton>
    </FieldFrame>
  );
}
