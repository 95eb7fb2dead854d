import ListFilter from 'lucide-react-native/icons/list-filter';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import FloatingActionButton from '../../components/FloatingActionButton';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Separator from '../../components/Separator';
import Typography from '../../components/Typography';
import VirtualList from '../../components/VirtualList';
import { getId } from '../../domain/collections';
import { formatRelativeDay } from '../../domain/days';
import { readLogs, type LogFilter } from '../../domain/production/queries';
import type { ProductionLog } from '../../domain/production/records';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../navigation/types';
import LogFilterFields from './LogFilterFields';
import LogRow from './LogRow';

export default function ProductionLogScreen({
  navigation,
}: RouteProps<'ProductionLog'>): ReactElement {
  const { today } = useToday();
  // Null hides the filter fields.
  const [filter, setFilter] = useState<LogFilter | null>(null);
  const { rows: logs, loadMore } = usePagedQuery(readLogs, filter ?? {});
  const hasContent = filter !== null || Boolean(logs?.length);
  const addLog = (): void => navigation.navigate('LogEdit');

  function renderLog({
    item,
    index,
  }: {
    item: ProductionLog;
    index: number;
  }): ReactElement {
    const startsDay = logs?.[index - 1]?.producedOn !== item.producedOn;
    return (
      <View>
        {startsDay ? (
          <Typography variant="heading" role="heading" className="pt-4">
            {formatRelativeDay(item.producedOn, today)}
          </Typography>
        ) : (
          <Separator />
        )}
        <LogRow log={item} />
      </View>
    );
  }

  return (
    <Screen
      title="Production Log"
      actions={
        hasContent && (
          <IconButton
            label="Filter"
            icon={ListFilter}
            tone={filter ? 'brand' : undefined}
            onPress={() => setFilter(filter ? null : {})}
          />
        )
      }
    >
      {logs && (
        <VirtualList
          data={logs}
          resetKey={JSON.stringify(filter)}
          keyExtractor={getId}
          renderItem={renderLog}
          onEndReached={loadMore}
          ListHeaderComponent={
            filter && <LogFilterFields filter={filter} onChange={setFilter} />
          }
          ListEmptyComponent={
            <EmptyMessage
              icon={NotebookPen}
              title="No batches logged"
              message={
                filter
                  ? 'Nothing was logged that matches these filters.'
                  : 'Log each batch as it leaves the oven to build your shift archive.'
              }
            >
              {!filter && <ActionButton label="Log Batch" onPress={addLog} />}
            </EmptyMessage>
          }
        />
      )}
      {hasContent && (
        <FloatingActionButton label="Log Batch" onPress={addLog} />
      )}
    </Screen>
  );
}
