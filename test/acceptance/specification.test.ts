import { screen } from '@testing-library/react-native';

import { createSyntheticArmSwing } from '../../dev/synthetic-motion/synthetic-idle';
import { createWorkout } from '../builders';
import {
  createAppFixture,
  createDetailFixture,
  createRestFixture,
  createSetFixture,
  DISPLAYS,
  WATCH,
} from '../screens/app-fixture';
import { getButton, listButtonLabels, openLink, pressButtons, runAction } from '../screens/interactions';

const { fetch, XMLHttpRequest, WebSocket } = globalThis;
afterEach(() => Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket }));

describe.each(DISPLAYS)('acceptance checks on a $shape', (display) => {
  /** From Set Setup. A watch has its stepper on a page of its own. */
  async function stepRestTime(buttonName: string, stepCount: number) {
    const steps = Array(stepCount).fill(buttonName);
    await pressButtons(...(display === WATCH ? [/^Rest, /, ...steps, 'Done'] : steps));
  }

  it('1. shows an empty History after a fresh install', async () => {
    await createAppFixture(display);

    await pressButtons('History');

    expect(screen.getByText('No workouts yet — start one from Home')).toBeVisible();
    expect(listButtonLabels(/ set/)).toEqual([]);
  });

  it('2. counts 10 curls to within one', async () => {
    const app = await createSetFixture(display, 'bicep-curl');

    await app.performReps(10, 'bicep-curl');

    expect(screen.getByLabelText(/^(9|10|11) reps$/)).toBeVisible();
  });

  it('3. counts only the double-taps of a Leg Press set', async () => {
    const app = await createSetFixture(display, 'leg-press');

    await runAction(() => app.motionSensor.replay(createSyntheticArmSwing({ durationMs: 10_000 })));
    await app.tapReps(5);

    expect(screen.getByLabelText('5 reps')).toBeVisible();
    expect(screen.getByText(/^Tap · /)).toBeVisible();
  });

  it('4. fires a haptic 30 s into a 30 s rest with the screen locked, then shows Next set', async () => {
    const app = await createAppFixture(display, { initialUrl: '/setup/squat' });
    await stepRestTime('Decrease rest', 4);
    await pressButtons('Start set', 'End set');
    const setEndedAtMs = app.clock.getNowMs();

    await app.runInBackground(40_000);

    expect(app.restAlert.firedAlerts).toMatchObject([{ haptics: true, firedAtMs: setEndedAtMs + 30_000 }]);
    expect(getButton('Next set')).toBeVisible();
  });

  it('5. extends the remaining 20 s of a rest to 35 s', async () => {
    const app = await createRestFixture(display);
    await app.advanceTime(70_000);

    await pressButtons('+15 s');

    expect(screen.getByRole('timer')).toHaveTextContent('0:35');
  });

  it('6. remembers a 120 s rest for Squat in the next workout', async () => {
    await createAppFixture(display, { initialUrl: '/setup/squat' });
    await stepRestTime('Increase rest', 2);
    await pressButtons('Start set', 'End set', /^Finish/, 'Save');

    await pressButtons('Start workout', /^Squat/);

    expect(screen.getByText('2:00')).toBeVisible();
  });

  it('7. lists a saved workout of 3 sets first in History', async () => {
    await createSetFixture(display, 'squat', { savedWorkouts: [createWorkout()] });
    await pressButtons('End set', 'Skip', 'Next set', 'End set', 'Skip', 'Next set', 'End set', /^Finish/);

    await pressButtons('Save', 'History');

    expect(listButtonLabels(/ set/)).toEqual([
      expect.stringMatching(/^Fri 8 Jan.* 3 sets$/),
      expect.stringMatching(/^Wed 6 Jan.* 1 set$/),
    ]);
  });

  it('8. blocks saving a workout with no sets', async () => {
    const app = await createAppFixture(display);
    await pressButtons('Start workout', /^Finish/);

    await pressButtons('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one set');
    expect(app.getPathname()).toBe('/summary');
  });

  describe('9. after a saved set is changed from 8 to 9 reps', () => {
    it('shows 9 on Workout Detail', async () => {
      await createDetailFixture(display);

      await pressButtons('Set 1, 60 kg × 8', 'Increase reps', 'Done');

      expect(getButton('Set 1, 60 kg × 9, Edited')).toBeVisible();
    });

    it('still shows 9 after a restart', async () => {
      const app = await createDetailFixture(display);
      await pressButtons('Set 1, 60 kg × 8', 'Increase reps', 'Done');

      await app.restartProcess();
      await pressButtons('History', /^Wed 6 Jan/);

      expect(getButton('Set 1, 60 kg × 9, Edited')).toBeVisible();
    });
  });

  it('10. removes a deleted workout from History', async () => {
    await createAppFixture(display, { savedWorkouts: [createWorkout()] });
    await pressButtons('History', /^Wed 6 Jan/);

    await pressButtons('Delete workout', 'Delete');

    expect(screen.getByText('No workouts yet — start one from Home')).toBeVisible();
  });

  it('11. logs and saves a whole workout without a network request', async () => {
    const sendRequest = jest.fn();
    Object.assign(globalThis, { fetch: sendRequest, XMLHttpRequest: sendRequest, WebSocket: sendRequest });
    const app = await createAppFixture(display);

    await pressButtons('Start workout', /^Bench Press/, 'Start set');
    await app.performReps(8);
    await pressButtons('End set');
    await app.advanceTime(90_000);
    await pressButtons('Finish workout', 'Save', 'History', /^Fri 8 Jan/);

    expect(getButton('Set 1, 8 reps')).toBeVisible();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  describe('12. the link of the complication', () => {
    it('opens Home on a cold start', async () => {
      await createAppFixture(display, { initialUrl: '/open' });

      expect(getButton('Start workout')).toBeVisible();
    });

    it('opens Home from another screen when no set is running', async () => {
      const app = await createRestFixture(display);

      await openLink('/open');

      expect(app.listStackRoutes()).toEqual(['index']);
    });

    it('opens the running set, with its count', async () => {
      const app = await createSetFixture(display, 'leg-press');
      await app.tapReps(2);

      await openLink('/open');

      expect(app.listStackRoutes()).toEqual(['index', 'active-set']);
      expect(screen.getByLabelText('2 reps')).toBeVisible();
    });
  });
});
