import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import { isBackupOverdue } from '../../domain/backup/isBackupOverdue';
import type { Day } from '../../domain/days';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';

interface BackupReminderProps {
  today: Day;
}

export default function BackupReminder({
  today,
}: BackupReminderProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const isOverdue = useLiveQuery(isBackupOverdue, today);
  return isOverdue ? (
    <ListRow
      icon={Archive}
      tone="neutral"
      title="Time for a backup"
      caption="Over a month of work is only on this phone."
      onPress={() => navigation.navigate('Settings')}
    />
  ) : null;
}
