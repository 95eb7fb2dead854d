import * as v from 'valibot';
import { checklistTaskSchema, checklistTickSchema } from '../checklist/records';
import {
  costEstimateSchema,
  estimateItemSchema,
  overheadLineSchema,
} from '../costing/records';
import { draftSchema } from '../drafts/records';
import {
  deletedIngredientSchema,
  ingredientSchema,
  priceChangeSchema,
} from '../ingredients/records';
import { planItemSchema } from '../plan/records';
import { productionLogSchema } from '../production/records';
import { recipeLineSchema, recipeSchema } from '../recipes/records';
import { settingsSchema } from '../settings/records';
import { stockAdjustmentSchema } from '../stock/records';

/** Record types, database columns and the backup format all derive from these schemas. */
export const TABLE_SCHEMAS = {
  ingredients: ingredientSchema,
  deletedIngredients: deletedIngredientSchema,
  priceChanges: priceChangeSchema,
  stockAdjustments: stockAdjustmentSchema,
  recipes: recipeSchema,
  recipeLines: recipeLineSchema,
  productionLogs: productionLogSchema,
  planItems: planItemSchema,
  costEstimates: costEstimateSchema,
  estimateItems: estimateItemSchema,
  overheadLines: overheadLineSchema,
  checklistTasks: checklistTaskSchema,
  checklistTicks: checklistTickSchema,
  drafts: draftSchema,
  settings: settingsSchema,
};

export type TableName = keyof typeof TABLE_SCHEMAS;
export const TABLE_NAMES = Object.keys(TABLE_SCHEMAS) as TableName[];

type RowsByTable = {
  [T in TableName]: v.InferOutput<(typeof TABLE_SCHEMAS)[T]>;
};
export type Row<T extends TableName = TableName> = RowsByTable[T];

/** Every row of every table. */
export type Snapshot = { [T in TableName]: Row<T>[] };

export function createEmptySnapshot(): Snapshot {
  const entries = TABLE_NAMES.map((table): [TableName, Row[]] => [table, []]);
  return Object.fromEntries(entries) as Snapshot;
}

export function listColumnNames(table: TableName): string[] {
  return Object.keys(TABLE_SCHEMAS[table].entries);
}

/** Returns the path of the first invalid column of `row`, or null if the row is valid. */
export function findInvalidColumn(
  table: TableName,
  row: unknown,
): string | null {
  const { issues } = v.safeParse(TABLE_SCHEMAS[table], row, {
    abortEarly: true,
  });
  return issues ? (v.getDotPath(issues[0]) ?? 'id') : null;
}
