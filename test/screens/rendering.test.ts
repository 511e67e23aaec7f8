import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import { FAKE_DISPLAYS } from '../fakes/fake-displays';
import { createAppFixture, createRestFixture, createSetFixture, DISPLAYS, PHONE } from './app-fixture';
import { getHeading, pressButtons, renderCounter, runAction } from './interactions';
import { enableReducedMotion } from './setup-environment';

function measureRenders(action: () => Promise<unknown>) {
  return renderCounter.measureRenders(screen.root, action);
}

describe.each(DISPLAYS)('rendering on a $shape', (display) => {
  it('commits nothing for motion samples', async () => {
    const app = await createSetFixture(display, 'bench-press');
    await app.advanceTime(2000);

    const { commitCount } = await measureRenders(() => app.advanceTime(980));

    expect(app.motionSensor.getSubscriberCount()).toBe(1);
    expect(commitCount).toBe(0);
  });

  it('updates only the count for a rep', async () => {
    const savedWorkouts = [createWorkout({ sets: [{ exerciseId: 'leg-press', countMode: 'tap' }] })];
    const app = await createSetFixture(display, 'leg-press', { savedWorkouts });
    await app.tapReps(1);
    await app.advanceTime(500);

    const { updatedTexts } = await measureRenders(() => runAction(app.doubleTapGesture.emitDoubleTap));

    expect(updatedTexts).toEqual(['2']);
  });

  it('updates only the elapsed time for a tick of a set', async () => {
    const app = await createSetFixture(display, 'bench-press');
    await app.advanceTime(1000);

    const report = await measureRenders(() => app.advanceTime(1000));

    expect(report).toEqual({ commitCount: 1, updatedElementCount: 1, updatedTexts: ['Auto · 0:02'] });
  });

  it('updates only the countdown for a tick of a rest, and neither the ring nor a covered screen', async () => {
    const app = await createRestFixture(display);
    await app.advanceTime(1000);

    const report = await measureRenders(() => app.advanceTime(1000));

    expect(report).toEqual({ commitCount: 1, updatedElementCount: 1, updatedTexts: ['1:28'] });
  });

  // A watch's time of day changes after 60 s, so the idle periods are shorter.
  it('commits nothing while Summary is idle above a finished rest', async () => {
    const app = await createRestFixture(display);
    await pressButtons(/^Finish/);
    await app.advanceTime(1000);

    const { commitCount } = await measureRenders(() => app.advanceTime(50_000));

    expect(commitCount).toBe(0);
  });

  it('runs no timer, query, sensor or keep-awake while Home is idle after a workout', async () => {
    const app = await createSetFixture(display, 'bench-press');
    await pressButtons('End set', /^Finish/, 'Save');
    await app.advanceTime(1000);
    const statementCount = app.databases.listStatements().length;
    const setTimeout = jest.spyOn(app.clock, 'setTimeout');

    await app.advanceTime(50_000);
    await runAction(() => jest.advanceTimersByTime(50_000));

    expect(setTimeout).not.toHaveBeenCalled();
    expect(app.databases.listStatements()).toHaveLength(statementCount);
    expect(app.motionSensor.getSubscriberCount()).toBe(0);
    expect(app.keepAwake.lockCount).toBe(0);
  });

  it('scales body text with the system font scale', async () => {
    await createAppFixture({ ...display, fontScale: 1.3 }, { initialUrl: '/history' });

    expect(screen.getByText(/^No workouts yet/)).toHaveStyle({
      fontSize: (display === PHONE ? 17 : 14) * 1.3,
    });
  });
});

it('steps the ring with each tick instead of animating it under reduced motion', async () => {
  enableReducedMotion();
  const app = await createRestFixture(PHONE);
  await app.advanceTime(1000);

  const report = await measureRenders(() => app.advanceTime(1000));

  expect(report).toMatchObject({ updatedElementCount: 2, updatedTexts: ['1:28'] });
});

it('renders a set and its rest on a rectangular watch', async () => {
  await createSetFixture(FAKE_DISPLAYS.rectangularWatch, 'squat');

  await pressButtons('End set');

  expect(getHeading('Rest')).toBeVisible();
});
