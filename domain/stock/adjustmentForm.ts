import type { Ingredient } from '../ingredients/records';
import { parsePositive } from '../numbers/numberFields';
import { failField, succeed, type Result } from '../result';
import { convertQty, type Unit } from '../units';
import type { AdjustmentRequest } from './actions';
import { calculateShortfall } from './levels';
import type { AdjustmentReason } from './records';

export interface AdjustmentForm {
  amount: string;
  unit: Unit;
  reason: AdjustmentReason;
}

export function parseAdjustmentForm(
  { amount, unit, reason }: AdjustmentForm,
  ingredientId: string,
  sign: 1 | -1,
): Result<AdjustmentRequest> {
  const qty = parsePositive(amount, { unit });
  return qty.ok
    ? succeed({ ingredientId, delta: sign * qty.value, unit, reason })
    : failField('amount', qty.message);
}

export function exceedsStock(
  { delta, unit }: AdjustmentRequest,
  ingredient: Ingredient,
): boolean {
  return (
    calculateShortfall(
      ingredient.stockQty,
      convertQty(-delta, unit, ingredient.unit),
    ) > 0
  );
}
