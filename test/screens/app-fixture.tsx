import './setup-environment';

import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createSyntheticSet } from '../../dev/synthetic-motion/synthetic-set';
import type { ExerciseId } from '../../src/domain/exercises';
import type { Settings, Workout, WorkoutSet } from '../../src/domain/schemas';
import { AppProviders } from '../../src/screens/root/app-providers';
import type { Display } from '../../src/services/display';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createWorkout } from '../builders';
import { FAKE_DISPLAYS } from '../fakes/fake-displays';
import { createFakeServices, type FakeServices } from '../fakes/fake-services';
import { pressButtons, renderCounter, runAction } from './interactions';

export const PHONE = FAKE_DISPLAYS.phone;
export const WATCH = FAKE_DISPLAYS.roundWatch;
export const DISPLAYS: Display[] = [PHONE, WATCH];

const TAP_INTERVAL_MS = 1000;
const ROUTES_DIRECTORY = './src/app';

// Loading the routes at import keeps their compilation out of the first test's timeout.
const requireRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of requireRoute.keys()) requireRoute(routePath);

interface AppOptions {
  initialUrl?: string;
  savedWorkouts?: Workout[];
  activeWorkout?: Workout;
  settings?: Partial<Settings>;
  /** Runs after the data is stored and before the app launches. */
  prepareServices?: (services: FakeServices) => unknown;
}

async function storeData(
  { databases }: FakeServices,
  { savedWorkouts = [], activeWorkout, settings }: AppOptions,
) {
  const history = await openHistoryStore(databases, jest.fn());
  await history.insertWorkouts(savedWorkouts);
  await history.close();

  // As in a workout logged on screen, the next set of each exercise repeats its last one.
  const preferences = (activeWorkout?.sets ?? []).map(
    ({ exerciseId, weight, unit, restSeconds, countMode }) => [
      exerciseId,
      { exerciseId, lastWeight: weight, unit, restSeconds, countMode },
    ],
  );
  const currentState = await openCurrentStateStore(databases);
  await currentState.write({
    activeWorkout: activeWorkout ?? null,
    preferences: Object.fromEntries(preferences),
    settings: { ...currentState.initialState.settings, ...settings },
  });
  await currentState.close();
}

async function renderRoutes(services: FakeServices, initialUrl = '/') {
  const { RenderProfiler } = renderCounter;
  const wrapper = ({ children }: PropsWithChildren) => (
    <RenderProfiler>
      <AppProviders services={services}>{children}</AppProviders>
    </RenderProfiler>
  );
  const view = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper });
  await runAction();
  return view;
}

/** The whole app on its real routes and real SQLite, launched on Friday 8 January 2027 at 17:00 UTC. */
export async function createAppFixture(display: Display, options: AppOptions = {}) {
  const services = createFakeServices({ display });
  const { appState, clock, databases, doubleTapGesture, motionSensor } = services;
  await storeData(services, options);
  options.prepareServices?.(services);
  let view = await renderRoutes(services, options.initialUrl);

  return {
    ...services,
    getPathname: () => view.getPathname(),
    listStackRoutes: () => view.getRouterState()?.routes[0]?.state?.routes.map((route) => route.name),

    /** Reads through a connection of its own, so it sees only what was committed. */
    async readSavedWorkouts() {
      const history = await openHistoryStore(databases, jest.fn());
      const page = await history.listWorkouts({ cursor: null, limit: 100, order: 'newest-first' });
      await history.close();
      return page.workouts;
    },

    /** A running sensor reports a motionless wrist meanwhile. */
    advanceTime: (durationMs: number) =>
      runAction(() =>
        motionSensor.getSubscriberCount() > 0
          ? motionSensor.replayIdle(durationMs)
          : clock.advance(durationMs),
      ),

    performReps: (repCount: number, exerciseId: ExerciseId = 'bench-press') =>
      runAction(() => motionSensor.replay(createSyntheticSet({ exerciseId, repCount }))),

    async tapReps(repCount: number) {
      for (let index = 0; index < repCount; index++) {
        await runAction(() => {
          clock.advance(TAP_INTERVAL_MS);
          doubleTapGesture.emitDoubleTap();
        });
      }
    },

    async runInBackground(durationMs: number) {
      await runAction(() => appState.emit('background'));
      await runAction(() => {
        clock.suspend(durationMs);
        appState.emit('foreground');
      });
    },

    /** Closes the connections first, so that nothing can be written during the shutdown. */
    async restartProcess(initialUrl?: string) {
      databases.simulateProcessDeath();
      await runAction(view.unmount);
      view = await renderRoutes(services, initialUrl);
    },
  };
}

/** On Active Set, at the start of a set. */
export async function createSetFixture(display: Display, exerciseId: ExerciseId, options: AppOptions = {}) {
  const app = await createAppFixture(display, { initialUrl: `/setup/${exerciseId}`, ...options });
  await pressButtons('Start set');
  return app;
}

/** Started ten minutes before the launch. By default each set is 8 reps of Bench Press at 60 kg. */
export function createActiveWorkout(sets: Partial<WorkoutSet>[] = [{}]) {
  return createWorkout({ id: 'active', status: 'active', startedAt: '2027-01-08T16:50:00.000Z', sets });
}

type WorkoutOptions = AppOptions & { sets?: Partial<WorkoutSet>[] };

/** On Rest, at the start of a 90 s rest after `sets`. */
export function createRestFixture(display: Display, { sets, ...options }: WorkoutOptions = {}) {
  const activeWorkout = {
    ...createActiveWorkout(sets),
    restStartedAt: '2027-01-08T17:00:00.000Z',
    restEndsAt: '2027-01-08T17:01:30.000Z',
  };
  return createAppFixture(display, { initialUrl: '/rest', activeWorkout, ...options });
}

export function createSummaryFixture(display: Display, { sets, ...options }: WorkoutOptions = {}) {
  return createAppFixture(display, {
    initialUrl: '/summary',
    activeWorkout: createActiveWorkout(sets),
    ...options,
  });
}

/** On Workout Detail of a workout with `sets` that was saved on Wednesday 6 January. */
export function createDetailFixture(
  display: Display,
  { sets, savedWorkouts = [], ...options }: WorkoutOptions = {},
) {
  const workout = createWorkout({ sets });
  return createAppFixture(display, {
    initialUrl: `/history/${workout.id}`,
    savedWorkouts: [...savedWorkouts, workout],
    ...options,
  });
}
