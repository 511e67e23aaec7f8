import type { ComponentType, PropsWithChildren } from 'react';

import type { Clock } from './clock';
import type { Databases } from './databases';
import type { FileSharing } from './file-sharing';
import type { MotionSensor } from './motion-sensor';
import type { RestAlert } from './rest-alert';
import type { Subscribable, Unsubscribe } from './subscription';

export interface DoubleTapEvent {
  type: 'doubleTap';
  /** Milliseconds since the Unix epoch. */
  t: number;
}

export interface CrownEvent {
  /** Distance that a list should scroll, in dp. Positive scrolls down and increases a stepper. */
  deltaDp: number;
}

export type AppStatus = 'foreground' | 'background';

export interface Haptics {
  playTick(): void;
}

export interface Toast {
  show(message: string, kind: 'success' | 'error'): void;
}

export interface IdGenerator {
  createId(): string;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
}

export interface SystemNavigation {
  /** Sends the system Back action to `handler`, instead of the router, until unsubscribed. */
  interceptBack(handler: () => void): Unsubscribe;
  exitApp(): void;
}

/** Everything outside the app. Each entry point supplies all of it. */
export interface Services {
  appState: Subscribable<AppStatus>;
  clock: Clock;
  crown: Subscribable<CrownEvent>;
  databases: Databases;
  /** Provides `DisplayContext`. It is rendered inside the router's safe-area provider. */
  DisplayProvider: ComponentType<PropsWithChildren>;
  doubleTapGesture: Subscribable<DoubleTapEvent>;
  fileSharing: FileSharing;
  haptics: Haptics;
  ids: IdGenerator;
  keepAwake: KeepAwake;
  motionSensor: MotionSensor;
  restAlert: RestAlert;
  systemNavigation: SystemNavigation;
  toast: Toast;
}
