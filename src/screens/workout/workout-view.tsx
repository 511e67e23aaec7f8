import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ActionRow, ListRow } from '../../components/list-row';
import { MuscleThumbnail } from '../../components/phone/muscle-picture';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { getExercise } from '../../domain/exercises';
import { getLocalStartTime } from '../../domain/local-time';
import type { Workout } from '../../domain/schemas';
import { getExerciseIds, getExerciseSets, getTotalReps, getWorkoutName } from '../../domain/workout-queries';
import { formatCount, formatDate, joinDetails } from '../common/format';
import { useRecordSetIds } from '../common/history-queries';
import { goBack, openSetEditor } from '../common/navigation';
import { useToday } from '../common/use-today';
import { getSetMarker } from './set-marker';
import { SetRow } from './set-row';
import { WorkoutStats } from './workout-stats';

function ExerciseSections({ workout }: { workout: Workout }) {
  const { isWatch } = useTheme();
  const recordSetIds = useRecordSetIds(workout.sets, workout.startedAt);
  return getExerciseIds(workout.sets).map((exerciseId) => {
    const { name } = getExercise(exerciseId);
    const sets = getExerciseSets(workout.sets, exerciseId);
    const totals = joinDetails(formatCount(sets.length, 'set'), formatCount(getTotalReps(sets), 'rep'));
    return (
      <Section key={exerciseId} title={isWatch ? name : undefined}>
        {!isWatch && (
          <ListRow title={name} subtitle={totals} leading={<MuscleThumbnail exerciseId={exerciseId} />} />
        )}
        {sets.map((set, index) => (
          <SetRow
            key={set.id}
            set={set}
            setNumber={index + 1}
            marker={getSetMarker(set, recordSetIds.has(set.id))}
            onPress={() => openSetEditor(set)}
          />
        ))}
      </Section>
    );
  });
}

interface WorkoutViewProps {
  workout: Workout;
  mainAction?: Action;
  /** Shown directly above the main action. */
  actionNotice?: ReactNode;
  otherActions: Action[];
}

/** The layout that Summary and Workout Detail share. */
export function WorkoutView({ workout, otherActions, ...actionProps }: WorkoutViewProps) {
  const { isWatch } = useTheme();
  const today = useToday();
  const startTime = getLocalStartTime(workout);
  const name = getWorkoutName(workout.sets);
  const watchTitle = workout.status === 'active' ? 'Summary' : formatDate(startTime, today);

  const header = (
    <View>
      <Text variant="caption">
        {joinDetails(formatDate(startTime, today, 'dddd D MMMM'), startTime.format('h:mm a'))}
      </Text>
      <Text role="heading" variant="title">
        {name}
      </Text>
    </View>
  );

  return (
    <Screen {...actionProps} title={isWatch ? watchTitle : name} header={header} onBack={goBack}>
      {workout.sets.length > 0 ? (
        <WorkoutStats workout={workout} />
      ) : (
        <EmptyState icon="workout" message="No sets yet" />
      )}
      <ExerciseSections workout={workout} />
      <Section>
        {workout.sets.length > 0 && (
          <ListRow
            icon="note"
            title={workout.note === null ? 'Add a note' : 'Note'}
            subtitle={workout.note ?? undefined}
            hasChevron
            onPress={() => router.navigate({ pathname: '/note', params: { workoutId: workout.id } })}
          />
        )}
        {otherActions.map((action) => (
          <ActionRow key={action.label} {...action} />
        ))}
      </Section>
    </Screen>
  );
}
