import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import ActionButton from '../../components/ActionButton';
import EmptyMessage from '../../components/EmptyMessage';
import VirtualList from '../../components/VirtualList';
import type { Day, DayRange } from '../../domain/days';
import type { Navigation } from '../../navigation/types';

export interface ReportProps {
  header: ReactElement;
  range: DayRange;
  today: Day;
}

interface ReportListProps {
  header: ReactElement;
  /** Keyed elements, of which only the visible ones are mounted. Undefined while loading. */
  rows: ReactElement[] | undefined;
  empty: {
    title: string;
    message: string;
    actionLabel: string;
    route: 'LogEdit' | 'InventoryList' | 'Checklist';
  };
}

export default function ReportList({
  header,
  rows,
  empty,
}: ReportListProps): ReactElement {
  const navigation = useNavigation<Navigation>();
  return (
    <VirtualList
      data={rows}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
      ListEmptyComponent={
        rows && (
          <EmptyMessage
            icon={ChartColumn}
            title={empty.title}
            message={empty.message}
          >
            <ActionButton
              label={empty.actionLabel}
              variant="secondary"
              onPress={() => navigation.navigate(empty.route)}
            />
          </EmptyMessage>
        )
      }
    />
  );
}
