import { match } from 'ts-pattern';

import { createDoubleTapCounter } from '../counting/double-tap-counter';
import { createRepCounter } from '../counting/rep-counter';
import type { CountMode } from '../domain/exercises';
import type { WorkoutSet } from '../domain/schemas';
import { getRunningSet } from '../domain/workout-queries';
import type { Unsubscribe } from '../services/subscription';
import type { ControllerContext } from './controller-context';
import { type CorrectableCounter, createCorrectableCounter } from './correctable-counter';
import { monitorSensor } from './sensor-monitor';
import type { WorkoutDispatcher } from './workout-dispatcher';

/** Counts the reps of one running set, and holds the sensor, the gesture and keep-awake for it. */
export interface SetCounting {
  correctReps(delta: 1 | -1): Promise<boolean>;
  tapRepArea(): void;
  switchToTapMode(): Promise<boolean>;
  /** Releases everything, and returns the final count. Call it before the set ends. */
  stopCounting(): number;
}

interface MotionCounting {
  counter: CorrectableCounter;
  stopSensor: Unsubscribe;
}

export function startSetCounting(
  { services, store }: ControllerContext,
  { dispatchEvent }: WorkoutDispatcher,
  initialSet: WorkoutSet,
): SetCounting {
  const { clock, doubleTapGesture, haptics, keepAwake } = services;
  const doubleTapCounter = createDoubleTapCounter();
  const releaseKeepAwake = keepAwake.acquire();
  const unsubscribeGesture = doubleTapGesture.subscribe(({ t }) => {
    if (getSet().countMode === 'tap' && doubleTapCounter.addDoubleTap(t)) countTappedRep();
  });
  let motionCounting = match(initialSet.countMode)
    .with('auto', startMotionCounting)
    .with('tap', () => null)
    .exhaustive();

  function getSet(): WorkoutSet {
    return getRunningSet(store.getState().activeWorkout) ?? initialSet;
  }

  function countReps(repCount: number): void {
    const previousRepCount = getSet().reps;
    void dispatchEvent({ type: 'countReps', repCount }, 'rep');
    if (getSet().reps > previousRepCount && store.getState().settings.haptics) haptics.playTick();
  }

  function startMotionCounting(): MotionCounting {
    const { sensitivity } = store.getState().settings;
    const counter = createCorrectableCounter(createRepCounter(initialSet.exerciseId, sensitivity));
    const stopSensor = monitorSensor(services, {
      onSample(sample) {
        const repCount = counter.addSample(sample);
        if (repCount !== null) countReps(repCount);
      },
      onSampleGap: () => void dispatchEvent({ type: 'flagSampleGap' }, 'automatic'),
      // The lifter cannot respond during a lift, so auto mode resumes with the sensor unless they have used taps.
      onAvailabilityChange(isAvailable) {
        const countMode: CountMode = isAvailable ? 'auto' : 'tap';
        store.setState({ isSensorUnavailable: !isAvailable });
        void dispatchEvent({ type: 'changeCountMode', countMode }, 'automatic');
      },
    });
    return { counter, stopSensor };
  }

  function stopMotionCounting(): void {
    motionCounting?.stopSensor();
    motionCounting = null;
    if (store.getState().isSensorUnavailable) store.setState({ isSensorUnavailable: false });
  }

  function countTappedRep(): void {
    stopMotionCounting();
    countReps(getSet().reps + 1);
  }

  return {
    correctReps(delta) {
      const previousRepCount = getSet().reps;
      const write = dispatchEvent({ type: 'correctReps', delta }, 'input');
      if (getSet().reps !== previousRepCount) motionCounting?.counter.correctCount(getSet().reps);
      return write;
    },
    tapRepArea() {
      if (getSet().countMode === 'tap' && doubleTapCounter.addTap(clock.getNowMs())) countTappedRep();
    },
    async switchToTapMode() {
      stopMotionCounting();
      if (getSet().countMode === 'tap') return true;
      return dispatchEvent({ type: 'changeCountMode', countMode: 'tap' }, 'action');
    },
    stopCounting() {
      const finalRepCount = motionCounting?.counter.finishSet() ?? getSet().reps;
      stopMotionCounting();
      unsubscribeGesture();
      releaseKeepAwake();
      return finalRepCount;
    },
  };
}
