import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getLocalStartTime } from '../../src/domain/local-time';
import { getDurationMs } from '../../src/domain/workout-queries';
import { createWorkoutFixture, TAP_INTERVAL_MS } from './workout-fixture';

describe('starting and ending sets', () => {
  it('keeps the active workout when Start workout is pressed again', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();
    const workout = app.getWorkout();

    await app.controller.startWorkout();

    expect(app.getWorkout()).toBe(workout);
  });

  it('changes the store before the write ends', async () => {
    const app = await createWorkoutFixture();

    const write = app.controller.startSet('leg-press');

    expect(app.getLastSet()).toMatchObject({ exerciseId: 'leg-press', reps: 0, endedAt: null });
    await write;
  });

  it("starts a set with the exercise's preference", async () => {
    const app = await createWorkoutFixture();
    await app.controller.updatePreference('squat', {
      lastWeight: 225,
      unit: 'lb',
      restSeconds: 120,
      countMode: 'tap',
    });

    await app.controller.startSet('squat');

    expect(app.getLastSet()).toMatchObject({ weight: 225, unit: 'lb', restSeconds: 120, countMode: 'tap' });
  });

  it('starts one set for a double press on Start set', async () => {
    const app = await createWorkoutFixture();

    await Promise.all([app.controller.startSet('squat'), app.controller.startSet('squat')]);

    expect(app.getWorkout().sets).toHaveLength(1);
    expect(app.motionSensor.getSubscriberCount()).toBe(1);
  });

  it('ignores the second press of a double press on End set', async () => {
    const app = await createWorkoutFixture();
    await app.logSet();
    const workout = app.getWorkout();
    app.clock.advance(150);

    await app.controller.endSet();

    expect(app.getWorkout()).toBe(workout);
  });

  it('keeps a set that ends with 0 reps', async () => {
    const app = await createWorkoutFixture();

    await app.logSet(0);

    expect(app.getWorkout().sets).toMatchObject([{ reps: 0, endedAt: expect.any(String) }]);
  });

  it('continues a workout that was finished by accident', async () => {
    const app = await createWorkoutFixture();
    await app.logSet(3);
    await app.controller.finishWorkout();

    await app.logSet(2);

    expect(app.getWorkout().sets).toMatchObject([{ reps: 3 }, { reps: 2 }]);
  });
});

describe('battery use', () => {
  function countResources({ motionSensor, doubleTapGesture, keepAwake }) {
    return {
      sensor: motionSensor.getSubscriberCount(),
      gesture: doubleTapGesture.getSubscriberCount(),
      keepAwake: keepAwake.lockCount,
    };
  }

  it('holds nothing before a set', async () => {
    const app = await createWorkoutFixture();

    await app.controller.startWorkout();

    expect(countResources(app)).toEqual({ sensor: 0, gesture: 0, keepAwake: 0 });
  });

  it('holds the sensor, the gesture and keep-awake during a set', async () => {
    const app = await createWorkoutFixture();

    await app.controller.startSet('squat');

    expect(countResources(app)).toEqual({ sensor: 1, gesture: 1, keepAwake: 1 });
  });

  it.each(['endSet', 'finishWorkout', 'saveWorkout', 'discardWorkout'])(
    'releases them on %s',
    async (action) => {
      const app = await createWorkoutFixture();
      await app.controller.startSet('squat');

      await app.controller[action]();

      expect(countResources(app)).toEqual({ sensor: 0, gesture: 0, keepAwake: 0 });
    },
  );

  it('releases them when the app closes', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('squat');

    await app.close();

    expect(countResources(app)).toEqual({ sensor: 0, gesture: 0, keepAwake: 0 });
  });

  it('leaves no app-state subscription of a set after End set', async () => {
    const app = await createWorkoutFixture();
    const expectedSubscriberCount = app.appState.getSubscriberCount();
    await app.controller.startSet('squat');

    await app.controller.endSet();

    expect(app.appState.getSubscriberCount()).toBe(expectedSubscriberCount);
  });

  it('leaves no app-state subscription when the app closes', async () => {
    const app = await createWorkoutFixture();

    await app.close();

    expect(app.appState.getSubscriberCount()).toBe(0);
  });

  it('does not start the sensor for a set that ended during the availability check', async () => {
    const app = await createWorkoutFixture();

    await Promise.all([app.controller.startSet('squat'), app.controller.endSet()]);

    expect(app.motionSensor.getSubscriberCount()).toBe(0);
  });

  it('has no timeout once the rest is over', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('squat');
    await app.controller.endSet();

    app.clock.advance(2 * MINUTE_MS);

    expect(app.clock.getAppTimeoutCount()).toBe(0);
  });
});

describe('dates and durations', () => {
  it('dates a workout that starts at 00:55 by local time', async () => {
    const app = await createWorkoutFixture();
    app.clock.setNowMs(Date.parse('2027-01-09T00:55:00+01:00'));
    app.clock.setUtcOffsetMinutes(60);
    await app.logSet();

    await app.controller.saveWorkout();

    const [workout] = await app.listSavedWorkouts();
    expect(getLocalStartTime(workout).format('YYYY-MM-DD HH:mm')).toBe('2027-01-09 00:55');
  });

  it('keeps the start time and duration across a daylight-saving change', async () => {
    const app = await createWorkoutFixture();
    app.clock.setNowMs(Date.parse('2027-03-28T01:40:00+01:00'));
    app.clock.setUtcOffsetMinutes(60);
    await app.logSet(0);
    app.clock.advance(40 * MINUTE_MS);
    app.clock.setUtcOffsetMinutes(120);
    await app.logSet(0);

    await app.controller.saveWorkout();

    const [workout] = await app.listSavedWorkouts();
    expect(getLocalStartTime(workout).format('YYYY-MM-DD HH:mm')).toBe('2027-03-28 01:40');
    expect(getDurationMs(workout)).toBe(40 * MINUTE_MS);
  });

  it("starts an empty workout from yesterday again at today's first set", async () => {
    const app = await createWorkoutFixture();
    await app.controller.startWorkout();
    await app.runInBackground(DAY_MS);

    await app.logSet(3);

    expect(getDurationMs(app.getWorkout())).toBe(3 * TAP_INTERVAL_MS);
  });

  it('ends a set that was left running overnight at its last rep', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');
    await app.tapReps(3);
    await app.runInBackground(DAY_MS);

    await app.controller.endSet();

    expect(getDurationMs(app.getWorkout())).toBe(3 * TAP_INTERVAL_MS);
  });
});
