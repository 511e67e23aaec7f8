import { Confirmation } from '../../components/confirmation';
import { MissingWorkoutScreen } from '../root/not-found-screen';
import { goBack, resetStack } from '../common/navigation';
import { useController } from '../common/runtime';
import { useWorkout } from '../common/use-workout';

function describeLoss(setCount: number): string {
  if (setCount === 0) return 'It has no sets.';
  return `Its ${setCount === 1 ? 'only set' : `${setCount} sets`} will be deleted.`;
}

/** Confirms discarding the active workout or deleting a saved one. */
export function RemoveWorkoutScreen() {
  const controller = useController();
  const { workout, isLoading } = useWorkout();
  if (!workout) return <MissingWorkoutScreen isLoading={isLoading} />;

  const { id, status, sets } = workout;
  const isActive = status === 'active';
  const verb = isActive ? 'Discard' : 'Delete';

  async function removeWorkout() {
    const isRemoved = await (isActive ? controller.discardWorkout() : controller.deleteSavedWorkout(id));
    if (isRemoved) resetStack(isActive ? '/' : '/history');
  }

  return (
    <Confirmation
      title={`${verb} workout?`}
      message={describeLoss(sets.length)}
      action={{ label: verb, icon: 'delete', tone: 'destructive', onPress: removeWorkout }}
      onCancel={goBack}
    />
  );
}
