import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AlertText } from '../alert-text';
import { useBackInterception } from '../hooks/use-back-interception';
import { layout } from '../layout';
import { Text } from '../text';
import { colors, PHONE_MARGIN, useTheme } from '../theme';

interface SheetProps {
  title: string;
  message: string;
  /** Called for Back and for a press outside the sheet. Without it the sheet cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** A modal bottom sheet over its parent. */
export function Sheet({ title, message, onClose, children }: SheetProps) {
  const { insets } = useTheme();
  useBackInterception(onClose);
  return (
    <View
      role="dialog"
      aria-modal
      accessibilityViewIsModal
      aria-label={title}
      style={[layout.overlay, styles.scrim, { paddingTop: insets.top }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={layout.fill} />
      <ScrollView
        bounces={false}
        style={styles.sheet}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 10 }]}
      >
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <AlertText color="secondary" style={styles.message}>
          {message}
        </AlertText>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: { flexGrow: 0, borderTopLeftRadius: 32, borderTopRightRadius: 32, backgroundColor: colors.card },
  content: { gap: 10, paddingHorizontal: PHONE_MARGIN, paddingTop: 28 },
  message: { marginTop: -4, marginBottom: 12 },
});
