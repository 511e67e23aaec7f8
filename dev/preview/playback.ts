import { create } from 'zustand';

import type { MotionSample } from '../../src/counting/motion-sample';
import type { WorkoutSet } from '../../src/domain/schemas';
import { getRunningSet } from '../../src/domain/workout-queries';
import { parseRecording } from '../parse-recording';
import { useStoredWorkout } from '../stand-ins/browser-databases';
import { advanceClock } from '../stand-ins/simulated-clock';
import { createSyntheticSet } from '../synthetic-motion/synthetic-set';
import { emitDoubleTap, previewServices } from './preview-services';
import { usePreviewSettings } from './preview-settings';

const TICK_MS = 40;
const DOUBLE_TAP_INTERVAL_MS = 1500;

const { clock, motionSensor } = previewServices;

/** From 0 to 1 while a set is being performed, and null otherwise. */
export const usePlaybackProgress = create<number | null>(() => null);

function getRunningSetId(): string | undefined {
  return getRunningSet(useStoredWorkout.getState().workout)?.id;
}

/** Runs the clock at the playback speed for `durationMs`, or until the running set ends. */
async function runPlayback(durationMs: number): Promise<void> {
  const setId = getRunningSetId();
  const startedAtMs = clock.getNowMs();
  const getProgress = () => (clock.getNowMs() - startedAtMs) / durationMs;
  while (getProgress() < 1 && getRunningSetId() === setId) {
    usePlaybackProgress.setState(getProgress());
    const { playbackSpeed } = usePreviewSettings.getState();
    if (playbackSpeed > 1) advanceClock(TICK_MS * (playbackSpeed - 1));
    await new Promise((resolve) => setTimeout(resolve, TICK_MS));
  }
  usePlaybackProgress.setState(null);
}

function playSamples(samples: MotionSample[]): Promise<void> {
  motionSensor.playSamples(samples);
  return runPlayback(samples.at(-1)?.t ?? 0);
}

async function playDoubleTaps(tapCount: number): Promise<void> {
  const cancellations = Array.from({ length: tapCount }, (_, index) =>
    clock.setTimeout(emitDoubleTap, index * DOUBLE_TAP_INTERVAL_MS),
  );
  await runPlayback(tapCount * DOUBLE_TAP_INTERVAL_MS);
  cancellations.forEach((cancelTimeout) => cancelTimeout());
}

/** Performs `repCount` reps as a lifter would: synthetic motion in auto mode, double-taps in tap mode. */
export function performSet({ exerciseId, countMode, order }: WorkoutSet, repCount: number): Promise<void> {
  if (countMode === 'tap') return playDoubleTaps(repCount);
  return playSamples(createSyntheticSet({ exerciseId, repCount, seed: order + 1 }));
}

/** Replays a .csv or .csv.gz file. Rejects when it is not a recording. */
export async function replayRecording(file: File): Promise<void> {
  const content = file.name.endsWith('.gz')
    ? file.stream().pipeThrough(new DecompressionStream('gzip'))
    : file;
  await playSamples(parseRecording(await new Response(content).text()));
}
