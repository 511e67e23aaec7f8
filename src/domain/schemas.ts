import * as v from 'valibot';

import { COUNT_MODES, EXERCISE_IDS, type ExerciseId } from './exercises';
import {
  MAX_NOTE_LENGTH,
  MAX_REPS,
  MAX_REST_SECONDS,
  MAX_UTC_OFFSET_MINUTES,
  MAX_WEIGHT,
  MIN_REST_SECONDS,
  WEIGHT_RESOLUTION,
} from './limits';

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export const SENSITIVITIES = ['low', 'normal', 'high'] as const;

function createIntegerSchema(minimum: number, maximum: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
}

/** SQLite cuts text at NUL, and cannot encode a lone surrogate, such as half of a truncated emoji. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(/[\0\ud800-\udfff]/gu, '');
}

const TextSchema = v.pipe(
  v.string(),
  v.check(
    (text) => removeUnstorableCharacters(text) === text,
    'Expected text without NUL or lone surrogates',
  ),
);
const IdSchema = v.pipe(TextSchema, v.nonEmpty());

const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[1-3]\d)T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const MIN_DAYS_PER_MONTH = 28;

/** `Date` is slow, so it checks only the days that a month may lack. It rolls 30 February over into March. */
function isTimestamp(text: string): boolean {
  const day = Number(text.slice('YYYY-MM-'.length, 'YYYY-MM-DD'.length));
  return TIMESTAMP_PATTERN.test(text) && (day <= MIN_DAYS_PER_MONTH || new Date(text).getUTCDate() === day);
}

/** Exactly the output of `Date.toISOString()`, so that text order equals time order. */
const TimestampSchema = v.pipe(
  v.string(),
  v.check(isTimestamp, 'Expected a UTC timestamp with milliseconds'),
);

const WeightSchema = v.nullable(
  v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_WEIGHT), v.multipleOf(WEIGHT_RESOLUTION)),
);
const WeightUnitSchema = v.picklist(WEIGHT_UNITS);
const RestSecondsSchema = createIntegerSchema(MIN_REST_SECONDS, MAX_REST_SECONDS);
const CountModeSchema = v.picklist(COUNT_MODES);

export const ExerciseIdSchema = v.picklist(EXERCISE_IDS);

export const WorkoutSetSchema = v.object({
  id: IdSchema,
  workoutId: IdSchema,
  exerciseId: ExerciseIdSchema,
  /** Sort key within the workout. Deleting a set leaves a gap. */
  order: createIntegerSchema(0, Number.MAX_SAFE_INTEGER),
  reps: createIntegerSchema(0, MAX_REPS),
  weight: WeightSchema,
  unit: WeightUnitSchema,
  startedAt: TimestampSchema,
  /** Null while the set is running. */
  endedAt: v.nullable(TimestampSchema),
  /** Recovery after process death ends a running set at this time. */
  lastRepAt: v.nullable(TimestampSchema),
  restSeconds: RestSecondsSchema,
  countMode: CountModeSchema,
  edited: v.boolean(),
  /** The sensor stopped for a while during the set, so reps may be missing. */
  hasSampleGap: v.boolean(),
});

/** A workout without its sets. */
export const WorkoutHeaderSchema = v.object({
  id: IdSchema,
  status: v.picklist(['active', 'saved']),
  startedAt: TimestampSchema,
  /** Local time minus UTC where and when the workout started: 60 for UTC+1. */
  utcOffsetMinutes: createIntegerSchema(-MAX_UTC_OFFSET_MINUTES, MAX_UTC_OFFSET_MINUTES),
  endedAt: v.nullable(TimestampSchema),
  note: v.nullable(v.pipe(TextSchema, v.maxCodePoints(MAX_NOTE_LENGTH))),
  /** Both are set from End set until the next set starts, also after the rest has reached zero. */
  restStartedAt: v.nullable(TimestampSchema),
  restEndsAt: v.nullable(TimestampSchema),
});

/** What the next set of an exercise starts with. */
export const ExercisePreferenceSchema = v.object({
  exerciseId: ExerciseIdSchema,
  restSeconds: RestSecondsSchema,
  lastWeight: WeightSchema,
  unit: WeightUnitSchema,
  countMode: CountModeSchema,
});

export const SettingsSchema = v.object({
  unit: WeightUnitSchema,
  haptics: v.boolean(),
  sound: v.boolean(),
  sensitivity: v.picklist(SENSITIVITIES),
});

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type Sensitivity = (typeof SENSITIVITIES)[number];
export type WorkoutSet = v.InferOutput<typeof WorkoutSetSchema>;
export type WorkoutHeader = v.InferOutput<typeof WorkoutHeaderSchema>;
export type ExercisePreference = v.InferOutput<typeof ExercisePreferenceSchema>;
export type ExercisePreferences = Partial<Record<ExerciseId, ExercisePreference>>;
export type Settings = v.InferOutput<typeof SettingsSchema>;

export interface Workout extends WorkoutHeader {
  /** Sorted by `order`. Only the last set of an active workout can be running. */
  sets: WorkoutSet[];
}
