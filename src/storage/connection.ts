import type { DatabaseName, Databases, SqlDatabase } from '../services/databases';
import { createTaskQueue, type EnqueueTask, type Task } from '../services/task-queue';
import { DatabaseError } from './database-error';

/** The texts of SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite's errors carry no result code. */
const CORRUPTION_MESSAGE = /disk image is malformed|malformed database schema|file is not a database/;

/** Runs one task at a time, so that no query sees or joins another task's transaction. */
export interface DatabaseQueue {
  read: EnqueueTask;
  /** Rejects without running `task` once any task has met corruption. */
  write: EnqueueTask;
  /** Closes the database after the queued tasks. */
  close(): Promise<void>;
}

function isCorruption(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

/** Opens a database and passes it to `load`. Any failure closes it and rejects with a DatabaseError. */
export async function loadDatabase<Result>(
  databases: Pick<Databases, 'open'>,
  name: DatabaseName,
  load: (database: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  let database: SqlDatabase | undefined;
  try {
    database = await databases.open(name);
    return await load(database);
  } catch (cause) {
    // A failure to close must not replace the cause.
    await database?.closeAsync().catch(() => undefined);
    if (cause instanceof DatabaseError) throw cause;
    throw new DatabaseError(name, isCorruption(cause) ? 'corrupt' : 'load-failed', { cause });
  }
}

export function createDatabaseQueue(
  database: SqlDatabase,
  name: DatabaseName,
  onDamage?: (error: DatabaseError) => void,
): DatabaseQueue {
  const enqueueTask = createTaskQueue();
  let corruptionError: DatabaseError | undefined;
  let closePromise: Promise<void> | undefined;

  function rethrowError(cause: unknown): never {
    if (!isCorruption(cause)) throw cause;
    if (!corruptionError) {
      corruptionError = new DatabaseError(name, 'corrupt', { cause });
      onDamage?.(corruptionError);
    }
    throw corruptionError;
  }

  return {
    read: (task) => enqueueTask(() => task().catch(rethrowError)),
    write: (task) =>
      enqueueTask(() => (corruptionError ? Promise.reject(corruptionError) : task().catch(rethrowError))),
    close: () => (closePromise ??= enqueueTask(() => database.closeAsync())),
  };
}

export async function runTransaction<Result>(database: SqlDatabase, task: Task<Result>): Promise<Result> {
  try {
    await database.execAsync('BEGIN IMMEDIATE');
    const result = await task();
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite may have rolled back already, and then ROLLBACK itself fails.
    await database.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
