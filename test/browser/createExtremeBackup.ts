import { seedSampleBakery } from '../../dev/sample/seedSampleBakery';
import { createBackup } from '../../domain/backup/createBackup';
import { toNameKey } from '../../domain/names';
import { createBakery } from '../support/createBakery';

/** Ends in one long word, which must wrap too. */
function padName(name: string) {
  return `${name} from the old stone mill by the river `
    .padEnd(80, 'w')
    .slice(0, 80);
}

/** Returns a backup of the sample bakery with 80-character names and nine-digit amounts. */
export async function createExtremeBackup() {
  const bakery = await createBakery();
  const now = new Date();
  await seedSampleBakery(bakery.repository, bakery.setTime, now);
  bakery.setTime(now);
  for (const name of ['Butter', 'Bread flour']) {
    await bakery.saveIngredient({
      name,
      stockQty: '987654321',
      minQty: '999999999',
      packPrice: '987654321',
    });
  }

  const snapshot = await bakery.readSnapshot();
  snapshot.ingredients.forEach(row =>
    Object.assign(row, {
      name: padName(row.name),
      supplier: padName('Supplier'),
    }),
  );
  snapshot.recipes.forEach(row =>
    Object.assign(row, {
      name: padName(row.name),
      yieldLabel: padName(row.yieldLabel),
    }),
  );
  snapshot.costEstimates.forEach(row =>
    Object.assign(row, { name: padName(row.name), price: 987654321 }),
  );
  snapshot.checklistTasks.forEach(row =>
    Object.assign(row, { title: padName(row.title) }),
  );
  snapshot.planItems.forEach(row =>
    Object.assign(row, { quantity: 987654321 }),
  );
  snapshot.productionLogs.forEach(row => {
    const bakerName = padName(row.bakerName);
    Object.assign(row, {
      productName: padName(row.productName),
      quantity: 123456789,
      bakerName,
      bakerKey: toNameKey(bakerName),
    });
  });
  await bakery.repository.replaceAll(snapshot);
  return Buffer.from(
    (await bakery.runAction(createBackup(async () => {}))).bytes,
  );
}
