import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { layout } from '../../src/components/layout';
import { Text } from '../../src/components/text';
import { colors, useTheme } from '../../src/components/theme';
import type { Toast } from '../../src/services/services';

// Android's short and long toast durations.
const DURATIONS_MS = { success: 2000, error: 3500 };

const useToastMessage = create<string | null>(() => null);
let timeoutId: ReturnType<typeof setTimeout> | undefined;

export const inAppToast: Toast = {
  show(message, kind) {
    clearTimeout(timeoutId);
    useToastMessage.setState(message);
    timeoutId = setTimeout(() => useToastMessage.setState(null), DURATIONS_MS[kind]);
  },
};

/** Draws `inAppToast` where the system does: at the top of an iPhone, or in the centre of a watch. */
export function ToastHost() {
  const message = useToastMessage();
  const { isWatch, insets } = useTheme();
  if (message === null) return null;

  const phoneStyle = {
    justifyContent: 'flex-start',
    paddingTop: insets.top + 4,
  } as const;
  return (
    <View style={[layout.overlay, layout.center, styles.host, !isWatch && phoneStyle]}>
      <View role="status" aria-label="Toast" style={styles.toast}>
        <Text variant="caption" color="text" isCentered>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { paddingHorizontal: 16, pointerEvents: 'none' },
  toast: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 24,
    backgroundColor: colors.muted,
    boxShadow: '0 4px 24px #000000',
  },
});
