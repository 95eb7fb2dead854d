import { createBakery } from '../../test/support/createBakery';
import { listOutlineRows } from './outline';
import { readRecipeDetail } from './queries';

let listRows;
beforeEach(async () => {
  const bakery = await createBakery();
  await bakery.saveRecipe({
    name: 'Syrup',
    lines: [
      ['Sugar', 300],
      ['Water', 200],
    ],
  });
  await bakery.saveRecipe({
    name: 'Filling',
    lines: [
      ['Syrup', 250],
      ['Nuts', 750],
    ],
  });
  const { id } = await bakery.saveRecipe({
    name: 'Tart',
    lines: [
      ['Filling', 200],
      ['Filling', 400],
    ],
  });
  const { graph } = await readRecipeDetail(bakery.repository, id);
  listRows = expandedIds => listOutlineRows(graph, id, expandedIds);
});

/** Expands the row at each index in turn. */
function expandRows(...indexes) {
  const expandedIds = [];
  indexes.forEach(index => expandedIds.push(listRows(expandedIds)[index].id));
  return listRows(expandedIds);
}

function formatRow(row) {
  const text =
    row.kind === 'line'
      ? `${row.name} ${row.line.qty * row.baseFactor}`
      : `${row.recipe.name} × ${row.baseFactor}`;
  return '> '.repeat(row.depth) + text;
}

test('scales each expanded level by the levels above it', () => {
  expect(expandRows(0, 1).map(formatRow)).toEqual([
    'Filling 200',
    '> Syrup 50',
    '> > Sugar 30',
    '> > Water 20',
    '> > Syrup × 0.1',
    '> Nuts 150',
    '> Filling × 0.2',
    'Filling 400',
  ]);
});

test('expands a shared sub-recipe only where it was pressed', () => {
  const syrupRows = expandRows(1, 0, 1).filter(row => row.name === 'Syrup');
  expect(syrupRows.map(row => row.isExpanded)).toEqual([true, false]);
});
