import { mock } from 'jest-mock-extended';

import { SECOND_MS } from '../../src/domain/durations';
import { MAX_REPS } from '../../src/domain/limits';
import type { Services } from '../../src/services/services';
import { flushPromises } from '../flush-promises';
import { createWorkoutFixture } from './workout-fixture';

async function startTapSet() {
  const app = await createWorkoutFixture();
  await app.controller.startSet('leg-press');
  return app;
}

describe('tap counting', () => {
  it('counts gesture events by their own timestamps', async () => {
    const doubleTapGesture = mock<Services['doubleTapGesture']>();
    const app = await createWorkoutFixture({ doubleTapGesture });
    await app.controller.startSet('leg-press');
    const [listener] = doubleTapGesture.subscribe.mock.calls[0];

    for (const t of [1000, 1200, 2000]) listener({ type: 'doubleTap', t });

    expect(app.getLastSet().reps).toBe(2);
  });

  it.each(['leg-press', 'leg-extension', 'leg-curl', 'hip-adduction'])(
    'never starts motion detection for %s',
    async (exerciseId) => {
      const motionSensor = mock<Services['motionSensor']>();
      motionSensor.isAvailable.mockResolvedValue(true);
      const app = await createWorkoutFixture({ motionSensor });
      await app.controller.updatePreference(exerciseId, { countMode: 'auto' });

      await app.controller.startSet(exerciseId);

      expect(app.getLastSet().countMode).toBe('tap');
      expect(motionSensor.subscribe).not.toHaveBeenCalled();
    },
  );

  it('counts two touches on the rep area as one rep', async () => {
    const app = await startTapSet();

    app.controller.tapRepArea();
    app.clock.advance(200);
    app.controller.tapRepArea();

    expect(app.getLastSet().reps).toBe(1);
  });

  it('applies one lockout to the gesture and the rep area', async () => {
    const app = await startTapSet();
    app.doubleTapGesture.emitDoubleTap();

    app.controller.tapRepArea();
    app.clock.advance(200);
    app.controller.tapRepArea();

    expect(app.getLastSet().reps).toBe(1);
  });

  it('ignores taps during the rest', async () => {
    const app = await createWorkoutFixture();
    await app.logSet(3);

    await app.tapReps(1);

    expect(app.getLastSet().reps).toBe(3);
  });

  it('counts on from a correction', async () => {
    const app = await startTapSet();
    await app.tapReps(3);

    await app.controller.correctReps(-1);
    await app.tapReps(2);

    expect(app.getLastSet()).toMatchObject({ reps: 4, edited: true });
  });
});

describe('double taps beyond the limit of 200 reps', () => {
  function tapBeyondLimit({ clock, doubleTapGesture }) {
    for (let index = 0; index < MAX_REPS + 5; index++) {
      clock.advance(SECOND_MS);
      doubleTapGesture.emitDoubleTap();
    }
  }

  it('are not counted', async () => {
    const app = await startTapSet();

    tapBeyondLimit(app);

    expect(app.getLastSet().reps).toBe(200);
  });

  it('give no tick', async () => {
    const app = await startTapSet();

    tapBeyondLimit(app);

    expect(app.haptics.tickCount).toBe(200);
  });
});

describe('a counted rep', () => {
  it.each([
    { haptics: true, expectedTickCount: 3 },
    { haptics: false, expectedTickCount: 0 },
  ])('follows the haptics setting $haptics', async ({ haptics, expectedTickCount }) => {
    const app = await startTapSet();
    await app.controller.updateSettings({ haptics });

    await app.tapReps(3);

    expect(app.haptics.tickCount).toBe(expectedTickCount);
  });

  it('notifies subscribers once', async () => {
    const app = await startTapSet();
    const listener = jest.fn();
    app.controller.store.subscribe(listener);

    app.doubleTapGesture.emitDoubleTap();
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('keeps the identity of the other sets, the settings and the preferences', async () => {
    const app = await createWorkoutFixture();
    const firstSet = await app.logSet();
    await app.controller.startSet('leg-press');
    const { settings, preferences } = app.getState();

    await app.tapReps(1);

    expect(app.getWorkout().sets[0]).toBe(firstSet);
    expect(app.getState().settings).toBe(settings);
    expect(app.getState().preferences).toBe(preferences);
  });
});
