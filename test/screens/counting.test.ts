import { screen } from '@testing-library/react-native';

import { createAppFixture, createSetFixture, DISPLAYS, WATCH } from './app-fixture';
import {
  areTouchesBlocked,
  doublePressButton,
  getButton,
  getHeading,
  listAnnouncements,
  listButtonLabels,
  pressButtons,
  runAction,
} from './interactions';

const REP_AREA = 'Rep area, double-tap to count';

function disableSensor({ motionSensor }) {
  motionSensor.setAvailable(false);
}

describe.each(DISPLAYS)('on a $shape', (display) => {
  const switchToTapsButtons = display === WATCH ? ['Change counting mode', 'Use taps'] : ['Use taps'];

  it('takes three taps from Home to a counting set', async () => {
    const app = await createAppFixture(display);

    await pressButtons('Start workout', /^Bench Press/, 'Start set');
    await app.performReps(5);

    expect(screen.getByLabelText('5 reps')).toBeVisible();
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

    it('does not show "No movement detected" after 59 s without a rep', async () => {
      const app = await createSetFixture(display, 'bench-press');

      await app.advanceTime(59_000);

      expect(screen.queryByText('No movement detected')).toBeNull();
    });

    it('shows "No movement detected" after 60 s without a rep', async () => {
      const app = await createSetFixture(display, 'bench-press');

      await app.advanceTime(60_000);

      expect(screen.getByText('No movement detected')).toBeVisible();
    });

    it('hides "No movement detected" at the next rep', async () => {
      const app = await createSetFixture(display, 'bench-press');
      await app.advanceTime(60_000);

      await app.performReps(3);

      expect(screen.queryByText('No movement detected')).toBeNull();
    });

    it('reports an unavailable sensor', async () => {
      await createSetFixture(display, 'bench-press', { prepareServices: disableSensor });

      expect(screen.getByRole('alert')).toHaveTextContent('Motion access off — use tap counting');
    });

    it('offers tap counting when the sensor is unavailable', async () => {
      await createSetFixture(display, 'bench-press', { prepareServices: disableSensor });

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

    it.each([
      { elapsedMs: 280, isBlocked: true },
      { elapsedMs: 300, isBlocked: false },
    ])('on Start set cannot reach End set for 300 ms ($elapsedMs ms)', async ({ elapsedMs, isBlocked }) => {
      const app = await createAppFixture(display, { initialUrl: '/setup/squat' });
      await app.advanceTime(1000);
      await pressButtons('Start set');

      await app.advanceTime(elapsedMs);

      expect(areTouchesBlocked()).toBe(isBlocked);
    });
  });
});
