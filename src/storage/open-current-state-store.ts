import type { SQLiteDatabase } from 'expo-sqlite';
import {
  createExpoSqlitePersister,
  type ExpoSqlitePersister,
} from 'tinybase/persisters/persister-expo-sqlite';
import { createStore, type Store } from 'tinybase/store';

import type { Databases, SqlDatabase } from '../services/databases';
import { createDatabaseQueue, loadDatabase } from './connection';
import type { CurrentStateStore } from './current-state-store';
import { checkSchemaVersion, readTables, writeTables } from './current-state-tables';
import { DatabaseError } from './database-error';

function createPersister(store: Store, database: SqlDatabase): ExpoSqlitePersister {
  return createExpoSqlitePersister(
    store,
    // Explicit loads and saves call only `getAllAsync`.
    database as SQLiteDatabase,
    { mode: 'json', storeTableName: 'tinybase', storeColumnName: 'store' },
    undefined,
    // `load` and `save` resolve after a failure unless this handler throws.
    (error) => {
      throw error;
    },
  );
}

async function hasTables(database: SqlDatabase): Promise<boolean> {
  const rows = await database.getAllAsync('SELECT name FROM sqlite_schema', []);
  return rows.length > 0;
}

/** Checks all of the file's few pages, and that its one row is a JSON array, as tinybase writes it. */
async function readStoredJson(database: SqlDatabase): Promise<string> {
  const [row] = await database.getAllAsync<{ store: string }>(
    `SELECT store FROM tinybase, pragma_quick_check
     WHERE quick_check = 'ok' AND json_valid(store) AND store LIKE '[%'`,
    [],
  );
  if (!row) throw new DatabaseError('current-state', 'corrupt');
  return row.store;
}

async function loadStore(store: Store, persister: ExpoSqlitePersister, database: SqlDatabase): Promise<void> {
  const json = await readStoredJson(database);
  // tinybase drops what it cannot hold, such as a row that is no object. The original text then stays
  // on disk as a hidden row.
  let hasDroppedContent = false;
  const listenerId = store.addInvalidCellListener(null, null, null, () => (hasDroppedContent = true));
  await persister.load();
  store.delListener(listenerId);
  if (hasDroppedContent) store.addRow('OriginalContent', { json });
  checkSchemaVersion(store);
}

/** Writes nothing. Rejects with a DatabaseError when the file cannot be used. */
export function openCurrentStateStore(databases: Pick<Databases, 'open'>): Promise<CurrentStateStore> {
  return loadDatabase(databases, 'current-state', async (database) => {
    // The store has no tinybase schema, which would erase invalid rows on the next save.
    const store = createStore();
    const persister = createPersister(store, database);
    const queue = createDatabaseQueue(database, 'current-state');

    try {
      // The persister reports an error when it loads a new database.
      if (await hasTables(database)) await loadStore(store, persister, database);
    } catch (error) {
      await persister.destroy();
      throw error;
    }
    const { state: initialState, hiddenContent } = readTables(store);

    return {
      initialState,
      write: (state) =>
        queue.write(async () => {
          writeTables(store, state, hiddenContent);
          await persister.save();
        }),
      close: () => queue.close().finally(() => persister.destroy()),
    };
  });
}
