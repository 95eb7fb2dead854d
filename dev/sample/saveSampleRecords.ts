import { saveIngredient } from '../../domain/ingredients/actions';
import {
  parseIngredientForm,
  toIngredientForm,
  type IngredientForm,
} from '../../domain/ingredients/ingredientForm';
import type { Ingredient } from '../../domain/ingredients/records';
import {
  readLineCatalog,
  type LineCatalog,
} from '../../domain/recipes/queries';
import {
  EMPTY_LINE_FORM,
  EMPTY_RECIPE_FORM,
  parseRecipeForm,
  type LineSource,
  type RecipeLineForm,
} from '../../domain/recipes/recipeForm';
import type { Recipe } from '../../domain/recipes/records';
import { saveRecipe } from '../../domain/recipes/saveRecipe';
import type { Result } from '../../domain/result';
import type { Repository } from '../../services/repository';
import type { SampleLine, SampleRecipe } from './recipes';

export function unwrapResult<T>(result: Result<T>): T {
  if (!result.ok) {
    throw new Error(result.message);
  }
  return result.value;
}

/** Fills in the ingredient form and saves it. An existing name is updated. */
export async function saveSampleIngredient(
  repository: Repository,
  form: Partial<IngredientForm>,
): Promise<Ingredient> {
  const [stored = null] = await repository.list('ingredients', {
    where: { name: form.name },
  });
  const values = unwrapResult(
    parseIngredientForm({ ...toIngredientForm(stored), ...form }, stored),
  );
  return unwrapResult(
    await repository.execute(saveIngredient(stored?.id, values)),
  ).ingredient;
}

function findSource(
  { ingredients, recipes }: LineCatalog,
  name: string,
): LineSource {
  const ingredient = ingredients.find(candidate => candidate.name === name);
  const recipe = recipes.find(candidate => candidate.name === name);
  if (ingredient) {
    return { kind: 'ingredient', id: ingredient.id, name };
  }
  return recipe
    ? { kind: 'recipe', id: recipe.id, name }
    : { kind: 'freeText', name };
}

function toLineForm(catalog: LineCatalog, line: SampleLine): RecipeLineForm {
  if (typeof line === 'string') {
    return { ...EMPTY_LINE_FORM, type: 'heading', heading: line };
  }
  const [name, qty, unit = 'g'] = line;
  return {
    ...EMPTY_LINE_FORM,
    source: findSource(catalog, name),
    qty: String(qty),
    storedQty: qty,
    unit,
  };
}

/** Fills in the recipe form and saves it. An existing name is updated. */
export async function saveSampleRecipe(
  repository: Repository,
  sample: SampleRecipe,
): Promise<Recipe> {
  const catalog = await readLineCatalog(repository);
  const form = {
    ...EMPTY_RECIPE_FORM,
    yieldServings: '1',
    ...sample,
    lines: sample.lines.map(line => toLineForm(catalog, line)),
  };
  const stored = catalog.recipes.find(({ name }) => name === sample.name);
  return unwrapResult(
    await repository.execute(
      saveRecipe(stored?.id, unwrapResult(parseRecipeForm(form))),
    ),
  );
}
