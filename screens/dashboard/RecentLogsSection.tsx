import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { formatRelativeDay, type Day } from '../../domain/days';
import { readLogs } from '../../domain/production/queries';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { Navigation } from '../../navigation/types';
import LogRow from '../production/LogRow';

const RECENT_LOG_COUNT = 3;

interface RecentLogsSectionProps {
  today: Day;
}

export default function RecentLogsSection({
  today,
}: RecentLogsSectionProps): ReactElement | null {
  const navigation = useNavigation<Navigation>();
  const logs = useLiveQuery(readLogs, {}, { limit: RECENT_LOG_COUNT });
  if (!logs) {
    return null;
  }
  return (
    <Section title="Latest batches">
      <RowGroup>
        {logs.length === 0 && (
          <ListRow
            icon={NotebookPen}
            tone="neutral"
            title="No batches logged"
            caption="Log the first one"
            onPress={() => navigation.navigate('LogEdit')}
          />
        )}
        {logs.map(log => (
          <LogRow
            key={log.id}
            log={log}
            dayLabel={formatRelativeDay(log.producedOn, today)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
