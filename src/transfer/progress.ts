/** Receives the completed part of the work, from 0 to 1. The value never decreases. */
export type ProgressListener = (fraction: number) => void;

/** The number of workouts processed between two progress reports. */
export const BATCH_SIZE = 100;

/** Lets React render. Awaiting a resolved promise would not, because microtasks run before the next task. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
