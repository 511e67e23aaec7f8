import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getDurationMs } from '../../src/domain/workout-queries';
import { createWorkoutFixture, TAP_INTERVAL_MS } from './workout-fixture';

describe('Save', () => {
  it('moves the workout to history with its sets', async () => {
    const app = await createWorkoutFixture();
    const sets = [await app.logSet(3), await app.logSet(2)];

    const result = await app.controller.saveWorkout();

    expect(result).toBe('saved');
    expect(app.getState().activeWorkout).toBeNull();
    expect(await app.listSavedWorkouts()).toMatchObject([{ status: 'saved', restEndsAt: null, sets }]);
  });

  it('shows "Workout saved" only after the commit', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();
    let messagesAtCommit;
    app.history.subscribe(() => (messagesAtCommit = [...app.toast.messages]));

    await app.controller.saveWorkout();

    expect(messagesAtCommit).toEqual([]);
    expect(app.toast.messages).toEqual(['Workout saved']);
  });

  it('is blocked for a workout with no sets', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startWorkout();

    const result = await app.controller.saveWorkout();

    expect(result).toBe('no-sets');
    expect(app.getWorkout().status).toBe('active');
    expect(await app.listSavedWorkouts()).toEqual([]);
  });

  it('ends a running set first', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');
    await app.tapReps(2);

    await app.controller.saveWorkout();

    expect(await app.listSavedWorkouts()).toMatchObject([
      { sets: [{ reps: 2, endedAt: expect.any(String) }] },
    ]);
  });

  it('stores one workout for a double press', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();

    const results = await Promise.all([app.controller.saveWorkout(), app.controller.saveWorkout()]);

    expect(results).toEqual(['saved', 'saved']);
    expect(await app.listSavedWorkouts()).toHaveLength(1);
    expect(app.toast.messages).toEqual(['Workout saved']);
  });

  it('does not report missing sets for a second press after the commit', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();
    await app.controller.saveWorkout();

    expect(await app.controller.saveWorkout()).toBe('saved');
  });

  it('starts no set while it is writing', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();

    const results = await Promise.all([app.controller.saveWorkout(), app.controller.startSet('leg-curl')]);

    expect(results).toEqual(['saved', false]);
    expect(app.keepAwake.lockCount).toBe(0);
  });

  it('includes a note whose own write has not ended', async () => {
    const app = await createWorkoutFixture();
    const { workoutId } = await app.logSet();

    void app.controller.editWorkout(workoutId, { type: 'changeNote', note: 'Felt strong' });
    await app.controller.saveWorkout();

    expect(await app.listSavedWorkouts()).toMatchObject([{ note: 'Felt strong' }]);
  });

  it('ends the workout at the time of the press', async () => {
    const app = await createWorkoutFixture();
    await app.logSet(3);
    app.clock.advance(5 * MINUTE_MS);

    await app.controller.saveWorkout();

    const [workout] = await app.listSavedWorkouts();
    expect(getDurationMs(workout)).toBe(3 * TAP_INTERVAL_MS + 5 * MINUTE_MS);
  });

  it('ends the workout at its last set when pressed the next day', async () => {
    const app = await createWorkoutFixture();
    const set = await app.logSet();
    await app.runInBackground(DAY_MS);

    await app.controller.saveWorkout();

    expect(await app.listSavedWorkouts()).toMatchObject([{ endedAt: set.endedAt }]);
  });
});

describe('Discard', () => {
  it('deletes the workout from the disk', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();

    await app.controller.discardWorkout();
    await app.restartProcess();

    expect(app.getState().activeWorkout).toBeNull();
    expect(await app.listSavedWorkouts()).toEqual([]);
  });

  it('shows one toast for a double press', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();

    await Promise.all([app.controller.discardWorkout(), app.controller.discardWorkout()]);

    expect(app.toast.messages).toEqual(['Workout discarded']);
  });

  it('is not undone by a write that was queued behind it', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startWorkout();

    await Promise.all([app.controller.discardWorkout(), app.controller.updateSettings({ unit: 'lb' })]);
    await app.restartProcess();

    expect(app.getState()).toMatchObject({ activeWorkout: null, settings: { unit: 'lb' } });
  });

  it('does nothing while Save is writing', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();

    await Promise.all([app.controller.saveWorkout(), app.controller.discardWorkout()]);

    expect(app.toast.messages).toEqual(['Workout saved']);
  });
});
