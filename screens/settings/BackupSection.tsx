import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import Card from '../../components/Card';
import ProgressSummary from '../../components/ProgressSummary';
import Section from '../../components/Section';
import Typography from '../../components/Typography';
import { createBackup } from '../../domain/backup/createBackup';
import { describeDatabase } from '../../domain/backup/describeContents';
import type { ReportProgress } from '../../domain/progress';
import { formatTimestampDate } from '../../domain/days';
import { updateSettings } from '../../domain/settings/settings';
import { useAction } from '../../hooks/useAction';
import { useLazyQuery } from '../../hooks/useLazyQuery';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useReplaceAll } from '../../hooks/useReplaceAll';
import { useDevice, useSettings, useToast } from '../../hooks/useServices';
import RestoreButton from './RestoreButton';

interface BackupSectionProps {
  onRestored: () => void;
}

export default function BackupSection({
  onRestored,
}: BackupSectionProps): ReactElement {
  const device = useDevice();
  const { lastBackupAt } = useSettings();
  const { setToast } = useToast();
  const { progress, runTask } = useProgressTask();
  const runBackup = useAction(createBackup);
  const runUpdate = useAction(updateSettings);
  const describeCurrentData = useLazyQuery(describeDatabase);
  const replaceAll = useReplaceAll();

  async function saveBackup(reportProgress: ReportProgress): Promise<void> {
    const backup = await runBackup(reportProgress);
    if (!backup.ok) {
      return;
    }
    const { name, bytes, createdAt } = backup.value;
    const status = await device.saveFile({
      name,
      bytes,
      mimeType: 'application/octet-stream',
    });
    if (
      status === 'saved' &&
      (await runUpdate({ lastBackupAt: createdAt })).ok
    ) {
      setToast({ message: 'Backup saved' });
    }
  }

  return (
    <Section
      title="Backup"
      caption="This phone holds the only copy of your books. Keep a backup file somewhere else."
    >
      <Card className="gap-2 p-4">
        <Typography variant="emphasis" className="pb-1">
          {lastBackupAt
            ? `Last backup: ${formatTimestampDate(lastBackupAt)}`
            : 'No backup yet'}
        </Typography>
        {progress === null ? (
          <ActionButton
            label="Back up"
            icon={Archive}
            variant="secondary"
            onPress={() =>
              runTask("Couldn't save the backup — try again", saveBackup)
            }
          />
        ) : (
          <ProgressSummary label="Making the backup…" fraction={progress} />
        )}
        <RestoreButton
          describeReplacedData={describeCurrentData}
          restoreSnapshot={replaceAll}
          onRestored={onRestored}
        />
      </Card>
    </Section>
  );
}
