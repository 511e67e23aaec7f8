import { match } from 'ts-pattern';

import { alignWithClock } from './clock-alignment';
import { HOUR_MS, SECOND_MS } from './durations';
import { getRemainingRestMs } from './rest';
import type { ExercisePreference, Workout, WorkoutSet } from './schemas';
import { applySetEvent, clampRepCount, type SetEvent } from './set-machine';
import { formatTimestamp } from './timestamps';
import { applyWorkoutEdit, updateSet, type WorkoutEdit } from './workout-edits';
import { getEndedSets, getLastActivityMs, getRunningSet } from './workout-queries';

/** A longer time without activity is left out of the duration of a set or a workout. */
const MAX_IDLE_MS = HOUR_MS;

const NO_REST = { restStartedAt: null, restEndsAt: null };

interface StartSetEvent {
  type: 'startSet';
  setId: string;
  preference: ExercisePreference;
  utcOffsetMinutes: number;
}

/** An event of the active workout. */
export type WorkoutEvent =
  | StartSetEvent
  | SetEvent
  | { type: 'adjustRest'; deltaSeconds: number }
  | { type: 'skipRest' }
  /** `repCount` is the final count of the running set, if there is one. */
  | { type: 'endSet'; repCount?: number }
  | { type: 'finish'; repCount?: number }
  | { type: 'edit'; edit: WorkoutEdit };

export function createActiveWorkout(id: string, nowMs: number, utcOffsetMinutes: number): Workout {
  const startedAt = formatTimestamp(nowMs);
  return {
    id,
    status: 'active',
    startedAt,
    utcOffsetMinutes,
    endedAt: null,
    note: null,
    ...NO_REST,
    sets: [],
  };
}

function isIdle(workout: Workout, nowMs: number): boolean {
  return nowMs - getLastActivityMs(workout) > MAX_IDLE_MS;
}

function getEndTimestamp(workout: Workout, nowMs: number): string {
  return formatTimestamp(isIdle(workout, nowMs) ? getLastActivityMs(workout) : nowMs);
}

function startSet(workout: Workout, event: StartSetEvent, nowMs: number): Workout {
  if (getRunningSet(workout)) return workout;

  const { setId, preference, utcOffsetMinutes } = event;
  const startedAt = formatTimestamp(nowMs);
  const lastSet = workout.sets.at(-1);
  const set: WorkoutSet = {
    id: setId,
    workoutId: workout.id,
    exerciseId: preference.exerciseId,
    order: lastSet ? lastSet.order + 1 : 0,
    reps: 0,
    weight: preference.lastWeight,
    unit: preference.unit,
    startedAt,
    endedAt: null,
    lastRepAt: null,
    restSeconds: preference.restSeconds,
    countMode: preference.countMode,
    edited: false,
    hasSampleGap: false,
  };
  // An empty workout that was left idle starts again with its first set.
  const restart = !lastSet && isIdle(workout, nowMs) ? { startedAt, utcOffsetMinutes } : {};
  return { ...workout, ...restart, ...NO_REST, sets: [...workout.sets, set] };
}

function endSet(workout: Workout, repCount: number | undefined, nowMs: number): Workout {
  const set = getRunningSet(workout);
  if (!set) return workout;

  const reps = clampRepCount(repCount ?? set.reps);
  return {
    ...updateSet(workout, set.id, { reps, endedAt: getEndTimestamp(workout, nowMs) }),
    restStartedAt: formatTimestamp(nowMs),
    restEndsAt: formatTimestamp(nowMs + set.restSeconds * SECOND_MS),
  };
}

/** A rest that is over stays over, so that it reaches zero only once. */
function adjustRest(workout: Workout, deltaMs: number, nowMs: number): Workout {
  const remainingMs = getRemainingRestMs(workout, nowMs);
  if (remainingMs === 0) return workout;
  return { ...workout, restEndsAt: formatTimestamp(nowMs + Math.max(0, remainingMs + deltaMs)) };
}

function skipRest(workout: Workout, nowMs: number): Workout {
  return adjustRest(workout, -getRemainingRestMs(workout, nowMs), nowMs);
}

/** Only ended sets can be edited, and a running set stays the last one. */
function canApplyEdit(workout: Workout, edit: WorkoutEdit): boolean {
  return match(edit)
    .with({ type: 'changeNote' }, () => true)
    .with({ type: 'restoreSet' }, ({ set: { order } }) =>
      workout.sets.every((set) => (set.endedAt === null ? order < set.order : order !== set.order)),
    )
    .otherwise(({ setId }) => getEndedSets(workout).some((set) => set.id === setId));
}

function editWorkout(workout: Workout, edit: WorkoutEdit): Workout {
  if (!canApplyEdit(workout, edit)) return workout;
  const editedWorkout = applyWorkoutEdit(workout, edit);
  return editedWorkout.sets.length === 0 ? { ...editedWorkout, ...NO_REST } : editedWorkout;
}

function updateRunningSet(workout: Workout, event: SetEvent, nowMs: number): Workout {
  const set = getRunningSet(workout);
  if (!set) return workout;
  const updatedSet = applySetEvent(set, event, nowMs);
  return updatedSet === set ? workout : updateSet(workout, set.id, updatedSet);
}

/** Returns `workout` itself when `event` does not apply to its state. */
export function applyWorkoutEvent(workout: Workout, event: WorkoutEvent, nowMs: number): Workout {
  return match(event)
    .with({ type: 'startSet' }, (startEvent) => startSet(workout, startEvent, nowMs))
    .with({ type: 'endSet' }, ({ repCount }) => endSet(workout, repCount, nowMs))
    .with({ type: 'adjustRest' }, ({ deltaSeconds }) => adjustRest(workout, deltaSeconds * SECOND_MS, nowMs))
    .with({ type: 'skipRest' }, () => skipRest(workout, nowMs))
    .with({ type: 'finish' }, ({ repCount }) => skipRest(endSet(workout, repCount, nowMs), nowMs))
    .with({ type: 'edit' }, ({ edit }) => editWorkout(workout, edit))
    .otherwise((setEvent) => updateRunningSet(workout, setEvent, nowMs));
}

/**
 * After process death, ends a running set at its last rep and starts its rest from there. Returns `workout`
 * itself when there is nothing to recover, so an interrupted recovery can be repeated.
 */
export function recoverWorkout(workout: Workout, nowMs: number): Workout {
  const alignedWorkout = alignWithClock(workout, nowMs, false);
  return endSet(alignedWorkout, undefined, getLastActivityMs(alignedWorkout));
}

/** `workout` must be finished: see the `finish` event. */
export function createSavedWorkout(workout: Workout, nowMs: number): Workout {
  return { ...workout, ...NO_REST, status: 'saved', endedAt: getEndTimestamp(workout, nowMs) };
}
