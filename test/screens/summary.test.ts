import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../src/domain/durations';
import { createWorkout } from '../builders';
import {
  createActiveWorkout,
  createAppFixture,
  createRestFixture,
  createSummaryFixture,
  DISPLAYS,
  WATCH,
} from './app-fixture';
import {
  doublePressButton,
  getButton,
  listButtonLabels,
  navigateBack,
  pressButtons,
  queryButton,
} from './interactions';

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('Summary', () => {
    it('groups the sets of a superset by exercise', async () => {
      await createSummaryFixture(display, {
        sets: [{ reps: 10 }, { exerciseId: 'squat', weight: null }, { reps: 7 }],
      });

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 10', 'Set 2, 60 kg × 7', 'Set 1, 8 reps']);
    });

    it('flags a zero-rep set, a sample gap and an edited set', async () => {
      await createSummaryFixture(display, { sets: [{ reps: 0 }, { hasSampleGap: true }, { edited: true }] });

      expect(listButtonLabels(/^Set \d/)).toEqual([
        'Set 1, 60 kg × 0, No reps',
        'Set 2, 60 kg × 8, Check reps',
        'Set 3, 60 kg × 8, Edited',
      ]);
    });

    it('converts units before summing the volume', async () => {
      await createSummaryFixture(display, {
        sets: [
          { weight: 100, unit: 'kg', reps: 5 },
          { weight: 100, unit: 'lb', reps: 5 },
        ],
      });

      expect(screen.getByLabelText(/^727 kg/)).toBeVisible();
    });

    it.each([
      { endedAt: '2027-01-06T22:00:00.000Z', expectedLabel: /^300 min/ },
      { endedAt: '2027-01-06T22:01:00.000Z', expectedLabel: /^5 h/ },
    ])(
      'shows a duration in hours only above 300 minutes ($expectedLabel)',
      async ({ endedAt, expectedLabel }) => {
        await createSummaryFixture(display, {
          activeWorkout: createWorkout({ status: 'active', sets: [{ endedAt }] }),
        });

        expect(screen.getByLabelText(expectedLabel)).toBeVisible();
      },
    );

    it('is reachable from Home', async () => {
      const app = await createRestFixture(display, { initialUrl: '/' });

      await pressButtons('Finish workout');

      expect(app.getPathname()).toBe('/summary');
    });

    it('continues a workout that was finished by accident', async () => {
      const app = await createRestFixture(display);

      await pressButtons(/^Finish/, 'Continue workout', 'Next set');

      expect(app.listStackRoutes()).toEqual(['index', 'active-set']);
    });

    it('returns to the workout on Back', async () => {
      await createRestFixture(display);
      await pressButtons(/^Finish/);

      await navigateBack(display);

      expect(getButton('Next set')).toBeVisible();
    });

    it('goes to Home at Save, which shows the date and set count of the workout', async () => {
      const app = await createSummaryFixture(display, { sets: [{}, {}] });

      await pressButtons('Save');

      const getLastWorkout = display === WATCH ? screen.getByText : screen.getByLabelText;
      expect(app.listStackRoutes()).toEqual(['index']);
      expect(getLastWorkout(/Fri 8 Jan.* 2 sets$/)).toBeVisible();
    });

    it('saves one workout at a double press on Save', async () => {
      const app = await createSummaryFixture(display);

      await doublePressButton('Save');
      await pressButtons('History');

      expect(listButtonLabels(/^Fri 8 Jan/)).toHaveLength(1);
      expect(app.toast.messages).toEqual(['Workout saved']);
    });

    it('keeps the workout when Discard is cancelled', async () => {
      await createSummaryFixture(display);

      await pressButtons('Discard', 'Cancel');

      expect(getButton('Set 1, 60 kg × 8')).toBeVisible();
    });

    it('names the number of sets in the confirmation of Discard', async () => {
      await createSummaryFixture(display, { sets: [{}, {}] });

      await pressButtons('Discard');

      expect(screen.getByText('Its 2 sets will be deleted.')).toBeVisible();
    });

    it('discards the workout after the confirmation', async () => {
      await createSummaryFixture(display);

      await pressButtons('Discard', 'Discard');

      expect(getButton('Start workout')).toBeVisible();
    });
  });

  describe('a forgotten workout', () => {
    it('gets no Save on Home before three idle hours', async () => {
      const app = await createAppFixture(display, { activeWorkout: createActiveWorkout() });

      await app.runInBackground(2.75 * HOUR_MS);

      expect(queryButton('Save')).toBeNull();
    });

    it('gets Save and Discard beside Resume on Home after three idle hours', async () => {
      const app = await createAppFixture(display, { activeWorkout: createActiveWorkout() });

      await app.runInBackground(3 * HOUR_MS);

      expect(listButtonLabels(/^(Save|Discard|Resume)$/)).toHaveLength(3);
    });

    it('is hidden from Home when it has no sets', async () => {
      const app = await createAppFixture(display, { activeWorkout: createActiveWorkout([]) });

      await app.runInBackground(3 * HOUR_MS);

      expect(listButtonLabels(/^(Start workout|Resume|Save)$/)).toEqual(['Start workout']);
    });

    it('ends at its last set when it is saved the next day', async () => {
      const activeWorkout = createActiveWorkout([{ endedAt: '2027-01-08T16:57:00.000Z' }]);
      const app = await createAppFixture(display, { activeWorkout });
      await app.runInBackground(12 * HOUR_MS);

      await pressButtons('Save', 'History');

      expect(getButton(/^Fri 8 Jan.* 7 min/)).toBeVisible();
    });

    it('is discarded from Home after a confirmation', async () => {
      const app = await createAppFixture(display, { activeWorkout: createActiveWorkout() });
      await app.runInBackground(12 * HOUR_MS);

      await pressButtons('Discard', 'Discard');

      expect(getButton('Start workout')).toBeVisible();
    });
  });
});

describe('on a watch only', () => {
  it('Save is the last row of Summary', async () => {
    await createSummaryFixture(WATCH);

    expect(listButtonLabels(/./).at(-1)).toBe('Save');
  });

  it('Review on Home opens the Summary of a forgotten workout', async () => {
    const app = await createAppFixture(WATCH, { activeWorkout: createActiveWorkout() });
    await app.runInBackground(3 * HOUR_MS);

    await pressButtons('Review');

    expect(app.getPathname()).toBe('/summary');
  });
});
