import type { ExercisePreferences, Settings, Workout } from '../domain/schemas';
import type { PickedFile } from '../services/file-sharing';
import type { HistoryStore } from '../storage/history-store';
import type { WorkoutController } from '../workout/workout-controller';
import { readBackupFile } from './backup-file';
import { assertUniqueIds } from './backup-validation';
import { describeWorkout, parseWorkout } from './backup-workout';
import { BATCH_SIZE, type ProgressListener, yieldToEventLoop } from './progress';

export interface RestorePlan {
  newWorkouts: Workout[];
  /** Workouts of the backup whose ids are already stored. Their local copies stay as they are. */
  existingWorkoutCount: number;
  settings: Settings;
  preferences: ExercisePreferences;
}

interface PrepareRequest {
  file: PickedFile;
  history: HistoryStore;
  onProgress: ProgressListener;
}

interface ApplyRequest {
  plan: RestorePlan;
  history: HistoryStore;
  controller: WorkoutController;
  onProgress: ProgressListener;
}

interface RestoreResult {
  addedWorkoutCount: number;
  areSettingsRestored: boolean;
}

/** Validates the whole `file` and writes nothing. Rejects with BackupError if it cannot be restored. */
export async function prepareRestore({ file, history, onProgress }: PrepareRequest): Promise<RestorePlan> {
  const { settings, preferences, workoutEntries } = await readBackupFile(file);
  const workouts: Workout[] = [];
  const newWorkouts: Workout[] = [];

  for (let offset = 0; offset < workoutEntries.length; offset += BATCH_SIZE) {
    if (offset > 0) {
      onProgress(offset / workoutEntries.length);
      await yieldToEventLoop();
    }
    const batch = workoutEntries
      .slice(offset, offset + BATCH_SIZE)
      .map((entry, index) => parseWorkout(entry, offset + index));
    const storedIds = await history.findStoredIds(batch.map((workout) => workout.id));
    workouts.push(...batch);
    newWorkouts.push(...batch.filter((workout) => !storedIds.has(workout.id)));
  }
  assertUniqueIds(workouts, (index) => describeWorkout(workouts[index], index));
  onProgress(1);

  return { newWorkouts, existingWorkoutCount: workouts.length - newWorkouts.length, settings, preferences };
}

/** Rejects, with nothing changed, if the history write fails. Settings are applied only after its commit. */
export async function applyRestore({
  plan,
  history,
  controller,
  onProgress,
}: ApplyRequest): Promise<RestoreResult> {
  // The active workout is a local copy too. Once its id is in history, Save and launch would drop its sets.
  const activeWorkoutId = controller.store.getState().activeWorkout?.id;
  const workouts = plan.newWorkouts.filter((workout) => workout.id !== activeWorkoutId);

  const addedWorkoutCount = await history.insertWorkouts(workouts, (processedCount) =>
    onProgress(processedCount / workouts.length),
  );
  const areSettingsRestored = await controller.restoreSettings(plan.settings, plan.preferences);
  onProgress(1);
  return { addedWorkoutCount, areSettingsRestored };
}
