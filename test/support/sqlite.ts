import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrations, schema } from '../../services/database/schema';
import { connect } from '../../services/database/sqlite/connect';
import { createSqliteStore } from '../../services/database/sqlite/createSqliteStore';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tarebook-test-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

/** Returns a database path, without its `.db` extension, in a directory of its own. */
export function createDatabasePath() {
  return path.join(
    mkdtempSync(path.join(temporaryDirectory, 'case-')),
    'tarebook',
  );
}

export async function openSqliteStore(dbName = createDatabasePath()) {
  return createSqliteStore(await connect({ dbName, schema, migrations }));
}
