import { groupBy, sumBy } from '../collections';
import { listDays, type Day, type DayRange } from '../days';
import { toNameKey } from '../names';
import type { ProductionLog } from '../production/records';
import type { Reader } from '../storage/reader';

export interface ProductionTotal {
  batchCount: number;
  /** One sum per yield label: loaves are never added to trays. */
  quantities: { quantity: number; yieldLabel: string }[];
}

export interface NamedProductionTotal extends ProductionTotal {
  name: string;
}

export interface ProductionReport {
  batchCount: number;
  byDay: (ProductionTotal & { day: Day })[];
  byProduct: NamedProductionTotal[];
  byBaker: NamedProductionTotal[];
}

interface KeyedLog {
  log: ProductionLog;
  productKey: string;
  /** Equal for entries whose quantities can be added. */
  quantityKey: string;
}

function toKeyedLog(log: ProductionLog): KeyedLog {
  const productKey = toNameKey(log.productName);
  // Without a label, only entries of the same product are known to be alike.
  return {
    log,
    productKey,
    quantityKey: log.yieldLabel
      ? `label:${toNameKey(log.yieldLabel)}`
      : `product:${productKey}`,
  };
}

function sumLogs(logs: KeyedLog[]): ProductionTotal {
  return {
    batchCount: logs.length,
    quantities: [
      ...groupBy(logs, ({ quantityKey }) => quantityKey).values(),
    ].map(group => ({
      quantity: sumBy(group, ({ log }) => log.quantity),
      yieldLabel: group[0].log.yieldLabel || `× ${group[0].log.productName}`,
    })),
  };
}

function sumGroups(
  logs: KeyedLog[],
  getKey: (entry: KeyedLog) => string,
  nameField: 'productName' | 'bakerName',
): NamedProductionTotal[] {
  return [...groupBy(logs, getKey).values()]
    .map(group => ({ name: group[0].log[nameField], ...sumLogs(group) }))
    .sort((a, b) => b.batchCount - a.batchCount);
}

export async function readProductionReport(
  reader: Reader,
  range: DayRange,
): Promise<ProductionReport> {
  const rows = await reader.list('productionLogs', {
    where: { producedOn: { gte: range.from, lte: range.to } },
  });
  const logs = rows.map(toKeyedLog);
  const logsByDay = groupBy(logs, ({ log }) => log.producedOn);
  return {
    batchCount: logs.length,
    byDay: listDays(range).map(day => ({
      day,
      ...sumLogs(logsByDay.get(day) ?? []),
    })),
    byProduct: sumGroups(logs, ({ productKey }) => productKey, 'productName'),
    byBaker: sumGroups(logs, ({ log }) => log.bakerKey, 'bakerName'),
  };
}
