import type { ReactElement } from 'react';
import IncompleteBadge from '../../components/IncompleteBadge';
import RowGroup from '../../components/RowGroup';
import { formatAmount } from '../../domain/amounts';
import {
  readIngredientReport,
  type Consumption,
  type IngredientReport,
} from '../../domain/reports/ingredientReport';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMoney } from '../../hooks/useMoney';
import CostRow from '../costing/CostRow';
import BarRow from './BarRow';
import ReportHeading from './ReportHeading';
import ReportList, { type ReportProps } from './ReportList';

export default function IngredientReportList({
  header,
  range,
}: ReportProps): ReactElement {
  const { formatCost } = useMoney();
  const report = useLiveQuery(readIngredientReport, range);

  function renderGroup(title: string, { lines }: Consumption): ReactElement[] {
    const maxCost = lines[0]?.cost ?? 0;
    return [
      <ReportHeading
        key={title}
        title={title}
        caption={lines.length === 0 ? 'Nothing in this period.' : undefined}
      />,
      ...lines.map(line => (
        <BarRow
          key={`${title}/${line.ingredient.id}`}
          label={line.ingredient.name}
          caption={formatAmount(line.qty, line.ingredient.unit)}
          value={formatCost(line)}
          badge={line.isIncomplete && line.cost !== 0 && <IncompleteBadge />}
          fraction={line.cost / maxCost}
        />
      )),
    ];
  }

  function renderRows({
    used,
    wasted,
    stockValue,
  }: IngredientReport): ReactElement[] {
    const hasStock = stockValue.cost > 0 || stockValue.isIncomplete;
    if (!hasStock && used.lines.length + wasted.lines.length === 0) {
      return [];
    }
    return [
      <RowGroup key="totals">
        <CostRow
          label="Value used"
          caption="At the prices of the time"
          total={used}
        />
        <CostRow
          label="Value wasted"
          caption="At the prices of the time"
          total={wasted}
        />
        <CostRow
          label="Stock value"
          caption="Today's stock and prices"
          total={stockValue}
        />
      </RowGroup>,
      ...renderGroup('Wasted', wasted),
      ...renderGroup('Used', used),
    ];
  }

  return (
    <ReportList
      header={header}
      rows={report && renderRows(report)}
      empty={{
        title: 'No stock used in this period',
        message:
          'What batches take from stock, and what is wasted, is valued here.',
        actionLabel: 'Go to inventory',
        route: 'InventoryList',
      }}
    />
  );
}
