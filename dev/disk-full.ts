import type { SqlDatabase } from '../src/services/databases';

const DEFAULT_MAX_PAGE_COUNT = 0xfffffffe;
const ALLOCATION_BYTES = 1_000_000;

interface Trigger {
  name: string;
  event: string;
}

async function listTriggers(database: SqlDatabase): Promise<Trigger[]> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM main.sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
    [],
  );
  return tables.flatMap((table) =>
    ['INSERT', 'UPDATE', 'DELETE'].map((operation) => ({
      name: `disk_full_${operation}_${table.name}`,
      event: `${operation} ON main.${table.name}`,
    })),
  );
}

/**
 * `max_page_count = 1` stops a file at its current size, but an update in place or a delete needs no new
 * page. So triggers make each changed row allocate pages in the temp database, which cannot grow either.
 */
function fillDisk(database: SqlDatabase, triggers: Trigger[]): Promise<void> {
  const createStatements = triggers.map(
    ({ name, event }) => `CREATE TEMP TRIGGER IF NOT EXISTS ${name} AFTER ${event}
      BEGIN INSERT INTO disk_full_allocation VALUES (zeroblob(${ALLOCATION_BYTES})); END;`,
  );
  return database.execAsync(`
    CREATE TEMP TABLE IF NOT EXISTS disk_full_allocation (bytes BLOB);
    ${createStatements.join('\n')}
    PRAGMA main.max_page_count = 1;
    PRAGMA temp.max_page_count = 1;`);
}

function freeDisk(database: SqlDatabase, triggers: Trigger[]): Promise<void> {
  return database.execAsync(`
    PRAGMA main.max_page_count = ${DEFAULT_MAX_PAGE_COUNT};
    PRAGMA temp.max_page_count = ${DEFAULT_MAX_PAGE_COUNT};
    ${triggers.map(({ name }) => `DROP TRIGGER IF EXISTS temp.${name};`).join('\n')}`);
}

/**
 * Wraps `database` so that, while `isDiskFull()` is true, each statement that changes a row or creates a
 * table fails with SQLite's own SQLITE_FULL. Reads still work, and the simulation never changes the file.
 */
export function limitDiskSpace(database: SqlDatabase, isDiskFull: () => boolean): SqlDatabase {
  async function runStatement<Result>(sql: string, execute: () => Promise<Result>): Promise<Result> {
    // Triggers created before a BEGIN and dropped after it would return with a ROLLBACK.
    if (!isDiskFull() || /^\s*(BEGIN|SELECT)/.test(sql)) return execute();
    const triggers = await listTriggers(database);
    await fillDisk(database, triggers);
    try {
      return await execute();
    } finally {
      await freeDisk(database, triggers);
    }
  }

  return {
    execAsync: (sql) => runStatement(sql, () => database.execAsync(sql)),
    getAllAsync: (sql, parameters) => runStatement(sql, () => database.getAllAsync(sql, parameters)),
    closeAsync: () => database.closeAsync(),
  };
}
