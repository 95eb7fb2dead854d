import type { ReactElement } from 'react';
import TextField from '../../../components/fields/TextField';
import { useScaleState } from './scaleContext';

interface ScaleNumberFieldProps {
  field: 'amount' | 'pieces' | 'lossPct';
  label: string;
  suffix?: string;
  placeholder?: string;
}

export default function ScaleNumberField({
  field,
  ...fieldProps
}: ScaleNumberFieldProps): ReactElement {
  const text = useScaleState(({ form }) => form[field]);
  const error = useScaleState(({ scale }) =>
    scale.ok ? undefined : scale.fieldErrors[field],
  );
  const updateForm = useScaleState(state => state.updateForm);
  return (
    <TextField
      {...fieldProps}
      isNumeric
      value={text}
      error={error}
      hasErrorText={false}
      onChangeText={newText => updateForm({ [field]: newText })}
    />
  );
}
