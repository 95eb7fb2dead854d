import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import Typography from '../../components/Typography';
import type { Ingredient } from '../../domain/ingredients/records';
import { listValidRows, type BulkRow } from '../../domain/stock/bulkEntry';
import type { BulkEntryStore } from './useBulkEntries';

export type FormatSummary = (
  rows: BulkRow[],
  ingredients: Ingredient[],
) => string;

interface BulkEntrySummaryProps {
  store: BulkEntryStore;
  ingredients: Ingredient[];
  formatSummary: FormatSummary;
}

export default function BulkEntrySummary({
  store,
  ingredients,
  formatSummary,
}: BulkEntrySummaryProps): ReactElement {
  const entries = useStore(store, state => state.entries);
  return (
    <Typography variant="caption" className="text-center">
      {formatSummary(listValidRows(entries, ingredients), ingredients)}
    </Typography>
  );
}
