import * as v from 'valibot';
import * as column from '../storage/columns';

export const SETTINGS_ID = 'settings';
export const MAX_CURRENCY_SYMBOL_LENGTH = 5;

export const settingsSchema = v.object({
  id: v.literal(SETTINGS_ID),
  currencySymbol: column.createTextColumn(1, MAX_CURRENCY_SYMBOL_LENGTH),
  defaultMarginPct: column.percent,
  /** The last choice of "Take from stock". */
  takeFromStock: v.boolean(),
  lastBackupAt: v.nullable(column.timestamp),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  currencySymbol: '$',
  defaultMarginPct: 30,
  takeFromStock: false,
  lastBackupAt: null,
};
