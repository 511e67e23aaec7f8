import { useTheme } from '../../components/theme';
import { type ExerciseId, getExercise } from '../../domain/exercises';
import { NotFoundScreen } from '../root/not-found-screen';
import { MessageScreen } from '../common/message-screen';
import { goBack, useExerciseParameter } from '../common/navigation';
import { PhoneExerciseProgress } from './phone-exercise-progress';
import { useExerciseProgress } from './use-exercise-progress';
import { WatchExerciseProgress } from './watch-exercise-progress';

function ExerciseProgress({ exerciseId }: { exerciseId: ExerciseId }) {
  const { isWatch } = useTheme();
  const model = useExerciseProgress(exerciseId);
  if (model) return isWatch ? <WatchExerciseProgress {...model} /> : <PhoneExerciseProgress {...model} />;
  return (
    <MessageScreen
      screenTitle={getExercise(exerciseId).name}
      isLoading={model === undefined}
      icon="progress"
      title="No chart yet"
      message="It starts with your first saved set."
      onBack={goBack}
    />
  );
}

export function ExerciseProgressScreen() {
  const exerciseId = useExerciseParameter();
  return exerciseId ? <ExerciseProgress exerciseId={exerciseId} /> : <NotFoundScreen />;
}
