import { StyleSheet, View } from 'react-native';

import { AlertText } from './alert-text';
import { type Action, Button } from './button';
import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { CARD_PADDING, CARD_RADIUS, colors, useTheme } from './theme';
import { WatchItem } from './watch/watch-item';

/** With less room than this beside it, a phone's action wraps under the message. */
const MIN_MESSAGE_WIDTH = 170;

interface NoticeProps {
  icon: IconName;
  message: string;
  action?: Action;
  isWarning?: boolean;
}

/** A message that stays on screen for as long as its cause does. */
export function Notice({ icon, message, action, isWarning = true }: NoticeProps) {
  const { isWatch, fontScale } = useTheme();
  const color = isWarning ? 'warning' : 'text';
  const backgroundColor = isWarning ? colors.warningSurface : colors.control;
  return (
    <WatchItem>
      <View style={[isWatch ? styles.watchNotice : styles.phoneNotice, { backgroundColor }]}>
        <View
          style={
            isWatch
              ? styles.watchMessage
              : [layout.row, styles.phoneMessage, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]
          }
        >
          <Icon name={icon} color={color} />
          <AlertText variant="tag" color={color} isCentered={isWatch} style={layout.shrink}>
            {message}
          </AlertText>
        </View>
        {action && (
          <Button {...action} tone={isWarning ? 'plain' : 'link'} style={isWatch && styles.watchAction} />
        )}
      </View>
    </WatchItem>
  );
}

const styles = StyleSheet.create({
  phoneNotice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    minHeight: 56,
    borderRadius: CARD_RADIUS,
  },
  phoneMessage: {
    flexGrow: 1,
    flexShrink: 1,
    paddingLeft: CARD_PADDING,
    paddingRight: 8,
    paddingVertical: 10,
  },
  watchNotice: { borderRadius: 26 },
  watchMessage: { alignItems: 'center', gap: 2, paddingHorizontal: 14, paddingVertical: 8 },
  watchAction: { marginTop: -8 },
});
