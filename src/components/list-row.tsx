import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type ColorName, colors, TARGET_SIZE, useTheme } from './theme';
import { Toggle } from './toggle';
import { Touchable } from './touchable';
import { WatchItem } from './watch/watch-item';

interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** The accessible name. Defaults to the title and subtitle. */
  label?: string;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a switch. */
  isChecked?: boolean;
  /** Shown on phones, where it marks a row that opens another screen. */
  hasChevron?: boolean;
  onPress?: () => void;
}

/** A row without the round-screen scaling, for lists whose cells apply it themselves. */
export function ListRowContent(props: ListRowProps) {
  const { title, subtitle, icon, isDestructive, isChecked, onPress } = props;
  const { isWatch } = useTheme();
  const label = props.label ?? (subtitle ? `${title}, ${subtitle}` : title);
  const iconColor: ColorName = isWatch ? 'text' : 'accent';
  const style = [layout.row, isWatch ? styles.watchRow : styles.phoneRow];

  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'destructive' : iconColor} />}
      {props.leading}
      <View style={[layout.fill, !isWatch && styles.phoneText]}>
        <Text variant="label" color={isDestructive ? 'destructive' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={props.subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {props.trailing}
      {isChecked !== undefined && <Toggle isOn={isChecked} />}
      {props.hasChevron && !isWatch && <Icon name="forward" color="inactive" size={20} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  const role = isChecked === undefined ? 'button' : 'switch';
  return (
    <Touchable label={label} role={role} aria-checked={isChecked} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

/** A row of a card on a phone, and a pill of its own on a watch. */
export function ListRow(props: ListRowProps) {
  return (
    <WatchItem>
      <ListRowContent {...props} />
    </WatchItem>
  );
}

export function ActionRow({ label, icon, tone, onPress }: Action) {
  return <ListRow title={label} icon={icon} isDestructive={tone === 'destructive'} onPress={onPress} />;
}

const styles = StyleSheet.create({
  phoneRow: { minHeight: 54, paddingVertical: 8 },
  phoneText: { gap: 2 },
  watchRow: {
    minHeight: TARGET_SIZE,
    gap: 7,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: 26,
    backgroundColor: colors.row,
  },
});
