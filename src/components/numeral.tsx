import { Text as NativeText, StyleSheet, type TextStyle, View } from 'react-native';

import { DIGIT_CENTERING_EM, estimateTextWidth, fitFontSize, LINE_HEIGHT_EM } from './font-metrics';
import { Text, useFontSize } from './text';
import { type ColorName, colors, fonts } from './theme';

// Digits fill only 0.7 em of the line. Trimming the rest centres them and lets labels sit close.
const BOTTOM_TRIM_EM = 0.12;
const TOP_TRIM_EM = BOTTOM_TRIM_EM + DIGIT_CENTERING_EM;
const UNIT_GAP = 4;

export function getNumeralStyle(fontSize: number, color: ColorName): TextStyle {
  return {
    color: colors[color],
    fontFamily: fonts.display,
    fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.015 * fontSize,
    includeFontPadding: false,
  };
}

interface NumeralProps {
  children: string;
  size: number;
  maxWidth: number;
  color?: ColorName;
  role?: 'timer';
}

/** A large value on one line, which shrinks to fit `maxWidth`. */
export function Numeral({ children, size, maxWidth, color = 'text', role }: NumeralProps) {
  const fontSize = fitFontSize(children, size, maxWidth);
  const lineStyle = {
    lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
    marginTop: -fontSize * TOP_TRIM_EM,
    marginBottom: -fontSize * BOTTOM_TRIM_EM,
  };
  return (
    <NativeText role={role} allowFontScaling={false} style={[getNumeralStyle(fontSize, color), lineStyle]}>
      {children}
    </NativeText>
  );
}

export function useUnitWidth(unit: string): number {
  return estimateTextWidth(unit, useFontSize('caption')) + UNIT_GAP;
}

/** A numeral followed by its unit. `maxWidth` covers both. */
export function Quantity({ unit, maxWidth, ...props }: NumeralProps & { unit: string }) {
  const unitWidth = useUnitWidth(unit);
  return (
    <View accessible aria-label={`${props.children} ${unit}`} style={styles.quantity}>
      <Numeral {...props} maxWidth={maxWidth - unitWidth} />
      <Text variant="caption">{unit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { flexDirection: 'row', alignItems: 'baseline', gap: UNIT_GAP },
});
