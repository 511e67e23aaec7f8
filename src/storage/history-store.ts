import type { ExerciseId } from '../domain/exercises';
import type { LocalStart } from '../domain/local-time';
import type { ExerciseRecords, RecordsByExercise } from '../domain/records';
import type { Workout, WorkoutSet } from '../domain/schemas';
import type { WorkoutEdit } from '../domain/workout-edits';
import type { Subscribable } from '../services/subscription';

export interface PageCursor {
  startedAt: string;
  id: string;
}

export interface WorkoutPage {
  workouts: Workout[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export interface PageRequest {
  cursor: PageCursor | null;
  limit: number;
  order: 'newest-first' | 'oldest-first';
}

export interface RowCounts {
  /** Valid workouts. */
  workoutCount: number;
  /** Invalid workouts, invalid sets, and sets whose workout has no row. */
  invalidRowCount: number;
}

/** One exercise's sets in one workout, without zero-rep sets. */
export interface Performance extends LocalStart {
  sets: WorkoutSet[];
}

export interface DayTotals {
  /** YYYY-MM-DD where the workouts started. */
  localDate: string;
  workoutCount: number;
  setCount: number;
}

export interface TrainedExercise {
  exerciseId: ExerciseId;
  records: ExerciseRecords;
}

/** One exercise's figures in one workout. A figure is 0 when no set qualifies for it. */
export interface ProgressPoint extends LocalStart {
  topWeightKg: number;
  oneRepMaxKg: number;
  volumeKg: number;
  topReps: number;
}

/**
 * Saved workouts. Every method leaves invalid rows out of its result and keeps them on disk.
 * Subscribers are notified after each commit.
 */
export interface HistoryStore extends Subscribable<void> {
  /** Adds the workouts whose ids are not stored yet, all in one transaction. Resolves to their number. */
  insertWorkouts(workouts: Workout[], onProgress?: (processedCount: number) => void): Promise<number>;
  /** Applies `edit` with `applyWorkoutEdit` in one transaction. Does nothing for an unknown id. */
  editWorkout(workoutId: string, edit: WorkoutEdit): Promise<void>;
  deleteWorkout(workoutId: string): Promise<void>;

  getWorkout(workoutId: string): Promise<Workout | null>;
  /** Returns those of `workoutIds` that have a row, valid or not. */
  findStoredIds(workoutIds: string[]): Promise<Set<string>>;
  listWorkouts(request: PageRequest): Promise<WorkoutPage>;
  /** Reads every row, so its time grows with the history. */
  countRows(): Promise<RowCounts>;
  /** Days that have workouts, between two YYYY-MM-DD dates inclusive. */
  listDayTotals(firstLocalDate: string, lastLocalDate: string): Promise<DayTotals[]>;
  getLastPerformances(): Promise<Partial<Record<ExerciseId, Performance>>>;

  /** Records of the exercises in `exerciseIds`, from the workouts that started before `startedAt`. */
  getRecordsBefore(exerciseIds: ExerciseId[], startedAt: string): Promise<RecordsByExercise>;
  /** Ids of those `workouts`, a page of consecutive ones, in which a set beat a record. */
  findRecordWorkoutIds(workouts: Workout[]): Promise<string[]>;
  /** In catalogue order. */
  listTrainedExercises(): Promise<TrainedExercise[]>;
  getRecords(exerciseId: ExerciseId): Promise<ExerciseRecords>;
  /** One point for each workout, oldest first. */
  listProgressPoints(exerciseId: ExerciseId): Promise<ProgressPoint[]>;

  close(): Promise<void>;
}
