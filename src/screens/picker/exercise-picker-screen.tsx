import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Spinner } from '../../components/spinner';
import { useTheme } from '../../components/theme';
import { useRestStatus } from '../rest/rest-status';
import { goBack, useWorkoutFlow } from '../common/navigation';
import { ExerciseRow } from './exercise-row';
import { useExerciseSections } from './use-exercise-sections';

export function ExercisePickerScreen() {
  const { isWatch } = useTheme();
  const { finishWorkout } = useWorkoutFlow();
  const sections = useExerciseSections();
  return (
    <Screen
      title="Choose exercise"
      status={useRestStatus()}
      onBack={goBack}
      barAction={{ label: 'Finish', onPress: finishWorkout }}
    >
      {!sections && <Spinner />}
      {sections?.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((row) => (
            <ExerciseRow key={row.exercise.id} {...row} />
          ))}
        </Section>
      ))}
      {sections && isWatch && (
        <Section title="Done?">
          <ListRow icon="finish" title="Finish workout" onPress={finishWorkout} />
        </Section>
      )}
    </Screen>
  );
}
