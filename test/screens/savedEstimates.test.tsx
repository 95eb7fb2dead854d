import { screen } from '@testing-library/react-native';
import { saveEstimate } from '../../domain/costing/actions';
import { createSqliteBakery, renderApp } from '../support/renderApp';
import { pressButtons } from '../support/userActions';

test('Show older reveals the estimates after the first ten', async () => {
  const bakery = await createSqliteBakery();
  const { id: recipeId } = await bakery.saveRecipe({
    name: 'Loaf',
    lines: [['Flour', 500]],
  });
  const input = {
    products: [
      { recipeId, scaleBy: 'multiplier', amount: 1, servingsPerPiece: 1 },
    ],
    overheads: [],
    marginPct: 30,
  };
  for (let index = 0; index < 11; index++) {
    await bakery.runAction(saveEstimate(undefined, `Job ${index}`, input));
  }
  await renderApp(bakery);
  await pressButtons('Cost Estimator');
  expect(screen.getAllByText(/^Job/)).toHaveLength(10);

  await pressButtons('Show older');
  expect(screen.getAllByText(/^Job/)).toHaveLength(11);
  expect(screen.queryByText('Show older')).toBeNull();
});
