import { SECOND_MS } from '../../src/domain/durations';
import type { ExerciseId } from '../../src/domain/exercises';
import { getRemainingSeconds, getRestEndsAtMs } from '../../src/domain/rest';
import type { Services } from '../../src/services/services';
import { launchApp } from '../../src/workout/launch-app';
import { createFakeServices } from '../fakes/fake-services';
import { flushPromises } from '../flush-promises';

export const TAP_INTERVAL_MS = 2 * SECOND_MS;

/** A launched app on real SQLite, with its fake services. */
export async function createWorkoutFixture(serviceOverrides: Partial<Services> = {}) {
  const services = createFakeServices();
  const onDamage = jest.fn();
  const launch = () => launchApp({ ...services, ...serviceOverrides }, onDamage);

  const app = {
    ...services,
    ...(await launch()),
    onDamage,

    getState: () => app.controller.store.getState(),
    getWorkout: () => app.getState().activeWorkout!,
    getLastSet: () => app.getWorkout().sets.at(-1)!,
    getRemainingSeconds: () => getRemainingSeconds(getRestEndsAtMs(app.getWorkout())!, app.clock.getNowMs()),

    async listSavedWorkouts() {
      const page = await app.history.listWorkouts({ cursor: null, limit: 100, order: 'newest-first' });
      return page.workouts;
    },

    readDatabaseFiles: () => ({
      currentState: app.databases.readFile('current-state').toString('base64'),
      history: app.databases.readFile('history').toString('base64'),
    }),

    async tapReps(repCount: number) {
      for (let index = 0; index < repCount; index++) {
        app.clock.advance(TAP_INTERVAL_MS);
        app.doubleTapGesture.emitDoubleTap();
        await flushPromises();
      }
    },

    /** Performs and ends a tap-mode set, which starts a rest of 90 s by default. */
    async logSet(repCount = 3, exerciseId: ExerciseId = 'leg-press') {
      await app.controller.startSet(exerciseId);
      await app.tapReps(repCount);
      await app.controller.endSet();
      return app.getLastSet();
    },

    /** Closes the connections first, so that nothing can be written during the shutdown. */
    async killProcess() {
      app.databases.simulateProcessDeath();
      await app.close();
    },

    async relaunch() {
      Object.assign(app, await launch());
    },

    async restartProcess() {
      await app.killProcess();
      await app.relaunch();
    },

    async runInBackground(durationMs: number) {
      app.appState.emit('background');
      await flushPromises();
      app.clock.suspend(durationMs);
      app.appState.emit('foreground');
      await flushPromises();
    },

    shiftSystemClock: (deltaMs: number) => app.clock.setNowMs(app.clock.getNowMs() + deltaMs),
  };
  return app;
}

export type WorkoutFixture = Awaited<ReturnType<typeof createWorkoutFixture>>;

/** At the start of a 90 s rest, after one set of three reps of Leg Press. */
export async function createRestFixture() {
  const app = await createWorkoutFixture();
  await app.logSet();
  return app;
}
