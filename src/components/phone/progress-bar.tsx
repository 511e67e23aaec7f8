import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginBottom: 24, borderRadius: 4, backgroundColor: colors.muted },
  bar: { minWidth: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
});
