import { useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type ResolverResult,
  type UseFormReturn,
} from 'react-hook-form';
import type { Result } from '../domain/result';

interface ValidatedFormOptions<Form, Parsed, Output> {
  defaultValues: Form;
  parse: (form: Form) => Result<Parsed>;
  /** Resolves to null if the user cancelled. Field errors are shown beside their fields. */
  submit: (parsed: Parsed) => Promise<Result<Output> | null>;
  onSuccess: (output: Output) => void;
  /** Set for a form that stays open, which may then be submitted again. */
  isReusable?: boolean;
  /** Shows errors while typing, before the first submission. */
  isLive?: boolean;
}

export interface ValidatedForm<Form extends FieldValues> {
  methods: UseFormReturn<Form>;
  submitForm: () => Promise<void>;
  /** The number of rejected submissions; changes when the first error should be scrolled into view. */
  rejectionCount: number;
  isClosed: () => boolean;
  /** Ignores further submissions and allows leaving without confirmation. */
  closeForm: () => void;
}

function toResolverResult<Form extends FieldValues>(
  values: Form,
  result: Result<unknown>,
): ResolverResult<Form> {
  if (result.ok) {
    return { values, errors: {} };
  }
  const errors: FieldErrors<Form> = {};
  Object.entries(result.fieldErrors).forEach(([path, message]) =>
    set(errors, path, { type: 'validate', message }),
  );
  return { values: {}, errors };
}

/** React Hook Form with a domain parser as its validator. A double tap submits once. */
export function useValidatedForm<Form extends FieldValues, Parsed, Output>({
  defaultValues,
  parse,
  submit,
  onSuccess,
  isReusable = false,
  isLive = false,
}: ValidatedFormOptions<Form, Parsed, Output>): ValidatedForm<Form> {
  const status = useRef<'idle' | 'submitting' | 'closed'>('idle');
  const [rejectionCount, setRejectionCount] = useState(0);
  const methods = useForm<Form>({
    defaultValues: defaultValues as DefaultValues<Form>,
    resolver: values => toResolverResult(values, parse(values)),
    mode: isLive ? 'onChange' : 'onSubmit',
    shouldFocusError: false,
  });

  function rejectSubmission(): void {
    status.current = 'idle';
    setRejectionCount(count => count + 1);
  }

  async function submitValues(values: Form): Promise<void> {
    const parsed = parse(values);
    const result = parsed.ok ? await submit(parsed.value) : parsed;
    if (result?.ok) {
      status.current = isReusable ? 'idle' : 'closed';
      onSuccess(result.value);
      return;
    }
    Object.entries(result?.fieldErrors ?? {}).forEach(([path, message]) =>
      methods.setError(path as Path<Form>, { message }),
    );
    rejectSubmission();
  }

  return {
    methods,
    rejectionCount,
    async submitForm() {
      if (status.current === 'idle') {
        status.current = 'submitting';
        await methods.handleSubmit(submitValues, rejectSubmission)();
      }
    },
    isClosed: () => status.current === 'closed',
    closeForm() {
      status.current = 'closed';
    },
  };
}
