import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type ColorName, colors, useTheme } from './theme';
import { WatchItem } from './watch/watch-item';

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title?: string;
  message: string;
}

export function EmptyState({ icon, iconColor = 'inactive', title, message }: EmptyStateProps) {
  const { isWatch } = useTheme();
  return (
    <WatchItem>
      <View style={[layout.center, isWatch ? styles.watch : styles.phone]}>
        <View style={!isWatch && [layout.center, styles.phoneIcon]}>
          <Icon name={icon} color={iconColor} size={isWatch ? 28 : 40} />
        </View>
        {title !== undefined && (
          <Text role="heading" variant="heading" isCentered>
            {title}
          </Text>
        )}
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
    </WatchItem>
  );
}

const styles = StyleSheet.create({
  phone: { flexGrow: 1, gap: 8, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 48 },
  phoneIcon: { width: 96, height: 96, marginBottom: 12, borderRadius: 48, backgroundColor: colors.card },
  watch: { gap: 4, paddingHorizontal: 8, paddingVertical: 6 },
});
