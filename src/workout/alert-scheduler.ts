import { getRemainingRestMs, getRestEndsAtMs } from '../domain/rest';
import type { ControllerContext } from './controller-context';

/** Keeps the `restAlert` service in sync with the rest in the store. */
export interface AlertScheduler {
  /** Schedules the alert for the rest in the store, or cancels it when there is no rest. */
  updateAlert(): void;
  /** Schedules a pending alert again, with the current settings. */
  rescheduleAlert(): void;
  cancelAlert(): void;
  /** Based on elapsed time, as the device's alert is, so setting the system clock has no effect on it. */
  isAlertPending(): boolean;
  /** The lifter may have changed the permission in the system settings. */
  recheckPermission(): void;
  /** A pending alert stays scheduled. */
  dispose(): void;
}

/** `correctClockChange` shifts the rest in the store if the system clock was set back. */
export function createAlertScheduler(
  { services, store }: ControllerContext,
  correctClockChange: () => void,
): AlertScheduler {
  const { clock, restAlert } = services;
  let cancelRestTimeout: (() => void) | null = null;
  let lastScheduleResult: 'scheduled' | 'failed' | null = null;

  function clearRestTimeout(): void {
    cancelRestTimeout?.();
    cancelRestTimeout = null;
  }

  async function checkPermission(): Promise<void> {
    const isGranted = await restAlert.requestPermission().catch(() => false);
    const isAlertDenied = !isGranted || lastScheduleResult === 'failed';
    if (isAlertDenied !== store.getState().isAlertDenied) store.setState({ isAlertDenied });
  }

  /** Schedules first, so that an unanswered permission prompt cannot delay the alert. */
  async function scheduleAlert(endsAtMs: number): Promise<void> {
    const { haptics, sound } = store.getState().settings;
    try {
      await restAlert.schedule({ endsAtMs, haptics, sound });
      lastScheduleResult = 'scheduled';
    } catch {
      lastScheduleResult = 'failed';
    }
    await checkPermission();
  }

  function cancelAlert(): void {
    clearRestTimeout();
    restAlert.cancel().catch(console.warn);
  }

  function updateAlert(): void {
    const endsAtMs = getRestEndsAtMs(store.getState().activeWorkout);
    if (endsAtMs === null) return cancelAlert();

    clearRestTimeout();
    cancelRestTimeout = clock.setTimeout(() => {
      cancelRestTimeout = null;
      correctClockChange();
    }, endsAtMs - clock.getNowMs());
    void scheduleAlert(endsAtMs);
  }

  function isAlertPending(): boolean {
    return cancelRestTimeout !== null;
  }

  function rescheduleAlert(): void {
    correctClockChange();
    const remainingMs = getRemainingRestMs(store.getState().activeWorkout, clock.getNowMs());
    if (isAlertPending() && remainingMs > 0) updateAlert();
  }

  function recheckPermission(): void {
    // Before the first rest, the check would show the permission prompt out of context.
    if (lastScheduleResult !== null) void checkPermission();
  }

  return {
    updateAlert,
    rescheduleAlert,
    cancelAlert,
    isAlertPending,
    recheckPermission,
    dispose: clearRestTimeout,
  };
}
