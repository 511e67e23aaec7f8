import { StyleSheet, View } from 'react-native';

import { LineChart } from '../../components/charts/line-chart';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import { Quantity } from '../../components/numeral';
import { Section } from '../../components/section';
import { Text } from '../../components/text';
import { useTheme } from '../../components/theme';
import { ChoiceRow } from '../../components/watch/choice-row';
import { WatchItem } from '../../components/watch/watch-item';
import { WatchScreen } from '../../components/watch/watch-screen';
import { formatNumber } from '../common/format';
import { goBack } from '../common/navigation';
import type { ExerciseProgressModel } from './use-exercise-progress';

export function WatchExerciseProgress({ exercise, metrics, metric, ...model }: ExerciseProgressModel) {
  const { width, height } = useTheme();
  return (
    <WatchScreen
      title={exercise.name}
      status={
        <Text variant="status" color="secondary">
          {metric.label}
        </Text>
      }
      onBack={goBack}
    >
      <WatchItem>
        <View style={styles.chart}>
          <Quantity size={width / 7} maxWidth={width * 0.7} unit={model.valueUnit} color="accent">
            {formatNumber(model.latestValue)}
          </Quantity>
          <LineChart
            {...model.chart}
            width={width * 0.78}
            height={height * 0.42}
            formatValue={formatNumber}
          />
        </View>
      </WatchItem>
      {metrics.length > 0 && (
        <ChoiceRow label="Chart" segments={metrics} value={metric.value} onChange={model.onChangeMetric} />
      )}
      <Section title="Records">
        {model.recordRows.map(({ title, value }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={value}
            trailing={<Icon name="record" color="warning" />}
          />
        ))}
      </Section>
    </WatchScreen>
  );
}

const styles = StyleSheet.create({ chart: { alignItems: 'center', gap: 2 } });
