import type { ReportProgress } from '../progress';
import type { Day } from '../days';
import type { DecimalMark } from '../numbers/parseNumber';
import type { Reader } from '../storage/reader';
import { encodeCsv, formatCsvRows } from './csv';
import {
  checklistExporter,
  inventoryExporter,
  productionLogExporter,
  recipesExporter,
  stockHistoryExporter,
} from './exporters';

/** Each key is part of the file's name. */
const EXPORTERS = {
  inventory: inventoryExporter,
  recipes: recipesExporter,
  'production-log': productionLogExporter,
  'stock-history': stockHistoryExporter,
  checklist: checklistExporter,
};

export type ExportKind = keyof typeof EXPORTERS;

interface ExportOptions {
  today: Day;
  decimalMark: DecimalMark;
  reportProgress?: ReportProgress;
}

interface ExportFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  /** Excludes the header. */
  rowCount: number;
}

export async function createExportFile(
  reader: Reader,
  kind: ExportKind,
  { today, decimalMark, reportProgress }: ExportOptions,
): Promise<ExportFile> {
  const { header, exportRows } = EXPORTERS[kind];
  const parts = [formatCsvRows([header], decimalMark)];
  let rowCount = 0;
  await exportRows({
    reader,
    today,
    writeRows: async (rows, fraction) => {
      parts.push(formatCsvRows(rows, decimalMark));
      rowCount += rows.length;
      await reportProgress?.(fraction);
    },
  });
  return {
    name: `tarebook-${kind}-${today}.csv`,
    mimeType: 'text/csv',
    bytes: encodeCsv(parts.join('')),
    rowCount,
  };
}
