import type { ReactElement } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import type { ValidatedForm } from '../../hooks/useValidatedForm';
import ActionButton from '../ActionButton';
import Screen, { type ScreenProps } from '../Screen';
import ScrollContent from '../ScrollContent';
import DiscardGuard from './DiscardGuard';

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
  return (
    <Screen
      {...screenProps}
      footer={<ActionButton label={submitLabel} onPress={form.submitForm} />}
    >
      <FormProvider {...form.methods}>
        <DiscardGuard
          hasUnsavedInput={isDirty => isDirty || isInitiallyUnsaved}
          isClosed={form.isClosed}
        />
        <ScrollContent rejectionCount={form.rejectionCount}>
          {children}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
