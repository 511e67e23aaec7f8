import { ValiError } from 'valibot';

import { DEFAULT_SETTINGS } from '../../src/domain/preferences';
import { createWorkoutFixture } from './workout-fixture';

describe('exercise preferences', () => {
  it('remembers the rest for the next workout, across a restart', async () => {
    const app = await createWorkoutFixture();
    await app.controller.updatePreference('leg-press', { restSeconds: 120 });
    await app.logSet();
    await app.controller.saveWorkout();
    await app.restartProcess();

    await app.logSet();

    expect(app.getRemainingSeconds()).toBe(120);
  });

  it("restores each exercise's weight in a superset", async () => {
    const app = await createWorkoutFixture();
    await app.controller.updatePreference('leg-press', { lastWeight: 120, unit: 'kg' });
    await app.logSet(1, 'leg-press');
    await app.controller.updatePreference('leg-curl', { lastWeight: 40, unit: 'kg' });
    await app.logSet(1, 'leg-curl');

    await app.controller.startSet('leg-press');

    expect(app.getWorkout().sets.map(({ weight }) => weight)).toEqual([120, 40, 120]);
  });

  it('writes the last value of a held stepper', async () => {
    const app = await createWorkoutFixture();

    await Promise.all(
      [20, 22.5, 25].map((lastWeight) =>
        app.controller.updatePreference('squat', { lastWeight, unit: 'kg' }),
      ),
    );
    await app.restartProcess();

    expect(app.getState().preferences.squat?.lastWeight).toBe(25);
  });

  it.each([{ lastWeight: 1000 }, { lastWeight: 20.25 }, { restSeconds: 0 }, { restSeconds: 315 }])(
    'rejects %j and changes nothing',
    async (changes) => {
      const app = await createWorkoutFixture();

      await expect(app.controller.updatePreference('squat', changes)).rejects.toThrow(ValiError);

      expect(app.getState().preferences).toEqual({});
    },
  );
});

describe('settings', () => {
  it('survive a restart', async () => {
    const app = await createWorkoutFixture();
    await app.controller.updateSettings({ sensitivity: 'high' });

    await app.restartProcess();

    expect(app.getState().settings).toEqual({ ...DEFAULT_SETTINGS, sensitivity: 'high' });
  });

  it('leave the load of the next set as it is when the unit changes mid-workout', async () => {
    const app = await createWorkoutFixture();
    await app.controller.updateSettings({ unit: 'lb' });
    await app.controller.updatePreference('leg-press', { lastWeight: 135, unit: 'lb' });
    await app.logSet();

    await app.controller.updateSettings({ unit: 'kg' });
    await app.controller.startSet('leg-press');

    expect(app.getWorkout().sets).toMatchObject([
      { weight: 135, unit: 'lb' },
      { weight: 135, unit: 'lb' },
    ]);
  });
});

describe("restoring a backup's settings", () => {
  const settings = { ...DEFAULT_SETTINGS, unit: 'lb' };
  const squat = { exerciseId: 'squat', restSeconds: 180, lastWeight: 225, unit: 'lb', countMode: 'auto' };

  it('stores the settings and the preferences', async () => {
    const app = await createWorkoutFixture();

    await app.controller.restoreSettings(settings, { squat });
    await app.restartProcess();

    expect(app.getState()).toMatchObject({ settings, preferences: { squat } });
  });

  it('rejects an invalid preference and changes nothing', async () => {
    const app = await createWorkoutFixture();
    const expectedState = app.getState();

    const restore = app.controller.restoreSettings(settings, { squat: { ...squat, restSeconds: 5 } });

    await expect(restore).rejects.toThrow(ValiError);
    expect(app.getState()).toBe(expectedState);
  });

  it('keeps the preference of an exercise that the backup lacks', async () => {
    const app = await createWorkoutFixture();
    await app.controller.updatePreference('deadlift', { restSeconds: 240 });

    await app.controller.restoreSettings(settings, { squat });

    expect(app.getState().preferences.deadlift?.restSeconds).toBe(240);
  });
});
