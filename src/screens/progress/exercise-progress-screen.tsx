import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { Spinner } from '../../components/spinner';
import { useTheme } from '../../components/theme';
import { type ExerciseId, getExercise } from '../../domain/exercises';
import { NotFoundScreen } from '../root/not-found-screen';
import { goBack, useExerciseParameter } from '../shared/navigation';
import { PhoneExerciseProgress } from './phone-exercise-progress';
import { useExerciseProgress } from './use-exercise-progress';
import { WatchExerciseProgress } from './watch-exercise-progress';

function ExerciseProgress({ exerciseId }: { exerciseId: ExerciseId }) {
  const { isWatch } = useTheme();
  const model = useExerciseProgress(exerciseId);
  if (model) return isWatch ? <WatchExerciseProgress {...model} /> : <PhoneExerciseProgress {...model} />;
  return (
    <Screen title={getExercise(exerciseId).name} onBack={goBack}>
      {model === null ? (
        <EmptyState icon="progress" message="Save a set of this exercise to start its chart" />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

export function ExerciseProgressScreen() {
  const exerciseId = useExerciseParameter();
  return exerciseId ? <ExerciseProgress exerciseId={exerciseId} /> : <NotFoundScreen />;
}
