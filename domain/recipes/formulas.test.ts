import { createBakery } from '../../test/support/createBakery';
import { formatAmount } from '../amounts';
import { calculateBakersPercent } from './bakersPercent';
import { expandRecipes } from './expandRecipes';
import { readRecipeDetail } from './queries';
import { collectAllergens } from './recipeAllergens';
import { createScaleForm, parseScaleForm, toScaleForm } from './scale';
import { calculateLineTotals } from './totals';

let bakery;
beforeEach(async () => {
  bakery = await createBakery();
  await bakery.saveIngredient({
    name: 'Flour',
    role: 'flour',
    allergens: ['gluten'],
  });
  await bakery.saveIngredient({
    name: 'Rye',
    role: 'flour',
    allergens: ['gluten'],
  });
  await bakery.saveIngredient({ name: 'Water', role: 'liquid', allergens: [] });
  await bakery.saveIngredient({
    name: 'Milk',
    unit: 'l',
    role: 'liquid',
    allergens: ['milk'],
  });
  await bakery.saveIngredient({ name: 'Eggs', unit: 'unit' });
  for (const name of ['Salt', 'Yeast', 'Butter', 'Sugar']) {
    await bakery.saveIngredient({ name, unit: 'g' });
  }
});

async function saveDetail(name, lines, values) {
  const { id } = await bakery.saveRecipe({ name, lines, ...values });
  return { id, ...(await readRecipeDetail(bakery.repository, id)) };
}

function parseScale({ formula }, mode, fields) {
  return parseScaleForm({ ...toScaleForm(formula, mode), ...fields }, formula);
}

function formatScaledLines(detail, mode = 'multiplier', fields) {
  const { factor } = parseScale(detail, mode, fields).value;
  return detail.formula.lines.map(line =>
    formatAmount(line.qty * factor, line.unit),
  );
}

function formatIngredients({ graph, id }, factor) {
  return expandRecipes(graph, [{ recipeId: id, factor }]).ingredients.map(
    ({ ingredient, qty }) =>
      `${ingredient.name} ${formatAmount(qty, ingredient.unit)}`,
  );
}

describe('scaling', () => {
  const DOUGH = [
    ['Flour', 1000],
    ['Water', 68, 'percent'],
    ['Salt', 2, 'percent'],
  ];

  test('does not round the factor for target servings', async () => {
    expect(
      formatScaledLines(
        await saveDetail('Loaf', [['Flour', 900]], { yieldServings: '3' }),
        'servings',
        { amount: '1' },
      ),
    ).toEqual(['300 g']);
  });

  test('reaches a total dough weight', async () => {
    expect(
      formatScaledLines(await saveDetail('Dough', DOUGH), 'totalWeight', {
        amount: '3400',
      }),
    ).toEqual(['2 kg', '1.36 kg', '40 g']);
  });

  test('matches Professional Cooking: 3000 g of a 377.5% formula has 794.7 g of flour', async () => {
    const detail = await saveDetail('Cake', [
      ['Flour', 1000],
      ['Sugar', 277.5, 'percent'],
    ]);
    expect(
      formatScaledLines(detail, 'totalWeight', { amount: '3000' })[0],
    ).toBe('794.7 g');
  });

  test.each([
    ['', 24],
    ['4', 25],
  ])(
    'makes 48 pieces of 850 g with a loss of %j percent',
    async (lossPct, expectedFactor) => {
      expect(
        parseScale(await saveDetail('Dough', DOUGH), 'pieces', {
          pieces: '48',
          amount: '850',
          lossPct,
        }).value,
      ).toMatchObject({ factor: expectedFactor, quantity: 48 });
    },
  );

  test('restores the piece weight and the loss from a scale', async () => {
    const detail = await saveDetail('Dough', DOUGH);
    const fields = { pieces: '48', amount: '850', lossPct: '2' };
    expect(
      createScaleForm(
        detail.formula,
        parseScale(detail, 'pieces', fields).value,
      ),
    ).toMatchObject(fields);
  });

  test('follows the amount of one line', async () => {
    expect(
      formatScaledLines(
        await saveDetail('Shortbread', [
          ['Butter', 250],
          ['Flour', 400],
        ]),
        'line',
        { amount: '175' },
      ),
    ).toEqual(['175 g', '280 g']);
  });

  test.each(['totalWeight', 'pieces'])(
    'refuses mode %s when the weight is partial',
    async mode => {
      expect(
        parseScale(
          await saveDetail('Brioche', [
            ['Flour', 500],
            ['Milk', 200, 'ml'],
          ]),
          mode,
          { amount: '900' },
        ).message,
      ).toMatch('weight is partial');
    },
  );

  test.each(['multiplier', 'servings', 'totalWeight', 'pieces', 'line'])(
    'keeps the factor on a change to mode %s',
    async mode => {
      const { formula } = await saveDetail('Dough', DOUGH, {
        yieldServings: '7',
      });
      expect(
        parseScaleForm(
          toScaleForm(formula, mode, { factor: 1 / 3, quantity: 7 / 3 }),
          formula,
        ).value.factor,
      ).toBeCloseTo(1 / 3, 14);
    },
  );

  test.each([
    ['0', false],
    ['', false],
    ['1000', true],
    ['1000.1', false],
  ])('accepts multiplier %j: %s', async (amount, expected) => {
    expect(
      parseScale(await saveDetail('Dough', DOUGH), 'multiplier', { amount }).ok,
    ).toBe(expected);
  });

  test('totals mass, volume and counts apart', async () => {
    const { formula } = await saveDetail('Brioche', [
      ['Flour', 0.5, 'kg'],
      ['Salt', 10],
      ['Milk', 0.2, 'l'],
      ['Eggs', 3, 'unit'],
    ]);
    expect(calculateLineTotals(formula.lines)).toEqual({
      grams: 510,
      otherAmounts: [
        { qty: 200, unit: 'ml' },
        { qty: 3, unit: 'unit' },
      ],
    });
  });
});

describe('expansion', () => {
  test('multiplies the factors of nested sub-recipes', async () => {
    await saveDetail('Syrup', [['Sugar', 300]], { outputQty: '500' });
    await saveDetail('Filling', [['Syrup', 250]], {
      outputQty: '1',
      outputUnit: 'kg',
    });
    expect(
      formatIngredients(await saveDetail('Tart', [['Filling', 200]]), 3),
    ).toEqual(['Sugar 90 g']);
  });

  test('converts through a stated output: 10 eggs make 180 g of yolk', async () => {
    await saveDetail('Yolk', [['Eggs', 10, 'unit']], { outputQty: '180' });
    expect(
      formatIngredients(await saveDetail('Custard', [['Yolk', 90]]), 1),
    ).toEqual(['Eggs 5 units']);
  });

  test('handles 2^40 paths through shared sub-recipes', async () => {
    let detail = await saveDetail('Level 0', [['Sugar', 100]]);
    for (let level = 1; level <= 40; level++) {
      await saveDetail(`Side ${level}`, [[`Level ${level - 1}`, 100]]);
      detail = await saveDetail(`Level ${level}`, [
        [`Level ${level - 1}`, 50],
        [`Side ${level}`, 50],
      ]);
    }
    expect(formatIngredients(detail, 1)).toEqual(['Sugar 100 g']);
  });
});

describe("baker's percent", () => {
  test('matches The Sourdough Framework: percents of 1400 g of flour', async () => {
    const detail = await saveDetail('Sourdough', [
      ['Flour', 1400],
      ['Water', 60, 'percent'],
      ['Starter', 10, 'percent'],
      ['Salt', 2, 'percent'],
    ]);
    expect(formatScaledLines(detail)).toEqual([
      '1.4 kg',
      '840 g',
      '140 g',
      '28 g',
    ]);
  });

  test("matches King Arthur's French bread, counting the poolish", async () => {
    await saveDetail('Poolish', [
      ['Flour', 3.3, 'kg'],
      ['Water', 3.3, 'kg'],
      ['Yeast', 0.007, 'kg'],
    ]);
    const { graph, id, formula } = await saveDetail('French bread', [
      ['Flour', 6.7, 'kg'],
      ['Water', 3.4, 'kg'],
      ['Salt', 0.2, 'kg'],
      ['Yeast', 0.103, 'kg'],
      ['Poolish', 6.607, 'kg'],
    ]);
    expect(formatAmount(calculateLineTotals(formula.lines).grams, 'g')).toBe(
      '17.01 kg',
    );
    expect(calculateBakersPercent(graph, id)).toMatchObject({
      totalFlourGrams: { value: expect.closeTo(10_000, 9) },
      hydrationPct: { value: expect.closeTo(67, 9) },
      prefermentedPct: { value: expect.closeTo(33, 9) },
    });
  });

  test('includes a flour entered as a percent in the basis', async () => {
    expect(
      formatScaledLines(
        await saveDetail('Blend', [
          ['Flour', 800],
          ['Rye', 20, 'percent'],
          ['Water', 70, 'percent'],
        ]),
      ),
    ).toEqual(['800 g', '200 g', '700 g']);
  });

  test('refuses a percent without a weighed flour', async () => {
    await expect(
      saveDetail('Brine', [
        ['Water', 100],
        ['Salt', 2, 'percent'],
      ]),
    ).rejects.toThrow('at least one flour');
  });

  test.each([
    [['Milk', 300, 'ml'], 'Not measured by weight: Milk.'],
    [['Old dough', 100], 'Free text may hold flour or liquid: Old dough.'],
  ])('withholds hydration with the line %j', async (line, expectedReason) => {
    const { graph, id } = await saveDetail('Bun', [
      ['Flour', 500],
      ['Water', 50],
      line,
    ]);
    expect(calculateBakersPercent(graph, id).hydrationPct).toMatchObject({
      ok: false,
      message: expectedReason,
    });
  });

  test.each([
    [null, false],
    ['other', true],
  ])(
    'shows hydration beside oil in ml with the role %s: %s',
    async (role, expected) => {
      await bakery.saveIngredient({ name: 'Oil', unit: 'ml', role });
      const { graph, id } = await saveDetail('Focaccia', [
        ['Flour', 500],
        ['Water', 350],
        ['Oil', 40, 'ml'],
      ]);
      expect(calculateBakersPercent(graph, id).hydrationPct.ok).toBe(expected);
    },
  );

  test('does not count the flour of a scald as prefermented', async () => {
    await saveDetail(
      'Scald',
      [
        ['Rye', 100],
        ['Water', 200],
      ],
      { isUnfermented: true },
    );
    const { graph, id } = await saveDetail('Loaf', [
      ['Flour', 900],
      ['Scald', 300],
    ]);
    expect(calculateBakersPercent(graph, id).prefermentedPct).toBeNull();
  });

  test('is absent from a recipe without flour', async () => {
    const { graph, id } = await saveDetail('Syrup', [
      ['Sugar', 100],
      ['Water', 100],
    ]);
    expect(calculateBakersPercent(graph, id)).toBeNull();
  });
});

describe('allergens', () => {
  test('roll up through sub-recipes with their sources', async () => {
    await saveDetail('Glaze', [['Milk', 100, 'ml']], { outputQty: '100' });
    const { graph, id } = await saveDetail('Bun', [
      ['Flour', 500],
      ['Water', 200],
      ['Glaze', 20],
    ]);
    expect(collectAllergens(graph, id)).toMatchObject({
      found: [
        { allergen: 'gluten', sources: [{ name: 'Flour' }] },
        { allergen: 'milk', sources: [{ name: 'Milk' }] },
      ],
      uncheckedNames: [],
    });
  });

  test('are incomplete with an unchecked ingredient or free text', async () => {
    const { graph, id } = await saveDetail('Bun', [
      ['Water', 200],
      ['Butter', 50],
      ['Sprinkles', 5],
    ]);
    expect(collectAllergens(graph, id).uncheckedNames).toEqual([
      'Butter',
      'Sprinkles',
    ]);
  });
});
