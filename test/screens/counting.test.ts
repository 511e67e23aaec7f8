import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import { createAppFixture, createSetFixture, DISPLAYS, WATCH } from './app-fixture';
import {
  areTouchesBlocked,
  doublePressButton,
  getButton,
  getHeading,
  listAnnouncements,
  listButtonLabels,
  pressButtons,
  pressElement,
  queryButton,
  runAction,
} from './interactions';

const REP_AREA = 'Rep area, double-tap to count';

describe.each(DISPLAYS)('on a $shape', (display) => {
  const switchToTapsButtons = display === WATCH ? ['Change counting mode', 'Use taps'] : ['Use taps'];

  it('takes three taps from Home to a counting set', async () => {
    const app = await createAppFixture(display);

    await pressButtons('Start workout', /^Bench Press/, 'Start set');
    await app.performReps(5);

    expect(screen.getByLabelText('5 reps')).toBeVisible();
  });

  it('shows the previous performance on the picker, Set Setup and Active Set', async () => {
    await createAppFixture(display, { initialUrl: '/exercises', savedWorkouts: [createWorkout()] });

    await pressButtons(/^Bench Press, 60 kg × 8/);
    expect(screen.getByText(/^Last.*60 kg × 8$/)).toBeVisible();

    await pressButtons('Start set');
    expect(screen.getByText(/^Last.*60 kg × 8$/)).toBeVisible();
  });

  describe('Exercise Picker', () => {
    it('lists the 16 exercises under their body areas, and marks the four that count by taps', async () => {
      await createAppFixture(display, { initialUrl: '/exercises' });

      expect(screen.getAllByRole('heading', { name: /^(Chest|Back|Shoulders|Arms|Legs)$/ })).toHaveLength(5);
      expect(listButtonLabels(/^(?!Back|Finish)/)).toHaveLength(16);
      expect(listButtonLabels(/tap counting$/).map((label) => label.split(',')[0])).toEqual([
        'Leg Press',
        'Leg Extension',
        'Leg Curl',
        'Hip Adduction',
      ]);
    });
  });

  describe('Set Setup', () => {
    it('does not offer Auto for a tap-only exercise', async () => {
      await createAppFixture(display, { initialUrl: '/setup/leg-press' });

      expect(getHeading('Leg Press')).toBeVisible();
      expect(screen.queryByText(/Auto/)).toBeNull();
      expect(queryButton(/^Counting/)).toBeNull();
    });

    it('remembers a choice of Tap for the next set', async () => {
      await createAppFixture(display, { initialUrl: '/setup/squat' });

      await pressElement(
        display === WATCH ? getButton('Counting, Auto') : screen.getByRole('radio', { name: 'Tap' }),
      );
      await pressButtons('Start set', 'End set', 'Skip', 'Next set');

      expect(screen.getByText(/^Tap · /)).toBeVisible();
    });
  });

  describe('Active Set', () => {
    it('shows the exercise, the counting mode and the elapsed time', async () => {
      const app = await createSetFixture(display, 'overhead-press');

      await app.advanceTime(4000);

      expect(getHeading('Overhead Press')).toBeVisible();
      expect(screen.getByText('Auto · 0:04')).toBeVisible();
    });

    it('counts two taps on the rep area as one rep', async () => {
      await createSetFixture(display, 'leg-press');

      await pressButtons(REP_AREA, REP_AREA);

      expect(screen.getByLabelText('1 rep')).toBeVisible();
    });

    it('announces each counted rep', async () => {
      const app = await createSetFixture(display, 'leg-press');

      await app.tapReps(3);

      expect(listAnnouncements()).toEqual(['1', '2', '3']);
    });

    it('disables −1 at zero reps', async () => {
      await createSetFixture(display, 'bench-press');

      expect(getButton('Remove a rep')).toBeDisabled();
    });

    it('stores the corrected count at End set', async () => {
      const app = await createSetFixture(display, 'bench-press');
      await app.performReps(5);

      await pressButtons('Remove a rep', 'Remove a rep', 'Add a rep', 'End set', /^Finish/);

      expect(getButton('Set 1, 4 reps, Edited')).toBeVisible();
    });

    it('keeps the count when the set switches to Tap', async () => {
      const app = await createSetFixture(display, 'bench-press');
      await app.performReps(5);

      await pressButtons(...switchToTapsButtons, REP_AREA, REP_AREA);

      expect(screen.getByLabelText('6 reps')).toBeVisible();
    });

    it('shows "No movement detected" from 60 s without a rep until the next rep', async () => {
      const app = await createSetFixture(display, 'bench-press');

      await app.advanceTime(59_000);
      expect(screen.queryByText('No movement detected')).toBeNull();

      await app.advanceTime(1000);
      expect(screen.getByText('No movement detected')).toBeVisible();

      await app.performReps(3);
      expect(screen.queryByText('No movement detected')).toBeNull();
    });

    it('offers tap counting when the sensor is unavailable', async () => {
      await createSetFixture(display, 'bench-press', {
        prepareServices: ({ motionSensor }) => motionSensor.setAvailable(false),
      });
      expect(screen.getByRole('alert')).toHaveTextContent('Motion access off — use tap counting');

      await pressButtons('Use taps', REP_AREA, REP_AREA);

      expect(screen.getByLabelText('1 rep')).toBeVisible();
    });

    it('asks to check the count after the app was in the background', async () => {
      const app = await createSetFixture(display, 'bench-press');

      await app.runInBackground(5000);
      await app.advanceTime(100);

      expect(screen.getByText(/check the count/i)).toBeVisible();
    });

    it('blocks the system Back action', async () => {
      const app = await createSetFixture(display, 'bench-press');

      const isIntercepted = app.systemNavigation.pressBack();
      await runAction();

      expect(isIntercepted).toBe(true);
      expect(app.getPathname()).toBe('/active-set');
    });

    it('releases the system Back action at End set', async () => {
      const app = await createSetFixture(display, 'bench-press');

      await pressButtons('End set');

      expect(app.systemNavigation.pressBack()).toBe(false);
    });
  });

  describe('a double press', () => {
    it('on Start set and End set logs one set', async () => {
      await createAppFixture(display, { initialUrl: '/setup/squat' });

      await doublePressButton('Start set');
      await doublePressButton('End set');
      await pressButtons(/^Finish/);

      expect(listButtonLabels(/^Set \d/)).toHaveLength(1);
    });

    it('on Start set cannot reach End set, which takes its position, for 300 ms', async () => {
      const app = await createAppFixture(display, { initialUrl: '/setup/squat' });
      await app.advanceTime(1000);

      await pressButtons('Start set');
      expect(areTouchesBlocked()).toBe(true);

      await app.advanceTime(300);
      expect(areTouchesBlocked()).toBe(false);
    });
  });
});
