import { mock } from 'jest-mock-extended';

import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import type { MotionSensor } from '../../src/services/motion-sensor';
import { createWorkoutFixture } from './workout-fixture';

const AUTO_MODE = { countMode: 'auto', isSensorUnavailable: false };
const TAP_FALLBACK = { countMode: 'tap', isSensorUnavailable: true };

async function startAutoSet(serviceOverrides = {}) {
  const app = await createWorkoutFixture(serviceOverrides);
  await app.controller.startSet('squat');
  return app;
}

function getCountingStatus(app) {
  return { countMode: app.getLastSet().countMode, isSensorUnavailable: app.getState().isSensorUnavailable };
}

describe('an unavailable sensor', () => {
  it('switches the set to tap mode without subscribing', async () => {
    const motionSensor = mock<MotionSensor>();
    motionSensor.isAvailable.mockResolvedValue(false);

    const app = await startAutoSet({ motionSensor });

    expect(getCountingStatus(app)).toEqual(TAP_FALLBACK);
    expect(motionSensor.subscribe).not.toHaveBeenCalled();
  });

  it('includes one that throws on subscription', async () => {
    const motionSensor = mock<MotionSensor>();
    motionSensor.isAvailable.mockResolvedValue(true);
    motionSensor.subscribe.mockImplementation(() => {
      throw new Error('The accelerometer could not be started.');
    });

    const app = await startAutoSet({ motionSensor });

    expect(getCountingStatus(app)).toEqual(TAP_FALLBACK);
  });

  it('is checked again for the next set', async () => {
    const app = await createWorkoutFixture();
    app.motionSensor.setAvailable(false);
    await app.logSet(3, 'squat');
    app.motionSensor.setAvailable(true);

    await app.controller.startSet('squat');

    expect(getCountingStatus(app)).toEqual(AUTO_MODE);
  });

  it('leaves a tapped set unflagged', async () => {
    const app = await createWorkoutFixture();
    app.motionSensor.setAvailable(false);

    const set = await app.logSet(3, 'squat');

    expect(set).toMatchObject({ reps: 3, hasSampleGap: false });
  });
});

describe('a silent sensor', () => {
  it.each([
    { silenceMs: 1999, expectedStatus: AUTO_MODE },
    { silenceMs: 2000, expectedStatus: TAP_FALLBACK },
  ])('gives $expectedStatus.countMode mode after $silenceMs ms', async ({ silenceMs, expectedStatus }) => {
    const app = await startAutoSet();

    app.clock.advance(silenceMs);

    expect(getCountingStatus(app)).toEqual(expectedStatus);
  });

  it('is detected in the middle of a set', async () => {
    const app = await startAutoSet();
    app.motionSensor.replayIdle(5 * SECOND_MS);

    app.clock.advance(3 * SECOND_MS);

    expect(getCountingStatus(app)).toEqual(TAP_FALLBACK);
  });

  it('returns to auto mode when samples resume', async () => {
    const app = await startAutoSet();
    app.clock.advance(3 * SECOND_MS);

    app.motionSensor.replayIdle(SECOND_MS);

    expect(getCountingStatus(app)).toEqual(AUTO_MODE);
  });

  it.each([
    { response: 'acknowledged the message', respond: (app) => app.controller.switchToTapMode() },
    { response: 'tapped a rep', respond: (app) => app.tapReps(1) },
  ])('stays in tap mode once the lifter has $response', async ({ respond }) => {
    const app = await startAutoSet();
    app.clock.advance(3 * SECOND_MS);

    await respond(app);
    app.motionSensor.replayIdle(SECOND_MS);

    expect(getCountingStatus(app)).toEqual({ countMode: 'tap', isSensorUnavailable: false });
  });

  it('is not reported for time in the background', async () => {
    const app = await startAutoSet();

    app.appState.emit('background');
    app.clock.advance(MINUTE_MS);
    app.appState.emit('foreground');
    app.clock.advance(SECOND_MS);

    expect(getCountingStatus(app)).toEqual(AUTO_MODE);
  });

  it('is not reported for a timeout that fired late', async () => {
    const app = await startAutoSet();

    app.clock.suspend(MINUTE_MS);

    expect(getCountingStatus(app)).toEqual(AUTO_MODE);
  });

  it('is reported 2 s after a return to the foreground', async () => {
    const app = await startAutoSet();
    await app.runInBackground(MINUTE_MS);

    app.clock.advance(2 * SECOND_MS);

    expect(getCountingStatus(app)).toEqual(TAP_FALLBACK);
  });
});

describe('a sample gap', () => {
  it.each([
    { gapMs: 1900, hasSampleGap: false },
    { gapMs: 2100, hasSampleGap: true },
  ])('of $gapMs ms sets hasSampleGap to $hasSampleGap', async ({ gapMs, hasSampleGap }) => {
    const app = await startAutoSet();
    app.motionSensor.replayIdle(1400);

    app.clock.advance(gapMs);
    app.motionSensor.replayIdle(SECOND_MS);

    expect(app.getLastSet().hasSampleGap).toBe(hasSampleGap);
  });

  it('in the background flags the set and keeps it running', async () => {
    const app = await startAutoSet();
    app.motionSensor.replayIdle(SECOND_MS);

    await app.runInBackground(10 * SECOND_MS);
    app.motionSensor.replayIdle(SECOND_MS);

    expect(app.getLastSet()).toMatchObject({ hasSampleGap: true, endedAt: null });
  });

  it('that runs up to End set flags the set', async () => {
    const app = await startAutoSet();
    app.motionSensor.replayIdle(SECOND_MS);
    await app.runInBackground(10 * SECOND_MS);

    await app.controller.endSet();

    expect(app.getLastSet().hasSampleGap).toBe(true);
  });

  it('does not apply to tap mode', async () => {
    const app = await createWorkoutFixture();
    await app.controller.startSet('leg-press');
    await app.runInBackground(10 * SECOND_MS);

    await app.controller.endSet();

    expect(app.getLastSet().hasSampleGap).toBe(false);
  });
});
