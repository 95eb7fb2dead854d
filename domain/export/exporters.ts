import { buildChecklist, readAllTasks } from '../checklist/queries';
import { SECTION_LABELS } from '../checklist/records';
import {
  getId,
  groupBy,
  indexById,
  sortByPosition,
  splitIntoChunks,
} from '../collections';
import { countDays, formatTime, listDays, toDay, type Day } from '../days';
import {
  formatAllergensCell,
  formatBooleanCell,
} from '../import/ingredients/differences';
import { FIELD_LABELS, IMPORT_FIELDS } from '../import/ingredients/fields';
import { readIngredients } from '../ingredients/queries';
import { removeFloatNoise } from '../numbers/formatNumber';
import { readRecipes } from '../recipes/queries';
import type { Recipe, RecipeLine } from '../recipes/records';
import { isCount } from '../stock/ledger';
import { REASON_LABELS, type StockAdjustment } from '../stock/records';
import { forEachPage, PAGE_SIZE } from '../storage/forEachPage';
import type { Reader } from '../storage/reader';
import type { CsvRow } from './csv';

interface ExportContext {
  reader: Reader;
  today: Day;
  /** `fraction` is the share of the export that is complete after `rows`. */
  writeRows: (rows: CsvRow[], fraction: number) => Promise<void>;
}

interface Exporter {
  header: string[];
  exportRows: (context: ExportContext) => Promise<void>;
}

const RECIPES_PER_PAGE = 50;
const DAYS_PER_PAGE = 30;
const STATUS_LABELS: Record<StockAdjustment['status'], string> = {
  applied: '',
  undone: 'Undone',
  reversal: 'Reversal',
};

async function writeChunks<T>(
  { writeRows }: ExportContext,
  chunks: T[][],
  toRows: (chunk: T[]) => CsvRow[] | Promise<CsvRow[]>,
): Promise<void> {
  for (const [index, chunk] of chunks.entries()) {
    await writeRows(await toRows(chunk), (index + 1) / chunks.length);
  }
}

export const inventoryExporter: Exporter = {
  header: Object.values(FIELD_LABELS),
  async exportRows(context) {
    const chunks = splitIntoChunks(
      await readIngredients(context.reader),
      PAGE_SIZE,
    );
    await writeChunks(context, chunks, ingredients =>
      ingredients.map(ingredient => {
        const cells = {
          ...ingredient,
          allergens: formatAllergensCell(ingredient.allergens),
          isTracked: formatBooleanCell(ingredient.isTracked),
        };
        return IMPORT_FIELDS.map(field => cells[field]);
      }),
    );
  },
};

export const recipesExporter: Exporter = {
  header: [
    'Recipe',
    'Base yield',
    'Yield label',
    'Selling price',
    'Heading',
    'Ingredient',
    'Quantity',
    'Unit',
    'Notes',
  ],
  async exportRows(context) {
    const { reader } = context;
    const recipes = await readRecipes(reader);
    const sources = indexById([
      ...recipes,
      ...(await reader.list('ingredients')),
    ]);
    const toRow = (recipe: Recipe, line?: RecipeLine, index = 0): CsvRow => [
      recipe.name,
      recipe.yieldServings,
      recipe.yieldLabel,
      recipe.sellingPrice,
      line?.heading,
      line?.freeName ??
        sources.get(line?.ingredientId ?? line?.subRecipeId ?? '')?.name,
      line && removeFloatNoise(line.qty),
      line?.unit,
      index === 0 ? recipe.notes : '',
    ];

    const chunks = splitIntoChunks(recipes, RECIPES_PER_PAGE);
    await writeChunks(context, chunks, async chunk => {
      const lines = await reader.list('recipeLines', {
        where: { recipeId: { oneOf: chunk.map(getId) } },
      });
      const linesByRecipeId = groupBy(
        sortByPosition(lines),
        line => line.recipeId,
      );
      return chunk.flatMap(
        recipe =>
          linesByRecipeId
            .get(recipe.id)
            ?.map((line, index) => toRow(recipe, line, index)) ?? [
            toRow(recipe),
          ],
      );
    });
  },
};

export const productionLogExporter: Exporter = {
  header: [
    'Production date',
    'Product',
    'Quantity',
    'Yield label',
    'Baker',
    'Notes',
  ],
  async exportRows({ reader, today, writeRows }) {
    const orderBy = ['producedOn', 'createdAt', 'id'] as const;
    const [firstLog] = await reader.list('productionLogs', {
      orderBy,
      limit: 1,
    });
    const from = firstLog?.producedOn ?? today;
    const dayCount = Math.max(countDays({ from, to: today }), 1);
    await forEachPage(reader, 'productionLogs', orderBy, logs => {
      const rows = logs.map(log => [
        log.producedOn,
        log.productName,
        removeFloatNoise(log.quantity),
        log.yieldLabel,
        log.bakerName,
        log.notes,
      ]);
      const to = logs.at(-1)?.producedOn ?? today;
      return writeRows(rows, Math.min(countDays({ from, to }) / dayCount, 1));
    });
  },
};

export const stockHistoryExporter: Exporter = {
  header: [
    'Ingredient',
    'Date',
    'Time',
    'Reason',
    'Change',
    'Stock after',
    'Unit',
    'Unit price',
    'Product',
    'Status',
  ],
  async exportRows({ reader, writeRows }) {
    const ingredientsById = indexById([
      ...(await reader.list('ingredients')),
      ...(await reader.list('deletedIngredients')),
    ]);
    const toRow = (adjustment: StockAdjustment): CsvRow => [
      ingredientsById.get(adjustment.ingredientId)?.name,
      toDay(new Date(adjustment.at)),
      formatTime(adjustment.at),
      isCount(adjustment) ? 'Count' : REASON_LABELS[adjustment.reason],
      adjustment.delta,
      adjustment.balance,
      ingredientsById.get(adjustment.ingredientId)?.unit,
      adjustment.unitCost && removeFloatNoise(adjustment.unitCost),
      adjustment.productName,
      STATUS_LABELS[adjustment.status],
    ];

    const totalCount = await reader.count('stockAdjustments');
    const orderBy = ['ingredientId', 'sequence'] as const;
    let rowCount = 0;
    await forEachPage(reader, 'stockAdjustments', orderBy, adjustments => {
      rowCount += adjustments.length;
      return writeRows(adjustments.map(toRow), rowCount / (totalCount || 1));
    });
  },
};

/** Lists every task of every day, so that the missed ones show too. */
export const checklistExporter: Exporter = {
  header: ['Date', 'Section', 'Task', 'Done', 'Time'],
  async exportRows(context) {
    const { reader, today } = context;
    const tasks = await readAllTasks(reader);
    const [from = today] = [today, ...tasks.map(task => task.addedOn)].sort();
    const chunks = splitIntoChunks(
      listDays({ from, to: today }),
      DAYS_PER_PAGE,
    );
    await writeChunks(context, chunks, async days => {
      const ticks = await reader.list('checklistTicks', {
        where: { day: { gte: days[0], lte: days.at(-1) } },
      });
      const ticksByDay = groupBy(ticks, tick => tick.day);
      return days.flatMap(day =>
        buildChecklist(tasks, ticksByDay.get(day) ?? [], day, today).map(
          ({ section, title, doneAt }) => [
            day,
            SECTION_LABELS[section],
            title,
            doneAt ? 'Yes' : 'No',
            doneAt && formatTime(doneAt),
          ],
        ),
      );
    });
  },
};
