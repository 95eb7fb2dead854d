import { formatInputNumber } from '../numbers/formatNumber';
import { parsePercent } from '../numbers/numberFields';
import { combineFields, fail, succeed, type Result } from '../result';
import { commitChanges, saveRow, type Action } from '../storage/action';
import type { Reader } from '../storage/reader';
import { createEmptySnapshot, type Snapshot } from '../storage/tables';
import { parseLabel } from '../text';
import {
  DEFAULT_SETTINGS,
  MAX_CURRENCY_SYMBOL_LENGTH,
  SETTINGS_ID,
  type Settings,
} from './records';

export const DELETE_CONFIRMATION = 'DELETE';

interface SettingsForm {
  currencySymbol: string;
  defaultMarginPct: string;
}

export async function readSettings(reader: Reader): Promise<Settings> {
  return (await reader.get('settings', SETTINGS_ID)) ?? DEFAULT_SETTINGS;
}

export function toSettingsForm(settings: Settings): SettingsForm {
  return {
    currencySymbol: settings.currencySymbol,
    defaultMarginPct: formatInputNumber(settings.defaultMarginPct),
  };
}

export function parseSettingsForm(
  form: SettingsForm,
  stored: Settings,
): Result<Partial<Settings>> {
  const symbol = parseLabel(form.currencySymbol, MAX_CURRENCY_SYMBOL_LENGTH);
  return combineFields({
    currencySymbol:
      symbol.ok && symbol.value === ''
        ? fail('Enter a symbol, like $ or €')
        : symbol,
    defaultMarginPct: parsePercent(form.defaultMarginPct, {
      storedValue: stored.defaultMarginPct,
    }),
  });
}

export function updateSettings(values: Partial<Settings>): Action {
  return async ({ reader }) =>
    commitChanges([
      saveRow('settings', { ...(await readSettings(reader)), ...values }),
    ]);
}

/** The content of a fresh install. */
export function createInitialSnapshot(): Snapshot {
  return { ...createEmptySnapshot(), settings: [DEFAULT_SETTINGS] };
}

export function parseDeleteConfirmation(confirmation: string): Result<null> {
  return confirmation.trim().toUpperCase() === DELETE_CONFIRMATION
    ? succeed(null)
    : fail(`Type ${DELETE_CONFIRMATION} to go ahead`);
}
