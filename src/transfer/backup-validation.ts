import * as v from 'valibot';

import type { ExercisePreference, Settings, Workout, WorkoutSet } from '../domain/schemas';
import { BackupError } from './backup-error';

type RecordField = keyof Workout | keyof WorkoutSet | keyof Settings | keyof ExercisePreference;

const FIELD_LABELS: Partial<Record<string, string>> = {
  version: 'version number',
  preferences: 'list of exercise settings',
  workouts: 'list of workouts',
  id: 'ID',
  status: 'status',
  startedAt: 'start time',
  utcOffsetMinutes: 'time zone',
  endedAt: 'end time',
  note: 'note',
  restStartedAt: 'rest timer',
  restEndsAt: 'rest timer',
  sets: 'list of sets',
  workoutId: 'workout',
  exerciseId: 'exercise',
  order: 'position',
  reps: 'rep count',
  weight: 'weight',
  lastWeight: 'weight',
  unit: 'weight unit',
  lastRepAt: 'last rep time',
  restSeconds: 'rest time',
  countMode: 'counting mode',
  edited: '“edited” mark',
  hasSampleGap: '“check reps” mark',
  haptics: 'haptics choice',
  sound: 'sound choice',
  sensitivity: 'sensitivity',
} satisfies Record<RecordField | 'version' | 'preferences' | 'workouts', string>;

/**
 * Parses `input`, or throws a BackupError that names its first invalid field. `describeRecord` returns
 * the subject of that sentence, and runs only on failure.
 */
export function parseRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  describeRecord: () => string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input);
  if (result.success) return result.output;

  const fieldLabel = FIELD_LABELS[String(result.issues[0].path?.[0].key)];
  const problem = fieldLabel ? `has no valid ${fieldLabel}` : 'is missing or unreadable';
  throw new BackupError('invalid-value', `This backup is damaged: ${describeRecord()} ${problem}.`, {
    cause: new v.ValiError(result.issues),
  });
}

export function assertUniqueIds(records: { id: string }[], describeRecord: (index: number) => string): void {
  const ids = new Set<string>();
  records.forEach(({ id }, index) => {
    if (ids.has(id)) {
      throw new BackupError(
        'duplicate-id',
        `This backup is damaged: ${describeRecord(index)} is listed twice.`,
      );
    }
    ids.add(id);
  });
}
