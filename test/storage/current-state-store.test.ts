import * as fc from 'fast-check';

import { createWorkout } from '../builders';
import { createFakeDatabases } from '../fakes/fake-databases';
import {
  createCurrentState,
  createCurrentStateFixture,
  EMPTY_STATE,
  readCurrentState,
  SQUAT_PREFERENCE,
} from './storage-fixture';

function createStateWithWorkout(overrides) {
  return createCurrentState({ activeWorkout: createWorkout({ status: 'active', ...overrides }) });
}

describe('current-state store', () => {
  it('starts with no workout and the default settings', async () => {
    expect(await readCurrentState(createFakeDatabases())).toEqual(EMPTY_STATE);
  });

  it('returns the written state after a restart', async () => {
    const { databases, state } = await createCurrentStateFixture();

    databases.simulateProcessDeath();

    expect(await readCurrentState(databases)).toEqual(state);
  });

  it('stores the four tinybase tables as one JSON row', async () => {
    const { databases } = await createCurrentStateFixture();

    const rows = databases.runSql('current-state', "SELECT key FROM tinybase, json_each(store, '$[0]')");

    expect(rows.map((row) => row.key)).toEqual(['Workout', 'WorkoutSet', 'ExercisePref', 'Settings']);
  });

  it('leaves no row of a cleared workout', async () => {
    const { databases, store, state } = await createCurrentStateFixture();

    await store.write({ ...state, activeWorkout: null });

    const [row] = databases.runSql('current-state', 'SELECT store FROM tinybase');
    expect(row.store).not.toContain(state.activeWorkout.id);
  });

  it('applies overlapping writes in call order', async () => {
    const { databases, store } = await createCurrentStateFixture();
    const states = [1, 2, 3].map((reps) => createStateWithWorkout({ sets: [{ reps }] }));

    await Promise.all(states.map((state) => store.write(state)));

    expect(await readCurrentState(databases)).toEqual(states[2]);
  });

  it('finishes a queued write before it closes', async () => {
    const { databases, store } = await createCurrentStateFixture();

    await Promise.all([store.write(EMPTY_STATE), store.close()]);

    expect(await readCurrentState(databases)).toEqual(EMPTY_STATE);
  });

  it.each([
    ['201 reps', createStateWithWorkout({ sets: [{ reps: 201 }] })],
    ['a note of 101 characters', createStateWithWorkout({ note: 'x'.repeat(101) })],
    ['two sets with one id', createStateWithWorkout({ sets: [{ id: 'same' }, { id: 'same' }] })],
    [
      'a rest of 5 s',
      createCurrentState({ preferences: { squat: { ...SQUAT_PREFERENCE, restSeconds: 5 } } }),
    ],
    ['an unknown unit', createCurrentState({ settings: { ...EMPTY_STATE.settings, unit: 'stone' } })],
  ])('rejects a state with %s and keeps the stored one', async (_, invalidState) => {
    const { databases, store, state } = await createCurrentStateFixture();

    await expect(store.write(invalidState)).rejects.toMatchObject({ name: 'ValiError' });

    expect(await readCurrentState(databases)).toEqual(state);
  });

  it.each(['\uFFFC', '\uFFFDpasted', 'null'])(
    'keeps the note %j, which has a meaning in the format',
    async (note) => {
      const { databases, state } = await createCurrentStateFixture(createStateWithWorkout({ note }));

      expect(await readCurrentState(databases)).toEqual(state);
    },
  );

  it('keeps any valid note', async () => {
    const { databases, store } = await createCurrentStateFixture();
    const noteArbitrary = fc
      .string({ unit: 'binary', maxLength: 100 })
      .filter((note) => !note.includes('\0'));

    await fc.assert(
      fc.asyncProperty(noteArbitrary, async (note) => {
        await store.write(createStateWithWorkout({ note }));

        expect((await readCurrentState(databases)).activeWorkout.note).toBe(note);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
