import type { Day } from '../days';

import type { Page, Reader } from '../storage/reader';
import type { ProductionLog } from './records';

const LOG_ORDER = ['producedOn', 'createdAt', 'id'] as const;

export interface LogFilter {
  from?: Day;
  to?: Day;
  bakerKey?: string;
}

interface Baker {
  key: string;
  /** As spelled in the baker's latest entry. */
  name: string;
  lastProducedOn: Day;
}

export async function readLog(
  reader: Reader,
  id: string | undefined,
): Promise<ProductionLog | null> {
  return id === undefined ? null : reader.get('productionLogs', id);
}

/** Returns entries newest first: by production date, then by creation. */
export function readLogs(
  reader: Reader,
  { from, to, bakerKey }: LogFilter,
  page: Page<ProductionLog>,
): Promise<ProductionLog[]> {
  return reader.list('productionLogs', {
    // A cursor is a tighter upper bound than `to`, and SQLite seeks on only one of the two.
    where: {
      bakerKey,
      producedOn: { gte: from, lte: page.after ? undefined : to },
    },
    orderBy: LOG_ORDER,
    descending: true,
    ...page,
  });
}

/** Returns the distinct bakers, most recently active first, with one index seek per baker. */
export async function readBakers(reader: Reader): Promise<Baker[]> {
  const bakers: Baker[] = [];
  while (true) {
    const [log] = await reader.list('productionLogs', {
      where: { bakerKey: { lt: bakers.at(-1)?.key } },
      orderBy: ['bakerKey', ...LOG_ORDER],
      descending: true,
      limit: 1,
    });
    if (!log || log.bakerKey === '') {
      return bakers.sort(
        (a, b) => Date.parse(b.lastProducedOn) - Date.parse(a.lastProducedOn),
      );
    }
    bakers.push({
      key: log.bakerKey,
      name: log.bakerName,
      lastProducedOn: log.producedOn,
    });
  }
}
