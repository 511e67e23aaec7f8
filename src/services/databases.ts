export type DatabaseName = 'current-state' | 'history';
export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Databases {
  open(name: DatabaseName): Promise<SqlDatabase>;
  /** Renames the closed database file, so that it stays on disk and the next `open` creates a new one. */
  archive(name: DatabaseName): Promise<void>;
}
