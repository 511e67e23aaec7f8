import type { Databases, SqlDatabase } from '../services/databases';
import { createDatabaseQueue, loadDatabase, runTransaction, type DatabaseQueue } from './connection';
import type { DatabaseError } from './database-error';
import { migrateHistory } from './history-migrations';
import { getLastPerformances, listProgressPoints } from './history-progress';
import { countRows, findStoredIds, getWorkout, listDayTotals, listWorkouts } from './history-reads';
import { findRecordWorkoutIds, getRecords, getRecordsBefore, listTrainedExercises } from './history-records';
import type { HistoryStore } from './history-store';
import { deleteWorkout, editWorkout, insertWorkouts } from './history-writes';

function createHistoryStore(database: SqlDatabase, queue: DatabaseQueue): HistoryStore {
  const listeners = new Set<() => void>();

  async function commitChange<Result>(change: () => Promise<Result>): Promise<Result> {
    const result = await queue.write(() => runTransaction(database, change));
    for (const listener of listeners) listener();
    return result;
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    insertWorkouts: (workouts, onProgress) =>
      commitChange(() => insertWorkouts(database, workouts, onProgress)),
    editWorkout: (workoutId, edit) => commitChange(() => editWorkout(database, workoutId, edit)),
    deleteWorkout: (workoutId) => commitChange(() => deleteWorkout(database, workoutId)),

    getWorkout: (workoutId) => queue.read(() => getWorkout(database, workoutId)),
    findStoredIds: (workoutIds) => queue.read(() => findStoredIds(database, workoutIds)),
    listWorkouts: (request) => queue.read(() => listWorkouts(database, request)),
    countRows: () => queue.read(() => countRows(database)),
    listDayTotals: (firstLocalDate, lastLocalDate) =>
      queue.read(() => listDayTotals(database, firstLocalDate, lastLocalDate)),
    getLastPerformances: () => queue.read(() => getLastPerformances(database)),

    getRecordsBefore: (exerciseIds, startedAt) =>
      queue.read(() => getRecordsBefore(database, exerciseIds, startedAt)),
    findRecordWorkoutIds: (workouts) => queue.read(() => findRecordWorkoutIds(database, workouts)),
    listTrainedExercises: () => queue.read(() => listTrainedExercises(database)),
    getRecords: (exerciseId) => queue.read(() => getRecords(database, exerciseId)),
    listProgressPoints: (exerciseId) => queue.read(() => listProgressPoints(database, exerciseId)),

    close: queue.close,
  };
}

/**
 * Rejects with a DatabaseError when the file cannot be used. Opening reads only the version and the
 * schema, so `onDamage` reports, once, the corruption that a later query meets.
 */
export function openHistoryStore(
  databases: Pick<Databases, 'open'>,
  onDamage: (error: DatabaseError) => void,
): Promise<HistoryStore> {
  return loadDatabase(databases, 'history', async (database) => {
    await migrateHistory(database);
    return createHistoryStore(database, createDatabaseQueue(database, 'history', onDamage));
  });
}
