export const COUNT_MODE_OPTIONS = {
  auto: { value: 'auto', label: 'Auto', icon: 'auto', iconColor: 'accent' },
  tap: { value: 'tap', label: 'Tap', icon: 'tap', iconColor: 'rest' },
} as const;
