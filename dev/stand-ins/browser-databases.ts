import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
} from 'expo-sqlite';
import { create } from 'zustand';

import type { Workout } from '../../src/domain/schemas';
import type { DatabaseName, Databases, SqlDatabase, SqlValue } from '../../src/services/databases';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { limitDiskSpace } from '../disk-full';
import { usePreviewSettings } from '../preview/preview-settings';

/** A read or write has ended when no statement has followed for this long. */
const IDLE_DELAY_MS = 50;

/** Statements that are running, or ended within `IDLE_DELAY_MS`. */
export const useRecentStatementCount = create(() => 0);

/** The active workout as the app last stored it. The controls learn the running set from this. */
export const useStoredWorkout = create<{ workout: Workout | null }>(() => ({ workout: null }));

/** Reads a copy in memory, so that no statement joins one of the app's transactions. */
async function readActiveWorkout(database: SQLiteDatabase): Promise<Workout | null> {
  const copy = await deserializeDatabaseAsync(await database.serializeAsync());
  const store = await openCurrentStateStore({ open: async () => copy });
  await store.close();
  return store.initialState.activeWorkout;
}

function observeActiveWorkout(database: SQLiteDatabase): SqlDatabase {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  async function updateStoredWorkout() {
    // An empty, damaged or closed database has no active workout.
    useStoredWorkout.setState({ workout: await readActiveWorkout(database).catch(() => null) });
  }

  return {
    execAsync: (sql) => database.execAsync(sql),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      clearTimeout(timeoutId);
      const rows = await database.getAllAsync<Row>(sql, parameters);
      timeoutId = setTimeout(updateStoredWorkout, IDLE_DELAY_MS);
      return rows;
    },
    closeAsync: () => database.closeAsync(),
  };
}

/** Waits while storage is paused, and rejects while I/O errors are turned on. */
async function runStatement<Result>(execute: () => Promise<Result>): Promise<Result> {
  while (usePreviewSettings.getState().isStoragePaused) {
    await new Promise((resolve) => setTimeout(resolve, 100));
  }
  if (usePreviewSettings.getState().hasIoErrors) throw new Error('Simulated disk I/O error');

  useRecentStatementCount.setState((count) => count + 1);
  try {
    return await execute();
  } finally {
    setTimeout(() => useRecentStatementCount.setState((count) => count - 1), IDLE_DELAY_MS);
  }
}

function addStorageFaults(database: SqlDatabase): SqlDatabase {
  return {
    execAsync: (sql) => runStatement(() => database.execAsync(sql)),
    getAllAsync: (sql, parameters) => runStatement(() => database.getAllAsync(sql, parameters)),
    closeAsync: () => database.closeAsync(),
  };
}

function getFileName(name: DatabaseName): string {
  return `${name}.db`;
}

/** expo-sqlite's WebAssembly build, with the preview's faults. Only one tab at a time can open its files. */
export const browserDatabases: Databases = {
  async open(name) {
    // Fast Refresh relaunches the app before the previous launch has closed its connections.
    const connection = await openDatabaseAsync(getFileName(name), { useNewConnection: true });
    const database = name === 'current-state' ? observeActiveWorkout(connection) : connection;
    return addStorageFaults(limitDiskSpace(database, () => usePreviewSettings.getState().isDiskFull));
  },
  // This build cannot rename a file.
  archive: (name) => deleteDatabaseAsync(getFileName(name)),
};
