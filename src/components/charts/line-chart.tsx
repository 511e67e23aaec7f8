import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Circle, Line, Polyline, Svg } from 'react-native-svg';

import { estimateTextWidth, LINE_HEIGHT_EM } from '../font-metrics';
import { Text, useFontSize } from '../text';
import { colors, useTheme } from '../theme';
import { getTimeTicks, getValueTicks } from './axis';

const PLOT_INSET = 8;
/** Markers closer than this on average would merge, so denser series are drawn as a line alone. */
const MIN_MARKER_SPACING = 10;
const WIDEST_TIME_LABEL = 'May ’00';

export interface ChartPoint {
  /** Wall-clock time, as from `getLocalTime`. */
  timeMs: number;
  value: number;
}

interface LineChartProps {
  label: string;
  /** At least one. */
  points: ChartPoint[];
  width: number;
  height: number;
  formatValue: (value: number) => string;
  /** Marked with a vertical line. */
  selectedPoint?: ChartPoint;
  /** Called with the point nearest to a touch, as it moves along the chart. */
  onSelectPoint?: (point: ChartPoint) => void;
}

/** Maps `from`–`to` linearly onto `start`–`end`. An empty domain maps to the middle. */
function createScale(from: number, to: number, start: number, end: number) {
  return (value: number) => start + (end - start) * (from === to ? 0.5 : (value - from) / (to - from));
}

/** Values over real time, with the highest one marked in the record colour. */
export function LineChart({
  label,
  points,
  width,
  height,
  formatValue,
  selectedPoint,
  onSelectPoint,
}: LineChartProps) {
  const { isWatch } = useTheme();
  const fontSize = useFontSize('axis');
  const labelHeight = fontSize * LINE_HEIGHT_EM;

  const values = points.map((point) => point.value);
  const times = points.map((point) => point.timeMs);
  const [firstMs, lastMs] = [Math.min(...times), Math.max(...times)];
  const bestIndex = values.indexOf(Math.max(...values));
  const valueTicks = getValueTicks(Math.min(...values), Math.max(...values), isWatch ? 2 : 4);
  const valueLabelWidth = Math.max(
    ...valueTicks.map((tick) => estimateTextWidth(formatValue(tick), fontSize)),
  );
  const plotWidth = width - valueLabelWidth - PLOT_INSET;
  const timeLabelWidth = estimateTextWidth(WIDEST_TIME_LABEL, fontSize) + 4;
  const timeTicks = getTimeTicks(
    firstMs,
    lastMs,
    Math.max(1, Math.floor(plotWidth / (timeLabelWidth * 1.3))),
  );

  const [plotTop, plotBottom] = [labelHeight / 2, height - 1.7 * labelHeight];
  const getX = createScale(firstMs, lastMs, PLOT_INSET, plotWidth - PLOT_INSET);
  const getY = createScale(Math.min(...valueTicks), Math.max(...valueTicks), plotBottom, plotTop);
  const hasMarkers = plotWidth / points.length >= MIN_MARKER_SPACING;
  const strokeWidth = isWatch || !hasMarkers ? 1.75 : 2.5;

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const getDistance = (point: ChartPoint) => Math.abs(getX(point.timeMs) - nativeEvent.locationX);
    onSelectPoint?.(
      points.reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest)),
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.chart, { width, height }]}
      onStartShouldSetResponder={() => onSelectPoint !== undefined}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
    >
      <Svg width={width} height={height}>
        {valueTicks.map((tick) => (
          <Line key={tick} x1={0} x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.control} />
        ))}
        {selectedPoint && (
          <Line
            x1={getX(selectedPoint.timeMs)}
            x2={getX(selectedPoint.timeMs)}
            y1={plotTop}
            y2={plotBottom}
            stroke={colors.secondary}
          />
        )}
        <Polyline
          points={points.map((point) => `${getX(point.timeMs)},${getY(point.value)}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinejoin="round"
        />
        {points.map(
          (point, index) =>
            (hasMarkers || index === bestIndex) && (
              <Circle
                key={index}
                cx={getX(point.timeMs)}
                cy={getY(point.value)}
                r={strokeWidth * (index === bestIndex ? 2.4 : 1.4)}
                fill={index === bestIndex ? colors.warning : colors.accent}
              />
            ),
        )}
      </Svg>
      {valueTicks.map((tick) => (
        <Text
          key={tick}
          variant="axis"
          color="secondary"
          style={[styles.valueLabel, { top: getY(tick) - labelHeight / 2 }]}
        >
          {formatValue(tick)}
        </Text>
      ))}
      {timeTicks.map((tick) => (
        <Text
          key={tick.timeMs}
          variant="axis"
          color="secondary"
          style={[
            styles.timeLabel,
            { left: Math.max(0, getX(tick.timeMs) - estimateTextWidth(tick.label, fontSize) / 2) },
          ]}
        >
          {tick.label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Makes `locationX` relative to the chart, not to a label under the finger.
  chart: { pointerEvents: 'box-only' },
  valueLabel: { position: 'absolute', right: 0 },
  timeLabel: { position: 'absolute', bottom: 0 },
});
