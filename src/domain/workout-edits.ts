import { match } from 'ts-pattern';
import * as v from 'valibot';

import {
  removeUnstorableCharacters,
  type Workout,
  WorkoutHeaderSchema,
  type WorkoutSet,
  WorkoutSetSchema,
} from './schemas';
import type { Load } from './weights';

/** A manual change to an active or a saved workout. */
export type WorkoutEdit =
  | { type: 'changeReps'; setId: string; reps: number }
  | { type: 'changeLoad'; setId: string; load: Load }
  | { type: 'deleteSet'; setId: string }
  | { type: 'restoreSet'; set: WorkoutSet }
  | { type: 'confirmSet'; setId: string }
  | { type: 'changeNote'; note: string };

function normalizeNote(note: string): string | null {
  return removeUnstorableCharacters(note).trim() || null;
}

/** Throws a `ValiError` when a value of `edit` is outside its range. */
export function validateWorkoutEdit(edit: WorkoutEdit): void {
  match(edit)
    .with({ type: 'changeReps' }, ({ reps }) => v.parse(WorkoutSetSchema.entries.reps, reps))
    .with({ type: 'changeLoad' }, ({ load }) => v.parse(WorkoutSetSchema.entries.weight, load.weight))
    .with({ type: 'restoreSet' }, ({ set }) => v.parse(WorkoutSetSchema, set))
    .with({ type: 'changeNote' }, ({ note }) =>
      v.parse(WorkoutHeaderSchema.entries.note, normalizeNote(note)),
    )
    .with({ type: 'deleteSet' }, { type: 'confirmSet' }, () => undefined)
    .exhaustive();
}

export function updateSet(workout: Workout, setId: string, changes: Partial<WorkoutSet>): Workout {
  return { ...workout, sets: workout.sets.map((set) => (set.id === setId ? { ...set, ...changes } : set)) };
}

function removeSet(sets: WorkoutSet[], setId: string): WorkoutSet[] {
  return sets.filter((set) => set.id !== setId);
}

export function applyWorkoutEdit(workout: Workout, edit: WorkoutEdit): Workout {
  return match(edit)
    .with({ type: 'changeReps' }, ({ setId, reps }) =>
      updateSet(workout, setId, { reps, edited: true, hasSampleGap: false }),
    )
    .with({ type: 'changeLoad' }, ({ setId, load }) =>
      updateSet(workout, setId, { weight: load.weight, unit: load.unit, edited: true }),
    )
    .with({ type: 'confirmSet' }, ({ setId }) => updateSet(workout, setId, { hasSampleGap: false }))
    .with({ type: 'deleteSet' }, ({ setId }) => ({ ...workout, sets: removeSet(workout.sets, setId) }))
    .with({ type: 'restoreSet' }, ({ set }) => ({
      ...workout,
      sets: [set, ...removeSet(workout.sets, set.id)].sort((first, second) => first.order - second.order),
    }))
    .with({ type: 'changeNote' }, ({ note }) => ({ ...workout, note: normalizeNote(note) }))
    .exhaustive();
}
