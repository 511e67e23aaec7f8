import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { colors, useTheme } from './theme';
import { Touchable } from './touchable';

export const BUTTON_TONES = {
  primary: { backgroundColor: colors.accent, color: 'onAccent' },
  light: { backgroundColor: colors.text, color: 'onAccent' },
  neutral: { backgroundColor: colors.control, color: 'text' },
  destructive: { backgroundColor: colors.destructive, color: 'onAccent' },
  caution: { backgroundColor: colors.row, color: 'destructive' },
  plain: { backgroundColor: 'transparent', color: 'text' },
  link: { backgroundColor: 'transparent', color: 'accent' },
} as const;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: keyof typeof BUTTON_TONES;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  isLarge?: boolean;
  /** A second line under the label. */
  caption?: string;
  /** Shrinks the label to this width instead of wrapping it. */
  labelWidth?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  tone = 'primary',
  isDisabled,
  isLarge,
  caption,
  labelWidth,
  style,
}: ButtonProps) {
  const { isWatch, sizes } = useTheme();
  const { backgroundColor, color } = BUTTON_TONES[tone];
  const sizeStyle = isWatch ? styles.watch : isLarge && styles.large;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, sizeStyle, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} color={color} size={sizes.action} />}
      <View style={layout.shrink}>
        <Text variant={isLarge ? 'action' : 'label'} color={color} fitWidth={labelWidth} isCentered>
          {label}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color={color} fitWidth={labelWidth} isCentered>
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 32,
  },
  large: { minHeight: 60 },
  watch: { gap: 6, paddingHorizontal: 7 },
});
