import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import { createActiveWorkout, createAppFixture, createSetFixture, DISPLAYS, WATCH } from './app-fixture';
import {
  getButton,
  getHeading,
  listButtonLabels,
  pressButtons,
  pressElement,
  queryButton,
} from './interactions';

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('Exercise Picker', () => {
    it('lists the 16 exercises under their body areas', async () => {
      await createAppFixture(display, { initialUrl: '/exercises' });

      expect(screen.getAllByRole('heading', { name: /^(Chest|Back|Shoulders|Arms|Legs)$/ })).toHaveLength(5);
      expect(listButtonLabels(/^(?!Back|Finish)/)).toHaveLength(16);
    });

    it('marks the four exercises that count by taps', async () => {
      await createAppFixture(display, { initialUrl: '/exercises' });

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

  describe('the previous performance', () => {
    const savedWorkouts = [createWorkout()];

    it('is shown on the picker', async () => {
      await createAppFixture(display, { initialUrl: '/exercises', savedWorkouts });

      expect(screen.getAllByRole('button', { name: /^Bench Press, 60 kg × 8/ })[0]).toBeVisible();
    });

    it('is shown on Set Setup', async () => {
      await createAppFixture(display, { initialUrl: '/setup/bench-press', savedWorkouts });

      expect(screen.getByText(/^Last.*60 kg × 8$/)).toBeVisible();
    });

    it('is shown on Active Set', async () => {
      await createSetFixture(display, 'bench-press', { savedWorkouts });

      expect(screen.getByText(/^Last.*60 kg × 8$/)).toBeVisible();
    });

    it('is the set with the same number on Active Set', async () => {
      await createSetFixture(display, 'bench-press', {
        savedWorkouts: [createWorkout({ sets: [{ reps: 10 }, { reps: 9 }, { reps: 7 }] })],
        activeWorkout: createActiveWorkout([{}]),
      });

      expect(screen.getByText(/^Last.*60 kg × 9$/)).toBeVisible();
    });
  });
});
