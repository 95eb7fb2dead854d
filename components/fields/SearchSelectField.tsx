import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import FieldButton from './FieldButton';
import FieldFrame, { type FieldProps } from './FieldFrame';
import SearchOptionList, { type SearchChoiceProps } from './SearchOptionList';

interface SearchSelectFieldProps extends SearchChoiceProps, FieldProps {
  placeholder: string;
  /** Overrides the label of the selected option. */
  text?: string;
  isInitiallyOpen?: boolean;
}

/** A full-screen, searchable picker for a long list, such as ingredients. */
export default function SearchSelectField({
  placeholder,
  text,
  isInitiallyOpen = false,
  hint,
  error,
  className,
  ...listProps
}: SearchSelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { label, options, value } = listProps;
  return (
    <FieldFrame label={label} hint={hint} error={error} className={className}>
      <FieldButton
        label={label}
        text={text ?? options.find(option => option.value === value)?.label}
        placeholder={placeholder}
        error={error}
        icon={ChevronsUpDown}
        onPress={() => setIsOpen(true)}
      >
        {isOpen && (
          <SearchOptionList {...listProps} onClose={() => setIsOpen(false)} />
        )}
      </FieldButton>
    </FieldFrame>
  );
}
