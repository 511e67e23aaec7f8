import * as v from 'valibot';

import type { Workout } from '../domain/schemas';
import { applyWorkoutEdit, type WorkoutEdit } from '../domain/workout-edits';
import type { SqlDatabase } from '../services/databases';
import { findStoredIds, getWorkout } from './history-reads';
import { deleteWorkoutRows, insertWorkoutRows } from './history-rows';
import { StoredWorkoutSchema } from './stored-workout-schema';

// The caller runs each of these functions in one transaction.

/** About 500 kB of JSON at 20 sets a workout. The UI can render between two batches. */
const WORKOUTS_PER_BATCH = 100;

async function insertBatch(database: SqlDatabase, workouts: Workout[]): Promise<number> {
  const workoutIds = workouts.map((workout) => workout.id);
  const storedIds = await findStoredIds(database, workoutIds);
  const newWorkouts = workouts
    .filter(({ id }, index) => !storedIds.has(id) && workoutIds.indexOf(id) === index)
    .map((workout) => v.parse(StoredWorkoutSchema, workout));
  await insertWorkoutRows(database, newWorkouts);
  return newWorkouts.length;
}

export async function insertWorkouts(
  database: SqlDatabase,
  workouts: Workout[],
  onProgress?: (processedCount: number) => void,
): Promise<number> {
  let insertedCount = 0;
  for (let startIndex = 0; startIndex < workouts.length; startIndex += WORKOUTS_PER_BATCH) {
    const batch = workouts.slice(startIndex, startIndex + WORKOUTS_PER_BATCH);
    insertedCount += await insertBatch(database, batch);
    onProgress?.(startIndex + batch.length);
  }
  return insertedCount;
}

export async function editWorkout(
  database: SqlDatabase,
  workoutId: string,
  edit: WorkoutEdit,
): Promise<void> {
  const workout = await getWorkout(database, workoutId);
  if (!workout) return;
  const editedWorkout = v.parse(StoredWorkoutSchema, applyWorkoutEdit(workout, edit));
  await deleteWorkoutRows(database, workoutId);
  await insertWorkoutRows(database, [editedWorkout]);
}

export async function deleteWorkout(database: SqlDatabase, workoutId: string): Promise<void> {
  if (await getWorkout(database, workoutId)) await deleteWorkoutRows(database, workoutId);
}
