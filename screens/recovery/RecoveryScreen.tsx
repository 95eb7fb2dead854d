import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';
import Typography from '../../components/Typography';
import { succeed } from '../../domain/result';
import { useDevice, useStorage } from '../../hooks/useServices';
import { useWrite } from '../../hooks/useWrite';
import { StorageError } from '../../services/storage';
import RestoreButton from '../settings/RestoreButton';

const OPEN_FAILED_TITLE = "Your books won't open";

const PROBLEMS = {
  incompatible: {
    title: OPEN_FAILED_TITLE,
    message:
      'They were saved by another version of Tarebook, and are left untouched. Update the app, or restore a backup.',
    canRestore: true,
  },
  unreadable: {
    title: OPEN_FAILED_TITLE,
    message:
      "The file is damaged or can't be read, and is left untouched. Free some space and try again, or restore a backup.",
    canRestore: true,
  },
  unavailable: {
    title: OPEN_FAILED_TITLE,
    message:
      "This copy of Tarebook is missing a part it needs. Your books are untouched. Update the app, and don't uninstall it.",
    canRestore: false,
  },
  rendering: {
    title: 'Something went wrong',
    message:
      'Everything you saved is safe. Try again to go back to the Dashboard.',
    canRestore: false,
  },
};

export default function RecoveryScreen({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const device = useDevice();
  const storage = useStorage();
  const runWrite = useWrite();
  const { title, message, canRestore } =
    PROBLEMS[error instanceof StorageError ? error.code : 'rendering'];
  useEffect(() => {
    device.hideSplash();
  }, [device]);

  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyMessage icon={TriangleAlert} title={title} message={message}>
          <ActionButton label="Try again" onPress={resetErrorBoundary} />
          {canRestore && (
            <RestoreButton
              describeReplacedData={async () =>
                "The file that won't open is kept."
              }
              restoreSnapshot={(snapshot, reportProgress) =>
                runWrite(() =>
                  storage.recover(snapshot, reportProgress).then(succeed),
                )
              }
              onRestored={resetErrorBoundary}
            />
          )}
        </EmptyMessage>
        <Typography variant="small" selectable className="text-center">
          {String(error)}
        </Typography>
      </ScrollContent>
    </ScreenFrame>
  );
}
