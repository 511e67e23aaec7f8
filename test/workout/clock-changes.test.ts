import { HOUR_MS, SECOND_MS } from '../../src/domain/durations';
import { getDurationMs } from '../../src/domain/workout-queries';
import { createRestFixture, createWorkoutFixture, TAP_INTERVAL_MS } from './workout-fixture';

describe('a system clock that is set back', () => {
  it('does not lengthen the rest', async () => {
    const app = await createRestFixture();

    app.shiftSystemClock(-HOUR_MS);
    app.appState.emit('foreground');

    expect(app.getRemainingSeconds()).toBe(90);
  });

  it('does not lengthen the rest across a restart', async () => {
    const app = await createRestFixture();
    await app.killProcess();

    app.shiftSystemClock(-HOUR_MS);
    await app.relaunch();

    expect(app.getRemainingSeconds()).toBe(90);
  });

  it('keeps the corrected rest across a later restart', async () => {
    const app = await createRestFixture();
    app.shiftSystemClock(-HOUR_MS);
    await app.runInBackground(0);
    app.clock.advance(30 * SECOND_MS);

    await app.restartProcess();

    expect(app.getRemainingSeconds()).toBe(60);
  });

  it.each([10 * SECOND_MS, HOUR_MS])(
    'by %i ms ends the countdown together with its alert',
    async (setBackMs) => {
      const app = await createRestFixture();
      app.clock.advance(30 * SECOND_MS);

      app.shiftSystemClock(-setBackMs);
      app.clock.advance(60 * SECOND_MS);

      expect(app.getRemainingSeconds()).toBe(0);
      expect(app.restAlert.firedAlerts).toHaveLength(1);
    },
  );

  it('does not postpone the alert when the settings change', async () => {
    const app = await createRestFixture();
    app.shiftSystemClock(-HOUR_MS);

    await app.controller.updateSettings({ sound: false });
    app.clock.advance(90 * SECOND_MS);

    expect(app.restAlert.firedAlerts).toHaveLength(1);
  });

  it('does not restart a rest that is over', async () => {
    const app = await createRestFixture();
    app.clock.advance(100 * SECOND_MS);

    app.shiftSystemClock(-60 * SECOND_MS);
    app.appState.emit('foreground');

    expect(app.getRemainingSeconds()).toBe(0);
  });

  it('keeps the duration so far', async () => {
    const app = await createRestFixture();

    app.shiftSystemClock(-HOUR_MS);
    await app.controller.saveWorkout();

    const [workout] = await app.listSavedWorkouts();
    expect(getDurationMs(workout)).toBe(3 * TAP_INTERVAL_MS);
  });

  it('ends the undo of a deleted set', async () => {
    const app = await createRestFixture();
    await app.controller.deleteSet(await app.logSet());

    app.shiftSystemClock(-HOUR_MS);
    app.appState.emit('foreground');

    expect(app.getState().deletedSet).toBeNull();
  });

  it('does not stop tap counting', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');
    await app.tapReps(2);

    app.shiftSystemClock(-HOUR_MS);
    await app.tapReps(2);

    expect(app.getLastSet().reps).toBe(4);
  });
});

describe('a system clock that is set forward', () => {
  it('still gives one alert', async () => {
    const app = await createRestFixture();

    app.shiftSystemClock(HOUR_MS);
    await app.runInBackground(HOUR_MS);

    expect(app.restAlert.firedAlerts).toHaveLength(1);
  });

  it('gives no alert after Finish', async () => {
    const app = await createRestFixture();
    app.shiftSystemClock(HOUR_MS);

    await app.controller.finishWorkout();
    app.clock.advance(HOUR_MS);

    expect(app.restAlert.firedAlerts).toEqual([]);
  });

  it('is not taken for a sample gap', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('squat');
    app.motionSensor.replayIdle(SECOND_MS);

    app.shiftSystemClock(HOUR_MS);
    app.motionSensor.replayIdle(SECOND_MS);
    await app.controller.endSet();

    expect(app.getLastSet()).toMatchObject({ countMode: 'auto', hasSampleGap: false });
  });
});
