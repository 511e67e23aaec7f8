import { unparse, type UnparseConfig } from 'papaparse';

import { type ExerciseId, getExercise } from '../domain/exercises';
import { getLocalStartTime } from '../domain/local-time';
import type { Workout } from '../domain/schemas';
import { getWeightKg, type Load } from '../domain/weights';
import { getDurationMs, getExerciseIds, getExerciseSets, getWorkoutName } from '../domain/workout-queries';
import { exportHistory, type ExportReport, type ExportRequest } from './history-export';

/** The semicolon layout of the Strong app, which other trackers import. */
const HEADER_ROW =
  'Workout #;Date;Workout Name;Duration (sec);Exercise Name;Set Order;Weight (kg);Reps;' +
  'RPE;Distance (meters);Seconds;Notes;Workout Notes';

/** Without it, Excel decodes the file with the system's code page and garbles non-ASCII notes. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

const UNPARSE_CONFIG: UnparseConfig = {
  delimiter: ';',
  newline: NEWLINE,
  quotes: true,
  // The default pattern of `escapeFormulae: true` misses text that contains a line break.
  escapeFormulae: /^\s*[=+\-@]/,
};

/** Importers match exercises by Strong's names. These differ from the usual "Name (Equipment)". */
const STRONG_EXERCISE_NAMES: Partial<Record<ExerciseId, string>> = {
  'pec-deck-fly': 'Pec Deck (Machine)',
  'leg-press': 'Leg Press',
  'hip-adduction': 'Hip Adductor (Machine)',
};

function getStrongExerciseName(exerciseId: ExerciseId): string {
  const { name, equipment } = getExercise(exerciseId);
  return STRONG_EXERCISE_NAMES[exerciseId] ?? `${name} (${equipment})`;
}

/** Two decimals are enough to convert back to the original 0.5 lb step. */
function getRoundedWeightKg(load: Load): number | null {
  return load.weight === null ? null : Math.round(getWeightKg(load) * 100) / 100;
}

/** An exercise's rows are consecutive, also in a superset, and Set Order restarts with each exercise. */
function formatWorkout(workout: Workout, workoutIndex: number): string {
  const localStartTime = getLocalStartTime(workout).format('YYYY-MM-DD HH:mm:ss');
  const workoutName = getWorkoutName(workout.sets);
  const durationSeconds = Math.round(getDurationMs(workout) / 1000);

  const rows = getExerciseIds(workout.sets).flatMap((exerciseId) => {
    const exerciseName = getStrongExerciseName(exerciseId);
    return getExerciseSets(workout.sets, exerciseId).map((set, setIndex) => [
      workoutIndex + 1,
      localStartTime,
      workoutName,
      durationSeconds,
      exerciseName,
      setIndex + 1,
      getRoundedWeightKg(set),
      set.reps,
      null, // RPE
      null, // Distance (meters)
      null, // Seconds: a value would mark the exercise as a timed one
      null, // Notes
      workout.note,
    ]);
  });
  return rows.length === 0 ? '' : unparse(rows, UNPARSE_CONFIG) + NEWLINE;
}

export function exportCsv(request: ExportRequest): Promise<ExportReport> {
  return exportHistory(request, {
    baseName: 'workouts',
    extension: 'csv',
    mimeType: 'text/csv',
    header: BYTE_ORDER_MARK + HEADER_ROW + NEWLINE,
    formatWorkout,
    footer: '',
  });
}
