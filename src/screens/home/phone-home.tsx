import { StyleSheet, View } from 'react-native';

import { layout } from '../../components/layout';
import { ListRow } from '../../components/list-row';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { RoundButton } from '../../components/round-button';
import { Section } from '../../components/section';
import { Spinner } from '../../components/spinner';
import { Text } from '../../components/text';
import { FirstWorkoutCard } from './first-workout-card';
import { InProgressCard } from './in-progress-card';
import { LastWorkoutCard } from './last-workout-card';
import type { HomeModel, WorkoutInProgress } from './use-home';
import { WeekStrip } from './week-strip';

function getGreeting(workout: WorkoutInProgress | null): string {
  if (!workout) return 'Ready to lift';
  return workout.isForgotten ? 'Welcome back' : 'Keep going';
}

export function PhoneHome({ today, workoutInProgress, lastWorkout, mainAction, ...model }: HomeModel) {
  const header = (
    <View style={[layout.row, styles.header]}>
      <View style={layout.fill}>
        <Text variant="caption">{today.format('dddd D MMMM')}</Text>
        <Text role="heading" variant="title">
          {getGreeting(workoutInProgress)}
        </Text>
      </View>
      <RoundButton label="Settings" icon="settings" onPress={model.onOpenSettings} />
    </View>
  );

  return (
    <PhoneScreen header={header} mainAction={mainAction}>
      {workoutInProgress && <InProgressCard workout={workoutInProgress} today={today} />}
      <WeekStrip today={today} />
      {lastWorkout === undefined && <Spinner />}
      {lastWorkout === null && !workoutInProgress && <FirstWorkoutCard />}
      {lastWorkout && <LastWorkoutCard workout={lastWorkout} today={today} />}
      <Section>
        <ListRow icon="history" title="History" hasChevron onPress={model.onOpenHistory} />
        <ListRow icon="progress" title="Progress" hasChevron onPress={model.onOpenProgress} />
      </Section>
    </PhoneScreen>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 8 } });
