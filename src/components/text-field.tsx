import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useFontSize } from './text';
import { CARD_PADDING, CARD_RADIUS, colors, fonts, useTheme } from './theme';

/** A wrapping text input, whose return key submits. */
export function TextField({ label, ...props }: TextInputProps & { label: string }) {
  const { isWatch } = useTheme();
  const fontSize = useFontSize(isWatch ? 'caption' : 'body');
  return (
    <TextInput
      aria-label={label}
      multiline
      submitBehavior="blurAndSubmit"
      enterKeyHint="done"
      keyboardAppearance="dark"
      allowFontScaling={false}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.accentDim}
      style={[
        styles.field,
        isWatch ? styles.watch : [styles.phone, { minHeight: 8 * fontSize }],
        { fontSize },
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    color: colors.text,
    fontFamily: fonts.medium,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  phone: { padding: CARD_PADDING, borderRadius: CARD_RADIUS, backgroundColor: colors.card },
  watch: {
    flex: 1,
    alignSelf: 'stretch',
    marginHorizontal: 12,
    marginVertical: 5,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 20,
    backgroundColor: colors.row,
  },
});
