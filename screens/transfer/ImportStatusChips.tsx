import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Chip from '../../components/Chip';
import type {
  PreviewRow,
  RowStatus,
} from '../../domain/import/ingredients/previewImport';
import { ROW_STATUS_BADGES, ROW_STATUSES } from './rowStatuses';

interface ImportStatusChipsProps {
  rowsByStatus: ReadonlyMap<RowStatus, PreviewRow[]>;
  value: RowStatus | null;
  onChange: (status: RowStatus | null) => void;
}

/** Counts the rows of each status, and filters the list by one. */
export default function ImportStatusChips({
  rowsByStatus,
  value,
  onChange,
}: ImportStatusChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-5"
    >
      <View className="flex-row gap-2 px-5">
        {ROW_STATUSES.filter(status => rowsByStatus.has(status)).map(status => (
          <Chip
            key={status}
            role="checkbox"
            label={`${ROW_STATUS_BADGES[status].label} (${rowsByStatus.get(status)?.length})`}
            isSelected={status === value}
            onPress={() => onChange(status === value ? null : status)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
