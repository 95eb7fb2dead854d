import clsx from 'clsx';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Separator from '../../components/Separator';
import VirtualList from '../../components/VirtualList';
import { groupBy } from '../../domain/collections';
import {
  editRow,
  type PreviewRow,
  type RowEdit,
  type RowStatus,
} from '../../domain/import/ingredients/previewImport';
import { succeed, type Result } from '../../domain/result';
import ImportColumnsCard from './ImportColumnsCard';
import ImportRow from './ImportRow';
import ImportRowSheet from './ImportRowSheet';
import ImportStatusChips from './ImportStatusChips';
import { ROW_STATUSES } from './rowStatuses';
import type { ImportPreview, IngredientImport } from './useIngredientImport';

interface ImportPreviewListProps {
  preview: ImportPreview;
  isBusy: boolean;
  onChangeRequest: IngredientImport['updateRequest'];
}

function getRowKey(row: PreviewRow): string {
  return String(row.rowNumber);
}

export default function ImportPreviewList({
  preview,
  isBusy,
  onChangeRequest,
}: ImportPreviewListProps): ReactElement {
  const { request, rows } = preview;
  const [selectedStatus, setSelectedStatus] = useState<RowStatus | null>(null);
  const [openRowNumber, setOpenRowNumber] = useState<number | null>(null);
  const openRow = rows.find(row => row.rowNumber === openRowNumber);
  const rowsByStatus = useMemo(() => groupBy(rows, row => row.status), [rows]);
  // The filter lapses when its last row has been fixed.
  const filter =
    selectedStatus && rowsByStatus.has(selectedStatus) ? selectedStatus : null;
  const visibleRows = useMemo(
    () =>
      (filter ? [filter] : ROW_STATUSES).flatMap(
        status => rowsByStatus.get(status) ?? [],
      ),
    [filter, rowsByStatus],
  );
  const renderRow = useCallback(
    ({ item }: { item: PreviewRow }) => (
      <ImportRow row={item} onPress={() => setOpenRowNumber(item.rowNumber)} />
    ),
    [],
  );

  async function submitEdit(
    row: PreviewRow,
    edit: RowEdit,
  ): Promise<Result<null>> {
    const updatedRows = await onChangeRequest(editRow(request, row, edit));
    const updated = updatedRows.find(
      ({ rowNumber }) => rowNumber === row.rowNumber,
    );
    return updated?.status === 'problem' ? updated.problem : succeed(null);
  }

  return (
    <View className={clsx('flex-1', isBusy && 'pointer-events-none')}>
      <VirtualList
        data={visibleRows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <View className="gap-4 py-2">
            <ImportColumnsCard
              preview={preview}
              onChangeRequest={onChangeRequest}
            />
            <ImportStatusChips
              rowsByStatus={rowsByStatus}
              value={filter}
              onChange={setSelectedStatus}
            />
          </View>
        }
      />
      {openRow && (
        <ImportRowSheet
          row={openRow}
          onSubmit={edit => submitEdit(openRow, edit)}
          onClose={() => setOpenRowNumber(null)}
        />
      )}
    </View>
  );
}
