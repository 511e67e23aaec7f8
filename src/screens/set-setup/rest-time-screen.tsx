import { StepperPage } from '../../components/watch/stepper-page';
import type { ExerciseId } from '../../domain/exercises';
import { NotFoundScreen } from '../root/not-found-screen';
import { goBack, useExerciseParameter } from '../common/navigation';
import { useRestTimeControl } from './use-set-setup';

function RestTimePage({ exerciseId }: { exerciseId: ExerciseId }) {
  const { text, stepper } = useRestTimeControl(exerciseId);
  return <StepperPage title="Rest time" value={text} stepper={stepper} onBack={goBack} />;
}

/** Watch only: a phone changes the rest time in place. */
export function RestTimeScreen() {
  const exerciseId = useExerciseParameter();
  return exerciseId ? <RestTimePage exerciseId={exerciseId} /> : <NotFoundScreen />;
}
