import type { ExercisePreferences, Settings, Workout } from '../domain/schemas';
import type { OutgoingFile } from '../services/file-sharing';
import { BackupError } from './backup-error';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
  SET_FIELDS,
} from './backup-format';
import { exportHistory, type ExportReport, type ExportRequest } from './history-export';

interface BackupRequest extends ExportRequest {
  settings: Settings;
  preferences: ExercisePreferences;
}

/** The JSON document up to the opening bracket of `workouts`, whose elements are streamed. */
function formatHeader({ settings, preferences }: BackupRequest): string {
  return [
    `{"format":"${BACKUP_FORMAT}"`,
    `"version":${BACKUP_VERSION}`,
    `"settings":${JSON.stringify(settings)}`,
    `"preferences":${JSON.stringify(Object.values(preferences))}`,
    '"workouts":[',
  ].join(',\n');
}

function formatWorkout({ sets, ...header }: Workout, workoutIndex: number): string {
  const separator = workoutIndex === 0 ? '\n' : ',\n';
  const setRows = sets.map((set) => SET_FIELDS.map((field) => set[field]));
  return separator + JSON.stringify({ ...header, sets: setRows });
}

async function* enforceSizeLimit(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  const encoder = new TextEncoder();
  let sizeBytes = 0;
  for await (const chunk of chunks) {
    sizeBytes += encoder.encode(chunk).length;
    if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
      throw new BackupError(
        'too-large',
        `Your history is over the ${MAX_BACKUP_SIZE_MB} MB that a backup can hold. Export it as CSV to keep a copy.`,
      );
    }
    yield chunk;
  }
}

/** Rejects with BackupError, and shares nothing, if the file would be too large to restore. */
export function exportBackup(request: BackupRequest): Promise<ExportReport> {
  const shareFile = (file: OutgoingFile) =>
    request.fileSharing.shareFile({ ...file, chunks: enforceSizeLimit(file.chunks) });
  const limitedRequest = { ...request, fileSharing: { shareFile } };

  return exportHistory(limitedRequest, {
    baseName: 'workout-backup',
    extension: 'json',
    mimeType: 'application/json',
    header: formatHeader(request),
    formatWorkout,
    footer: '\n]}\n',
  });
}
