import type { ExerciseId } from '../../domain/exercises';
import { NotFoundScreen } from '../root/not-found-screen';
import { useExerciseParameter } from '../common/navigation';
import { WatchWeightPage } from '../weight/watch-weight-page';
import { useNextWeightControl } from '../weight/weight-control';

function NextWeightPage({ exerciseId }: { exerciseId: ExerciseId }) {
  return <WatchWeightPage control={useNextWeightControl(exerciseId)} />;
}

/** Watch only: a phone changes the weight in place. */
export function NextWeightScreen() {
  const exerciseId = useExerciseParameter();
  return exerciseId ? <NextWeightPage exerciseId={exerciseId} /> : <NotFoundScreen />;
}
