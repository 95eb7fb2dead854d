import type { ReactElement } from 'react';
import type { Ingredient } from '../../domain/ingredients/records';
import { joinNames } from '../../domain/names';
import type { Result } from '../../domain/result';
import type { BulkEntries, BulkRow } from '../../domain/stock/bulkEntry';
import {
  saveStocktake,
  summarizeStocktake,
} from '../../domain/stock/stocktake';
import { joinDetails } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useToast } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import BulkEntryLoader from './BulkEntryLoader';

export default function StocktakeScreen({
  navigation,
}: RouteProps<'Stocktake'>): ReactElement {
  const { formatTotal } = useMoney();
  const { setToast } = useToast();
  const runSave = useAction(saveStocktake);

  function formatSummary(rows: BulkRow[], ingredients: Ingredient[]): string {
    const { varianceValue, stockValue } = summarizeStocktake(rows, ingredients);
    const progress = joinDetails(
      `${rows.length} of ${ingredients.length} counted`,
      rows.length > 0 &&
        `variance ${varianceValue.cost > 0 ? '+' : ''}${formatTotal(varianceValue)}`,
    );
    return `${progress}\nStock value ${formatTotal(stockValue)}`;
  }

  async function saveEntries(entries: BulkEntries): Promise<Result<unknown>> {
    const result = await runSave(entries);
    if (result.ok) {
      setToast({
        message:
          result.value.length > 0
            ? `Stocktake saved. Kept the newer count of ${joinNames(result.value)}`
            : 'Stocktake saved',
      });
      navigation.goBack();
    }
    return result;
  }

  return (
    <BulkEntryLoader
      kind="stocktake"
      title="Stocktake"
      formatSummary={formatSummary}
      onSave={saveEntries}
    />
  );
}
