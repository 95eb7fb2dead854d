import { createSqliteStorage } from '../database/sqlite/createSqliteStorage';
import { StorageError, type Storage } from '../storage';
import { phoneDevice } from './device';

/** Without JSI, WatermelonDB silently falls back to a driver that deletes a corrupt file. */
function assertJsiDriver(): void {
  if (!('nativeWatermelonCreateAdapter' in globalThis)) {
    throw new StorageError(
      'unavailable',
      'The WatermelonDB JSI driver is not installed',
    );
  }
}

export const phoneStorage: Storage = createSqliteStorage({
  baseName: 'tarebook',
  getCurrentTime: phoneDevice.getCurrentTime,
  assertDriver: assertJsiDriver,
});
