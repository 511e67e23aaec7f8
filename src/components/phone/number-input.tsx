import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { DIGIT_CENTERING_EM, estimateTextWidth, fitFontSize, LINE_HEIGHT_EM } from '../font-metrics';
import { getNumeralStyle, useUnitWidth } from '../numeral';
import { Text } from '../text';
import { colors, TARGET_SIZE } from '../theme';

const CARET_WIDTH = 4;
/** Android selects the text at the first layout after focus. Resizing on focus makes that happen before typing. */
const FOCUS_GROWTH = 6;
const MAX_LENGTH = 6;

interface NumberInputProps {
  label: string;
  text: string;
  unit: string;
  placeholder: string;
  size: number;
  /** Covers the number and its unit. */
  maxWidth: number;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/** A `Quantity` that can be typed in. */
export function NumberInput({
  label,
  text,
  unit,
  placeholder,
  size,
  maxWidth,
  isInvalid,
  ...handlers
}: NumberInputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const visibleText = text || placeholder;
  const fontSize = fitFontSize(visibleText, size, maxWidth - useUnitWidth(unit) - CARET_WIDTH - FOCUS_GROWTH);
  const textWidth = estimateTextWidth(visibleText, fontSize);
  const targetWidth = Math.max(TARGET_SIZE, textWidth + CARET_WIDTH);
  // Padding, unlike a minimum height, moves the baseline that the unit aligns with.
  const padding = Math.max(0, Math.ceil((TARGET_SIZE - fontSize * LINE_HEIGHT_EM) / 2));
  const boxStyle = {
    width: targetWidth + (isFocused ? FOCUS_GROWTH : 0),
    // Until its background shows, the field takes only its text's width from the layout.
    marginHorizontal: isFocused ? 0 : (textWidth - targetWidth) / 2,
    paddingTop: padding,
    paddingBottom: padding + fontSize * DIGIT_CENTERING_EM,
  };
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        value={text}
        placeholder={placeholder}
        placeholderTextColor={colors.inactive}
        selectionColor={colors.accentDim}
        inputMode="decimal"
        enterKeyHint="done"
        keyboardAppearance="dark"
        maxLength={MAX_LENGTH}
        allowFontScaling={false}
        selectTextOnFocus
        onChangeText={handlers.onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          handlers.onBlur();
        }}
        style={[
          getNumeralStyle(fontSize, isInvalid ? 'destructive' : 'text'),
          styles.input,
          isFocused && styles.focused,
          boxStyle,
        ]}
      />
      {text !== '' && <Text variant="caption">{unit}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
  input: {
    paddingHorizontal: 0,
    borderRadius: 10,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { backgroundColor: colors.control },
});
