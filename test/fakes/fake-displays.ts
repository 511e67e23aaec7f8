import type { Display } from '../../src/services/display';

export const FAKE_DISPLAYS = {
  phone: { shape: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  roundWatch: { shape: 'round-watch', width: 192, height: 192, insets: { top: 0, bottom: 0 }, fontScale: 1 },
  rectangularWatch: {
    shape: 'rectangular-watch',
    width: 198,
    height: 242,
    insets: { top: 0, bottom: 0 },
    fontScale: 1,
  },
} satisfies Record<string, Display>;
