import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { combineFields, type Result } from '../../domain/result';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { TextFieldProps } from '../fields/TextField';
import Sheet from '../Sheet';
import SheetActions from '../SheetActions';
import FormTextField from './FormTextField';

interface PromptSheetProps<Parsed, Output> extends PropsWithChildren {
  title: string;
  field: Pick<
    TextFieldProps,
    'label' | 'suffix' | 'isNumeric' | 'autoCapitalize' | 'autoCorrect'
  >;
  initialText?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** A further button, beside Cancel. */
  extraAction?: ReactNode;
  parse: (text: string) => Result<Parsed>;
  submit: (parsed: Parsed) => Promise<Result<Output>>;
  onSuccess?: (output: Output) => void;
  onClose: () => void;
}

/** A sheet that asks for one value. `children` are shown above the field. */
export default function PromptSheet<Parsed, Output>({
  title,
  field,
  initialText = '',
  confirmLabel,
  isDestructive,
  extraAction,
  parse,
  submit,
  onSuccess,
  onClose,
  children,
}: PromptSheetProps<Parsed, Output>): ReactElement {
  const { methods, submitForm } = useValidatedForm({
    defaultValues: { text: initialText },
    parse: ({ text }) => combineFields<{ text: Parsed }>({ text: parse(text) }),
    submit: ({ text }) => submit(text),
    onSuccess: (output: Output) => {
      onClose();
      onSuccess?.(output);
    },
  });
  return (
    <Sheet
      title={title}
      isDismissible={!methods.formState.isDirty}
      onClose={onClose}
      onOpen={() => methods.setFocus('text')}
    >
      {children}
      <FormTextField
        control={methods.control}
        name="text"
        autoFocus
        onSubmitEditing={submitForm}
        {...field}
      />
      <SheetActions
        confirmLabel={confirmLabel}
        isDestructive={isDestructive}
        extraAction={extraAction}
        onConfirm={submitForm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
