import type { Dayjs } from 'dayjs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { Numeral } from '../../components/numeral';
import { Card } from '../../components/phone/card';
import { Text } from '../../components/text';
import { colors, useTheme } from '../../components/theme';
import { getWeekStart, LOCAL_DATE_FORMAT } from '../../domain/local-time';
import type { DayTotals } from '../../storage/history-store';
import { formatCount, joinDetails } from '../common/format';
import { useDayTotals } from '../common/history-queries';

function formatWeekTotals(days: DayTotals[]): string {
  if (days.length === 0) return 'No workouts';
  const workoutCount = days.reduce((total, day) => total + day.workoutCount, 0);
  const setCount = days.reduce((total, day) => total + day.setCount, 0);
  return joinDetails(formatCount(workoutCount, 'workout'), formatCount(setCount, 'set'));
}

function DayMarker({ day, isToday, isTrained }: { day: Dayjs; isToday: boolean; isTrained: boolean }) {
  const diameter = Math.min(40, Math.floor(useTheme().cardContentWidth / 7) - 4);
  const size = { width: diameter, height: diameter, borderRadius: diameter / 2 };
  return (
    <View
      accessible
      aria-label={`${day.format('dddd')}, ${isTrained ? 'trained' : 'no workout'}`}
      style={styles.day}
    >
      <View
        style={[layout.center, styles.circle, size, isToday && styles.today, isTrained && styles.trained]}
      >
        {isTrained ? (
          <Icon name="check" color="onAccent" size={20} />
        ) : (
          <Numeral size={16} maxWidth={diameter} color={isToday ? 'text' : 'secondary'}>
            {day.format('D')}
          </Numeral>
        )}
      </View>
      <Text variant="caption" color={isToday ? 'text' : 'secondary'}>
        {day.format('dd').charAt(0)}
      </Text>
    </View>
  );
}

export function WeekStrip({ today }: { today: Dayjs }) {
  const weekStart = getWeekStart(today);
  const totals = useDayTotals(weekStart, 7);
  const days = Array.from({ length: 7 }, (_, index) => weekStart.add(index, 'day'));
  const trainedDates = new Set(totals?.map((day) => day.localDate));
  return (
    <Card title="This week" detail={totals && formatWeekTotals(totals)}>
      <View style={styles.week}>
        {days.map((day) => (
          <DayMarker
            key={day.day()}
            day={day}
            isToday={day.isSame(today)}
            isTrained={trainedDates.has(day.format(LOCAL_DATE_FORMAT))}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: 6 },
  circle: { backgroundColor: colors.control },
  today: { borderWidth: 2, borderColor: colors.text },
  trained: { borderWidth: 0, backgroundColor: colors.accent },
});
