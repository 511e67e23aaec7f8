import { getLocalTime, LOCAL_DATE_FORMAT } from '../domain/local-time';
import type { Workout } from '../domain/schemas';
import { getEndedSets } from '../domain/workout-queries';
import type { Clock } from '../services/clock';
import type { FileSharing, OutgoingFile } from '../services/file-sharing';
import type { HistoryStore, PageCursor, WorkoutPage } from '../storage/history-store';
import { BATCH_SIZE, type ProgressListener, yieldToEventLoop } from './progress';

export interface ExportRequest {
  history: HistoryStore;
  fileSharing: Pick<FileSharing, 'shareFile'>;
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

async function* readPages(history: HistoryStore): AsyncGenerator<Workout[]> {
  let cursor: PageCursor | null = null;
  do {
    if (cursor) await yieldToEventLoop();
    const page: WorkoutPage = await history.listWorkouts({
      cursor,
      limit: BATCH_SIZE,
      order: 'oldest-first',
    });
    yield page.workouts;
    cursor = page.nextCursor;
  } while (cursor);
}

/** Streams the saved workouts into a shared file, oldest first, with one page in memory at a time. */
export async function exportHistory(
  { history, fileSharing, clock, onProgress }: ExportRequest,
  format: ExportFormat,
): Promise<ExportReport> {
  const { workoutCount: storedCount, invalidRowCount } = await history.countRows();
  const report: ExportReport = { workoutCount: 0, invalidRowCount };

  /** An unfinished workout or set counts as invalid, because a restore would refuse the file for it. */
  function exportWorkout(workout: Workout): string {
    if (workout.status !== 'saved') {
      report.invalidRowCount += 1;
      return '';
    }
    const sets = getEndedSets(workout);
    const text = format.formatWorkout({ ...workout, sets }, report.workoutCount);
    report.workoutCount += 1;
    report.invalidRowCount += workout.sets.length - sets.length;
    return text;
  }

  async function* generateChunks(): AsyncGenerator<string> {
    yield format.header;
    for await (const workouts of readPages(history)) {
      yield workouts.map(exportWorkout).join('');
      if (report.workoutCount < storedCount) onProgress(report.workoutCount / storedCount);
    }
    yield format.footer;
    onProgress(1);
  }

  const localDate = getLocalTime(clock.getNowMs(), clock.getUtcOffsetMinutes()).format(LOCAL_DATE_FORMAT);
  await fileSharing.shareFile({
    name: `${format.baseName}-${localDate}.${format.extension}`,
    mimeType: format.mimeType,
    chunks: generateChunks(),
  });
  return report;
}
