import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import {
  ConfirmContext,
  type ConfirmRequest,
  type RequestConfirmation,
} from '../contexts/ConfirmContext';
import ActionButton from './ActionButton';
import Sheet from './Sheet';
import SheetActions from './SheetActions';
import Typography from './Typography';

interface PendingRequest extends ConfirmRequest {
  resolve: (isConfirmed: boolean) => void;
}

export default function ConfirmProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    request => new Promise(resolve => setPending({ ...request, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  const cancelRequest = (): void => resolveRequest(false);
  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet title={pending.title} onClose={cancelRequest}>
          <Typography>{pending.message}</Typography>
          {pending.confirmLabel ? (
            <SheetActions
              confirmLabel={pending.confirmLabel}
              cancelLabel={pending.cancelLabel}
              isDestructive
              onConfirm={() => resolveRequest(true)}
              onCancel={cancelRequest}
            />
          ) : (
            <ActionButton label="OK" onPress={cancelRequest} />
          )}
        </Sheet>
      )}
    </ConfirmContext>
  );
}
