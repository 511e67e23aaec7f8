import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fitFontSize, LINE_HEIGHT_EM } from './font-metrics';
import { type ColorName, colors, fonts, MIN_FONT_SIZE, useTheme } from './theme';

// Large text grows less than body text, as it does under both platforms' own scaling.
const VARIANTS = {
  title: { size: 'title', phoneFont: fonts.display, watchFont: fonts.semiBold, maxScale: 1.2 },
  heading: { size: 'heading', phoneFont: fonts.display, watchFont: fonts.semiBold, maxScale: 1.2 },
  action: { size: 'action', phoneFont: fonts.semiBold, watchFont: fonts.semiBold, maxScale: 1.5 },
  label: { size: 'body', phoneFont: fonts.semiBold, watchFont: fonts.semiBold, maxScale: 2 },
  body: { size: 'body', phoneFont: fonts.medium, watchFont: fonts.medium, maxScale: 2 },
  tag: { size: 'caption', phoneFont: fonts.semiBold, watchFont: fonts.semiBold, maxScale: 2 },
  caption: { size: 'caption', phoneFont: fonts.medium, watchFont: fonts.medium, maxScale: 2 },
  /** The top line of a watch, where a round screen is narrowest. */
  status: { size: 'caption', phoneFont: fonts.semiBold, watchFont: fonts.medium, maxScale: 1.1 },
  axis: { size: 'caption', phoneFont: fonts.medium, watchFont: fonts.medium, maxScale: 1.1 },
} as const;

type TextVariant = keyof typeof VARIANTS;

/** The size of `variant` on this display, with the system font scale applied. */
export function useFontSize(variant: TextVariant): number {
  const { sizes, fontScale } = useTheme();
  const { size, maxScale } = VARIANTS[variant];
  return Math.max(MIN_FONT_SIZE, sizes[size] * Math.min(fontScale, maxScale));
}

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so that a changing value does not shift. */
  isTabular?: boolean;
  /** Shrinks a string child to fit this width on one line. */
  fitWidth?: number;
  /** Fits this instead of the child, so that a group of labels shares one size. */
  fitText?: string;
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'text',
  isCentered,
  isTabular,
  fitWidth,
  fitText,
  style,
  ...props
}: TextProps) {
  const { isWatch } = useTheme();
  const { phoneFont, watchFont } = VARIANTS[variant];
  const scaledSize = useFontSize(variant);
  const fontSize = fitWidth
    ? fitFontSize(fitText ?? String(props.children), scaledSize, fitWidth)
    : scaledSize;

  return (
    <NativeText
      // `fontSize` already includes the system font scale.
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontFamily: isWatch ? watchFont : phoneFont,
          fontSize,
          lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
          includeFontPadding: false,
        },
        isCentered && { textAlign: 'center' },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  );
}
