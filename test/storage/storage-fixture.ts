import { DEFAULT_SETTINGS } from '../../src/domain/preferences';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createWorkout } from '../builders';
import { createFakeDatabases } from '../fakes/fake-databases';

export const SQUAT_PREFERENCE = {
  exerciseId: 'squat',
  restSeconds: 120,
  lastWeight: 225,
  unit: 'lb',
  countMode: 'tap',
};

/** An active workout with an ended and a running set, one preference, and no default setting. */
export function createCurrentState(overrides = {}) {
  return {
    activeWorkout: createWorkout({
      status: 'active',
      sets: [{ id: 'ended' }, { id: 'running', endedAt: null }],
    }),
    preferences: { squat: SQUAT_PREFERENCE },
    settings: { unit: 'lb', haptics: false, sound: false, sensitivity: 'high' },
    ...overrides,
  };
}

export const EMPTY_STATE = { activeWorkout: null, preferences: {}, settings: DEFAULT_SETTINGS };

export async function readCurrentState(databases) {
  const store = await openCurrentStateStore(databases);
  await store.close();
  return store.initialState;
}

export async function writeCurrentState(databases, state) {
  const store = await openCurrentStateStore(databases);
  await store.write(state);
  await store.close();
}

export async function createCurrentStateFixture(state = createCurrentState()) {
  const databases = createFakeDatabases();
  const store = await openCurrentStateStore(databases);
  await store.write(state);
  return { databases, store, state };
}

export async function createHistoryFixture(workouts = [createWorkout()]) {
  const databases = createFakeDatabases();
  const onDamage = jest.fn();
  const history = await openHistoryStore(databases, onDamage);
  await history.insertWorkouts(workouts);
  return { databases, history, onDamage, workouts };
}

/** One workout for each list of sets, on consecutive days from 1 January 2027, with ids from "day-1". */
export function createWorkoutsFromSets(...setLists) {
  return setLists.map((sets, index) =>
    createWorkout({
      id: `day-${index + 1}`,
      startedAt: new Date(Date.UTC(2027, 0, index + 1, 17)).toISOString(),
      sets,
    }),
  );
}

export async function listPages(history, limit, order = 'newest-first') {
  const pages = [];
  let cursor = null;
  do {
    const page = await history.listWorkouts({ cursor, limit, order });
    pages.push(page.workouts);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

/** Oldest first. */
export async function listAllWorkouts(history) {
  const pages = await listPages(history, 100, 'oldest-first');
  return pages.flat();
}

export function getIds(rows) {
  return rows.map((row) => row.id);
}
