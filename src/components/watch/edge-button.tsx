import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { type Action, BUTTON_TONES } from '../button';
import { Icon } from '../icon';
import { layout } from '../layout';
import { Text } from '../text';
import { TARGET_SIZE, useTheme } from '../theme';
import { Touchable } from '../touchable';

const ROUND_MARGIN = 3;
const RECTANGULAR_MARGIN = 8;

/** Rounded top corners above a half ellipse, which follows the bottom of a round screen. */
function createEdgePath(width: number, height: number): string {
  const radius = height * 0.42;
  return [
    `M 0 ${radius} A ${radius} ${radius} 0 0 1 ${radius} 0 H ${width - radius}`,
    `A ${radius} ${radius} 0 0 1 ${width} ${radius} A ${width / 2} ${height - radius} 0 0 1 0 ${radius} Z`,
  ].join(' ');
}

/** A watch page's main action: it follows the bottom edge of a round screen, and is a pill on a rectangular one. */
export function EdgeButton({
  label,
  onPress,
  tone = 'primary',
  isDisabled,
  hasMoreBelow,
}: Action & { hasMoreBelow?: boolean }) {
  const theme = useTheme();
  const { backgroundColor, color } = BUTTON_TONES[tone];
  const width = theme.isRound ? Math.round(theme.width * 0.585) : theme.width - 2 * RECTANGULAR_MARGIN;
  const height = Math.max(TARGET_SIZE, Math.round(theme.width * 0.24));
  const shapeStyle = theme.isRound
    ? { marginBottom: ROUND_MARGIN }
    : { marginBottom: RECTANGULAR_MARGIN, borderRadius: height / 2, backgroundColor };

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, shapeStyle, { width, height }]}
    >
      {theme.isRound && (
        <Svg width={width} height={height} style={layout.overlay}>
          <Path d={createEdgePath(width, height)} fill={backgroundColor} />
        </Svg>
      )}
      <Text
        variant="action"
        color={color}
        fitWidth={width * 0.76}
        style={[theme.isRound && styles.roundLabel, hasMoreBelow && styles.labelAboveChevron]}
      >
        {label}
      </Text>
      {hasMoreBelow && (
        <View style={styles.moreBelow}>
          <Icon name="down" color={color} size={14} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center' },
  roundLabel: { marginBottom: 6 },
  labelAboveChevron: { marginBottom: 12 },
  moreBelow: { position: 'absolute', bottom: 3, opacity: 0.7 },
});
