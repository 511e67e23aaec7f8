import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ChartPoint, LineChart } from '../../components/charts/line-chart';
import { Icon } from '../../components/icon';
import { layout } from '../../components/layout';
import { Quantity } from '../../components/numeral';
import { Card, RowCard } from '../../components/phone/card';
import { PhoneScreen } from '../../components/phone/phone-screen';
import { SegmentedControl } from '../../components/phone/segmented-control';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { getLocalTime } from '../../domain/local-time';
import { ExerciseHeader } from '../common/exercise-header';
import { formatCount, formatDate, formatNumber } from '../common/format';
import { goBack } from '../common/navigation';
import { useToday } from '../common/use-today';
import type { ExerciseProgressModel } from './use-exercise-progress';

export function PhoneExerciseProgress({
  exercise,
  metrics,
  metric,
  change,
  valueUnit,
  ...model
}: ExerciseProgressModel) {
  const { cardContentWidth } = useTheme();
  const today = useToday();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const subtitle = `${formatCount(model.workoutCount, 'workout')} since ${formatDate(model.firstWorkoutTime, today, 'D MMM')}`;
  return (
    <PhoneScreen
      title={exercise.name}
      header={<ExerciseHeader exerciseId={exercise.id} subtitle={subtitle} />}
      onBack={goBack}
    >
      <Card title={metrics.length === 0 ? metric.label : undefined} style={styles.chartCard}>
        {metrics.length > 0 && (
          <SegmentedControl
            label="Chart"
            segments={metrics}
            value={metric.value}
            onChange={(value) => {
              setSelectedPoint(undefined);
              model.onChangeMetric(value);
            }}
          />
        )}
        <View style={layout.spreadRow}>
          <Quantity size={42} maxWidth={cardContentWidth * 0.55} unit={valueUnit}>
            {formatNumber(selectedPoint?.value ?? model.latestValue)}
          </Quantity>
          <View style={styles.change}>
            <Text variant="caption">
              {selectedPoint ? formatDate(getLocalTime(selectedPoint.timeMs, 0), today) : 'Latest workout'}
            </Text>
            {change !== 0 && !selectedPoint && (
              <Text variant="tag" color={change > 0 ? 'accent' : 'secondary'}>
                {change > 0 ? '+' : '−'}
                {formatNumber(Math.abs(change))} {valueUnit} overall
              </Text>
            )}
          </View>
        </View>
        <LineChart
          {...model.chart}
          width={cardContentWidth}
          height={200}
          formatValue={formatNumber}
          selectedPoint={selectedPoint}
          onSelectPoint={setSelectedPoint}
        />
      </Card>
      <RowCard>
        <View style={[layout.row, styles.recordRow]}>
          <Icon name="record" color="warning" size={20} />
          <Text role="heading" variant="label">
            Records
          </Text>
        </View>
        {model.recordRows.map(({ title, value }) => (
          <View
            key={title}
            accessible
            aria-label={`${title}, ${value}`}
            style={[layout.row, styles.recordRow]}
          >
            <Text color="secondary" style={layout.fill}>
              {title}
            </Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </RowCard>
    </PhoneScreen>
  );
}

const styles = StyleSheet.create({
  chartCard: { gap: 16 },
  change: { flexShrink: 1, alignItems: 'flex-end' },
  recordRow: { minHeight: 48, paddingVertical: 8 },
});
