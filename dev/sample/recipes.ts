import type { LineUnit, RecipeForm } from '../../domain/recipes/recipeForm';

/** A string is a heading. A line names an ingredient or an earlier recipe. */
export type SampleLine = string | [name: string, qty: number, unit?: LineUnit];
export type SampleRecipe = Partial<Omit<RecipeForm, 'lines'>> & {
  name: string;
  lines: SampleLine[];
};

export const SAMPLE_RECIPES: SampleRecipe[] = [
  {
    name: 'Levain',
    yieldServings: '1',
    yieldLabel: 'tub',
    lines: [
      ['Bread flour', 800],
      ['Dark rye flour', 200],
      ['Water', 1000],
    ],
    notes: 'Inoculate from the mother. Ripe after 12 hours at 22 °C.',
  },
  {
    name: 'Poolish',
    yieldServings: '1',
    yieldLabel: 'tub',
    lines: [
      ['Bread flour', 1000],
      ['Water', 1000],
      ['Fresh yeast', 2],
    ],
  },
  {
    name: 'Pâte sucrée',
    yieldServings: '4',
    yieldLabel: 'shells',
    outputQty: '1100',
    isUnfermented: true,
    lines: [
      ['Pastry flour T45', 500],
      ['Butter', 300],
      ['Caster sugar', 190],
      ['Ground almonds', 60],
      ['Eggs', 2, 'unit'],
    ],
  },
  {
    name: 'Country sourdough',
    yieldServings: '12',
    yieldLabel: 'loaves',
    sellingPrice: '5.50',
    notes:
      'Autolyse 40 minutes. Bulk 4 hours at 25 °C with three folds. Retard overnight. Bake at 245 °C for 42 minutes, with steam.',
    lines: [
      ['Bread flour', 4.6, 'kg'],
      ['Wholemeal flour', 900],
      ['Water', 3.98, 'kg'],
      ['Levain', 1200],
      ['Sea salt', 120],
    ],
  },
  {
    name: 'Baguette',
    yieldServings: '24',
    yieldLabel: 'baguettes',
    sellingPrice: '2.60',
    lines: [
      ['Bread flour', 3.35, 'kg'],
      ['Water', 1.7, 'kg'],
      ['Poolish', 3.3, 'kg'],
      ['Sea salt', 100],
      ['Fresh yeast', 1.5, 'percent'],
    ],
  },
  {
    name: 'Seeded rye',
    yieldServings: '8',
    yieldLabel: 'loaves',
    sellingPrice: '5.90',
    lines: [
      ['Dark rye flour', 2.4, 'kg'],
      ['Wholemeal flour', 800],
      ['Water', 2.6, 'kg'],
      ['Levain', 1400],
      ['Sesame seeds', 320],
      ['Sea salt', 80],
    ],
  },
  {
    name: 'Croissant',
    yieldServings: '30',
    yieldLabel: 'pieces',
    sellingPrice: '2.80',
    lines: [
      'Dough',
      ['Pastry flour T45', 1100],
      ['Whole milk', 420],
      ['Poolish', 300],
      ['Caster sugar', 140],
      ['Butter', 90],
      ['Fresh yeast', 45],
      ['Sea salt', 24],
      'Butter block',
      ['Butter', 620],
    ],
  },
  {
    name: 'Cardamom bun',
    yieldServings: '24',
    yieldLabel: 'buns',
    sellingPrice: '3.20',
    lines: [
      'Dough',
      ['Bread flour', 1000],
      ['Whole milk', 520],
      ['Butter', 150],
      ['Caster sugar', 140],
      ['Fresh yeast', 50],
      'Filling',
      ['Butter', 240],
      ['Caster sugar', 200],
      ['Cardamom', 22],
    ],
  },
  {
    name: 'Chocolate tart',
    yieldServings: '16',
    yieldLabel: 'slices',
    sellingPrice: '1.20',
    lines: [
      ['Pâte sucrée', 550],
      ['Dark chocolate', 600],
      ['Double cream', 600, 'ml'],
      ['Eggs', 4, 'unit'],
      ['Butter', 80],
    ],
  },
];
