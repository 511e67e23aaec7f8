import type { Row, Store, Table, Tables } from 'tinybase/store';
import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '../domain/preferences';
import {
  type ExercisePreferences,
  ExercisePreferenceSchema,
  type Settings,
  SettingsSchema,
  type Workout,
  WorkoutHeaderSchema,
  WorkoutSetSchema,
} from '../domain/schemas';
import type { CurrentState } from './current-state-store';
import { DatabaseError } from './database-error';
import { StoredWorkoutSchema } from './stored-workout-schema';

const SCHEMA_VERSION = 1;
const SETTINGS_ROW_ID = 'settings';
const SETTING_NAMES = v.keyof(SettingsSchema).options;

const SchemaVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

/** `note` is JSON text, because tinybase drops a cell that is U+FFFC or starts with U+FFFD. */
const WorkoutRowSchema = v.object({
  ...WorkoutHeaderSchema.entries,
  note: v.pipe(v.string(), v.parseJson(), WorkoutHeaderSchema.entries.note),
});

/** What the file held besides the state. Every write puts it back. */
interface HiddenContent {
  tables: Tables;
  invalidSettings: Row;
}

/** Removes the rows that match `schema` from `table`, at most `limit` of them, and returns them parsed. */
function extractRows<Output>(schema: v.GenericSchema<unknown, Output>, table: Table = {}, limit = Infinity) {
  const rows: Output[] = [];
  for (const [rowId, row] of Object.entries(table)) {
    const result = v.safeParse(schema, row);
    if (result.success && rows.length < limit) {
      rows.push(result.output);
      Reflect.deleteProperty(table, rowId);
    }
  }
  return rows;
}

function extractWorkout(tables: Tables): Workout | null {
  const [header] = extractRows(WorkoutRowSchema, tables.Workout, 1);
  if (!header) return null;
  const OwnSetSchema = v.object({ ...WorkoutSetSchema.entries, workoutId: v.literal(header.id) });
  const sets = extractRows(OwnSetSchema, tables.WorkoutSet);
  return { ...header, sets: sets.sort((first, second) => first.order - second.order) };
}

function extractPreferences(tables: Tables): ExercisePreferences {
  const preferences = extractRows(ExercisePreferenceSchema, tables.ExercisePref);
  return Object.fromEntries(preferences.map((preference) => [preference.exerciseId, preference]));
}

/** Each setting falls back to its default alone. */
function parseSettings(row: Row): { settings: Settings; invalidSettings: Row } {
  const validSettings: Row = {};
  const invalidSettings: Row = {};
  for (const name of SETTING_NAMES) {
    const cell = row[name];
    if (v.is(SettingsSchema.entries[name], cell)) validSettings[name] = cell;
    else if (cell !== undefined) invalidSettings[name] = cell;
  }
  return { settings: { ...DEFAULT_SETTINGS, ...validSettings }, invalidSettings };
}

/** Throws unless this release can read and write the loaded `store`. */
export function checkSchemaVersion(store: Store): void {
  const schemaVersion = store.getCell('Settings', SETTINGS_ROW_ID, 'schemaVersion');
  if (!v.is(SchemaVersionSchema, schemaVersion)) throw new DatabaseError('current-state', 'corrupt');
  if (schemaVersion > SCHEMA_VERSION) throw new DatabaseError('current-state', 'newer-version');
}

export function readTables(store: Store): { state: CurrentState; hiddenContent: HiddenContent } {
  // `getTables` returns a copy, in which the extraction leaves only the hidden rows.
  const tables = store.getTables();
  delete tables.Settings;
  const { settings, invalidSettings } = parseSettings(store.getRow('Settings', SETTINGS_ROW_ID));
  const state = { activeWorkout: extractWorkout(tables), preferences: extractPreferences(tables), settings };
  return { state, hiddenContent: { tables, invalidSettings } };
}

function writeWorkout(store: Store, workout: Workout): void {
  const { sets, ...header } = v.parse(StoredWorkoutSchema, workout);
  store.setRow('Workout', header.id, { ...header, note: JSON.stringify(header.note) });
  for (const set of sets) store.setRow('WorkoutSet', set.id, set);
}

function writeSettings(store: Store, settings: Settings, invalidSettings: Row): void {
  const row: Row = { ...v.parse(SettingsSchema, settings), schemaVersion: SCHEMA_VERSION };
  for (const name of SETTING_NAMES) {
    // An invalid cell reads as the default, so it can stay until the lifter chooses another value.
    const invalidCell = invalidSettings[name];
    if (invalidCell !== undefined && settings[name] === DEFAULT_SETTINGS[name]) row[name] = invalidCell;
  }
  store.setRow('Settings', SETTINGS_ROW_ID, row);
}

function writeHiddenRows(store: Store, tables: Tables): void {
  for (const [tableId, table] of Object.entries(tables)) {
    for (const [rowId, row] of Object.entries(table)) {
      if (store.hasRow(tableId, rowId)) store.addRow(tableId, row);
      else store.setRow(tableId, rowId, row);
    }
  }
}

/** Replaces the tables of `store` in memory. Throws a ValiError when `state` is invalid. */
export function writeTables(store: Store, state: CurrentState, hiddenContent: HiddenContent): void {
  store.delTables();
  if (state.activeWorkout) writeWorkout(store, state.activeWorkout);
  for (const preference of v.parse(v.array(ExercisePreferenceSchema), Object.values(state.preferences))) {
    store.setRow('ExercisePref', preference.exerciseId, preference);
  }
  writeSettings(store, state.settings, hiddenContent.invalidSettings);
  writeHiddenRows(store, hiddenContent.tables);
}
