import type { Dayjs } from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/phone/card';
import { MuscleMap } from '../../components/phone/muscle-picture';
import { Stat } from '../../components/stat';
import { useTheme } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { getLocalStartTime } from '../../domain/local-time';
import type { Workout } from '../../domain/schemas';
import { getDurationMs } from '../../domain/workout-queries';
import {
  formatCount,
  formatDate,
  formatDuration,
  formatNumber,
  getWorkTotal,
  pluralizeNoun,
} from '../common/format';
import { openWorkoutDetail } from '../common/navigation';
import { useDisplayUnit } from '../common/runtime';

const MAX_MAP_WIDTH = 240;

export function LastWorkoutCard({ workout, today }: { workout: Workout; today: Dayjs }) {
  const { cardContentWidth } = useTheme();
  const mapWidth = Math.min(MAX_MAP_WIDTH, cardContentWidth * 0.62);
  const statProps = { size: 32, maxWidth: cardContentWidth - mapWidth };
  const date = formatDate(getLocalStartTime(workout), today);
  const setCount = workout.sets.length;
  const workTotal = getWorkTotal(workout.sets, useDisplayUnit());

  return (
    <Touchable
      label={`Last workout, ${date}, ${formatCount(setCount, 'set')}`}
      onPress={() => openWorkoutDetail(workout.id)}
    >
      <Card title="Last workout" detail={date}>
        <View style={styles.content}>
          <View style={styles.stats}>
            <Stat {...statProps} value={String(setCount)} label={pluralizeNoun('set', setCount)} />
            <Stat {...statProps} value={formatDuration(getDurationMs(workout))} label="duration" />
            <Stat {...statProps} value={formatNumber(workTotal.value)} label={workTotal.label} />
          </View>
          <MuscleMap sets={workout.sets} width={mapWidth} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stats: { gap: 16 },
});
