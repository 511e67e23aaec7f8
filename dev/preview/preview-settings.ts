import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { DatabaseTaskId } from './database-tasks';
import type { DeviceId } from './devices';

export interface PreviewSettings {
  deviceId: DeviceId;
  hasLargeText: boolean;
  /** One CSS pixel for each dp. Otherwise the device is scaled to the window. */
  isActualSize: boolean;
  /** How many times faster than real time a set is performed. */
  playbackSpeed: number;
  /** The simulated clock's time minus the real time. */
  clockOffsetMs: number;
  isSensorOff: boolean;
  areAlertsDenied: boolean;
  isDiskFull: boolean;
  isStoragePaused: boolean;
  hasIoErrors: boolean;
  /** Run in order at the next page load, before the app opens its databases. */
  pendingTaskIds: DatabaseTaskId[];
}

export const NO_FAULTS = {
  isSensorOff: false,
  areAlertsDenied: false,
  isDiskFull: false,
  isStoragePaused: false,
  hasIoErrors: false,
};

/** Kept in local storage, so that a reload is a restart of the app on the same device. */
export const usePreviewSettings = create<PreviewSettings>()(
  persist(
    (): PreviewSettings => ({
      deviceId: 'phone-390',
      hasLargeText: false,
      isActualSize: false,
      playbackSpeed: 1,
      clockOffsetMs: 0,
      ...NO_FAULTS,
      pendingTaskIds: [],
    }),
    { name: 'preview-settings' },
  ),
);
