import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/phone/card';
import { Stat } from '../../components/stat';
import { useTheme } from '../../components/theme';
import { WatchItem } from '../../components/watch/watch-item';
import type { Workout } from '../../domain/schemas';
import { getDurationMs } from '../../domain/workout-queries';
import {
  formatCompactNumber,
  formatNumber,
  getWholeMinutes,
  getWorkTotal,
  pluralizeNoun,
} from '../common/format';
import { useDisplayUnit } from '../common/runtime';

/** Only a workout that was resumed hours later is this long. */
const MAX_DISPLAYED_MINUTES = 300;

function getDurationStat(workout: Workout) {
  const minutes = getWholeMinutes(getDurationMs(workout));
  if (minutes > MAX_DISPLAYED_MINUTES)
    return { value: Math.round(minutes / 60), label: 'hours', shortLabel: 'h' };
  return { value: minutes, label: pluralizeNoun('minute', minutes), shortLabel: 'min' };
}

export function WorkoutStats({ workout }: { workout: Workout }) {
  const { isWatch, width, cardContentWidth } = useTheme();

  const setsLabel = pluralizeNoun('set', workout.sets.length);
  const stats = [
    getDurationStat(workout),
    { value: workout.sets.length, label: setsLabel, shortLabel: setsLabel },
    getWorkTotal(workout.sets, useDisplayUnit()),
  ];

  if (isWatch) {
    return (
      <WatchItem>
        <View style={styles.watchRow}>
          {stats.map(({ value, shortLabel }) => (
            <Stat
              key={shortLabel}
              value={formatCompactNumber(value)}
              label={shortLabel}
              size={width / 8}
              maxWidth={width / 4}
              color="accent"
            />
          ))}
        </View>
      </WatchItem>
    );
  }
  return (
    <Card style={styles.phoneRow}>
      {stats.map(({ value, label }) => (
        <View key={label} style={styles.phoneColumn}>
          <Stat value={formatNumber(value)} label={label} size={32} maxWidth={cardContentWidth / 3} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  watchRow: { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: 2 },
  phoneRow: { flexDirection: 'row', alignItems: 'flex-end', gap: 0 },
  phoneColumn: { flex: 1 },
});
