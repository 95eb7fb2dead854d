import { useRef, useState, type ReactElement } from 'react';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import SheetActions from '../../components/SheetActions';
import SwitchRow from '../../components/SwitchRow';
import Typography from '../../components/Typography';
import { deleteLog, readStockReturn } from '../../domain/production/actions';
import { isVisibleLine } from '../../domain/production/stockReview';
import { useAction } from '../../hooks/useAction';
import { useInitialQuery } from '../../hooks/useInitialQuery';
import StockChangeRow from './StockChangeRow';

interface DeleteLogSheetProps {
  logId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export default function DeleteLogSheet({
  logId,
  onDeleted,
  onClose,
}: DeleteLogSheetProps): ReactElement | null {
  const lines = useInitialQuery(readStockReturn, logId)?.filter(isVisibleLine);
  const runDelete = useAction(deleteLog);
  const [returnStock, setReturnStock] = useState(true);
  const isDeleting = useRef(false);

  async function confirmDelete(): Promise<void> {
    if (isDeleting.current) {
      return;
    }
    isDeleting.current = true;
    if ((await runDelete(logId, returnStock)).ok) {
      onDeleted();
    } else {
      isDeleting.current = false;
    }
  }

  if (!lines) {
    return null;
  }
  return (
    <Sheet title="Delete this batch?" onClose={onClose}>
      <Typography>It leaves the shift archive for good.</Typography>
      {lines.length > 0 && (
        <RowGroup>
          <SwitchRow
            label="Return to stock"
            caption="Puts back what this batch really took."
            isOn={returnStock}
            onChange={setReturnStock}
          />
          {returnStock &&
            lines.map(line => (
              <StockChangeRow key={line.ingredient.id} line={line} />
            ))}
        </RowGroup>
      )}
      <SheetActions
        confirmLabel="Delete batch"
        isDestructive
        onConfirm={confirmDelete}
        onCancel={onClose}
      />
    </Sheet>
  );
}
