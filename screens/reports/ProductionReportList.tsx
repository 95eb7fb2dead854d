import type { ReactElement } from 'react';
import Card from '../../components/Card';
import DailyChart from '../../components/charts/DailyChart';
import Typography from '../../components/Typography';
import { formatServings } from '../../domain/amounts';
import { formatDay } from '../../domain/days';
import {
  readProductionReport,
  type NamedProductionTotal,
  type ProductionReport,
} from '../../domain/reports/productionReport';
import { formatCount } from '../../domain/text';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import BarRow from './BarRow';
import ReportHeading from './ReportHeading';
import ReportList, { type ReportProps } from './ReportList';

function formatBatchCount(count: number): string {
  return formatCount(count, 'batch', 'batches');
}

function renderGroup(
  title: string,
  totals: NamedProductionTotal[],
): ReactElement[] {
  const maxBatchCount = Math.max(...totals.map(total => total.batchCount));
  return [
    <ReportHeading key={title} title={title} />,
    ...totals.map(({ name, batchCount, quantities }, index) => (
      <BarRow
        key={`${title}/${index}`}
        label={name || 'No name given'}
        caption={quantities
          .map(({ quantity, yieldLabel }) =>
            formatServings(quantity, yieldLabel),
          )
          .join(', ')}
        value={formatBatchCount(batchCount)}
        valueVariant="emphasis"
        fraction={batchCount / maxBatchCount}
      />
    )),
  ];
}

function renderRows({
  batchCount,
  byDay,
  byProduct,
  byBaker,
}: ProductionReport): ReactElement[] {
  if (batchCount === 0) {
    return [];
  }
  const activeDays = byDay.filter(total => total.batchCount > 0);
  return [
    <Card key="chart">
      <Typography variant="amount">{`${formatBatchCount(batchCount)} on ${formatCount(activeDays.length, 'day')}`}</Typography>
      <DailyChart
        points={byDay.map(total => ({
          day: total.day,
          value: total.batchCount,
        }))}
      />
    </Card>,
    ...renderGroup('By product', byProduct),
    ...renderGroup('By baker', byBaker),
    ...renderGroup(
      'By day',
      activeDays.map(total => ({
        ...total,
        name: formatDay(total.day, 'weekday'),
      })),
    ),
  ];
}

export default function ProductionReportList({
  header,
  range,
}: ReportProps): ReactElement {
  const report = useLiveQuery(readProductionReport, range);
  return (
    <ReportList
      header={header}
      rows={report && renderRows(report)}
      empty={{
        title: 'No batches in this period',
        message: 'Logged batches are totalled here by product, baker and day.',
        actionLabel: 'Log Batch',
        route: 'LogEdit',
      }}
    />
  );
}
