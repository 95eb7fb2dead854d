import { groupBy, sortByPosition } from '../collections';
import { createIngredient } from '../ingredients/applyIngredientValues';
import type { Ingredient } from '../ingredients/records';
import { joinNames, toNameKey } from '../names';
import { fail, failField, succeed, type Result } from '../result';
import {
  commitChanges,
  deleteRows,
  saveRow,
  saveRows,
  type Action,
  type ActionContext,
} from '../storage/action';
import type { Reader } from '../storage/reader';
import { getLargestUnit, isSameFamily, UNITS } from '../units';
import {
  getLineSourceKey,
  getOutput,
  readRecipeGraph,
  type Formula,
  type RecipeGraph,
} from './graph';
import type { LineInput, RecipeInput } from './recipeForm';
import {
  RECIPE_DELETED_MESSAGE,
  type Recipe,
  type RecipeLine,
} from './records';
import { resolveLines } from './resolveLines';
import { readAncestorIds, readRecipesUsing } from './usage';

/** Replaces each `newIngredient` source with a link, creating the ingredient unless its name exists. */
async function linkNewIngredients(
  inputs: LineInput[],
  context: ActionContext,
): Promise<{ linkedInputs: LineInput[]; created: Ingredient[] }> {
  const hasNewIngredient = inputs.some(
    ({ source }) => source.kind === 'newIngredient',
  );
  const existing = hasNewIngredient
    ? await context.reader.list('ingredients')
    : [];
  const ingredientsByName = new Map(
    existing.map(ingredient => [toNameKey(ingredient.name), ingredient]),
  );
  const created: Ingredient[] = [];
  const linkedInputs = inputs.map((input): LineInput => {
    if (input.source.kind !== 'newIngredient') {
      return input;
    }
    const { name } = input.source;
    let ingredient = ingredientsByName.get(toNameKey(name));
    if (!ingredient) {
      ingredient = createIngredient(
        {
          name,
          unit: input.unit === 'percent' ? 'kg' : getLargestUnit(input.unit),
        },
        context,
      );
      ingredientsByName.set(toNameKey(name), ingredient);
      created.push(ingredient);
    }
    return {
      ...input,
      source: { kind: 'ingredient', id: ingredient.id, name },
    };
  });
  return { linkedInputs, created };
}

async function readLinkedGraph(
  reader: Reader,
  inputs: LineInput[],
  created: Ingredient[],
): Promise<RecipeGraph> {
  const listIds = (kind: 'ingredient' | 'recipe'): string[] =>
    inputs.flatMap(({ source }) => (source.kind === kind ? [source.id] : []));
  const graph = await readRecipeGraph(reader, listIds('recipe'));
  const ingredients = await reader.list('ingredients', {
    where: { id: { oneOf: listIds('ingredient') } },
  });
  [...ingredients, ...created].forEach(ingredient =>
    graph.ingredients.set(ingredient.id, ingredient),
  );
  return graph;
}

/** Fails if a recipe measures `formula` in a unit to which its output no longer converts. */
async function validateParents(
  reader: Reader,
  formula: Formula,
): Promise<Result<null>> {
  const output = getOutput(formula);
  const unusableUnits = UNITS.filter(
    unit => !output || !isSameFamily(unit, output.unit),
  );
  const parents = await readRecipesUsing(reader, {
    subRecipeId: formula.recipe.id,
    unit: { oneOf: unusableUnits },
  });
  return parents.length === 0
    ? succeed(null)
    : failField(
        'outputQty',
        `Say how much this makes, in the kind of unit these recipes use for it: ${joinNames(parents)}`,
      );
}

/** An unchanged line keeps its id, and with it its tick in an unfinished weigh-out. */
function reuseLineIds(
  lines: RecipeLine[],
  storedLines: RecipeLine[],
): RecipeLine[] {
  const toKey = (line: RecipeLine): string =>
    [getLineSourceKey(line), line.qty, line.unit].join('/');
  const unusedLines = groupBy(sortByPosition(storedLines), toKey);
  return lines.map(line => ({
    ...line,
    id: unusedLines.get(toKey(line))?.shift()?.id ?? line.id,
  }));
}

/** Creates a recipe when `id` is undefined, and updates it otherwise. */
export function saveRecipe(
  id: string | undefined,
  { lines: inputs, ...values }: RecipeInput,
): Action<Recipe> {
  return async context => {
    const { reader, createId } = context;
    const stored = id === undefined ? null : await reader.get('recipes', id);
    if (id !== undefined && !stored) {
      return fail(RECIPE_DELETED_MESSAGE);
    }
    const updatedAt = context.now.toISOString();
    const recipe: Recipe = {
      ...values,
      id: id ?? createId(),
      lineCount: inputs.length,
      createdAt: stored?.createdAt ?? updatedAt,
      updatedAt,
    };

    const { linkedInputs, created } = await linkNewIngredients(inputs, context);
    const lines = resolveLines(linkedInputs, {
      recipe,
      graph: await readLinkedGraph(reader, linkedInputs, created),
      ancestorIds: await readAncestorIds(reader, { subRecipeId: recipe.id }),
      createId,
    });
    if (!lines.ok) {
      return lines;
    }
    const parents = await validateParents(reader, {
      recipe,
      lines: lines.value,
    });
    if (!parents.ok) {
      return parents;
    }

    const storedLines = await reader.list('recipeLines', {
      where: { recipeId: recipe.id },
    });
    return commitChanges(
      [
        ...saveRows('ingredients', created),
        saveRow('recipes', recipe),
        ...deleteRows('recipeLines', storedLines),
        ...saveRows('recipeLines', reuseLineIds(lines.value, storedLines)),
      ],
      recipe,
    );
  };
}
