import { formatAmount } from '../amounts';
import type { Ingredient } from './records';

/** Returns "25 kg sack", or null for an ingredient that is not bought in packs. */
export function formatPack({
  packName,
  packQty,
  packUnit,
}: Ingredient): string | null {
  if (packQty === null || packUnit === null) {
    return null;
  }
  const name = packName || 'pack';
  const size = formatAmount(packQty, packUnit);
  return packUnit === 'unit' ? `${name} of ${size}` : `${size} ${name}`;
}
