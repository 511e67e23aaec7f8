import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../alert-text';
import { layout } from '../layout';
import { Stepper, type StepperControl } from '../stepper';
import { Text } from '../text';
import { TARGET_SIZE, useTheme } from '../theme';
import { Card } from './card';

const TITLE_WIDTH = 78;
const BADGE_WIDTH = 112;
const MIN_INLINE_WIDTH = 170;
const MAX_INLINE_WIDTH = 196;

export interface StepperCardProps {
  title: string;
  /** Puts the title beside a smaller stepper instead of above it, where both fit. */
  isCompact?: boolean;
  badge?: ReactNode;
  errorMessage?: string;
  stepper: StepperControl;
  renderValue: (bounds: { size: number; maxWidth: number }) => ReactNode;
}

export function StepperCard({
  title,
  isCompact,
  badge,
  errorMessage,
  stepper,
  renderValue,
}: StepperCardProps) {
  const { cardContentWidth, fontScale } = useTheme();
  const widthBesideTitle = cardContentWidth - (badge ? BADGE_WIDTH : TITLE_WIDTH) * fontScale;
  const isInline = isCompact && widthBesideTitle >= MIN_INLINE_WIDTH;
  const width = isInline ? Math.min(MAX_INLINE_WIDTH, widthBesideTitle) : cardContentWidth;
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={isInline ? layout.spreadRow : styles.stacked}>
        <View style={isInline ? styles.inlineTitle : layout.spreadRow}>
          <Text variant={isInline ? 'body' : 'caption'} color="secondary">
            {title}
          </Text>
          {badge}
        </View>
        <View style={[layout.center, { width }, !isCompact && styles.stepper]}>
          <Stepper {...stepper}>
            {renderValue({ size: isCompact ? 28 : 52, maxWidth: width - 2 * TARGET_SIZE - 4 })}
          </Stepper>
        </View>
      </View>
      {errorMessage !== undefined && (
        <AlertText variant="tag" color="destructive" isCentered>
          {errorMessage}
        </AlertText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 10 },
  compactCard: { gap: 6, paddingVertical: 10 },
  stacked: { gap: 2 },
  inlineTitle: { flex: 1, alignItems: 'flex-start', gap: 2 },
  stepper: { minHeight: 68 },
});
