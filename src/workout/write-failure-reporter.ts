import type { Services } from '../services/services';
import { STORAGE_FULL_MESSAGE } from './workout-controller';

/** Longer than a pause between reps. A failure after this is a new attempt, and is reported again. */
const REPEAT_WINDOW_MS = 15_000;

/**
 * Decides how a failed write is reported.
 * - `action`: every time.
 * - `rep`, and `input` for a stepper step or a typed character: once for consecutive failures.
 * - `automatic`: only through `hasUnwrittenChanges`, since no action of the lifter failed.
 */
export type WriteCause = 'action' | 'rep' | 'input' | 'automatic';

export function createWriteFailureReporter({ clock, toast }: Services) {
  let lastFailure: { cause: WriteCause; timeMs: number } | null = null;

  return function reportWriteResult(cause: WriteCause, isWritten: boolean): void {
    if (isWritten) lastFailure = null;
    if (isWritten || cause === 'automatic') return;

    const timeMs = clock.getNowMs();
    const isRepeat =
      cause !== 'action' && cause === lastFailure?.cause && timeMs - lastFailure.timeMs < REPEAT_WINDOW_MS;
    lastFailure = { cause, timeMs };
    if (!isRepeat) toast.show(STORAGE_FULL_MESSAGE, 'error');
  };
}
