import { createWorkout } from '../builders';
import {
  createCurrentStateFixture,
  EMPTY_STATE,
  getIds,
  readCurrentState,
  writeCurrentState,
} from './storage-fixture';

const INVALID_VALUE = 'invalid-value';

/** `path` is "table", "table.row" or "table.row.cell". */
async function createFixtureWithInvalidValue(path) {
  const { databases, store, state } = await createCurrentStateFixture();
  await store.close();
  databases.runSql('current-state', 'UPDATE tinybase SET store = json_set(store, ?, ?)', [
    `$[0].${path}`,
    INVALID_VALUE,
  ]);
  return { databases, state };
}

function readStoredRows(databases, tableId) {
  const [{ store }] = databases.runSql('current-state', 'SELECT store FROM tinybase');
  const [tables] = JSON.parse(store);
  return Object.values(tables[tableId]);
}

describe('an invalid row in the current state', () => {
  it('hides one set and keeps the other', async () => {
    const { databases } = await createFixtureWithInvalidValue('WorkoutSet.ended.reps');

    const { activeWorkout } = await readCurrentState(databases);

    expect(getIds(activeWorkout.sets)).toEqual(['running']);
  });

  it('hides the workout and keeps the preferences and settings', async () => {
    const { databases, state } = await createFixtureWithInvalidValue('Workout.workout-1.startedAt');

    expect(await readCurrentState(databases)).toEqual({ ...state, activeWorkout: null });
  });

  it('hides one preference and keeps the other', async () => {
    const { databases, state } = await createFixtureWithInvalidValue('ExercisePref.deadlift.restSeconds');

    expect(await readCurrentState(databases)).toEqual(state);
  });

  it.each([
    ['Workout', 'workout-1', 'startedAt'],
    ['WorkoutSet', 'ended', 'reps'],
    ['ExercisePref', 'squat', 'restSeconds'],
    ['Settings', 'settings', 'unit'],
    ['UnknownTable', 'row', 'cell'],
  ])('stays in %s through later writes and restarts', async (tableId, rowId, cellId) => {
    const { databases } = await createFixtureWithInvalidValue(`${tableId}.${rowId}.${cellId}`);
    const invalidRow = readStoredRows(databases, tableId).find((row) => row[cellId] === INVALID_VALUE);
    const visibleState = await readCurrentState(databases);

    await writeCurrentState(databases, {
      ...visibleState,
      activeWorkout: createWorkout({ id: 'next', status: 'active' }),
    });
    await writeCurrentState(databases, { ...visibleState, activeWorkout: null });

    expect(readStoredRows(databases, tableId)).toEqual([invalidRow]);
  });

  it('stays when a valid row takes its id', async () => {
    const { databases, state } = await createFixtureWithInvalidValue('ExercisePref.squat.restSeconds');
    const { squat } = state.preferences;

    await writeCurrentState(databases, state);

    expect(await readCurrentState(databases)).toEqual(state);
    expect(readStoredRows(databases, 'ExercisePref')).toContainEqual({
      ...squat,
      restSeconds: INVALID_VALUE,
    });
  });

  it("keeps a hidden workout's sets on disk and out of the next workout", async () => {
    const { databases, state } = await createFixtureWithInvalidValue('Workout.workout-1.startedAt');
    const nextState = { ...state, activeWorkout: createWorkout({ id: 'next', status: 'active', sets: [] }) };

    await writeCurrentState(databases, nextState);

    expect(await readCurrentState(databases)).toEqual(nextState);
    expect(readStoredRows(databases, 'WorkoutSet')).toEqual(state.activeWorkout.sets);
  });
});

describe('content that tinybase cannot load', () => {
  it.each(['WorkoutSet.ended', 'ExercisePref'])(
    'stays on disk once when %s is not an object',
    async (path) => {
      const { databases } = await createFixtureWithInvalidValue(path);
      const [{ store: json }] = databases.runSql('current-state', 'SELECT store FROM tinybase');

      await writeCurrentState(databases, EMPTY_STATE);
      await writeCurrentState(databases, EMPTY_STATE);

      expect(readStoredRows(databases, 'OriginalContent')).toEqual([{ json }]);
    },
  );
});

describe('an invalid setting', () => {
  it.each([
    ['unit', 'kg'],
    ['haptics', true],
    ['sound', true],
    ['sensitivity', 'normal'],
  ])('reads %s as %s and leaves the other settings', async (name, defaultValue) => {
    const { databases, state } = await createFixtureWithInvalidValue(`Settings.settings.${name}`);

    const { settings } = await readCurrentState(databases);

    expect(settings).toEqual({ ...state.settings, [name]: defaultValue });
  });

  it('is replaced when the lifter changes that setting', async () => {
    const { databases, state } = await createFixtureWithInvalidValue('Settings.settings.sensitivity');

    await writeCurrentState(databases, { ...state, settings: { ...state.settings, sensitivity: 'low' } });

    expect((await readCurrentState(databases)).settings.sensitivity).toBe('low');
  });
});
