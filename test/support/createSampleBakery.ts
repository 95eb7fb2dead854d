import { seedSampleBakery } from '../../dev/sample/seedSampleBakery';
import { createDraft } from '../../domain/drafts/drafts';
import { deleteIngredient } from '../../domain/ingredients/actions';
import { createBakery } from './createBakery';
import { openSqliteStore } from './sqlite';

/** The sample bakery on real SQLite, with at least one row in every table. */
export async function createSampleBakery(dbName?: string) {
  const bakery = await createBakery(await openSqliteStore(dbName));
  const now = bakery.getCurrentTime();
  await seedSampleBakery(bakery.repository, bakery.setTime, now);
  bakery.setTime(now);
  await bakery.repository.save('drafts', createDraft('stocktake', {}));
  const { id } = await bakery.saveIngredient({
    name: 'Discontinued',
    stockQty: '1',
  });
  await bakery.runAction(deleteIngredient(id));
  return bakery;
}
