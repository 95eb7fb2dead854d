import type { ReactElement } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import ActionButton from '../ActionButton';
import Screen, { type ScreenProps } from '../Screen';
import ScrollContent from '../ScrollContent';

interface FormScreenProps<Form extends FieldValues> extends Omit<
  ScreenProps,
  'footer'
> {
  form: ValidatedForm<Form>;
  /** Set when the initial values are themselves unsaved, as for a pasted recipe. */
  isInitiallyUnsaved?: boolean;
  submitLabel?: string;
}

/** A scrolling form with Save in its footer. Leaving with unsaved input asks first. */
export default function FormScreen<Form extends FieldValues>({
  form,
  isInitiallyUnsaved = false,
  submitLabel = 'Save',
  children,
  ...screenProps
}: FormScreenProps<Form>): ReactElement {
  const { isDirty } = useFormState({ control: form.methods.control });
  useDiscardGuard(isDirty || isInitiallyUnsaved, form.isClosed);
  return (
    <Screen
      {...screenProps}
      footer={<ActionButton label={submitLabel} onPress={form.submitForm} />}
    >
      <FormProvider {...form.methods}>
        <ScrollContent rejectionCount={form.rejectionCount}>
          {children}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
