import { StyleSheet, View } from 'react-native';

import { Text } from '../text';
import { colors, useTheme } from '../theme';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;

/** Bars with their values above them. The last one, the current period, is highlighted. */
export function BarChart({ label, values }: { label: string; values: number[] }) {
  const columnWidth = useTheme().cardContentWidth / values.length;
  const maximum = Math.max(1, ...values);
  return (
    <View accessible role="img" aria-label={`${label}: ${values.join(', ')}`} style={styles.chart}>
      {values.map((value, index) => {
        const isCurrent = index === values.length - 1;
        const barStyle = {
          height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maximum),
          backgroundColor: isCurrent ? colors.accent : colors.muted,
        };
        return (
          <View key={index} style={styles.column}>
            {value > 0 && (
              <Text
                variant="caption"
                color={isCurrent ? 'accent' : 'secondary'}
                fitWidth={columnWidth * 0.7}
                isCentered
              >
                {String(value)}
              </Text>
            )}
            <View style={[styles.bar, barStyle]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MAX_BAR_HEIGHT + 21,
    marginHorizontal: -3,
  },
  column: { flex: 1, gap: 4 },
  bar: { marginHorizontal: 3, borderRadius: 6 },
});
