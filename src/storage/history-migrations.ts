import type { SqlDatabase } from '../services/databases';
import { runTransaction } from './connection';
import { DatabaseError } from './database-error';

/** The entry at index N upgrades version N to N + 1. A released entry never changes: append a new one. */
const MIGRATIONS = [
  `CREATE TABLE workouts (
    id TEXT NOT NULL PRIMARY KEY,
    status TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    endedAt TEXT,
    note TEXT,
    restStartedAt TEXT,
    restEndsAt TEXT
  ) STRICT;
  CREATE INDEX workouts_by_start ON workouts (startedAt, id);

  CREATE TABLE sets (
    id TEXT NOT NULL,
    workoutId TEXT NOT NULL,
    exerciseId TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    reps INTEGER NOT NULL,
    weight REAL,
    unit TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    lastRepAt TEXT,
    restSeconds INTEGER NOT NULL,
    countMode TEXT NOT NULL,
    edited INTEGER NOT NULL,
    hasSampleGap INTEGER NOT NULL,
    workoutStartedAtMs INTEGER NOT NULL,
    weightKg REAL AS (coalesce(weight, 0) / iif(unit = 'lb', 2.20462, 1.0)),
    -- Epley's formula, with the exact multiplication first so that equal estimates stay equal.
    oneRepMaxKg REAL AS (
      coalesce(weight, 0) * CASE WHEN reps = 1 THEN 30 WHEN reps BETWEEN 2 AND 12 THEN 30 + reps ELSE 0 END
        / 30.0 / iif(unit = 'lb', 2.20462, 1.0)
    )
  ) STRICT;
  CREATE INDEX sets_by_workout ON sets (workoutId, "order");
  CREATE INDEX sets_by_start ON sets (exerciseId, workoutStartedAtMs);
  CREATE INDEX sets_by_weight ON sets (exerciseId, weightKg DESC, reps DESC, workoutStartedAtMs);
  CREATE INDEX sets_by_one_rep_max ON sets (exerciseId, oneRepMaxKg DESC, workoutStartedAtMs);
  CREATE INDEX sets_by_reps ON sets (exerciseId, reps DESC, weightKg DESC, workoutStartedAtMs);`,
];

/** Upgrades the file in one transaction. A file of the current version costs one read and no write. */
export async function migrateHistory(database: SqlDatabase): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>(
    // Unlike the PRAGMA statement, this form also parses the schema, and so fails when that is corrupt.
    'SELECT user_version FROM pragma_user_version',
    [],
  );
  if (!row || row.user_version < 0) throw new DatabaseError('history', 'corrupt');
  if (row.user_version > MIGRATIONS.length) throw new DatabaseError('history', 'newer-version');
  if (row.user_version === MIGRATIONS.length) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(row.user_version)) await database.execAsync(migration);
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
