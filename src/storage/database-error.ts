import type { DatabaseName } from '../services/databases';

export type DatabaseErrorReason = 'corrupt' | 'newer-version' | 'load-failed';

/** A database file cannot be used. Nothing has been written to it. */
export class DatabaseError extends Error {
  constructor(
    readonly databaseName: DatabaseName,
    readonly reason: DatabaseErrorReason,
    options?: ErrorOptions,
  ) {
    super(`Cannot use database "${databaseName}": ${reason}.`, options);
  }
}
