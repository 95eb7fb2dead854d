import { formatSignedAmount } from '../../domain/amounts';
import type { BulkEntry, BulkEntryKind } from '../../domain/stock/bulkEntry';
import type { Unit } from '../../domain/units';

/** Says what happened to an item since its row was typed, or returns null if nothing relevant did. */
export function describeLaterMovements(
  kind: BulkEntryKind,
  { movedQty, isCountedSince }: BulkEntry,
  unit: Unit,
): string | null {
  if (kind === 'delivery') {
    return isCountedSince
      ? 'Counted since you typed this. Clear the row if that count included it.'
      : null;
  }
  if (isCountedSince) {
    return 'Counted again since, and the newer count is kept. Clear the row to count afresh.';
  }
  return movedQty === 0
    ? null
    : `${formatSignedAmount(movedQty, unit)} since you counted will be applied on top. Clear the row to count afresh.`;
}
