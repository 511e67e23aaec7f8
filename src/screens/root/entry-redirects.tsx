import { getRunningSet } from '../../domain/workout-queries';
import { getResumeHref, StackRedirect } from '../shared/navigation';
import { useWorkoutState } from '../shared/runtime';

/** The target of the complication and the launcher shortcut. */
export function OpenRedirect() {
  const isSetRunning = useWorkoutState((state) => getRunningSet(state.activeWorkout) !== undefined);
  return <StackRedirect href={isSetRunning ? '/active-set' : '/'} />;
}

/** The target of the rest notification, and the fallback of a workout screen that has nothing to show. */
export function ResumeRedirect() {
  return <StackRedirect href={useWorkoutState((state) => getResumeHref(state.activeWorkout))} />;
}
