import * as v from 'valibot';

import { WorkoutHeaderSchema, WorkoutSetSchema } from '../domain/schemas';

/** A workout that reads back whole after it has been split into rows. */
export const StoredWorkoutSchema = v.pipe(
  v.object({ ...WorkoutHeaderSchema.entries, sets: v.array(WorkoutSetSchema) }),
  v.check(
    ({ id, sets }) => sets.every((set) => set.workoutId === id),
    ({ input }) => `Workout "${input.id}" has a set with another workoutId.`,
  ),
  v.check(
    ({ sets }) => new Set(sets.map((set) => set.id)).size === sets.length,
    ({ input }) => `Workout "${input.id}" has two sets with the same id.`,
  ),
);
