import { MINUTE_MS } from '../../src/domain/durations';
import { STORAGE_FULL_MESSAGE } from '../../src/workout/workout-controller';
import { createWorkout } from '../builders';
import { flushPromises } from '../flush-promises';
import { createRestFixture } from './workout-fixture';

const SAVED_WORKOUT = createWorkout({ sets: [{ reps: 8 }, { reps: 7 }] });

/** One saved workout, and an active one with an ended set and a running set of 2 reps. */
async function createFullDiskFixture() {
  const app = await createRestFixture();
  await app.history.insertWorkouts([SAVED_WORKOUT]);
  await app.controller.startSet('leg-press');
  await app.tapReps(2);
  app.databases.simulateDiskFull();
  return app;
}

function changeReps({ controller }, { id: setId, workoutId }, reps = 9) {
  return controller.editWorkout(workoutId, { type: 'changeReps', setId, reps });
}

describe.each([
  { write: 'a rep', perform: (app) => app.tapReps(1) },
  { write: 'a correction', perform: (app) => app.controller.correctReps(-1) },
  { write: 'End set', perform: (app) => app.controller.endSet() },
  { write: 'Finish', perform: (app) => app.controller.finishWorkout() },
  { write: 'Save', perform: (app) => app.controller.saveWorkout() },
  { write: 'Discard', perform: (app) => app.controller.discardWorkout() },
  { write: 'an edit of the active workout', perform: (app) => changeReps(app, app.getWorkout().sets[0]) },
  { write: 'an edit of a saved workout', perform: (app) => changeReps(app, SAVED_WORKOUT.sets[0]) },
  { write: 'deleting an active set', perform: (app) => app.controller.deleteSet(app.getWorkout().sets[0]) },
  { write: 'deleting a saved set', perform: (app) => app.controller.deleteSet(SAVED_WORKOUT.sets[0]) },
  { write: 'deleting a workout', perform: (app) => app.controller.deleteSavedWorkout(SAVED_WORKOUT.id) },
  { write: 'a preference', perform: (app) => app.controller.updatePreference('squat', { restSeconds: 120 }) },
  { write: 'a setting', perform: (app) => app.controller.updateSettings({ unit: 'lb' }) },
])('a full disk at $write', ({ perform }) => {
  it('shows only the storage-full message and keeps the workout active', async () => {
    const app = await createFullDiskFixture();

    await perform(app);

    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE]);
    expect(app.getWorkout().status).toBe('active');
  });

  it('leaves both files unchanged', async () => {
    const app = await createFullDiskFixture();
    const files = app.readDatabaseFiles();

    await perform(app);
    await flushPromises();

    expect(app.readDatabaseFiles()).toEqual(files);
  });
});

it('sets hasUnwrittenChanges after a failed write', async () => {
  const app = await createFullDiskFixture();

  await app.controller.endSet();

  expect(app.getState().hasUnwrittenChanges).toBe(true);
});

describe('the storage-full message', () => {
  it('appears once for consecutive reps, which are still counted', async () => {
    const app = await createFullDiskFixture();

    await app.tapReps(10);

    expect(app.getLastSet().reps).toBe(12);
    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE]);
  });

  it('appears once for consecutive stepper steps', async () => {
    const app = await createFullDiskFixture();

    for (const restSeconds of [105, 120, 135]) {
      await app.controller.updatePreference('squat', { restSeconds });
    }

    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE]);
  });

  it('appears once for a note that is typed one character at a time', async () => {
    const app = await createFullDiskFixture();

    for (const note of ['O', 'Ok', 'Ok!']) {
      await app.controller.editWorkout(app.getWorkout().id, { type: 'changeNote', note });
    }

    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE]);
  });

  it('appears again for a stepper step a minute later', async () => {
    const app = await createFullDiskFixture();
    await changeReps(app, SAVED_WORKOUT.sets[0]);
    app.clock.advance(MINUTE_MS);

    await changeReps(app, SAVED_WORKOUT.sets[0]);

    expect(app.toast.messages).toHaveLength(2);
  });

  it('appears again for a rep after a successful write', async () => {
    const app = await createFullDiskFixture();
    await app.tapReps(1);
    app.databases.freeDiskSpace();
    await app.tapReps(1);
    app.databases.simulateDiskFull();

    await app.tapReps(1);

    expect(app.toast.messages).toHaveLength(2);
  });

  it('appears for each press of Save', async () => {
    const app = await createFullDiskFixture();

    await app.controller.saveWorkout();
    await app.controller.saveWorkout();

    expect(app.toast.messages).toEqual([STORAGE_FULL_MESSAGE, STORAGE_FULL_MESSAGE]);
  });

  it('does not appear for an automatic retry', async () => {
    const app = await createFullDiskFixture();
    await app.controller.endSet();

    await app.runInBackground(MINUTE_MS);

    expect(app.toast.messages).toHaveLength(1);
  });
});

describe('once there is space again', () => {
  it.each([
    { trigger: 'a retry', perform: (app) => app.controller.retryWrite() },
    { trigger: 'another change', perform: (app) => app.controller.updateSettings({ unit: 'lb' }) },
    { trigger: 'a history write', perform: (app) => app.controller.deleteSavedWorkout(SAVED_WORKOUT.id) },
    { trigger: 'going to the background', perform: (app) => app.appState.emit('background') },
    { trigger: 'returning to the foreground', perform: (app) => app.appState.emit('foreground') },
  ])('$trigger writes the unwritten reps', async ({ perform }) => {
    const app = await createFullDiskFixture();
    await app.tapReps(3);
    app.databases.freeDiskSpace();

    await perform(app);
    await flushPromises();
    await app.restartProcess();

    expect(app.getLastSet().reps).toBe(5);
  });

  it('a retry clears hasUnwrittenChanges', async () => {
    const app = await createFullDiskFixture();
    await app.controller.endSet();
    app.databases.freeDiskSpace();

    await app.controller.retryWrite();

    expect(app.getState().hasUnwrittenChanges).toBe(false);
  });

  it('Save stores the workout once, with its unwritten reps', async () => {
    const app = await createFullDiskFixture();
    await app.tapReps(3);
    const firstResult = await app.controller.saveWorkout();
    app.databases.freeDiskSpace();

    const secondResult = await app.controller.saveWorkout();

    expect([firstResult, secondResult]).toEqual(['write-failed', 'saved']);
    expect(await app.listSavedWorkouts()).toMatchObject([
      { sets: [{ reps: 3 }, { reps: 5 }] },
      SAVED_WORKOUT,
    ]);
  });

  it('a failed undo in a saved workout can be repeated', async () => {
    const app = await createRestFixture();
    await app.history.insertWorkouts([SAVED_WORKOUT]);
    await app.controller.deleteSet(SAVED_WORKOUT.sets[0]);
    app.databases.simulateDiskFull();
    await app.controller.undoDeleteSet();
    app.databases.freeDiskSpace();

    await app.controller.undoDeleteSet();

    expect(await app.listSavedWorkouts()).toEqual([SAVED_WORKOUT]);
  });
});
