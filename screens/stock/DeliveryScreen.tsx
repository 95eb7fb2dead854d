import type { ReactElement } from 'react';
import type { Result } from '../../domain/result';
import type { BulkEntries, BulkRow } from '../../domain/stock/bulkEntry';
import {
  calculateDeliveryCost,
  saveDelivery,
} from '../../domain/stock/delivery';
import { formatCount, joinDetails } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useMoney } from '../../hooks/useMoney';
import { useToast } from '../../hooks/useServices';
import type { RouteProps } from '../../navigation/types';
import BulkEntryLoader from './BulkEntryLoader';

export default function DeliveryScreen({
  navigation,
  route,
}: RouteProps<'Delivery'>): ReactElement {
  const { formatTotal } = useMoney();
  const { setToast } = useToast();
  const runSave = useAction(saveDelivery);

  function formatSummary(rows: BulkRow[]): string {
    return rows.length === 0
      ? 'Type what arrived. Blank rows are skipped.'
      : joinDetails(
          formatCount(rows.length, 'item'),
          formatTotal(calculateDeliveryCost(rows)),
        );
  }

  async function saveEntries(entries: BulkEntries): Promise<Result<unknown>> {
    const result = await runSave(entries);
    if (!result.ok) {
      return result;
    }
    setToast({ message: 'Delivery added to stock' });
    if (result.value.length > 0) {
      navigation.replace('PriceImpact', { ingredientIds: result.value });
    } else {
      navigation.goBack();
    }
    return result;
  }

  return (
    <BulkEntryLoader
      kind="delivery"
      title="Delivery"
      prefill={route.params?.prefill}
      formatSummary={formatSummary}
      onSave={saveEntries}
    />
  );
}
