import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from '../fields/TextField';

interface FormTextFieldProps<Form extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
}

export default function FormTextField<Form extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Form>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
