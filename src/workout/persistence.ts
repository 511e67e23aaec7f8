import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import { createTaskQueue } from '../services/task-queue';
import type { CurrentState, CurrentStateStore } from '../storage/current-state-store';
import { DatabaseError } from '../storage/database-error';
import type { WorkoutState } from './workout-controller';
import { createWriteFailureReporter, type WriteCause } from './write-failure-reporter';

/** No method rejects. Boolean results tell whether the write succeeded. */
export interface Persistence {
  /** Writes the whole current state, and so also repairs any earlier failed write. */
  writeState(cause: WriteCause): Promise<boolean>;
  /** Writes the current state without the active workout, and removes it from the store after the commit. */
  deleteActiveWorkout(): Promise<boolean>;
  writeHistory(cause: WriteCause, write: () => Promise<unknown>): Promise<boolean>;
  flushUnwrittenChanges(): Promise<void>;
  waitForStateWrites(): Promise<void>;
}

export function createPersistence(
  services: Services,
  store: StoreApi<WorkoutState>,
  currentStateStore: CurrentStateStore,
  onDamage: (error: DatabaseError) => void,
): Persistence {
  const enqueueTask = createTaskQueue();
  const reportWriteResult = createWriteFailureReporter(services);
  // A write reads the store when it starts, so all changes made while it is queued share it.
  let queuedWrite: Promise<boolean> | null = null;

  async function tryWrite(write: () => Promise<unknown>): Promise<boolean> {
    try {
      await write();
      return true;
    } catch (error) {
      // The history store reports its own damage.
      if (error instanceof DatabaseError && error.databaseName === 'current-state') onDamage(error);
      return false;
    }
  }

  /** `changes` are written too, and reach the store only after the commit. */
  async function writeLatestState(changes?: Partial<CurrentState>): Promise<boolean> {
    const { activeWorkout, preferences, settings } = { ...store.getState(), ...changes };
    const isWritten = await tryWrite(() => currentStateStore.write({ activeWorkout, preferences, settings }));
    if (isWritten && changes) store.setState(changes);
    const hasUnwrittenChanges = !isWritten;
    if (hasUnwrittenChanges !== store.getState().hasUnwrittenChanges) store.setState({ hasUnwrittenChanges });
    return isWritten;
  }

  async function writeState(cause: WriteCause): Promise<boolean> {
    queuedWrite ??= enqueueTask(() => {
      queuedWrite = null;
      return writeLatestState();
    });
    const isWritten = await queuedWrite;
    reportWriteResult(cause, isWritten);
    return isWritten;
  }

  async function deleteActiveWorkout(): Promise<boolean> {
    const isWritten = await enqueueTask(() => writeLatestState({ activeWorkout: null }));
    reportWriteResult('action', isWritten);
    return isWritten;
  }

  async function flushUnwrittenChanges(): Promise<void> {
    if (store.getState().hasUnwrittenChanges) await writeState('automatic');
  }

  async function writeHistory(cause: WriteCause, write: () => Promise<unknown>): Promise<boolean> {
    const isWritten = await tryWrite(write);
    reportWriteResult(cause, isWritten);
    if (isWritten) await flushUnwrittenChanges();
    return isWritten;
  }

  const waitForStateWrites = () => enqueueTask(async () => undefined);

  return { writeState, deleteActiveWorkout, writeHistory, flushUnwrittenChanges, waitForStateWrites };
}
