import { createWorkout } from '../builders';

/** 8 reps of Bench Press at 60 kg, a week before the default workout. */
export const EARLIER_WORKOUT = createWorkout({ id: 'earlier', startedAt: '2026-12-30T17:00:00.000Z' });

/** Beats each record of `EARLIER_WORKOUT`. */
export const RECORD_WORKOUT = createWorkout({
  sets: [
    { weight: 70, reps: 6 },
    { weight: 40, reps: 15 },
  ],
});
