import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import Typography from '../../components/Typography';
import { formatAmount, formatSignedAmount } from '../../domain/amounts';
import {
  formatRelativeDay,
  formatTime,
  toDay,
  type Day,
} from '../../domain/days';
import type { Ingredient } from '../../domain/ingredients/records';
import { canUndoAdjustment, undoAdjustment } from '../../domain/stock/actions';
import { isCount } from '../../domain/stock/ledger';
import { calculateShortfall, snapStock } from '../../domain/stock/levels';
import {
  REASON_LABELS,
  type StockAdjustment,
} from '../../domain/stock/records';
import { joinDetails } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useConfirm } from '../../hooks/useServices';
import ShortfallBadge from './ShortfallBadge';

interface AdjustmentRowProps {
  adjustment: StockAdjustment;
  ingredient: Ingredient;
  today: Day;
}

function formatReason(adjustment: StockAdjustment): string {
  if (adjustment.logId !== null && adjustment.delta > 0) {
    return 'Returned';
  }
  const reason = isCount(adjustment)
    ? 'Count'
    : REASON_LABELS[adjustment.reason];
  return adjustment.status === 'reversal'
    ? `Undo of ${reason.toLowerCase()}`
    : reason;
}

export default function AdjustmentRow({
  adjustment,
  ingredient,
  today,
}: AdjustmentRowProps): ReactElement {
  const requestConfirmation = useConfirm();
  const runUndo = useAction(undoAdjustment);
  const { unit, stockQty } = ingredient;
  const { id, delta, balance, shortfall, at, productName, status } = adjustment;

  async function confirmUndo(): Promise<void> {
    const message =
      calculateShortfall(stockQty, delta) > 0
        ? `Only ${formatAmount(stockQty, unit)} is left, so stock will be set to 0.`
        : `Stock goes from ${formatAmount(stockQty, unit)} to ${formatAmount(snapStock(stockQty - delta), unit)}.`;
    if (
      await requestConfirmation({
        title: `Undo ${formatSignedAmount(delta, unit)}?`,
        message,
        confirmLabel: 'Undo change',
      })
    ) {
      await runUndo(id);
    }
  }

  return (
    <ListRow
      title={joinDetails(formatReason(adjustment), productName)}
      caption={`${formatRelativeDay(toDay(new Date(at)), today)}, ${formatTime(at)}`}
      value={formatSignedAmount(delta, unit)}
      valueColor={delta > 0 ? 'success' : undefined}
      badge={
        <Typography variant="caption">
          {formatAmount(balance, unit)} left
        </Typography>
      }
      accessory={
        canUndoAdjustment(adjustment, ingredient) ? (
          <IconButton label="Undo" icon={Undo} onPress={confirmUndo} />
        ) : (
          <View className="w-12" />
        )
      }
    >
      {status === 'undone' && <Badge label="Undone" />}
      {adjustment.isCoveredByCount ? (
        <Badge label="Already in a count" />
      ) : (
        <ShortfallBadge shortfall={shortfall} unit={unit} />
      )}
    </ListRow>
  );
}
