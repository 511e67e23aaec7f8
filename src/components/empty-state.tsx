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
  const { isWatch, width } = useTheme();
  return (
    <WatchItem>
      <View style={[layout.center, isWatch ? [styles.watch, { maxWidth: width * 0.8 }] : styles.phone]}>
        <View style={!isWatch && [layout.center, styles.phoneIcon]}>
          <Icon name={icon} color={iconColor} size={isWatch ? 28 : 40} />
        </View>
        {title !== undefined && (
          <Text role="heading" variant="heading" fitWidth={isWatch ? width * 0.78 : undefined} isCentered>
            {title}
          </Text>
        )}
        <Text variant={isWatch && title !== undefined ? 'caption' : 'body'} color="secondary" isCentered>
          {message}
        </Text>
      </View>
    </WatchItem>
  );
}

const styles = StyleSheet.create({
  phone: { flexGrow: 1, gap: 8, paddingHorizontal: 20, paddingTop: 16, paddingBottom: 48 },
  phoneIcon: { width: 96, height: 96, marginBottom: 12, borderRadius: 48, backgroundColor: colors.card },
  watch: { alignSelf: 'center', gap: 4, paddingVertical: 6 },
});
