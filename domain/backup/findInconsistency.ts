import { getTickId } from '../checklist/actions';
import {
  getDistinct,
  getId,
  getRequired,
  groupBy,
  indexById,
} from '../collections';
import type { Ingredient } from '../ingredients/records';
import { toNameKey } from '../names';
import { getPlanItemId } from '../plan/actions';
import {
  getFormula,
  getOutput,
  sortTopologically,
  toFormulas,
  type RecipeGraph,
} from '../recipes/graph';
import type { RecipeLine } from '../recipes/records';
import { snapStock } from '../stock/levels';
import type { StockAdjustment } from '../stock/records';
import {
  TABLE_NAMES,
  type Row,
  type Snapshot,
  type TableName,
} from '../storage/tables';
import { isSameFamily } from '../units';

const FOREIGN_KEYS: {
  [T in TableName]?: Partial<Record<keyof Row<T>, TableName | TableName[]>>;
} = {
  priceChanges: { ingredientId: 'ingredients' },
  stockAdjustments: { ingredientId: ['ingredients', 'deletedIngredients'] },
  recipeLines: {
    recipeId: 'recipes',
    ingredientId: 'ingredients',
    subRecipeId: 'recipes',
  },
  productionLogs: { recipeId: 'recipes' },
  planItems: { recipeId: 'recipes' },
  costEstimates: { recipeId: 'recipes' },
  estimateItems: { estimateId: 'costEstimates', recipeId: 'recipes' },
  overheadLines: { estimateId: 'costEstimates' },
  checklistTicks: { taskId: 'checklistTasks' },
};

function findKeyProblem(snapshot: Snapshot): string | null {
  const idsByTable = new Map(
    TABLE_NAMES.map(table => [table, new Set(snapshot[table].map(getId))]),
  );
  for (const table of TABLE_NAMES) {
    const rows: Record<string, unknown>[] = snapshot[table];
    if (getRequired(idsByTable, table).size < rows.length) {
      return `Two records in ${table} have the same id`;
    }
    for (const [column, target] of Object.entries(FOREIGN_KEYS[table] ?? {})) {
      const targetTables = [target].flat();
      const targetIds = new Set<unknown>(
        targetTables.flatMap(name => [...getRequired(idsByTable, name)]),
      );
      if (
        rows.some(row => row[column] !== null && !targetIds.has(row[column]))
      ) {
        return `A record in ${table} links to one that is missing from ${targetTables[0]}`;
      }
    }
  }
  return null;
}

function findRecordProblem({
  settings,
  ingredients,
  checklistTicks,
  planItems,
  productionLogs,
  costEstimates,
  estimateItems,
}: Snapshot): string | null {
  const bakers = groupBy(productionLogs, log => log.bakerName);
  const checks: [boolean, string][] = [
    [settings.length === 1, 'Its settings are missing'],
    [
      new Set(ingredients.map(({ name }) => toNameKey(name))).size ===
        ingredients.length,
      'Two ingredients have the same name',
    ],
    [
      checklistTicks.every(
        ({ id, taskId, day }) => id === getTickId(taskId, day),
      ),
      "A tick doesn't match its task and day",
    ],
    [
      planItems.every(
        ({ id, recipeId, day }) => id === getPlanItemId(recipeId, day),
      ),
      "A planned product doesn't match its recipe and day",
    ],
    [
      [...bakers].every(
        ([name, logs]) =>
          getDistinct([toNameKey(name), ...logs.map(log => log.bakerKey)])
            .length === 1,
      ),
      "A log entry doesn't match its baker",
    ],
    [
      new Set(estimateItems.map(item => item.estimateId)).size ===
        costEstimates.length,
      'An estimate has no product',
    ],
  ];
  return checks.find(([isValid]) => !isValid)?.[1] ?? null;
}

function isLedgerValid(
  ingredient: Ingredient,
  adjustments: StockAdjustment[],
): boolean {
  const ledger = [...adjustments].sort((a, b) => a.sequence - b.sequence);
  return (
    ledger.length === ingredient.lastSequence &&
    (ledger.at(-1)?.balance ?? 0) === ingredient.stockQty &&
    ledger.every(
      (row, index) =>
        row.sequence === index + 1 &&
        snapStock((ledger[index - 1]?.balance ?? 0) + row.delta) ===
          row.balance,
    )
  );
}

function isPricingValid({
  unit,
  unitPrice,
  priceUnit,
  packQty,
  packUnit,
  packPrice,
}: Ingredient): boolean {
  return (
    (unitPrice === null) === (priceUnit === null) &&
    (packQty === null) === (packUnit === null) &&
    (packPrice === null || packQty !== null) &&
    isSameFamily(priceUnit ?? unit, unit) &&
    isSameFamily(packUnit ?? unit, unit)
  );
}

function findIngredientProblem({
  ingredients,
  stockAdjustments,
  priceChanges,
}: Snapshot): string | null {
  const ledgers = groupBy(stockAdjustments, row => row.ingredientId);
  const prices = groupBy(priceChanges, row => row.ingredientId);
  for (const ingredient of ingredients) {
    const { id, name, unit } = ingredient;
    if (
      !isPricingValid(ingredient) ||
      prices
        .get(id)
        ?.some(({ priceUnit }) => !isSameFamily(priceUnit ?? unit, unit))
    ) {
      return `The price or pack of ${name} doesn't match its unit`;
    }
    if (!isLedgerValid(ingredient, ledgers.get(id) ?? [])) {
      return `The history of ${name} doesn't add up to its stock`;
    }
  }
  return null;
}

function isLineValid(
  graph: RecipeGraph,
  { ingredientId, subRecipeId, freeName, unit }: RecipeLine,
): boolean {
  if (
    [ingredientId, subRecipeId, freeName].filter(source => source !== null)
      .length !== 1
  ) {
    return false;
  }
  if (subRecipeId !== null) {
    const output = getOutput(getFormula(graph, subRecipeId));
    return output !== null && isSameFamily(unit, output.unit);
  }
  return (
    ingredientId === null ||
    isSameFamily(unit, getRequired(graph.ingredients, ingredientId).unit)
  );
}

function findRecipeProblem({
  recipes,
  recipeLines,
  ingredients,
}: Snapshot): string | null {
  const graph = {
    formulas: toFormulas(recipes, recipeLines),
    ingredients: indexById(ingredients),
  };
  for (const { recipe, lines } of graph.formulas.values()) {
    if (
      lines.length !== recipe.lineCount ||
      !lines.every(line => isLineValid(graph, line))
    ) {
      return `A line of ${recipe.name} is missing or invalid`;
    }
  }
  return sortTopologically(graph, recipes.map(getId)).length < recipes.length
    ? 'A recipe contains itself'
    : null;
}

/** Describes, for the user, the first rule between rows that `snapshot` breaks. Returns null if it breaks none. */
export function findInconsistency(snapshot: Snapshot): string | null {
  return (
    findKeyProblem(snapshot) ??
    findRecordProblem(snapshot) ??
    findIngredientProblem(snapshot) ??
    findRecipeProblem(snapshot)
  );
}
