import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertText } from '../alert-text';
import { layout } from '../layout';
import { Stepper, type StepperControl } from '../stepper';
import { Text } from '../text';
import { TARGET_SIZE, useTheme } from '../theme';
import { Card } from './card';

const COMPACT_STEPPER_WIDTH = 192;

export interface StepperCardProps {
  title: string;
  /** Puts the title beside a smaller stepper instead of above it. */
  isCompact?: boolean;
  /** Shown under the title of a compact card. */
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
  const { cardContentWidth } = useTheme();
  const width = isCompact ? Math.min(COMPACT_STEPPER_WIDTH, cardContentWidth * 0.68) : cardContentWidth;
  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={isCompact && styles.compactContent}>
        <View style={[styles.title, isCompact && layout.fill]}>
          <Text variant={isCompact ? 'body' : 'caption'} color="secondary">
            {title}
          </Text>
          {badge}
        </View>
        <View style={[layout.center, { width }, !isCompact && styles.stepper]}>
          <Stepper {...stepper}>
            {renderValue({ size: isCompact ? 28 : 52, maxWidth: width - 2 * TARGET_SIZE - 8 })}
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
  card: { gap: 2, paddingBottom: 12 },
  compactCard: { gap: 6, paddingVertical: 11 },
  compactContent: { flexDirection: 'row', alignItems: 'center' },
  title: { alignItems: 'flex-start', gap: 2 },
  stepper: { minHeight: 64 },
});
