import { mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import { limitDiskSpace } from '../../dev/disk-full';
import type { DatabaseName, SqlDatabase, SqlValue } from '../../src/services/databases';

const DATABASE_NAMES: DatabaseName[] = ['current-state', 'history'];

const SET_NEWER_VERSION = {
  'current-state': "UPDATE tinybase SET store = json_set(store, '$[0].Settings.settings.schemaVersion', 999)",
  history: 'PRAGMA user_version = 999',
};

/** The row that tinybase's first save creates. */
const CREATE_EMPTY_STATE = `
  CREATE TABLE IF NOT EXISTS tinybase (_id PRIMARY KEY, store);
  INSERT OR IGNORE INTO tinybase VALUES ('_', '[{},{}]');`;

const rootDirectory = mkdtempSync(join(tmpdir(), 'watch-workout-test-'));
const allConnections: Database[] = [];

function closeConnections(connections: Database[]) {
  for (const connection of connections) if (connection.isOpen) connection.close();
}

afterAll(() => {
  closeConnections(allConnections);
  rmSync(rootDirectory, { recursive: true });
});

/** Real SQLite on temporary files, which are removed after the test file has run. */
export function createFakeDatabases() {
  const directory = mkdtempSync(join(rootDirectory, 'databases-'));
  const connections: Database[] = [];
  const archivedPaths: string[] = [];
  const statements: { name: DatabaseName; sql: string; parameters: SqlValue[] }[] = [];
  const unreadableNames = new Set<DatabaseName>();
  let fullNames: DatabaseName[] = [];
  let statementCountAtDeath = Infinity;

  const getPath = (name: DatabaseName) => join(directory, `${name}.db`);

  function openConnection(name: DatabaseName) {
    const connection = new Database(getPath(name));
    connections.push(connection);
    allConnections.push(connection);
    return connection;
  }

  function accessFile<Result>(name: DatabaseName, access: (connection: Database) => Result) {
    const connection = openConnection(name);
    try {
      return access(connection);
    } finally {
      connection.close();
    }
  }

  function killConnections() {
    statementCountAtDeath = Infinity;
    closeConnections(connections);
  }

  return {
    async open(name: DatabaseName): Promise<SqlDatabase> {
      const connection = openConnection(name);

      function beginStatement(sql: string, parameters: SqlValue[]) {
        if (statements.length >= statementCountAtDeath) killConnections();
        if (!connection.isOpen) throw new Error(`The connection to "${name}" is closed.`);
        if (unreadableNames.has(name)) throw new Error('disk I/O error');
        // Tests simulate no power loss, so they need not wait for fsync.
        if (sql.startsWith('BEGIN') && !connection.inTransaction) connection.exec('PRAGMA synchronous = OFF');
        statements.push({ name, sql, parameters });
      }

      const database: SqlDatabase = {
        async execAsync(sql) {
          beginStatement(sql, []);
          connection.exec(sql);
        },
        async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
          beginStatement(sql, parameters);
          return connection.all(sql, parameters) as Row[];
        },
        closeAsync: async () => closeConnections([connection]),
      };
      return limitDiskSpace(database, () => fullNames.includes(name));
    },

    async archive(name: DatabaseName) {
      const archivedPath = join(directory, `${name}-archived-${archivedPaths.length}.db`);
      renameSync(getPath(name), archivedPath);
      archivedPaths.push(archivedPath);
    },

    /** Every write to `name`, or to both databases, fails with a real SQLITE_FULL. */
    simulateDiskFull(name?: DatabaseName) {
      fullNames = name ? [...fullNames, name] : DATABASE_NAMES;
    },
    freeDiskSpace() {
      fullNames = [];
    },

    /**
     * Closes every connection, at once or after `afterStatementCount` more statements. An open transaction
     * is lost, and later statements on those connections reject. `open` then gives working connections.
     */
    simulateProcessDeath({ afterStatementCount = 0 } = {}) {
      if (afterStatementCount === 0) killConnections();
      else statementCountAtDeath = statements.length + afterStatementCount;
    },

    /** Every statement on `name` fails with an I/O error until `restoreAccess`. The file stays intact. */
    simulateIoError: (name: DatabaseName) => void unreadableNames.add(name),
    restoreAccess: () => unreadableNames.clear(),

    /** Replaces the file with bytes that are not a database. */
    corruptFile: (name: DatabaseName) => writeFileSync(getPath(name), Buffer.alloc(8192, 'corrupt')),

    /** Gives the file the version number of a later release. */
    markAsNewer(name: DatabaseName) {
      accessFile(name, (connection) => {
        if (name === 'current-state') connection.exec(CREATE_EMPTY_STATE);
        connection.exec(SET_NEWER_VERSION[name]);
      });
    },

    /** Runs one statement on a connection of its own, which no simulated fault affects. */
    runSql: (name: DatabaseName, sql: string, parameters: SqlValue[] = []) =>
      accessFile(name, (connection) => connection.all(sql, parameters)),

    readFile: (name: DatabaseName) => readFileSync(getPath(name)),
    writeFile: (name: DatabaseName, bytes: Uint8Array) => writeFileSync(getPath(name), bytes),
    readArchivedFiles: () => archivedPaths.map((path) => readFileSync(path)),
    countOpenConnections: () => connections.filter((connection) => connection.isOpen).length,
    /** Every statement that ran on a connection from `open`. */
    listStatements: () => [...statements],
  };
}
