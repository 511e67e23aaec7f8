import { Children, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../text';
import { CARD_PADDING, CARD_RADIUS, colors } from '../theme';

interface CardProps {
  title?: string;
  /** Secondary text opposite the title. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, detail, style, children }: CardProps) {
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text role="heading" variant="label">
            {title}
          </Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card of rows, with a separator between each two. */
export function RowCard({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.card, styles.rowCard]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separator}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: CARD_PADDING, borderRadius: CARD_RADIUS, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  rowCard: { gap: 0, paddingVertical: 4 },
  separator: { borderTopWidth: 1, borderTopColor: colors.control },
});
