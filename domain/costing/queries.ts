import { sortByPosition } from '../collections';
import type { Reader } from '../storage/reader';
import type { CostEstimate, EstimateItem, OverheadLine } from './records';

export interface SavedEstimate {
  estimate: CostEstimate;
  items: EstimateItem[];
  overheads: OverheadLine[];
}

export function readEstimates(
  reader: Reader,
  limit: number,
): Promise<CostEstimate[]> {
  return reader.list('costEstimates', {
    orderBy: ['savedAt', 'id'],
    descending: true,
    limit,
  });
}

export async function readSavedEstimate(
  reader: Reader,
  estimateId: string | null,
): Promise<SavedEstimate | null> {
  const estimate =
    estimateId === null ? null : await reader.get('costEstimates', estimateId);
  if (!estimate) {
    return null;
  }
  const query = { where: { estimateId: estimate.id } };
  return {
    estimate,
    items: sortByPosition(await reader.list('estimateItems', query)),
    overheads: sortByPosition(await reader.list('overheadLines', query)),
  };
}
