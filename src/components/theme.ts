import { type Display, useDisplay } from '../services/display';

export const colors = {
  background: '#000000',
  card: '#15171B',
  row: '#1C1F24',
  control: '#22262D',
  selected: '#343A44',
  muted: '#3B404A',
  scrim: '#000000B8',

  text: '#F5F7FA',
  secondary: '#A9AFB8',
  /** Below a contrast of 4.5, so only for icons and large numerals. */
  inactive: '#6C737F',

  accent: '#C8F751',
  accentDim: '#6F8A32',
  onAccent: '#101400',
  rest: '#5CC8FF',
  warning: '#FFC857',
  warningSurface: '#2E2510',
  destructive: '#FF7A70',
};

export type ColorName = keyof typeof colors;

/** One family for each weight: Android does not apply `fontWeight` to a font loaded at run time. */
export const fonts = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  display: 'BarlowSemiCondensed_700Bold',
};

export const MIN_FONT_SIZE = 12;
export const TARGET_SIZE = 48;
export const PHONE_MARGIN = 20;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 22;

const SMALL_WATCH_SIZES = {
  repCount: 76,
  timer: 40,
  title: 15,
  heading: 16,
  action: 16,
  body: 14,
  caption: 12,
  icon: 18,
  roundButton: 40,
};
const LARGE_WATCH_SIZES = {
  repCount: 90,
  timer: 50,
  title: 16,
  heading: 18,
  action: 17,
  body: 15,
  caption: 13,
  icon: 20,
  roundButton: 44,
};
const RECTANGULAR_WATCH_SIZES = { ...LARGE_WATCH_SIZES, timer: 48 };
const PHONE_SIZES = {
  repCount: 200,
  timer: 84,
  title: 34,
  heading: 28,
  action: 19,
  body: 17,
  caption: 14,
  icon: 22,
  roundButton: 48,
};

/** Wear OS's breakpoint between small and large round screens. */
const LARGE_WATCH_MIN_WIDTH = 225;

function getSizes({ shape, width }: Display) {
  if (shape === 'phone') return PHONE_SIZES;
  if (shape === 'rectangular-watch') return RECTANGULAR_WATCH_SIZES;
  return width >= LARGE_WATCH_MIN_WIDTH ? LARGE_WATCH_SIZES : SMALL_WATCH_SIZES;
}

export function useTheme() {
  const display = useDisplay();
  return {
    ...display,
    isWatch: display.shape !== 'phone',
    isRound: display.shape === 'round-watch',
    sizes: getSizes(display),
    /** The width inside a full-width card on a phone. */
    cardContentWidth: display.width - 2 * (PHONE_MARGIN + CARD_PADDING),
  };
}
