import { useFormState } from 'react-hook-form';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

interface DiscardGuardProps {
  hasUnsavedInput: (isDirty: boolean) => boolean;
  isClosed?: () => boolean;
}

/** A component of its own, so that the form does not re-render when it first becomes dirty. */
export default function DiscardGuard({
  hasUnsavedInput,
  isClosed,
}: DiscardGuardProps): null {
  const { isDirty } = useFormState();
  useDiscardGuard(hasUnsavedInput(isDirty), isClosed);
  return null;
}
