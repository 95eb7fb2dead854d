import type { PropsWithChildren, ReactElement } from 'react';
import {
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import Disclosure from '../Disclosure';

interface FormDisclosureProps<
  Form extends FieldValues,
> extends PropsWithChildren {
  control: Control<Form>;
  /** The fields inside. An error in any of them expands the section. */
  names: FieldPath<Form>[];
  caption: string;
}

export default function FormDisclosure<Form extends FieldValues>({
  control,
  names,
  caption,
  children,
}: FormDisclosureProps<Form>): ReactElement {
  const { errors } = useFormState({ control, name: names });
  return (
    <Disclosure caption={caption} mustExpand={names.some(name => errors[name])}>
      {children}
    </Disclosure>
  );
}
