import { router } from 'expo-router';

import { ListRow } from '../../components/list-row';
import { MuscleThumbnail } from '../../components/phone/muscle-picture';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { useTheme } from '../../components/theme';
import { BODY_AREAS, getExercise } from '../../domain/exercises';
import { getBodyAreaName } from '../../domain/workout-queries';
import type { TrainedExercise } from '../../storage/history-store';
import { formatSet } from '../common/format';
import { useHistoryQuery } from '../common/history-queries';
import { MessageScreen } from '../common/message-screen';
import { goBack } from '../common/navigation';
import { useDisplayUnit } from '../common/runtime';

function TrainedExerciseRow({ exerciseId, records }: TrainedExercise) {
  const { isWatch } = useTheme();
  const unit = useDisplayUnit();
  const bestSet = records.heaviest ?? records.mostReps;
  return (
    <ListRow
      title={getExercise(exerciseId).name}
      subtitle={bestSet && `Best: ${formatSet(bestSet, unit)}`}
      leading={!isWatch && <MuscleThumbnail exerciseId={exerciseId} />}
      hasChevron
      onPress={() => router.navigate(`/progress/${exerciseId}`)}
    />
  );
}

export function ProgressListScreen() {
  const exercises = useHistoryQuery(['trained-exercises'], (history) => history.listTrainedExercises());
  if (!exercises?.length) {
    return (
      <MessageScreen
        screenTitle="Progress"
        isLoading={!exercises}
        icon="progress"
        title="No records yet"
        message="Save a workout to set your first ones."
        onBack={goBack}
      />
    );
  }

  const sections = BODY_AREAS.map((bodyArea) => ({
    title: getBodyAreaName(bodyArea),
    rows: exercises.filter(({ exerciseId }) => getExercise(exerciseId).bodyArea === bodyArea),
  })).filter((section) => section.rows.length > 0);

  return (
    <Screen title="Progress" onBack={goBack}>
      {sections.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map((row) => (
            <TrainedExerciseRow key={row.exerciseId} {...row} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
