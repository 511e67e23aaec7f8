import { MissingWorkoutScreen } from '../root/not-found-screen';
import { openRemovalConfirmation } from '../common/navigation';
import { useWorkout } from '../common/use-workout';
import { WorkoutView } from './workout-view';

export function WorkoutDetailScreen() {
  const { workout, isLoading } = useWorkout();
  if (!workout) return <MissingWorkoutScreen isLoading={isLoading} />;
  return (
    <WorkoutView
      workout={workout}
      otherActions={[
        {
          label: 'Delete workout',
          icon: 'delete',
          tone: 'destructive',
          onPress: () => openRemovalConfirmation(workout.id),
        },
      ]}
    />
  );
}
