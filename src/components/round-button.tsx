import { View } from 'react-native';

import { type Action, BUTTON_TONES } from './button';
import { useHoldRepeat } from './hooks/use-hold-repeat';
import { Icon } from './icon';
import { layout } from './layout';
import { Numeral } from './numeral';
import { TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

interface RoundButtonProps extends Action {
  /** Shown instead of an icon, such as "+1". */
  text?: string;
  /** The visible size. The touch target is never smaller than `TARGET_SIZE`. */
  diameter?: number;
  repeatsOnHold?: boolean;
}

export function RoundButton({
  label,
  onPress,
  icon,
  text,
  tone = 'neutral',
  isDisabled = false,
  diameter = TARGET_SIZE,
  repeatsOnHold,
}: RoundButtonProps) {
  const holdHandlers = useHoldRepeat(onPress, isDisabled);
  const { backgroundColor, color } = BUTTON_TONES[tone];
  const circleStyle = { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={layout.center}
      {...(repeatsOnHold && holdHandlers)}
    >
      <View style={[layout.center, circleStyle]}>
        {icon && <Icon name={icon} color={color} size={Math.round(diameter * 0.46)} />}
        {text !== undefined && (
          <Numeral size={Math.round(diameter * 0.4)} maxWidth={diameter} color={color}>
            {text}
          </Numeral>
        )}
      </View>
    </Touchable>
  );
}
