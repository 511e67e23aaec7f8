import { getRunningSet } from '../../domain/workout-queries';
import { getResumeHref, StackRedirect } from '../common/navigation';
import { useWorkoutState } from '../common/runtime';

/** The target of the complication and the launcher shortcut. */
export function OpenRedirect() {
  const isSetRunning = useWorkoutState((state) => getRunningSet(state.activeWorkout) !== undefined);
  return <StackRedirect href={isSetRunning ? '/active-set' : '/'} />;
}

/** The target of the rest notification, and the fallback of a workout screen that has nothing to show. */
export function ResumeRedirect() {
  return <StackRedirect href={useWorkoutState((state) => getResumeHref(state.activeWorkout))} />;
}
