import type { Services } from '../services/services';
import { STORAGE_FULL_MESSAGE } from './workout-controller';

/** Longer than a pause between reps. A failure after this is a new attempt, and is reported again. */
const STREAK_TIMEOUT_MS = 15_000;

/**
 * Decides how a failed write is reported. `action`: every time. `rep` and `stepper`: once for a streak of
 * failures. `automatic`: only through `hasUnwrittenChanges`, since the lifter did nothing that failed.
 */
export type WriteCause = 'action' | 'rep' | 'stepper' | 'automatic';

export function createWriteFailureReporter({ clock, toast }: Services) {
  let lastFailure: { cause: WriteCause; timeMs: number } | null = null;

  return function reportWriteResult(cause: WriteCause, isWritten: boolean): void {
    if (isWritten) lastFailure = null;
    if (isWritten || cause === 'automatic') return;

    const timeMs = clock.getNowMs();
    const isStreak =
      cause !== 'action' && cause === lastFailure?.cause && timeMs - lastFailure.timeMs < STREAK_TIMEOUT_MS;
    lastFailure = { cause, timeMs };
    if (!isStreak) toast.show(STORAGE_FULL_MESSAGE, 'error');
  };
}
