import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import {
  createActiveWorkout,
  createAppFixture,
  createSetFixture,
  DISPLAYS,
  PHONE,
  WATCH,
} from './app-fixture';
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

    it('shows the earlier sets of the exercise in this workout', async () => {
      await createAppFixture(display, {
        initialUrl: '/setup/bench-press',
        activeWorkout: createActiveWorkout(),
      });

      expect(screen.getByText(display === WATCH ? /^Set 2 · / : 'So far: 60 kg × 8')).toBeVisible();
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

  describe("the offer of last time's first weight", () => {
    /** Saves a Bench Press workout on screen, so that its last weight is remembered. */
    async function openSetupAfterWorkout(weights: number[]) {
      const activeWorkout = createActiveWorkout(weights.map((weight) => ({ weight })));
      await createAppFixture(display, { initialUrl: '/summary', activeWorkout });
      await pressButtons('Save', 'Start workout', /^Bench Press/);
    }

    it('gives the first set that weight', async () => {
      await openSetupAfterWorkout([40, 60]);

      await pressButtons('Start at 40 kg again', 'Start set', 'End set', /^Finish/);

      expect(getButton(/^Set 1, 40 kg/)).toBeVisible();
    });

    it('is absent when the weight did not rise last time', async () => {
      await openSetupAfterWorkout([60, 60]);

      expect(listButtonLabels(/^Start/)).toEqual(['Start set']);
    });

    it('is absent for a second set', async () => {
      await openSetupAfterWorkout([40, 60]);

      await pressButtons('Start set', 'End set', 'Change exercise', /^Bench Press/);

      expect(listButtonLabels(/^Start/)).toEqual(['Start set']);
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

it("shows last time's set with the same number on a watch's Set Setup", async () => {
  await createAppFixture(WATCH, {
    initialUrl: '/setup/bench-press',
    savedWorkouts: [createWorkout({ sets: [{ reps: 10 }, { reps: 9 }, { reps: 7 }] })],
    activeWorkout: createActiveWorkout([{}]),
  });

  expect(screen.getByText('Set 2 · Last: 60 kg × 9')).toBeVisible();
});

it.each([
  { startedAt: '2027-01-08T07:00:00.000Z', expectedDate: 'today' },
  { startedAt: '2027-01-07T23:00:00.000Z', expectedDate: 'yesterday' },
  { startedAt: '2027-01-06T23:00:00.000Z', expectedDate: '6 Jan' },
])(
  'dates a previous performance "$expectedDate" on the picker of a phone',
  async ({ startedAt, expectedDate }) => {
    await createAppFixture(PHONE, {
      initialUrl: '/exercises',
      savedWorkouts: [createWorkout({ startedAt })],
    });

    expect(listButtonLabels(/^Bench Press/)[0]).toBe(`Bench Press, 60 kg × 8 · ${expectedDate}`);
  },
);
