import type { MotionSample } from '../counting/motion-sample';
import type { Services } from '../services/services';
import type { Unsubscribe } from '../services/subscription';

/** Longer than this without a sample is a gap and, in the foreground, an unavailable sensor. */
const SAMPLE_TIMEOUT_MS = 2000;
/** Silence is measured in checks, not in clock time, so that one late timeout cannot report it. */
const SILENCE_CHECK_INTERVAL_MS = 500;

interface SensorListeners {
  onSample(sample: MotionSample): void;
  onSampleGap(): void;
  /** A sensor that was only silent becomes available again with its next sample. */
  onAvailabilityChange(isAvailable: boolean): void;
}

/** Streams the motion sensor until the returned function is called. That call also reports a trailing gap. */
export function monitorSensor(
  { appState, clock, motionSensor }: Services,
  listeners: SensorListeners,
): Unsubscribe {
  const startedAtMs = clock.getNowMs();
  let lastSampleTimeMs = 0;
  let lastReceivedAtMs: number | null = null;
  let isAvailable = true;
  let isStopped = false;
  let unsubscribeSensor: Unsubscribe | undefined;
  let cancelSilenceCheck = scheduleSilenceCheck();

  function setAvailable(value: boolean): void {
    if (isStopped || value === isAvailable) return;
    isAvailable = value;
    listeners.onAvailabilityChange(value);
  }

  function scheduleSilenceCheck(previousSilenceMs = 0): () => void {
    const previousSampleTimeMs = lastSampleTimeMs;
    return clock.setTimeout(() => {
      const isSilent = lastSampleTimeMs === previousSampleTimeMs;
      const silenceMs = isSilent ? previousSilenceMs + SILENCE_CHECK_INTERVAL_MS : 0;
      if (silenceMs < SAMPLE_TIMEOUT_MS) {
        cancelSilenceCheck = scheduleSilenceCheck(silenceMs);
        return;
      }
      if (lastReceivedAtMs !== null) listeners.onSampleGap();
      setAvailable(false);
    }, SILENCE_CHECK_INTERVAL_MS);
  }

  function restartSilenceCheck(): void {
    cancelSilenceCheck();
    cancelSilenceCheck = scheduleSilenceCheck();
  }

  function handleSample(sample: MotionSample): void {
    if (!isAvailable) {
      restartSilenceCheck();
      setAvailable(true);
    }
    if (sample.t - lastSampleTimeMs > SAMPLE_TIMEOUT_MS) listeners.onSampleGap();
    lastSampleTimeMs = sample.t;
    lastReceivedAtMs = clock.getNowMs();
    listeners.onSample(sample);
  }

  async function subscribeToSensor(): Promise<void> {
    if (!(await motionSensor.isAvailable())) setAvailable(false);
    else if (!isStopped) unsubscribeSensor = motionSensor.subscribe(handleSample);
  }

  subscribeToSensor().catch(() => setAvailable(false));
  // The system stops the sensor in the background. That leaves a gap, but the sensor still works.
  const unsubscribeAppState = appState.subscribe((status) =>
    status === 'background' ? cancelSilenceCheck() : restartSilenceCheck(),
  );

  return () => {
    isStopped = true;
    cancelSilenceCheck();
    unsubscribeAppState();
    unsubscribeSensor?.();
    const finalGapMs = clock.getNowMs() - (lastReceivedAtMs ?? startedAtMs);
    if (isAvailable && finalGapMs > SAMPLE_TIMEOUT_MS) listeners.onSampleGap();
  };
}
