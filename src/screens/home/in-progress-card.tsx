import type { Dayjs } from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { layout } from '../../components/layout';
import { Card } from '../../components/phone/card';
import { Text } from '../../components/text';
import { getLocalStartTime } from '../../domain/local-time';
import { getWorkoutName } from '../../domain/workout-queries';
import { useRestStatus } from '../rest/rest-status';
import { formatCount, formatDate, joinDetails } from '../common/format';
import type { WorkoutInProgress } from './use-home';

export function InProgressCard({ workout, today }: { workout: WorkoutInProgress; today: Dayjs }) {
  const { sets, isForgotten } = workout;
  const restStatus = useRestStatus();
  const startTime = getLocalStartTime(workout);
  const start = isForgotten ? formatDate(startTime, today) : `since ${startTime.format('h:mm a')}`;
  return (
    <Card>
      <View style={[layout.row, styles.header]}>
        <View style={styles.text}>
          <Text role="heading" variant="label" color={isForgotten ? 'warning' : 'accent'}>
            {isForgotten ? 'Unfinished workout' : 'Workout in progress'}
          </Text>
          <Text variant="caption">
            {joinDetails(isForgotten && getWorkoutName(sets), formatCount(sets.length, 'set'), start)}
          </Text>
        </View>
        {restStatus}
      </View>
      {isForgotten ? (
        <View style={layout.row}>
          <Button label="Save" tone="light" onPress={workout.onSave} style={layout.fill} />
          <Button label="Discard" tone="neutral" onPress={workout.onDiscard} style={layout.fill} />
        </View>
      ) : (
        <Button label="Finish workout" icon="finish" tone="neutral" onPress={workout.onFinish} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', gap: 8 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
