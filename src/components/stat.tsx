import { StyleSheet, View } from 'react-native';

import { Numeral } from './numeral';
import { Text } from './text';
import { type ColorName, useTheme } from './theme';

interface StatProps {
  value: string;
  label: string;
  size: number;
  maxWidth: number;
  color?: ColorName;
}

/** A numeral above its label: centred on a watch, and aligned to the start on a phone. */
export function Stat({ value, label, ...numeralProps }: StatProps) {
  const { isWatch } = useTheme();
  return (
    <View accessible aria-label={`${value} ${label}`} style={isWatch ? styles.watch : styles.phone}>
      <Numeral {...numeralProps}>{value}</Numeral>
      <Text variant="caption" fitWidth={numeralProps.maxWidth}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { gap: 4 },
  watch: { alignItems: 'center', gap: 1 },
});
