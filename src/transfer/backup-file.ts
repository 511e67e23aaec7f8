import * as v from 'valibot';

import {
  type ExercisePreferences,
  ExercisePreferenceSchema,
  type Settings,
  SettingsSchema,
} from '../domain/schemas';
import type { PickedFile } from '../services/file-sharing';
import { BackupError } from './backup-error';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_SIZE_BYTES, MAX_BACKUP_SIZE_MB } from './backup-format';
import { parseRecord } from './backup-validation';

const SignatureSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });
const VersionSchema = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)) });
const ListsSchema = v.object({ preferences: v.array(v.unknown()), workouts: v.array(v.unknown()) });

interface BackupFile {
  settings: Settings;
  preferences: ExercisePreferences;
  /** Not validated yet. */
  workoutEntries: unknown[];
}

function createForeignFileError(): BackupError {
  return new BackupError(
    'foreign',
    'This file isn’t a backup from this app. Choose a .json file whose name starts with “workout-backup”.',
  );
}

async function readText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new BackupError(
      'too-large',
      `This file is too large. A backup can be up to ${MAX_BACKUP_SIZE_MB} MB.`,
    );
  }
  try {
    return await file.readText();
  } catch (cause) {
    throw new BackupError(
      'unreadable',
      'This file couldn’t be opened. Save it to your phone and try again.',
      { cause },
    );
  }
}

/** Also true for a backup that ends before its format name does. */
function hasBackupSignature(json: string): boolean {
  return json.includes(`"${BACKUP_FORMAT}"`) || `{"format":"${BACKUP_FORMAT}`.startsWith(json);
}

function parseJson(text: string): unknown {
  try {
    // `JSON.parse` rejects a byte-order mark. Removing it with `trim` would copy the text of every file.
    return JSON.parse(text.startsWith('\uFEFF') ? text.slice(1) : text);
  } catch (cause) {
    const json = text.trim();
    if (json === '') throw new BackupError('empty', 'This file is empty. Copy or download the backup again.');
    if (!hasBackupSignature(json)) throw createForeignFileError();
    throw new BackupError('truncated', 'This backup is cut short or damaged. Copy or download it again.', {
      cause,
    });
  }
}

function parsePreferences(entries: unknown[]): ExercisePreferences {
  const preferences: ExercisePreferences = {};
  entries.forEach((entry, index) => {
    const preference = parseRecord(ExercisePreferenceSchema, entry, () => `exercise setting ${index + 1}`);
    preferences[preference.exerciseId] = preference;
  });
  return preferences;
}

/** Validates everything but the workouts. Rejects with BackupError. */
export async function readBackupFile(file: PickedFile): Promise<BackupFile> {
  const backup = parseJson(await readText(file));
  if (!v.is(SignatureSchema, backup)) throw createForeignFileError();

  // The version is checked first, because a newer file may have any layout.
  const { version } = parseRecord(VersionSchema, backup, () => 'it');
  if (version > BACKUP_VERSION) {
    throw new BackupError(
      'newer-version',
      'This backup is from a newer version of the app. Update the app and try again.',
    );
  }

  const { preferences, workouts } = parseRecord(ListsSchema, backup, () => 'it');
  return {
    settings: parseRecord(SettingsSchema, backup.settings, () => 'its settings section'),
    preferences: parsePreferences(preferences),
    workoutEntries: workouts,
  };
}
