import { createElement, type PropsWithChildren } from 'react';

import { type Display, DisplayContext } from '../../src/services/display';
import type { AppStatus, CrownEvent, DoubleTapEvent, Services } from '../../src/services/services';
import { createFakeClock, type FakeClock } from './fake-clock';
import { createFakeDatabases } from './fake-databases';
import { FAKE_DISPLAYS } from './fake-displays';
import { createFakeEmitter } from './fake-emitter';
import { createFakeFileSharing } from './fake-file-sharing';
import { createFakeMotionSensor } from './fake-motion-sensor';
import { createFakeRestAlert } from './fake-rest-alert';

function createFakeDoubleTapGesture(clock: FakeClock) {
  const emitter = createFakeEmitter<DoubleTapEvent>();
  return { ...emitter, emitDoubleTap: () => emitter.emit({ type: 'doubleTap', t: clock.getNowMs() }) };
}

function createFakeHaptics() {
  const haptics = {
    tickCount: 0,
    playTick() {
      haptics.tickCount += 1;
    },
  };
  return haptics;
}

function createFakeIdGenerator() {
  let idCount = 0;
  return { createId: () => `id-${++idCount}` };
}

function createFakeKeepAwake() {
  const keepAwake = {
    lockCount: 0,
    acquire() {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}

function createFakeSystemNavigation() {
  let backHandlers: (() => void)[] = [];
  const navigation = {
    exitCount: 0,
    interceptBack(handler: () => void) {
      backHandlers.push(handler);
      return () => {
        backHandlers = backHandlers.filter((backHandler) => backHandler !== handler);
      };
    },
    /** Calls the newest handler. Returns false when there is none, so the router would handle Back. */
    pressBack() {
      const handler = backHandlers.at(-1);
      handler?.();
      return handler !== undefined;
    },
    exitApp() {
      navigation.exitCount += 1;
    },
  };
  return navigation;
}

function createFakeToast() {
  const messages: string[] = [];
  return { messages, show: (message: string) => void messages.push(message) };
}

/** Launching twice with the same services simulates a restart: the databases and the clock persist. */
export function createFakeServices({ display = FAKE_DISPLAYS.phone }: { display?: Display } = {}) {
  const clock = createFakeClock();
  return {
    appState: createFakeEmitter<AppStatus>(),
    clock,
    crown: createFakeEmitter<CrownEvent>(),
    databases: createFakeDatabases(),
    DisplayProvider: ({ children }: PropsWithChildren) =>
      createElement(DisplayContext, { value: display }, children),
    doubleTapGesture: createFakeDoubleTapGesture(clock),
    fileSharing: createFakeFileSharing(),
    haptics: createFakeHaptics(),
    ids: createFakeIdGenerator(),
    keepAwake: createFakeKeepAwake(),
    motionSensor: createFakeMotionSensor(clock),
    restAlert: createFakeRestAlert(clock),
    systemNavigation: createFakeSystemNavigation(),
    toast: createFakeToast(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
