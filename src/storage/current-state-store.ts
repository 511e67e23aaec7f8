import type { ExercisePreferences, Settings, Workout } from '../domain/schemas';

export interface CurrentState {
  activeWorkout: Workout | null;
  preferences: ExercisePreferences;
  settings: Settings;
}

export interface CurrentStateStore {
  /** The valid rows that were on disk when the store was opened. */
  initialState: CurrentState;
  /** Validates `state` and writes it atomically. Rejects when nothing was written. */
  write(state: CurrentState): Promise<void>;
  close(): Promise<void>;
}
