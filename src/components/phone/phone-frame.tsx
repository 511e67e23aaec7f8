import { type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { type Action, Button } from '../button';
import { Icon } from '../icon';
import { layout } from '../layout';
import { ScreenNoticesContext } from '../screen-notices';
import { colors, PHONE_MARGIN, TARGET_SIZE, useTheme } from '../theme';
import { Touchable } from '../touchable';

const BAR_SIDE_WIDTH = 92;
const BAR_PADDING = 4;

export function useBarTitleWidth(): number {
  return useTheme().width - 2 * (BAR_PADDING + BAR_SIDE_WIDTH);
}

export interface PhoneFrameProps {
  /** The navigation bar is shown only with this. */
  onBack?: () => void;
  /** The centre of the navigation bar. */
  status?: ReactNode;
  barAction?: Action;
  /** Shown directly above the main action. */
  actionNotice?: ReactNode;
  mainAction?: Action;
  /** Without a footer the content scrolls under the home indicator, and must end with `bottomInset`. */
  renderContent: (bottomInset: number) => ReactNode;
}

/** Safe areas, the navigation bar, and a footer that stays above the keyboard. */
export function PhoneFrame({
  onBack,
  status,
  barAction,
  actionNotice,
  mainAction,
  renderContent,
}: PhoneFrameProps) {
  const { insets } = useTheme();
  const screenNotices = use(ScreenNoticesContext);
  const notices = actionNotice ?? screenNotices;
  const hasFooter = Boolean(notices || mainAction);
  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: hasFooter ? insets.bottom : 0 }]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {onBack && (
          <View style={styles.bar}>
            <View style={styles.barSide}>
              <Touchable label="Back" onPress={onBack} style={layout.center}>
                <Icon name="back" size={26} />
              </Touchable>
            </View>
            <View style={layout.shrink}>{status}</View>
            <View style={[styles.barSide, styles.barEnd]}>
              {barAction && <Button tone="link" labelWidth={BAR_SIDE_WIDTH - 36} {...barAction} />}
            </View>
          </View>
        )}
        {renderContent(hasFooter ? 0 : insets.bottom)}
        {hasFooter && (
          <View style={styles.footer}>
            {notices}
            {mainAction && <Button {...mainAction} isLarge />}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET_SIZE, paddingHorizontal: BAR_PADDING },
  barSide: { flexGrow: 1, flexBasis: BAR_SIDE_WIDTH, flexDirection: 'row' },
  barEnd: { justifyContent: 'flex-end' },
  footer: { gap: 10, paddingHorizontal: PHONE_MARGIN, paddingVertical: 10 },
});
