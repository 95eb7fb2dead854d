import { createBakery } from '../../test/support/createBakery';
import { readRecipeGraph } from '../recipes/graph';
import { saveEstimate } from './actions';
import {
  createEstimateForm,
  parseEstimateForm,
  toEstimateForm,
} from './estimateForm';
import { formatQuote } from './formatQuote';
import { readPriceImpact } from './priceImpact';
import { readProductMargins } from './productMargins';
import { readSavedEstimate } from './queries';
import { calculateRecipeCost } from './recipeCost';

let bakery;
beforeEach(async () => {
  bakery = await createBakery();
  await bakery.saveIngredient({ name: 'Flour', unitPrice: '2' });
  await bakery.saveIngredient({ name: 'Water', unitPrice: '0' });
  await bakery.saveIngredient({ name: 'Malt' });
});

async function readCost(lines) {
  const { id } = await bakery.saveRecipe({ name: 'Loaf', lines });
  return calculateRecipeCost(
    await readRecipeGraph(bakery.repository, [id]),
    id,
    1,
  );
}

test('treats a price of 0 as a price', async () => {
  expect(
    await readCost([
      ['Flour', 1000],
      ['Water', 700],
    ]),
  ).toEqual({ cost: 2, isIncomplete: false });
});

test('passes an incomplete cost up from a sub-recipe', async () => {
  await bakery.saveRecipe({
    name: 'Sponge',
    lines: [
      ['Flour', 990],
      ['Malt', 10],
    ],
  });
  expect(await readCost([['Sponge', 500]])).toEqual({
    cost: 0.99,
    isIncomplete: true,
  });
});

test('shares a quote without costs, whose lines sum to its total', async () => {
  const products = [];
  for (const name of ['White', 'Brown', 'Rye']) {
    products.push({
      recipeId: (
        await bakery.saveRecipe({
          name,
          yieldLabel: 'loaves',
          lines: [['Flour', 500]],
        })
      ).id,
      scaleBy: 'quantity',
      servingsPerPiece: 1,
      amount: 2,
    });
  }
  const { id } = await bakery.runAction(
    saveEstimate(undefined, 'Picnic', {
      products,
      overheads: [{ label: 'Van', kind: 'flat', amount: 4, hours: null }],
      marginPct: 0,
    }),
  );
  expect(formatQuote(await readSavedEstimate(bakery.repository, id), '$')).toBe(
    'Quote: Picnic\n10 Mar 2027\n\nWhite, 2 loaves: $3.34\nBrown, 2 loaves: $3.33\nRye, 2 loaves: $3.33\n\nTotal: $10.00',
  );
});

describe('a reopened estimate', () => {
  async function saveScaledEstimate(scale) {
    const recipe = await bakery.saveRecipe({
      name: 'Loaf',
      yieldServings: '2',
      lines: [['Flour', 1000]],
    });
    return bakery.runAction(
      saveEstimate(
        undefined,
        'Job',
        parseEstimateForm(createEstimateForm(0, recipe, scale)).value,
      ),
    );
  }

  test('shows 2.00 as saved and 3.00 today after its price rises by half', async () => {
    const { id } = await saveScaledEstimate({ factor: 1, quantity: 2 });
    await bakery.saveIngredient({ name: 'Flour', unitPrice: '3' });
    expect(await readSavedEstimate(bakery.repository, id)).toMatchObject({
      estimate: { totalCost: 2 },
      currentCosts: { totalCost: 3 },
    });
  });

  test('keeps the piece count carried from the scaler', async () => {
    const { id } = await saveScaledEstimate({ factor: 9, quantity: 100 });
    expect(await readSavedEstimate(bakery.repository, id)).toMatchObject({
      items: [{ quantity: 100 }],
      currentCosts: { totalCost: 18 },
    });
  });

  test('keeps its quantity when the base batch is rewritten', async () => {
    const { id } = await saveScaledEstimate({ factor: 24, quantity: 48 });
    await bakery.saveRecipe({
      name: 'Loaf',
      yieldServings: '4',
      lines: [['Flour', 2000]],
    });
    expect(
      toEstimateForm(await readSavedEstimate(bakery.repository, id)).products,
    ).toMatchObject([{ scaleBy: 'multiplier', amount: '12' }]);
  });
});

test('lists margins worst first, with an incomplete cost never healthy', async () => {
  await bakery.saveRecipe({
    name: 'On target',
    sellingPrice: '1',
    lines: [['Flour', 350]],
  });
  await bakery.saveRecipe({
    name: 'Unknown',
    sellingPrice: '9',
    lines: [['Malt', 10]],
  });
  await bakery.saveRecipe({
    name: 'Thin',
    sellingPrice: '1',
    lines: [['Flour', 400]],
  });
  await bakery.saveRecipe({
    name: 'Loss',
    sellingPrice: '1',
    lines: [['Flour', 600]],
  });
  await bakery.saveRecipe({ name: 'Not sold', lines: [['Flour', 600]] });
  const margins = await readProductMargins(bakery.repository, 30);
  expect(
    margins.map(({ recipe, status }) => `${recipe.name}: ${status}`),
  ).toEqual([
    'Loss: belowTarget',
    'Thin: belowTarget',
    'Unknown: incomplete',
    'On target: healthy',
  ]);
});

test('finds the recipes that a price change touches, through sub-recipes', async () => {
  await bakery.saveRecipe({ name: 'Sponge', lines: [['Flour', 1000]] });
  await bakery.saveRecipe({ name: 'Loaf', lines: [['Sponge', 500]] });
  await bakery.saveRecipe({ name: 'Ice', lines: [['Water', 500]] });
  const flour = await bakery.saveIngredient({ name: 'Flour', unitPrice: '3' });
  const { recipes } = await readPriceImpact(bakery.repository, [flour.id], 30);
  expect(
    recipes.map(({ recipe, before, after }) => [
      recipe.name,
      before.cost,
      after.cost,
    ]),
  ).toEqual([
    ['Sponge', 2, 3],
    ['Loaf', 1, 1.5],
  ]);
});
