import type { StoreApi } from 'zustand/vanilla';

import type { ExerciseId } from '../domain/exercises';
import type { ExercisePreference, ExercisePreferences, Settings, WorkoutSet } from '../domain/schemas';
import type { WorkoutEdit } from '../domain/workout-edits';
import type { CurrentState } from '../storage/current-state-store';

export const STORAGE_FULL_MESSAGE = 'Storage full — workout kept, try again';

export interface WorkoutState extends CurrentState {
  /** The running set was switched to tap mode for a missing sensor, and the lifter has not acknowledged it. */
  isSensorUnavailable: boolean;
  isAlertDenied: boolean;
  /** The last write of the current state failed, so memory is ahead of the disk. */
  hasUnwrittenChanges: boolean;
  /** The last deleted set, while its deletion can be undone. */
  deletedSet: WorkoutSet | null;
}

export type SaveResult = 'saved' | 'no-sets' | 'write-failed';

/**
 * Every action of the lifter. An action on the active workout changes `store` synchronously, and its
 * promise resolves once the write has ended. A failed write shows `STORAGE_FULL_MESSAGE` and never rejects;
 * boolean results tell whether the write succeeded. An action that does not apply to the current state,
 * such as the second press of a double press, does nothing and resolves to false. A value outside its range
 * changes nothing and rejects with a `ValiError`.
 */
export interface WorkoutController {
  store: Pick<StoreApi<WorkoutState>, 'getState' | 'getInitialState' | 'subscribe'>;

  startWorkout(): Promise<boolean>;
  /** Starts a set with the exercise's preference, and a workout if none is active. Cancels the rest. */
  startSet(exerciseId: ExerciseId): Promise<boolean>;
  correctReps(delta: 1 | -1): Promise<boolean>;
  /** One touch on the rep area. In tap mode two of them count a rep. */
  tapRepArea(): void;
  /** Switches the running set to tap mode, and clears `isSensorUnavailable`. */
  switchToTapMode(): Promise<boolean>;
  endSet(): Promise<boolean>;
  /** Applies only to a running rest. Shortening it to zero gives the alert at once. */
  adjustRest(deltaSeconds: number): Promise<boolean>;
  skipRest(): Promise<boolean>;
  /** Ends any running set and skips the rest. The workout stays active until Save or Discard. */
  finishWorkout(): Promise<boolean>;
  /** Clears the active workout only after history has committed it. */
  saveWorkout(): Promise<SaveResult>;
  /** Keeps the active workout if the write fails. */
  discardWorkout(): Promise<boolean>;

  /** Edits the active workout or a saved one, whichever has `workoutId`. */
  editWorkout(workoutId: string, edit: WorkoutEdit): Promise<boolean>;
  /** Does not apply to a running set, or to the last set of a saved workout. */
  deleteSet(set: WorkoutSet): Promise<boolean>;
  undoDeleteSet(): Promise<boolean>;
  deleteSavedWorkout(workoutId: string): Promise<boolean>;

  updatePreference(exerciseId: ExerciseId, changes: Partial<ExercisePreference>): Promise<boolean>;
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  /** Applies a backup's settings and exercise preferences. */
  restoreSettings(settings: Settings, preferences: ExercisePreferences): Promise<boolean>;
  retryWrite(): Promise<boolean>;
}
