import type { ReactElement } from 'react';
import Card from './Card';
import WindowedRows from './WindowedRows';

interface WindowedRowGroupProps<T> {
  items: readonly T[];
  renderRow: (item: T) => ReactElement;
}

/** A `RowGroup` for a list that can be long. */
export default function WindowedRowGroup<T extends { id: string }>({
  items,
  renderRow,
}: WindowedRowGroupProps<T>): ReactElement | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <Card className="px-4">
      <WindowedRows items={items} hasSeparators renderRow={renderRow} />
    </Card>
  );
}
