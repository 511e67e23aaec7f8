import { createSyntheticSet } from '../../dev/synthetic-motion/synthetic-set';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { flushPromises } from '../flush-promises';
import { createRestFixture, createWorkoutFixture } from './workout-fixture';

async function killDuringSet() {
  const app = await createRestFixture();
  await app.controller.startSet('leg-press');
  await app.tapReps(2);
  app.clock.advance(10 * SECOND_MS);
  await app.killProcess();
  return app;
}

/** Yields one relaunched app for each SQL statement of `perform` at which the process can die. */
async function* killAtEachStatement(createApp, perform) {
  const referenceApp = await createApp();
  const initialCount = referenceApp.databases.listStatements().length;
  await perform(referenceApp);
  const statementCount = referenceApp.databases.listStatements().length - initialCount;

  for (let afterStatementCount = 1; afterStatementCount < statementCount; afterStatementCount++) {
    const app = await createApp();
    app.databases.simulateProcessDeath({ afterStatementCount });
    await Promise.allSettled([perform(app)]);
    await app.restartProcess();
    yield app;
  }
}

describe('process death during a set', () => {
  it('keeps every ended set and every tapped rep', async () => {
    const app = await killDuringSet();

    await app.relaunch();

    expect(app.getWorkout().sets).toMatchObject([{ reps: 3 }, { reps: 2 }]);
  });

  it('keeps every rep counted from motion', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('bicep-curl');
    app.motionSensor.replay(createSyntheticSet({ exerciseId: 'bicep-curl', repCount: 5 }));
    await flushPromises();

    await app.restartProcess();

    expect(app.getLastSet().reps).toBe(5);
  });

  it('ends the set at its last rep', async () => {
    const app = await killDuringSet();
    const { lastRepAt } = app.getLastSet();

    await app.relaunch();

    expect(app.getLastSet().endedAt).toBe(lastRepAt);
  });

  it('ends a set without reps at its start', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');
    app.clock.advance(MINUTE_MS);

    await app.restartProcess();

    expect(app.getLastSet().endedAt).toBe(app.getLastSet().startedAt);
  });

  it('counts the rest from the last rep', async () => {
    const app = await killDuringSet();

    await app.relaunch();

    expect(app.getRemainingSeconds()).toBe(80);
  });

  it('loses nothing when the process dies again at any statement of the recovery', async () => {
    expect.hasAssertions();

    for await (const app of killAtEachStatement(killDuringSet, (killedApp) => killedApp.relaunch())) {
      expect(app.getWorkout().sets).toMatchObject([{ reps: 3 }, { reps: 2, endedAt: expect.any(String) }]);
    }
  });

  it('recovers in memory when the disk is full', async () => {
    const app = await killDuringSet();
    app.databases.simulateDiskFull();

    await app.relaunch();

    expect(app.getLastSet()).toMatchObject({ reps: 2, endedAt: expect.any(String) });
    expect(app.getState().hasUnwrittenChanges).toBe(true);
  });
});

describe('process death outside a set', () => {
  it.each([
    { state: 'resting', enter: (app) => app.clock.advance(SECOND_MS) },
    { state: 'in an extended rest', enter: (app) => app.controller.adjustRest(15) },
    { state: 'after the rest', enter: (app) => app.clock.advance(2 * MINUTE_MS) },
    { state: 'after Skip', enter: (app) => app.controller.skipRest() },
    { state: 'after Finish', enter: (app) => app.controller.finishWorkout() },
    { state: 'with no sets', enter: (app) => app.controller.deleteSet(app.getLastSet()) },
  ])('leaves a workout $state as it was', async ({ enter }) => {
    const app = await createRestFixture();
    await enter(app);
    const workout = app.getWorkout();

    await app.restartProcess();

    expect(app.getWorkout()).toEqual(workout);
  });

  it('resumes a running rest at the right remaining time', async () => {
    const app = await createRestFixture();
    await app.killProcess();
    app.clock.advance(50 * SECOND_MS);

    await app.relaunch();

    expect(app.getRemainingSeconds()).toBe(40);
  });

  it.each([
    { outcome: 'died with the process', isAlertLost: true },
    { outcome: 'outlived the process', isAlertLost: false },
  ])('gives one alert when the scheduled one $outcome', async ({ isAlertLost }) => {
    const app = await createRestFixture();
    const firedAtMs = app.clock.getNowMs() + 90 * SECOND_MS;
    await app.killProcess();
    if (isAlertLost) await app.restAlert.cancel();

    await app.relaunch();
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toMatchObject([{ firedAtMs }]);
  });

  it('cancels an alert that belongs to no stored rest', async () => {
    const app = await createRestFixture();
    await app.killProcess();
    await app.databases.archive('current-state');

    await app.relaunch();

    expect(app.restAlert.pendingRequest).toBeNull();
  });
});

it('finishes the queued write of a rep when the app closes', async () => {
  const app = await createWorkoutFixture();
  await app.controller.startSet('leg-press');
  void app.controller.correctReps(1);
  // One microtask starts the first write, so the second is queued behind it.
  await Promise.resolve();
  void app.controller.correctReps(1);

  await app.close();
  await app.relaunch();

  expect(app.getLastSet().reps).toBe(2);
});

describe('an interrupted Save', () => {
  async function failSecondWrite() {
    const app = await createRestFixture();
    app.databases.simulateDiskFull('current-state');
    await app.controller.saveWorkout();
    app.databases.freeDiskSpace();
    return app;
  }

  it('leaves exactly one copy of the workout when the process dies at any statement', async () => {
    expect.hasAssertions();

    for await (const app of killAtEachStatement(createRestFixture, ({ controller }) =>
      controller.saveWorkout(),
    )) {
      const copies = [app.getState().activeWorkout, ...(await app.listSavedWorkouts())].filter(Boolean);
      expect(copies).toMatchObject([{ sets: [{ reps: 3 }] }]);
    }
  });

  it('is complete when only its second write fails', async () => {
    const app = await failSecondWrite();

    expect(app.getState().activeWorkout).toBeNull();
    expect(app.toast.messages).toEqual(['Workout saved']);
  });

  it('does not resume the saved workout at the next launch', async () => {
    const app = await failSecondWrite();

    await app.restartProcess();

    expect(app.getState().activeWorkout).toBeNull();
    expect(await app.listSavedWorkouts()).toHaveLength(1);
  });

  it('keeps a set that is logged afterwards, in a new workout', async () => {
    const app = await failSecondWrite();

    await app.logSet(5);
    await app.restartProcess();

    expect(app.getWorkout().sets).toMatchObject([{ reps: 5 }]);
    expect(await app.listSavedWorkouts()).toMatchObject([{ sets: [{ reps: 3 }] }]);
  });

  it('does not bring the workout back after it is deleted from history', async () => {
    const app = await failSecondWrite();
    const [workout] = await app.listSavedWorkouts();

    await app.controller.deleteSavedWorkout(workout.id);
    await app.restartProcess();

    expect(app.getState().activeWorkout).toBeNull();
  });
});
