import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState, type ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import ProgressSummary from '../../components/ProgressSummary';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import { BackupError } from '../../domain/backup/BackupError';
import { describeSnapshot } from '../../domain/backup/describeContents';
import { MAX_BACKUP_BYTES, type Backup } from '../../domain/backup/format';
import type { ReportProgress } from '../../domain/progress';
import { parseBackup } from '../../domain/backup/parseBackup';
import { formatTimestampDate, formatTime } from '../../domain/days';
import { fail, type Result } from '../../domain/result';
import type { Snapshot } from '../../domain/storage/tables';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useDevice } from '../../hooks/useServices';

const FAILURE_MESSAGE = "Couldn't restore that file — try again";

interface RestoreButtonProps {
  describeReplacedData: () => Promise<string | undefined>;
  restoreSnapshot: (
    snapshot: Snapshot,
    reportProgress: ReportProgress,
  ) => Promise<Result<void>>;
  onRestored: () => void;
}

/** Picks a backup, checks it, and restores it after a confirmation that compares it with what it replaces. */
export default function RestoreButton({
  describeReplacedData,
  restoreSnapshot,
  onRestored,
}: RestoreButtonProps): ReactElement {
  const device = useDevice();
  const { progress, runTask } = useProgressTask();
  const [pending, setPending] = useState<
    (Backup & { replacedData?: string }) | null
  >(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  async function pickBackup(reportProgress: ReportProgress): Promise<void> {
    setRefusal(null);
    const file = await device.pickFile(MAX_BACKUP_BYTES);
    if (file.status === 'cancelled') {
      return;
    }
    const backup =
      file.status === 'picked'
        ? await parseBackup(file.bytes, reportProgress)
        : fail(new BackupError('tooLarge').message);
    if (backup.ok) {
      setPending({
        ...backup.value,
        replacedData: await describeReplacedData(),
      });
    } else {
      setRefusal(`${backup.message} Nothing was changed.`);
    }
  }

  function confirmRestore(snapshot: Snapshot): void {
    runTask(FAILURE_MESSAGE, async reportProgress => {
      await reportProgress(0);
      if ((await restoreSnapshot(snapshot, reportProgress)).ok) {
        setPending(null);
        onRestored();
      }
    });
  }

  return (
    <>
      {progress === null || pending ? (
        <ActionButton
          label="Restore"
          icon={ArchiveRestore}
          variant="secondary"
          onPress={() => runTask(FAILURE_MESSAGE, pickBackup)}
        />
      ) : (
        <ProgressSummary label="Checking the backup…" fraction={progress} />
      )}
      {refusal !== null && <Notice tone="danger" message={refusal} />}
      {pending && (
        <Sheet
          title="Restore this backup?"
          isDismissible={progress === null}
          onClose={() => setPending(null)}
        >
          <RowGroup>
            <ListRow
              title={`Backup of ${formatTimestampDate(pending.createdAt)}, ${formatTime(pending.createdAt)}`}
              caption={describeSnapshot(pending.snapshot)}
            />
            <ListRow
              title="Replaces everything on this phone"
              caption={pending.replacedData}
            />
          </RowGroup>
          {progress === null ? (
            <SheetActions
              confirmLabel="Replace everything"
              isDestructive
              onConfirm={() => confirmRestore(pending.snapshot)}
              onCancel={() => setPending(null)}
            />
          ) : (
            <ProgressSummary
              label="Restoring… Keep Tarebook open."
              fraction={progress}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
