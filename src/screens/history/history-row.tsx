import type { Dayjs } from 'dayjs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { ListRowContent } from '../../components/list-row';
import { Numeral } from '../../components/numeral';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { getLocalStartTime } from '../../domain/local-time';
import { getDurationMs, getExerciseIds, getWorkoutName } from '../../domain/workout-queries';
import {
  formatCount,
  formatDuration,
  getWholeMinutes,
  joinDetails,
  joinLabel,
  NO_BREAK_SPACE,
} from '../common/format';
import { openWorkoutDetail } from '../common/navigation';
import { type HistoryRowModel, useHasRecord } from './use-history-rows';

const DATE_BLOCK_WIDTH = 40;

function DateBlock({ date }: { date: Dayjs }) {
  return (
    <View style={styles.dateBlock}>
      <Text variant="caption" fitWidth={DATE_BLOCK_WIDTH * 0.6}>
        {date.format('ddd').toUpperCase()}
      </Text>
      <Numeral size={28} maxWidth={DATE_BLOCK_WIDTH}>
        {date.format('D')}
      </Numeral>
    </View>
  );
}

function describeRow({ workout, newerWorkout }: HistoryRowModel) {
  const startTime = getLocalStartTime(workout);
  const isFirstOfMonth = !newerWorkout || !getLocalStartTime(newerWorkout).isSame(startTime, 'month');
  return {
    startTime,
    date: startTime.format('ddd D MMM'),
    monthTitle: isFirstOfMonth ? startTime.format('MMMM YYYY') : undefined,
    durationMs: getDurationMs(workout),
    counts: joinDetails(
      formatCount(getExerciseIds(workout.sets).length, 'exercise'),
      formatCount(workout.sets.length, 'set'),
    ),
    onPress: () => openWorkoutDetail(workout.id),
  };
}

export const PhoneHistoryRow = memo(function PhoneHistoryRow(row: HistoryRowModel) {
  const { startTime, date, monthTitle, durationMs, counts, onPress } = describeRow(row);
  const hasRecord = useHasRecord(row);
  const name = getWorkoutName(row.workout.sets);
  const subtitle = joinDetails(formatDuration(durationMs), counts);
  return (
    <Section title={monthTitle}>
      <ListRowContent
        title={name}
        subtitle={subtitle}
        label={joinLabel(date, name, subtitle, hasRecord && 'Record')}
        leading={<DateBlock date={startTime} />}
        trailing={hasRecord && <Icon name="record" color="warning" size={20} />}
        hasChevron
        onPress={onPress}
      />
    </Section>
  );
});

export const WatchHistoryRow = memo(function WatchHistoryRow(row: HistoryRowModel) {
  const { date, monthTitle, durationMs, counts, onPress } = describeRow(row);
  return (
    <>
      {monthTitle !== undefined && row.newerWorkout && (
        <Text role="heading" variant="tag" color="secondary" isCentered style={styles.watchMonth}>
          {monthTitle}
        </Text>
      )}
      <ListRowContent
        title={joinDetails(date, `${getWholeMinutes(durationMs)}${NO_BREAK_SPACE}min`)}
        subtitle={counts}
        onPress={onPress}
      />
    </>
  );
});

const styles = StyleSheet.create({
  dateBlock: { width: DATE_BLOCK_WIDTH, alignItems: 'center', gap: 2, paddingVertical: 3 },
  watchMonth: { paddingVertical: 4 },
});
