import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type ColorName, colors, useTheme } from './theme';

interface BadgeProps {
  icon: IconName;
  color: ColorName;
  children: ReactNode;
}

/** An icon and a word in a pill. A watch has room for the icon only. */
export function Badge({ icon, color, children }: BadgeProps) {
  if (useTheme().isWatch) return <Icon name={icon} color={color} />;
  const backgroundColor = color === 'warning' ? colors.warningSurface : colors.control;
  return (
    <View style={[layout.centeredRow, styles.badge, { backgroundColor }]}>
      <Icon name={icon} color={color} size={15} />
      <Text variant="tag" color={color} isTabular>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { gap: 5, paddingHorizontal: 10, paddingVertical: 5, borderRadius: 20 },
});
