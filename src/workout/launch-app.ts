import type { Workout } from '../domain/schemas';
import { recoverWorkout } from '../domain/workout-machine';
import type { Services } from '../services/services';
import { DatabaseError } from '../storage/database-error';
import type { HistoryStore } from '../storage/history-store';
import { openCurrentStateStore } from '../storage/open-current-state-store';
import { openHistoryStore } from '../storage/open-history-store';
import { createController } from './create-controller';
import type { WorkoutController } from './workout-controller';

export interface AppRuntime {
  controller: WorkoutController;
  history: HistoryStore;
  /** Ends all subscriptions and closes both databases. A pending rest alert stays scheduled. */
  close(): Promise<void>;
}

type DamageListener = (error: DatabaseError) => void;

/** True when Save committed `workout` to history, but did not clear it from the current state. */
async function isInHistory(workout: Workout, history: HistoryStore): Promise<boolean> {
  try {
    return (await history.findStoredIds([workout.id])).has(workout.id);
  } catch (error) {
    throw error instanceof DatabaseError
      ? error
      : new DatabaseError('history', 'load-failed', { cause: error });
  }
}

async function openStores({ databases }: Services, onDamage: DamageListener) {
  const currentStateStore = await openCurrentStateStore(databases);
  let history: HistoryStore | undefined;
  try {
    history = await openHistoryStore(databases, onDamage);
    const { activeWorkout } = currentStateStore.initialState;
    const unsavedWorkout =
      activeWorkout && (await isInHistory(activeWorkout, history)) ? null : activeWorkout;
    return { currentStateStore, history, unsavedWorkout };
  } catch (error) {
    await Promise.allSettled([currentStateStore.close(), history?.close()]);
    throw error;
  }
}

/**
 * Opens both databases and recovers the active workout. Rejects with a `DatabaseError`, leaving no database
 * open. `onDamage` reports corruption that a later query meets.
 */
export async function launchApp(services: Services, onDamage: DamageListener): Promise<AppRuntime> {
  const { currentStateStore, history, unsavedWorkout } = await openStores(services, onDamage);
  const storedState = currentStateStore.initialState;
  const activeWorkout = unsavedWorkout && recoverWorkout(unsavedWorkout, services.clock.getNowMs());
  const { controller, disposeController } = createController({
    services,
    currentStateStore,
    history,
    initialState: { ...storedState, activeWorkout },
    onDamage,
  });
  if (activeWorkout !== storedState.activeWorkout) await controller.retryWrite();

  async function close(): Promise<void> {
    await disposeController();
    await Promise.all([currentStateStore.close(), history.close()]);
  }

  return { controller, history, close };
}
