import { ValiError } from 'valibot';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { createWorkout } from '../builders';
import { createRestFixture, createWorkoutFixture } from './workout-fixture';

async function createHistoryFixture(sets = [{ reps: 8 }, { reps: 7 }]) {
  const app = await createWorkoutFixture();
  const workout = createWorkout({ sets });
  await app.history.insertWorkouts([workout]);
  return { app, workout };
}

describe('editing', () => {
  it('persists a change to a set of the active workout', async () => {
    const app = await createRestFixture();
    const { id: setId, workoutId } = app.getLastSet();

    await app.controller.editWorkout(workoutId, { type: 'changeReps', setId, reps: 9 });
    await app.restartProcess();

    expect(app.getLastSet()).toMatchObject({ reps: 9, edited: true });
  });

  it('persists a change to a set of a saved workout', async () => {
    const { app, workout } = await createHistoryFixture();

    await app.controller.editWorkout(workout.id, { type: 'changeReps', setId: workout.sets[0].id, reps: 9 });
    await app.restartProcess();

    expect(await app.listSavedWorkouts()).toMatchObject([{ sets: [{ reps: 9, edited: true }, { reps: 7 }] }]);
  });

  it('gives the next set the corrected weight of the latest set', async () => {
    const app = await createRestFixture();
    const { id: setId, workoutId } = app.getLastSet();
    const load = { weight: 135, unit: 'lb' };

    await app.controller.editWorkout(workoutId, { type: 'changeLoad', setId, load });
    await app.controller.startSet('leg-press');

    expect(app.getWorkout().sets).toMatchObject([load, load]);
  });

  it('rejects a value outside its range and changes nothing', async () => {
    const app = await createRestFixture();
    const set = app.getLastSet();

    const edit = app.controller.editWorkout(set.workoutId, { type: 'changeReps', setId: set.id, reps: 201 });

    await expect(edit).rejects.toThrow(ValiError);
    expect(app.getLastSet()).toBe(set);
  });
});

describe('deleting a set of the active workout', () => {
  it('removes it once for a double press', async () => {
    const app = await createWorkoutFixture();
    const [firstSet, secondSet] = [await app.logSet(), await app.logSet()];

    const results = await Promise.all([
      app.controller.deleteSet(firstSet),
      app.controller.deleteSet(firstSet),
    ]);

    expect(app.getWorkout().sets).toEqual([secondSet]);
    expect(results).toEqual([true, false]);
  });

  it('can be undone, in the original order', async () => {
    const app = await createWorkoutFixture();
    const sets = [await app.logSet(), await app.logSet()];
    await app.controller.deleteSet(sets[0]);

    await app.controller.undoDeleteSet();

    expect(app.getState()).toMatchObject({ activeWorkout: { sets }, deletedSet: null });
  });

  it('can no longer be undone after 8 s', async () => {
    const app = await createRestFixture();
    await app.controller.deleteSet(app.getLastSet());

    app.clock.advance(8 * SECOND_MS);

    expect(app.getState().deletedSet).toBeNull();
  });

  it('gives a second deletion its own 8 s', async () => {
    const app = await createWorkoutFixture();
    const [firstSet, secondSet] = [await app.logSet(), await app.logSet()];
    await app.controller.deleteSet(firstSet);
    app.clock.advance(5 * SECOND_MS);

    await app.controller.deleteSet(secondSet);
    app.clock.advance(5 * SECOND_MS);

    expect(app.getState().deletedSet).toEqual(secondSet);
  });

  it.each([
    { action: 'Next set', perform: (controller) => controller.startSet('leg-press') },
    { action: 'Save', perform: (controller) => controller.saveWorkout() },
    { action: 'Discard', perform: (controller) => controller.discardWorkout() },
  ])('can no longer be undone after $action', async ({ perform }) => {
    const app = await createRestFixture();
    await app.controller.deleteSet(await app.logSet());

    await perform(app.controller);

    expect(app.getState().deletedSet).toBeNull();
  });

  it('does not apply to the running set', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');

    await app.controller.deleteSet(app.getLastSet());

    expect(app.getState()).toMatchObject({ activeWorkout: { sets: [{ endedAt: null }] }, deletedSet: null });
  });

  it('cancels the rest alert when no set remains', async () => {
    const app = await createRestFixture();

    await app.controller.deleteSet(app.getLastSet());
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toEqual([]);
  });
});

describe('deleting a set of a saved workout', () => {
  it('removes it from history', async () => {
    const { app, workout } = await createHistoryFixture();

    const isDeleted = await app.controller.deleteSet(workout.sets[0]);

    expect(await app.listSavedWorkouts()).toMatchObject([{ sets: [workout.sets[1]] }]);
    expect(isDeleted).toBe(true);
  });

  it('is undone with the stored values, not those of a stale argument', async () => {
    const { app, workout } = await createHistoryFixture();
    await app.controller.deleteSet({ ...workout.sets[0], reps: 1 });

    await app.controller.undoDeleteSet();

    expect(await app.listSavedWorkouts()).toEqual([workout]);
  });

  it('does not apply to its last set', async () => {
    const { app, workout } = await createHistoryFixture([{ reps: 8 }]);

    const isDeleted = await app.controller.deleteSet(workout.sets[0]);

    expect(isDeleted).toBe(false);
    expect(await app.listSavedWorkouts()).toEqual([workout]);
  });

  it('leaves one set when all are deleted at once', async () => {
    const { app, workout } = await createHistoryFixture();

    await Promise.all(workout.sets.map(app.controller.deleteSet));

    expect(await app.listSavedWorkouts()).toMatchObject([{ sets: [workout.sets[1]] }]);
  });
});

describe('deleting a saved workout', () => {
  it('removes it once for a double press', async () => {
    const { app, workout } = await createHistoryFixture();

    await Promise.all([workout.id, workout.id].map(app.controller.deleteSavedWorkout));

    expect(await app.listSavedWorkouts()).toEqual([]);
    expect(app.toast.messages).toEqual(['Workout deleted']);
  });

  it('ends the undo of its deleted set', async () => {
    const { app, workout } = await createHistoryFixture();
    await app.controller.deleteSet(workout.sets[0]);

    await app.controller.deleteSavedWorkout(workout.id);

    expect(app.getState().deletedSet).toBeNull();
  });
});
