import { DAY_MS } from '../../src/domain/durations';
import type { Workout, WorkoutSet } from '../../src/domain/schemas';
import { deviceDatabases } from '../../src/platform/databases';
import { uuidGenerator } from '../../src/platform/ids';
import type { DatabaseName } from '../../src/services/databases';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createSampleHistory } from '../sample-history';
import { browserDatabases } from '../stand-ins/browser-databases';
import { simulatedClock } from '../stand-ins/simulated-clock';
import { usePreviewSettings } from './preview-settings';
import { convertToSavedWorkout, createLongestWorkout, createTypicalWorkout } from './sample-workouts';

/** Stores the preferences and the unit that performing `sets` would have left, and any `activeWorkout`. */
async function updateCurrentState(sets: WorkoutSet[], activeWorkout?: Workout): Promise<void> {
  const store = await openCurrentStateStore(deviceDatabases);
  const state = structuredClone(store.initialState);
  if (activeWorkout) state.activeWorkout = activeWorkout;
  for (const { exerciseId, restSeconds, weight, unit, countMode } of sets) {
    state.preferences[exerciseId] = { exerciseId, restSeconds, lastWeight: weight, unit, countMode };
    state.settings.unit = unit;
  }
  await store.write(state).finally(store.close);
}

async function insertWorkouts(workouts: Workout[]): Promise<void> {
  const history = await openHistoryStore(deviceDatabases, console.error);
  await history.insertWorkouts(workouts).finally(history.close);
  await updateCurrentState(workouts.flatMap((workout) => workout.sets));
}

function insertSampleHistory(options: {
  nowMs: number;
  workoutCount: number;
  setsPerWorkout?: number;
}): Promise<void> {
  return insertWorkouts(
    createSampleHistory({ ...options, utcOffsetMinutes: simulatedClock.getUtcOffsetMinutes() }),
  );
}

function writeActiveWorkout(workout: Workout): Promise<void> {
  return updateCurrentState(workout.sets, workout);
}

async function executeSql(name: DatabaseName, sql: string): Promise<void> {
  const database = await deviceDatabases.open(name);
  await database.execAsync(sql).finally(() => database.closeAsync());
}

const DATABASE_TASKS = {
  'load-history': (nowMs) => insertSampleHistory({ nowMs, workoutCount: 40 }),
  // Each exercise is in every third workout, so its chart has 1,000 points.
  'load-long-history': (nowMs) => insertSampleHistory({ nowMs, workoutCount: 3000, setsPerWorkout: 2 }),
  'load-active-workout': (nowMs) => writeActiveWorkout(createTypicalWorkout(uuidGenerator.createId(), nowMs)),
  'load-longest-values': async (nowMs) => {
    await insertWorkouts([
      convertToSavedWorkout(createLongestWorkout(uuidGenerator.createId(), nowMs - DAY_MS)),
    ]);
    await writeActiveWorkout(createLongestWorkout(uuidGenerator.createId(), nowMs));
  },
  'damage-history': () => executeSql('history', 'PRAGMA user_version = -1'),
  'damage-current-state': () =>
    executeSql(
      'current-state',
      "DROP TABLE IF EXISTS tinybase; CREATE TABLE tinybase AS SELECT '[{' AS store",
    ),
  'mark-history-newer': () => executeSql('history', 'PRAGMA user_version = 999'),
  'delete-databases': async () => {
    await browserDatabases.archive('current-state');
    await browserDatabases.archive('history');
  },
} satisfies Record<string, (nowMs: number) => Promise<void>>;

export type DatabaseTaskId = keyof typeof DATABASE_TASKS;

/** The app must not have the files open during a task, so the task runs at the next page load. */
export function restartWithTask(taskId: DatabaseTaskId): void {
  usePreviewSettings.setState({ pendingTaskIds: [taskId] });
  location.assign('/');
}

export async function runPendingTasks(): Promise<void> {
  const { pendingTaskIds } = usePreviewSettings.getState();
  usePreviewSettings.setState({ pendingTaskIds: [] });
  for (const taskId of pendingTaskIds) await DATABASE_TASKS[taskId](simulatedClock.getNowMs());
}
