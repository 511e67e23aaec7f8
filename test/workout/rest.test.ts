import { mock } from 'jest-mock-extended';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { getRestEndsAtMs } from '../../src/domain/rest';
import type { RestAlert } from '../../src/services/rest-alert';
import { createRestFixture, createWorkoutFixture } from './workout-fixture';

describe('the rest timer', () => {
  it('has 30 s left after being suspended for 60 s of 90 s', async () => {
    const app = await createRestFixture();

    await app.runInBackground(60 * SECOND_MS);

    expect(app.getRemainingSeconds()).toBe(30);
  });

  it.each([
    { deltaSeconds: 15, expectedSeconds: 35 },
    { deltaSeconds: -15, expectedSeconds: 5 },
  ])('goes from 20 s to $expectedSeconds s', async ({ deltaSeconds, expectedSeconds }) => {
    const app = await createRestFixture();
    app.clock.advance(70 * SECOND_MS);

    await app.controller.adjustRest(deltaSeconds);

    expect(app.getRemainingSeconds()).toBe(expectedSeconds);
  });

  it('does not remember an adjustment for the next rest', async () => {
    const app = await createRestFixture();
    await app.controller.adjustRest(15);

    await app.logSet();

    expect(app.getRemainingSeconds()).toBe(90);
  });

  it.each(['skipRest', 'finishWorkout'])('counts overtime from %s', async (action) => {
    const app = await createRestFixture();
    app.clock.advance(10 * SECOND_MS);

    await app.controller[action]();

    expect(getRestEndsAtMs(app.getWorkout())).toBe(app.clock.getNowMs());
  });
});

describe('the rest alert', () => {
  it('fires once, on time, with the screen off', async () => {
    const app = await createRestFixture();
    const firedAtMs = app.clock.getNowMs() + 90 * SECOND_MS;

    await app.runInBackground(5 * MINUTE_MS);
    app.clock.advance(MINUTE_MS);

    expect(app.restAlert.firedAlerts).toMatchObject([{ firedAtMs, haptics: true, sound: true }]);
  });

  it.each([15, -15])('moves with an adjustment of %i s', async (deltaSeconds) => {
    const app = await createRestFixture();
    const firedAtMs = app.clock.getNowMs() + (90 + deltaSeconds) * SECOND_MS;

    await app.controller.adjustRest(deltaSeconds);
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toMatchObject([{ firedAtMs }]);
  });

  it('fires at once when −15 s takes the rest to zero', async () => {
    const app = await createRestFixture();
    app.clock.advance(80 * SECOND_MS);
    const firedAtMs = app.clock.getNowMs();

    await app.controller.adjustRest(-15);
    app.clock.advance(MINUTE_MS);

    expect(app.restAlert.firedAlerts).toMatchObject([{ firedAtMs }]);
  });

  it.each([
    { action: 'Skip', perform: (controller) => controller.skipRest() },
    { action: 'Next set', perform: (controller) => controller.startSet('leg-press') },
    { action: 'Finish', perform: (controller) => controller.finishWorkout() },
    { action: 'Save', perform: (controller) => controller.saveWorkout() },
    { action: 'Discard', perform: (controller) => controller.discardWorkout() },
  ])('does not fire after $action', async ({ perform }) => {
    const app = await createRestFixture();

    await perform(app.controller);
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toEqual([]);
  });

  it.each([
    { action: '+15 s', perform: (app) => app.controller.adjustRest(15) },
    { action: 'a settings change', perform: (app) => app.controller.updateSettings({ sound: false }) },
    { action: 'a restart', perform: (app) => app.restartProcess() },
  ])('does not fire again for $action once the rest is over', async ({ perform }) => {
    const app = await createRestFixture();
    app.clock.advance(90 * SECOND_MS);

    await perform(app);
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toHaveLength(1);
  });

  it('still fires while another exercise is being set up', async () => {
    const app = await createRestFixture();

    await app.controller.updatePreference('squat', { restSeconds: 180 });
    app.clock.advance(90 * SECOND_MS);

    expect(app.restAlert.firedAlerts).toHaveLength(1);
  });

  it.each(['haptics', 'sound'])('follows a change to %s during the rest', async (setting) => {
    const app = await createRestFixture();

    await app.controller.updateSettings({ [setting]: false });
    app.clock.advance(5 * MINUTE_MS);

    expect(app.restAlert.firedAlerts).toMatchObject([{ [setting]: false }]);
  });

  it('fires for exactly those of forty rests that reach zero', async () => {
    const app = await createWorkoutFixture();
    const expectedTimesMs = [];

    for (let restIndex = 0; restIndex < 40; restIndex++) {
      const isExtended = restIndex % 3 === 0;
      const isSkipped = restIndex % 4 === 0;
      await app.logSet(1);
      if (!isSkipped) expectedTimesMs.push(app.clock.getNowMs() + (isExtended ? 105 : 90) * SECOND_MS);
      app.clock.advance(30 * SECOND_MS);
      if (isExtended) await app.controller.adjustRest(15);
      if (isSkipped) await app.controller.skipRest();
      app.clock.advance(2 * MINUTE_MS);
    }

    expect(app.restAlert.firedAlerts.map(({ firedAtMs }) => firedAtMs)).toEqual(expectedTimesMs);
  });
});

describe('the alert permission', () => {
  it('is not requested before the first rest', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');

    await app.runInBackground(SECOND_MS);

    expect(app.restAlert.permissionRequestCount).toBe(0);
  });

  it('delays neither End set nor the alert while its prompt is unanswered', async () => {
    const app = await createWorkoutFixture();
    app.restAlert.requestPermission = () => new Promise(() => undefined);

    await app.logSet();
    app.clock.advance(90 * SECOND_MS);

    expect(app.restAlert.firedAlerts).toHaveLength(1);
  });

  it('sets isAlertDenied when it is refused', async () => {
    const app = await createWorkoutFixture();
    app.restAlert.isPermissionGranted = false;

    await app.logSet();

    expect(app.getState().isAlertDenied).toBe(true);
  });

  it('clears isAlertDenied on return from the system settings', async () => {
    const app = await createWorkoutFixture();
    app.restAlert.isPermissionGranted = false;
    await app.logSet();
    app.restAlert.isPermissionGranted = true;

    await app.runInBackground(10 * SECOND_MS);

    expect(app.getState().isAlertDenied).toBe(false);
  });

  it('counts as denied when the system rejects the alert', async () => {
    const restAlert = mock<RestAlert>();
    restAlert.cancel.mockResolvedValue();
    restAlert.requestPermission.mockResolvedValue(true);
    restAlert.schedule.mockRejectedValue(new Error('The foreground service could not be started.'));
    const app = await createWorkoutFixture({ restAlert });

    await app.logSet();

    expect(app.getState().isAlertDenied).toBe(true);
  });
});
