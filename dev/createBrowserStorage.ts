import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import { createRepository } from '../services/database/createRepository';
import {
  createDatabase,
  createWatermelonStore,
} from '../services/database/createWatermelonStore';
import { migrations, schema } from '../services/database/schema';
import type { Storage } from '../services/storage';
import { createLokiStore, saveLokiDatabase } from './createLokiStore';
import { seedSampleBakery } from './sample/seedSampleBakery';

/** The sample bakery has a database of its own, which is seeded when it is first opened. */
export function createBrowserStorage(isSample: boolean): Storage {
  const database = createDatabase(
    new LokiJSAdapter({
      dbName: isSample ? 'tarebook-sample' : 'tarebook',
      schema,
      migrations,
      useWebWorker: false,
      useIncrementalIndexedDB: true,
      extraLokiOptions: { autosave: false },
    }),
  );
  const store = createLokiStore(database);

  // Saves to IndexedDB once, at the end, so that a reload cannot leave half a sample.
  async function seedDatabase(): Promise<void> {
    let time = new Date();
    const repository = await createRepository(
      { ...store, ...createWatermelonStore(database) },
      () => time,
    );
    await seedSampleBakery(
      repository,
      newTime => {
        time = newTime;
      },
      time,
    );
    await saveLokiDatabase(database);
  }

  return {
    async open() {
      if (isSample && (await store.count('settings')) === 0) {
        await seedDatabase();
      }
      return createRepository(store, () => new Date());
    },
    recover: snapshot => store.runExclusive(() => store.replaceAll(snapshot)),
  };
}
