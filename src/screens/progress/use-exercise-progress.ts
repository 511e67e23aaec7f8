import { useState } from 'react';

import type { ChartPoint } from '../../components/charts/line-chart';
import { type ExerciseId, getExercise } from '../../domain/exercises';
import { getLocalStartTime } from '../../domain/local-time';
import type { WeightUnit } from '../../domain/schemas';
import { convertWeight, roundWeight } from '../../domain/weights';
import type { ProgressPoint } from '../../storage/history-store';
import { formatCount, formatNumber } from '../common/format';
import { useHistoryQuery } from '../common/history-queries';
import { useDisplayUnit } from '../common/runtime';
import { getRecordRows } from './record-rows';

const WEIGHT_METRICS = [
  { value: 'topWeightKg', label: 'Top weight' },
  { value: 'oneRepMaxKg', label: 'Est. 1RM' },
  { value: 'volumeKg', label: 'Volume' },
] as const;

/** The only metric of an exercise that has never had a weight. */
const REPS_METRIC = { value: 'topReps', label: 'Most reps' } as const;

type Metric = (typeof WEIGHT_METRICS)[number]['value'] | typeof REPS_METRIC.value;

function getDisplayValue(point: ProgressPoint, metric: Metric, unit: WeightUnit): number {
  if (metric === 'topReps') return point.topReps;
  const value = convertWeight(point[metric], 'kg', unit);
  return metric === 'volumeKg' ? Math.round(value) : roundWeight(value);
}

function getChartPoints(points: ProgressPoint[], metric: Metric, unit: WeightUnit): ChartPoint[] {
  return points
    .filter((point) => point[metric] > 0)
    .map((point) => ({
      timeMs: getLocalStartTime(point).startOf('day').valueOf(),
      value: getDisplayValue(point, metric, unit),
    }));
}

/** Undefined while loading, and null for an exercise with no counted set in History. */
export function useExerciseProgress(exerciseId: ExerciseId) {
  const unit = useDisplayUnit();
  const [selectedMetric, setSelectedMetric] = useState<Metric>('topWeightKg');
  const records = useHistoryQuery(['records', exerciseId], (history) => history.getRecords(exerciseId));
  const points = useHistoryQuery(['progress-points', exerciseId], (history) =>
    history.listProgressPoints(exerciseId),
  );
  if (!records || !points) return undefined;

  const metrics = WEIGHT_METRICS.filter(({ value }) => points.some((point) => point[value] > 0));
  const metric = metrics.find(({ value }) => value === selectedMetric) ?? REPS_METRIC;
  const chartPoints = getChartPoints(points, metric.value, unit);
  const [firstPoint, lastPoint] = [chartPoints[0], chartPoints.at(-1)];
  if (!points[0] || !firstPoint || !lastPoint) return null;

  const valueUnit = metric === REPS_METRIC ? 'reps' : unit;
  const range = `from ${formatNumber(firstPoint.value)} to ${formatNumber(lastPoint.value)} ${valueUnit}`;
  return {
    exercise: getExercise(exerciseId),
    workoutCount: points.length,
    firstWorkoutTime: getLocalStartTime(points[0]),
    metrics,
    metric,
    onChangeMetric: setSelectedMetric,
    chart: {
      points: chartPoints,
      label: `${metric.label} ${range} over ${formatCount(chartPoints.length, 'workout')}`,
    },
    latestValue: lastPoint.value,
    change: lastPoint.value - firstPoint.value,
    valueUnit,
    recordRows: getRecordRows(records, unit),
  };
}

export type ExerciseProgressModel = NonNullable<ReturnType<typeof useExerciseProgress>>;
