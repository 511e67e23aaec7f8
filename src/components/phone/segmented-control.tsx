import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { layout } from '../layout';
import { Text } from '../text';
import { type ColorName, colors, useTheme } from '../theme';
import { Touchable } from '../touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

export interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, segments, value, onChange }: SegmentedControlProps<Value>) {
  const labelWidth = useTheme().cardContentWidth / segments.length - 14;
  const longestLabel = segments
    .map((segment) => segment.label)
    .sort((first, second) => second.length - first.length)[0];
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            label={segment.label}
            onPress={() => onChange(segment.value)}
            style={[layout.centeredRow, styles.segment, isSelected && styles.selected]}
          >
            {segment.icon && (
              <Icon name={segment.icon} color={isSelected ? segment.iconColor : 'secondary'} size={18} />
            )}
            <Text
              variant="label"
              color={isSelected ? 'text' : 'secondary'}
              fitWidth={labelWidth}
              fitText={longestLabel}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 4, borderRadius: 28, backgroundColor: colors.background },
  segment: { flex: 1, gap: 6, borderRadius: 24 },
  selected: { backgroundColor: colors.selected },
});
