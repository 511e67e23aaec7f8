import { getLocalTime } from '../domain/local-time';
import type { Workout } from '../domain/schemas';
import type { Clock } from '../services/clock';
import type { FileSharing, OutgoingFile } from '../services/file-sharing';
import type { HistoryStore, PageCursor, WorkoutPage } from '../storage/history-store';
import { BATCH_SIZE, type ProgressListener, yieldToEventLoop } from './progress';

export interface ExportRequest {
  history: HistoryStore;
  fileSharing: FileSharing;
  clock: Clock;
  onProgress: ProgressListener;
}

export interface ExportReport {
  workoutCount: number;
  /** Stored workouts and sets that failed validation and are not in the file. */
  invalidRowCount: number;
}

interface ExportFormat {
  baseName: string;
  extension: string;
  mimeType: OutgoingFile['mimeType'];
  header: string;
  /** `workoutIndex` counts from 0 across the whole file. */
  formatWorkout(workout: Workout, workoutIndex: number): string;
  footer: string;
}

/** Streams the saved workouts into a shared file, oldest first, with one page in memory at a time. */
export async function exportHistory(
  { history, fileSharing, clock, onProgress }: ExportRequest,
  format: ExportFormat,
): Promise<ExportReport> {
  const { workoutCount: storedCount, invalidRowCount } = await history.countRows();
  let exportedCount = 0;

  async function* generateChunks(): AsyncGenerator<string> {
    yield format.header;
    let cursor: PageCursor | null = null;
    do {
      const page: WorkoutPage = await history.listWorkouts({
        cursor,
        limit: BATCH_SIZE,
        order: 'oldest-first',
      });
      yield page.workouts
        .map((workout, index) => format.formatWorkout(workout, exportedCount + index))
        .join('');
      exportedCount += page.workouts.length;
      onProgress(exportedCount < storedCount ? exportedCount / storedCount : 1);
      cursor = page.nextCursor;
      if (cursor) await yieldToEventLoop();
    } while (cursor);
    yield format.footer;
  }

  const localDate = getLocalTime(clock.getNowMs(), clock.getUtcOffsetMinutes()).format('YYYY-MM-DD');
  await fileSharing.shareFile({
    name: `${format.baseName}-${localDate}.${format.extension}`,
    mimeType: format.mimeType,
    chunks: generateChunks(),
  });
  return { workoutCount: exportedCount, invalidRowCount };
}
