import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { deviceKeepAwake } from '../../src/platform/keep-awake';
import { flushPromises } from '../flush-promises';

jest.mock('expo-keep-awake');

const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    await Promise.resolve();
    activeTags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

it('keeps the screen awake while a newer lock is held', async () => {
  const releaseOlderLock = deviceKeepAwake.acquire();
  deviceKeepAwake.acquire();

  releaseOlderLock();
  await flushPromises();

  expect(activeTags.size).toBe(1);
});

it('releases a lock whose activation has not finished', async () => {
  const releaseLock = deviceKeepAwake.acquire();

  releaseLock();
  await flushPromises();

  expect(activeTags.size).toBe(0);
});
