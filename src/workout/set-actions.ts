import type { ExerciseId } from '../domain/exercises';
import { getPreference } from '../domain/preferences';
import { createActiveWorkout } from '../domain/workout-machine';
import { getRunningSet } from '../domain/workout-queries';
import type { ControllerContext } from './controller-context';
import { type SetCounting, startSetCounting } from './set-counting';
import type { WorkoutController } from './workout-controller';
import type { WorkoutDispatcher } from './workout-dispatcher';

/** The actions from Start workout to Finish. */
export function createSetActions(context: ControllerContext, dispatcher: WorkoutDispatcher) {
  const { services, store, persistence, setUndo } = context;
  const { clock, ids } = services;
  const { dispatchEvent } = dispatcher;
  let counting: SetCounting | null = null;

  function addActiveWorkout(): void {
    const workout = createActiveWorkout(ids.createId(), clock.getNowMs(), clock.getUtcOffsetMinutes());
    store.setState({ activeWorkout: workout });
  }

  async function startWorkout(): Promise<boolean> {
    if (store.getState().activeWorkout) return false;
    addActiveWorkout();
    return persistence.writeState('action');
  }

  async function startSet(exerciseId: ExerciseId): Promise<boolean> {
    if (counting) return false;
    if (!store.getState().activeWorkout) addActiveWorkout();

    const { preferences, settings } = store.getState();
    const preference = getPreference(preferences, exerciseId, settings.unit);
    const write = dispatchEvent(
      { type: 'startSet', setId: ids.createId(), preference, utcOffsetMinutes: clock.getUtcOffsetMinutes() },
      'action',
    );
    const runningSet = getRunningSet(store.getState().activeWorkout);
    if (runningSet) {
      // The new set may have taken the deleted set's `order`.
      setUndo.clearUndo(runningSet.workoutId);
      counting = startSetCounting(context, dispatcher, runningSet);
    }
    return write;
  }

  /** Returns the final count, if a set is running. */
  function stopCounting(): number | undefined {
    const repCount = counting?.stopCounting();
    counting = null;
    return repCount;
  }

  const actions = {
    startWorkout,
    startSet,
    correctReps: async (delta) => counting?.correctReps(delta) ?? false,
    tapRepArea: () => counting?.tapRepArea(),
    switchToTapMode: async () => counting?.switchToTapMode() ?? false,
    endSet: () => dispatchEvent({ type: 'endSet', repCount: stopCounting() }, 'action'),
    adjustRest: (deltaSeconds) => dispatchEvent({ type: 'adjustRest', deltaSeconds }, 'action'),
    skipRest: () => dispatchEvent({ type: 'skipRest' }, 'action'),
    finishWorkout: () => dispatchEvent({ type: 'finish', repCount: stopCounting() }, 'action'),
  } satisfies Partial<WorkoutController>;

  return { actions, stopCounting };
}
