import fc from 'fast-check';
import { parseRecipeForm } from '../../recipes/recipeForm';
import { MAX_RECIPE_LENGTH, MAX_RECIPE_LINE_COUNT } from '../limits';
import { toRecipeDraft } from './toRecipeDraft';

const INVENTORY = [
  { id: 'flour', name: 'Bread flour', unit: 'kg' },
  { id: 'rye', name: 'Rye flour', unit: 'kg' },
  { id: 'butter', name: 'Butter, unsalted', unit: 'kg' },
  { id: 'eggs', name: 'Eggs', unit: 'unit' },
  { id: 'cream', name: 'Crème fraîche', unit: 'l' },
];

function readDraft(text, unmatchedKind) {
  return toRecipeDraft(text, INVENTORY, unmatchedKind).value;
}

function summarizeLines(text) {
  return readDraft(text).lines.map(row =>
    row.type === 'heading'
      ? `# ${row.heading}`
      : `${row.qty || '?'} ${row.unit} ${row.source.name}`,
  );
}

describe('a whole recipe', () => {
  const text = `Cinnamon buns
Makes 12 buns
Prep time: 30 min

Ingredients
For the dough:
• 500g bread flour
• 100 g unsalted butter, softened
• 2 large eggs
• salt

FILLING
• 2 tbsp cinnamon

Method
1. Mix 400 g of the flour with the eggs.
2. Bake for 20 minutes`;

  test('takes the title and the yield', () => {
    expect(readDraft(text)).toMatchObject({
      name: 'Cinnamon buns',
      yieldServings: '12',
      yieldLabel: 'buns',
    });
  });

  test('keeps headings and lines in order', () => {
    expect(summarizeLines(text)).toEqual([
      '# Dough',
      '500 g Bread flour',
      '100 g Butter, unsalted',
      '2 unit Eggs',
      '? g Salt',
      '# FILLING',
      '? g Cinnamon',
    ]);
  });

  test('moves remarks and the method to the notes', () => {
    expect(readDraft(text).notes.split('\n')).toEqual([
      'Prep time: 30 min',
      'Unsalted butter: softened',
      '1. Mix 400 g of the flour with the eggs.',
      '2. Bake for 20 minutes',
    ]);
  });
});

test.each([
  ['makes 12', '12', ''],
  ['Serves four', '4', ''],
  ['Yield: about 2 loaves', '2', 'loaves'],
  ['Makes 2 dozen biscuits', '24', 'biscuits'],
  ['8 servings', '8', ''],
  ['Scones (makes 9)', '9', ''],
  ['Pour 8 personnes', '8', 'personnes'],
  ['Zutaten für 2 Zöpfe:', '2', 'Zöpfe'],
  ['Serves 4-6', '', ''],
  ['Makes 23cm tart', '', ''],
])('reads the yield of %j', (line, yieldServings, yieldLabel) => {
  expect(readDraft(`${line}\n500 g flour`)).toMatchObject({
    yieldServings,
    yieldLabel,
  });
});

test('reads a title that starts with a number', () => {
  expect(readDraft('7 grain loaf\nMakes 2\n500 g flour').name).toBe(
    '7 grain loaf',
  );
});

test('does not take a seasoning on the first line for the title', () => {
  expect(summarizeLines('salt to taste\n3 eggs')).toEqual([
    '? g Salt',
    '3 unit Eggs',
  ]);
});

test('flags a line that may be an ingredient or an instruction', () => {
  expect(summarizeLines('3 eggs\nRoll mix 500 g')).toContain('? g Roll mix');
});

test('never takes a bulleted ingredient for a heading', () => {
  expect(summarizeLines('Tart\n\n- pastry\n- 3 eggs')).toEqual([
    '? g Pastry',
    '3 unit Eggs',
  ]);
});

test('reads a second list of ingredients after a method', () => {
  const text =
    '3 eggs\nMethod\nWhisk well\nFor the glaze\n50 g honey\n1 tsp rum';
  expect(summarizeLines(text)).toEqual([
    '3 unit Eggs',
    '# Glaze',
    '50 g Honey',
    '? g Rum',
  ]);
});

test.each([
  [
    'French',
    'Ingrédients :\nPour la pâte :\n500 g de farine\nPréparation :\nCuire 30 min',
    ['# Pâte', '500 g Farine'],
  ],
  [
    'German',
    'Zutaten\nFür den Teig\n500 g Mehl\nZubereitung\n30 Minuten backen',
    ['# Teig', '500 g Mehl'],
  ],
])('reads the headings of a %s recipe', (_, text, expected) => {
  expect(summarizeLines(text)).toEqual(expected);
});

test("takes the unit of a table's numbers from its header", () => {
  const text = 'Ingredient\t%\tWeight (g)\nWater\t68\t680\nRaisins\t4\t40';
  expect(summarizeLines(text)).toEqual(['680 g Water', '40 g Raisins']);
});

test("leaves baker's percentages out of the names", () => {
  const text =
    '100% spelt 1 kg\nWater 75% 750g\n20 g salt 2%\nChocolate 70% 100 g 10%';
  expect(summarizeLines(text)).toEqual([
    '1 kg Spelt',
    '750 g Water',
    '20 g Salt',
    '100 g Chocolate 70%',
  ]);
});

test('keeps a percentage in a name outside a formula', () => {
  expect(summarizeLines('200 g 70% chocolate\n3 eggs')[0]).toBe(
    '200 g 70% chocolate',
  );
});

test.each(['30 minutes', '12 hours in the fridge', '250 °C'])(
  'moves %j to the notes',
  line => {
    expect(readDraft(`3 eggs\n${line}`).notes).toBe(line);
  },
);

test('resolves an ambiguous number from the other lines', () => {
  expect(summarizeLines('1,250 kg rye flour\n0,5 l water')[0]).toBe(
    '1.25 kg Rye flour',
  );
});

test.each([
  ['1 kg BREAD FLOUR', 'flour'],
  ['100 g butter, unsalted, melted', 'butter'],
  ['1 free-range egg', 'eggs'],
  ['200 ml creme fraiche', 'cream'],
  ['Rye flour 20% 200 g', 'rye'],
])('links %j to the inventory', (text, id) => {
  expect(readDraft(text).lines[0].source).toMatchObject({
    kind: 'ingredient',
    id,
  });
});

test('does not guess which flour is meant', () => {
  expect(readDraft('1 kg flour').lines[0].source).toEqual({
    kind: 'freeText',
    name: 'Flour',
  });
});

test('can turn unknown names into new ingredients', () => {
  expect(readDraft('10 g salt', 'newIngredient').lines[0].source.kind).toBe(
    'newIngredient',
  );
});

test('flags an amount of another unit family than the stock', () => {
  expect(readDraft('100 g eggs').lines[0]).toMatchObject({
    qty: '',
    unit: 'unit',
    reviewNote:
      '“100 g eggs”. Eggs is stocked in units. Enter the amount that way.',
  });
});

test('a flagged line blocks saving', () => {
  const result = parseRecipeForm(
    readDraft('Buns\nMakes 6\n3 eggs\n1 cup milk'),
  );
  expect(Object.keys(result.fieldErrors)).toEqual(['lines.1.qty']);
});

test('refuses text without ingredients', () => {
  expect(toRecipeDraft('Makes 12', []).message).toMatch(/No ingredients found/);
});

test.each([
  ['characters', 'a'.repeat(MAX_RECIPE_LENGTH + 1)],
  ['lines', '1 egg\n'.repeat(MAX_RECIPE_LINE_COUNT + 1)],
])('refuses too many %s', (_, text) => {
  expect(toRecipeDraft(text, []).message).toMatch(/too long/);
});

test('random text gives a refusal, or lines that each have an amount or a flag', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(...'0129½/.,-x():%\t\n '),
    fc.constantFrom(
      '500',
      ' g ',
      'kg',
      ' oz',
      ' tins ',
      'eggs',
      'makes ',
      'For ',
    ),
  );
  fc.assert(
    fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
      const result = toRecipeDraft(fragments.join(''), INVENTORY);
      const silentLines = (result.value?.lines ?? []).filter(
        row => row.type === 'line' && !(row.storedQty > 0) && !row.reviewNote,
      );
      expect(silentLines).toEqual([]);
    }),
    { numRuns: 2000 },
  );
});
