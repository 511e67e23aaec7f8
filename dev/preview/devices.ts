import type { Display } from '../../src/services/display';

export interface Device extends Omit<Display, 'fontScale'> {
  name: string;
}

const NO_INSETS = { top: 0, bottom: 0 };

export const DEVICES = {
  'phone-390': { name: 'Phone', shape: 'phone', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  'phone-320': {
    name: 'Small phone',
    shape: 'phone',
    width: 320,
    height: 568,
    insets: { top: 20, bottom: 0 },
  },
  'round-192': { name: 'Round', shape: 'round-watch', width: 192, height: 192, insets: NO_INSETS },
  'round-227': { name: 'Round', shape: 'round-watch', width: 227, height: 227, insets: NO_INSETS },
  'rectangular-198': {
    name: 'Rectangular',
    shape: 'rectangular-watch',
    width: 198,
    height: 242,
    insets: NO_INSETS,
  },
} satisfies Record<string, Device>;

export type DeviceId = keyof typeof DEVICES;

export const DEVICE_IDS = Object.keys(DEVICES) as DeviceId[];
export const LARGE_FONT_SCALE = 1.3;
