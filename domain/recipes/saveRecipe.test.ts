import { createBakery, TODAY } from '../../test/support/createBakery';
import { saveEstimate } from '../costing/actions';
import { savePlanItem } from '../plan/actions';
import { deleteRecipe, validateRecipeDeletion } from './deleteRecipe';
import { readRecipeDetail } from './queries';
import {
  EMPTY_LINE_FORM,
  EMPTY_RECIPE_FORM,
  parseRecipeForm,
  toRecipeForm,
} from './recipeForm';
import { saveRecipe } from './saveRecipe';

let bakery, levain, loaf;
beforeEach(async () => {
  bakery = await createBakery();
  await bakery.saveIngredient({ name: 'Flour', unit: 'g' });
  levain = await bakery.saveRecipe({ name: 'Levain', lines: [['Flour', 100]] });
  loaf = await bakery.saveRecipe({
    name: 'Loaf',
    lines: [
      'Dough',
      ['Flour', 2, 'kg'],
      ['Levain', 1.125],
      'Topping',
      ['Salt', 0.6667],
      ['Seeds', 1 / 3],
    ],
  });
});

test('stores identical lines when reopened and saved untouched', async () => {
  const { graph, formula } = await readRecipeDetail(bakery.repository, loaf.id);
  await bakery.runAction(
    saveRecipe(
      loaf.id,
      parseRecipeForm(toRecipeForm(graph, loaf.id), loaf).value,
    ),
  );
  expect(
    (await readRecipeDetail(bakery.repository, loaf.id)).formula.lines,
  ).toEqual(formula.lines);
});

test('reports an error for each invalid field', () => {
  const form = {
    ...EMPTY_RECIPE_FORM,
    yieldServings: '0',
    lines: [
      EMPTY_LINE_FORM,
      { ...EMPTY_LINE_FORM, type: 'heading', heading: 'Glaze' },
    ],
  };
  expect(Object.keys(parseRecipeForm(form).fieldErrors)).toEqual([
    'name',
    'yieldServings',
    'lines.0.source',
    'lines.0.qty',
    'lines.1.heading',
  ]);
});

test('creates a new ingredient once for two lines', async () => {
  const lines = ['Milk', 'milk'].map(name => ({
    ...EMPTY_LINE_FORM,
    source: { kind: 'newIngredient', name },
    qty: '1',
    unit: 'ml',
  }));
  await bakery.runAction(
    saveRecipe(
      undefined,
      parseRecipeForm({
        ...EMPTY_RECIPE_FORM,
        name: 'Bun',
        yieldServings: '1',
        lines,
      }).value,
    ),
  );
  expect(
    await bakery.repository.list('ingredients', { where: { unit: 'l' } }),
  ).toMatchObject([{ name: 'Milk' }]);
});

test('refuses an indirect cycle by name', async () => {
  await bakery.saveRecipe({ name: 'Crumbs', lines: [['Loaf', 100]] });
  await expect(
    bakery.saveRecipe({ name: 'Levain', lines: [['Crumbs', 5]] }),
  ).rejects.toThrow('Crumbs already uses Levain');
});

test('refuses a sub-recipe in a unit of another family', async () => {
  await expect(
    bakery.saveRecipe({ name: 'Bun', lines: [['Levain', 5, 'ml']] }),
  ).rejects.toThrow('Levain is made in g or kg');
});

test('refuses a sub-recipe without a usable yield', async () => {
  await bakery.saveRecipe({
    name: 'Custard',
    lines: [
      ['Flour', 5],
      ['Milk', 1, 'l'],
    ],
  });
  await expect(
    bakery.saveRecipe({ name: 'Tart', lines: [['Custard', 5]] }),
  ).rejects.toThrow("Custard doesn't say how much it makes");
});

test('blocks an edit that would leave its users without a yield', async () => {
  await expect(
    bakery.saveRecipe({
      name: 'Levain',
      lines: [
        ['Flour', 100],
        ['Water', 100, 'ml'],
      ],
    }),
  ).rejects.toThrow(/: Loaf$/);
});

describe('deleting a recipe', () => {
  function saveEstimateFor(...recipes) {
    const products = recipes.map(({ id }) => ({
      recipeId: id,
      scaleBy: 'multiplier',
      servingsPerPiece: 1,
      amount: 1,
    }));
    return bakery.runAction(
      saveEstimate(undefined, 'Job', {
        products,
        overheads: [{ label: '', kind: 'flat', amount: 1, hours: null }],
        marginPct: 30,
      }),
    );
  }

  test('is blocked while another recipe uses it', async () => {
    await expect(bakery.runAction(deleteRecipe(levain.id))).rejects.toThrow(
      'Remove it from these recipes first: Loaf',
    );
  });

  test('counts each estimate that holds it once', async () => {
    await saveEstimateFor(loaf, loaf);
    await saveEstimateFor(levain, loaf);
    await saveEstimateFor(levain);
    expect(
      (await validateRecipeDeletion(bakery.repository, loaf.id)).value,
    ).toHaveLength(2);
  });

  test('removes its lines, estimates and plan items', async () => {
    await saveEstimateFor(levain, loaf);
    await bakery.runAction(savePlanItem(TODAY, loaf.id, 1));
    await bakery.runAction(deleteRecipe(loaf.id));
    expect(await bakery.readSnapshot()).toMatchObject({
      recipeLines: [{ recipeId: levain.id }],
      costEstimates: [],
      estimateItems: [],
      overheadLines: [],
      planItems: [],
    });
  });
});
