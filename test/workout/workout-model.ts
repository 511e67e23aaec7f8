import * as v from 'valibot';

import { getRemainingRestMs } from '../../src/domain/rest';
import { type Workout, WorkoutHeaderSchema, WorkoutSetSchema } from '../../src/domain/schemas';
import { getRunningSet } from '../../src/domain/workout-queries';
import type { WorkoutFixture } from './workout-fixture';

type LoggedSets = { id: string; reps: number; weight: number | null }[];

interface RestModel {
  state: 'running' | 'reached-zero' | 'cancelled';
  earlierAlertCount: number;
  /** The countdown can then reach zero before the alert, which runs on elapsed time. */
  wasClockSetForward: boolean;
}

/** The state that the app's reported results imply. */
export interface WorkoutModel {
  /** By workout id: what was reported as saved, with the edits reported as written. */
  savedSets: Map<string, LoggedSets>;
  /** The active workout when the app last reported no unwritten changes. */
  writtenWorkout: Workout | null;
  rest: RestModel;
}

export function createWorkoutModel(): WorkoutModel {
  const rest: RestModel = { state: 'cancelled', earlierAlertCount: 0, wasClockSetForward: false };
  return { savedSets: new Map(), writtenWorkout: null, rest };
}

export function getLoggedSets(workout: Workout | null): LoggedSets {
  return workout?.sets.map(({ id, reps, weight }) => ({ id, reps, weight })) ?? [];
}

function isCountingDown(app: WorkoutFixture): boolean {
  return getRemainingRestMs(app.getState().activeWorkout, app.clock.getNowMs()) > 0;
}

/** Models the rest on screen as a new one. */
export function createRestModel(app: WorkoutFixture): RestModel {
  return {
    state: isCountingDown(app) ? 'running' : 'cancelled',
    earlierAlertCount: app.restAlert.firedAlerts.length,
    wasClockSetForward: false,
  };
}

export function cancelRest({ rest }: WorkoutModel): void {
  if (rest.state === 'running') rest.state = 'cancelled';
}

/** Updates `model` with what the lifter can see after a step. */
export function observeApp(app: WorkoutFixture, model: WorkoutModel): void {
  const { activeWorkout, hasUnwrittenChanges } = app.getState();
  if (!hasUnwrittenChanges) model.writtenWorkout = activeWorkout;
  if (model.rest.state === 'running' && !isCountingDown(app)) {
    model.rest.state = activeWorkout?.restEndsAt ? 'reached-zero' : 'cancelled';
  }
}

function expectValidWorkout(workout: Workout): void {
  v.assert(WorkoutHeaderSchema, workout);
  v.assert(v.array(WorkoutSetSchema), workout.sets);
  const orders = workout.sets.map(({ order }) => order);
  expect(orders).toEqual([...new Set(orders)].sort((first, second) => first - second));
  const setTimes = workout.sets.flatMap((set) => [set.startedAt, set.lastRepAt, set.endedAt]);
  const times = [workout.startedAt, ...setTimes, workout.endedAt].filter(Boolean);
  expect(times).toEqual([...times].sort());
}

function expectAtMostOneRunningSet(app: WorkoutFixture, savedWorkouts: Workout[]): void {
  const { activeWorkout } = app.getState();
  const earlierSets = [
    ...savedWorkouts.flatMap(({ sets }) => sets),
    ...(activeWorkout?.sets.slice(0, -1) ?? []),
  ];
  expect(earlierSets.filter(({ endedAt }) => endedAt === null)).toEqual([]);
  expect(app.keepAwake.lockCount).toBe(getRunningSet(activeWorkout) ? 1 : 0);
}

function expectAtMostOneActiveWorkout(app: WorkoutFixture, savedWorkouts: Workout[]): void {
  const activeId = app.getState().activeWorkout?.id;
  expect(savedWorkouts.filter(({ id, status }) => status === 'active' || id === activeId)).toEqual([]);
}

function expectOneAlertAtZero(app: WorkoutFixture, rest: RestModel): void {
  const alertCount = app.restAlert.firedAlerts.length - rest.earlierAlertCount;
  if (rest.state !== 'reached-zero') expect(alertCount).toBe(0);
  else if (rest.wasClockSetForward) expect(alertCount).toBeLessThanOrEqual(1);
  else expect(alertCount).toBe(1);
}

export async function expectInvariants(app: WorkoutFixture, model: WorkoutModel): Promise<void> {
  const { activeWorkout } = app.getState();
  const savedWorkouts = await app.listSavedWorkouts();
  if (activeWorkout) expectValidWorkout(activeWorkout);
  savedWorkouts.forEach(expectValidWorkout);
  expectAtMostOneActiveWorkout(app, savedWorkouts);
  expectAtMostOneRunningSet(app, savedWorkouts);
  expectOneAlertAtZero(app, model.rest);
  expect(new Map(savedWorkouts.map((workout) => [workout.id, getLoggedSets(workout)]))).toEqual(
    model.savedSets,
  );
}
