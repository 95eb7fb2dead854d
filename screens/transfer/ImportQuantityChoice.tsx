import type { ReactElement } from 'react';
import FieldFrame from '../../components/fields/FieldFrame';
import { toOptions } from '../../components/options';
import SegmentedControl from '../../components/SegmentedControl';
import type { SheetColumn } from '../../domain/import/ingredients/columns';
import { FIELD_LABELS } from '../../domain/import/ingredients/fields';
import {
  assignQuantityColumn,
  findAmbiguousQuantity,
} from '../../domain/import/ingredients/quantityColumn';

const OPTIONS = toOptions({
  stockQty: FIELD_LABELS.stockQty,
  packQty: FIELD_LABELS.packQty,
});
const HINTS = {
  stockQty: "Each price is for one of the row's unit, such as 1 kg.",
  packQty: 'Each price is for the whole pack.',
};

interface ImportQuantityChoiceProps {
  columns: SheetColumn[];
  onChange: (columns: SheetColumn[]) => void;
}

export default function ImportQuantityChoice({
  columns,
  onChange,
}: ImportQuantityChoiceProps): ReactElement | null {
  const quantity = findAmbiguousQuantity(columns);
  if (!quantity) {
    return null;
  }
  const label = `What does “${columns[quantity.quantityIndex]?.label}” hold?`;
  return (
    <FieldFrame label={label} hint={HINTS[quantity.field]}>
      <SegmentedControl
        label={label}
        options={OPTIONS}
        value={quantity.field}
        onChange={field =>
          onChange(assignQuantityColumn(columns, { ...quantity, field }))
        }
      />
    </FieldFrame>
  );
}
