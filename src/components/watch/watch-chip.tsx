import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../icon';
import { layout } from '../layout';
import { Text } from '../text';
import { type ColorName, colors } from '../theme';
import { Touchable } from '../touchable';

const HORIZONTAL_PADDING = 11;
const ICON_SIZE = 14;

interface WatchChipProps {
  label: string;
  text: string;
  icon: IconName;
  iconColor?: ColorName;
  maxWidth: number;
  onPress: () => void;
}

/** A low pill inside a full-height touch target. */
export function WatchChip({ label, text, icon, iconColor = 'secondary', maxWidth, onPress }: WatchChipProps) {
  return (
    <Touchable label={label} onPress={onPress}>
      <View style={[layout.centeredRow, styles.chip]}>
        <Text variant="label" fitWidth={maxWidth - 2 * HORIZONTAL_PADDING - ICON_SIZE}>
          {text}
        </Text>
        <Icon name={icon} color={iconColor} size={ICON_SIZE} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { height: 34, paddingHorizontal: HORIZONTAL_PADDING, borderRadius: 17, backgroundColor: colors.row },
});
