import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import SelectField from '../fields/SelectField';
import type { Option } from '../options';

interface FormSelectFieldProps<Form extends FieldValues, T extends string> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  label: string;
  options: readonly Option<T>[];
  /** Called before the form value changes, to update the fields that depend on it. */
  onSelect?: (value: T) => void;
}

export default function FormSelectField<
  Form extends FieldValues,
  T extends string,
>({
  control,
  name,
  label,
  options,
  onSelect,
}: FormSelectFieldProps<Form, T>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField<T>
      label={label}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={value => {
        onSelect?.(value);
        field.onChange(value);
      }}
    />
  );
}
