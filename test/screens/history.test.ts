import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { HOUR_MS } from '../../src/domain/durations';
import { createWorkout } from '../builders';
import { createDailyWorkouts } from '../transfer/transfer-fixture';
import {
  createAppFixture,
  createDetailFixture,
  createRestFixture,
  createSummaryFixture,
  DISPLAYS,
  PHONE,
  WATCH,
} from './app-fixture';
import { getButton, listButtonLabels, navigateBack, pressButtons, runAction } from './interactions';
import { EARLIER_WORKOUT, RECORD_WORKOUT } from './record-workouts';

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('History', () => {
    it('shows the date, duration, exercise count and set count of a workout', async () => {
      const savedWorkouts = [createWorkout({ sets: [{}, {}, { exerciseId: 'squat' }] })];

      await createAppFixture(display, { initialUrl: '/history', savedWorkouts });

      expect(getButton(/^Wed 6 Jan.* 45 min.* 2 exercises · 3 sets$/)).toBeVisible();
    });

    it('dates a workout that started at 00:55 by the time zone in which it started', async () => {
      await createAppFixture(display, {
        initialUrl: '/history',
        savedWorkouts: [createWorkout({ startedAt: '2027-01-05T22:55:00.000Z', utcOffsetMinutes: 120 })],
        prepareServices: ({ clock }) => clock.setUtcOffsetMinutes(-480),
      });

      expect(getButton(/^Wed 6 Jan/)).toBeVisible();
    });

    it('shows a change that was made on Workout Detail after Back', async () => {
      await createAppFixture(display, { initialUrl: '/history', savedWorkouts: [RECORD_WORKOUT] });
      await pressButtons(/^Wed 6 Jan/, /^Set 1/, 'Delete set', ...(display === WATCH ? ['Done'] : []));

      await navigateBack(display);

      expect(getButton(/^Wed 6 Jan.* 1 set$/)).toBeVisible();
    });

    it('loads 20 more workouts, newest first, each time the end of the list is reached', async () => {
      const savedWorkouts = createDailyWorkouts(45);
      const expectedIds = savedWorkouts.map(({ id }) => id).reverse();
      await createAppFixture(display, { initialUrl: '/history', savedWorkouts });
      // Jest has no layout, so the virtualised list renders only its first rows.
      const list = screen.UNSAFE_getByType(FlatList);
      const listLoadedIds = () => list.props.data.map(list.props.keyExtractor);

      for (const expectedCount of [20, 40, 45, 45]) {
        expect(listLoadedIds()).toEqual(expectedIds.slice(0, expectedCount));
        await runAction(() => fireEvent(list, 'endReached'));
      }
    });
  });

  describe('a record', () => {
    const savedWorkouts = [EARLIER_WORKOUT];

    it('is marked on Rest', async () => {
      await createRestFixture(display, { savedWorkouts, sets: [{ weight: 62.5 }] });

      expect(display === WATCH ? getButton(/, Record$/) : screen.getByText('Record')).toBeVisible();
    });

    it.each([
      { screenName: 'Summary', createFixture: createSummaryFixture },
      { screenName: 'Workout Detail', createFixture: createDetailFixture },
    ])('is marked on $screenName, and a tie is not', async ({ createFixture }) => {
      await createFixture(display, { savedWorkouts, sets: [{ reps: 8 }, { reps: 9 }] });

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8', 'Set 2, 60 kg × 9, Record']);
    });

    it('is not marked in the first workout of an exercise', async () => {
      await createSummaryFixture(display, { sets: [{ reps: 8 }, { reps: 9 }] });

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8', 'Set 2, 60 kg × 9']);
    });

    it('loses its mark when the set is corrected', async () => {
      await createDetailFixture(display, { savedWorkouts, sets: [{ reps: 9 }] });

      await pressButtons(/Record$/, 'Decrease reps', 'Done');

      expect(listButtonLabels(/^Set \d/)).toEqual(['Set 1, 60 kg × 8, Edited']);
    });
  });
});

describe('on a phone only', () => {
  const savedWorkouts = [EARLIER_WORKOUT, RECORD_WORKOUT];

  it('History charts the sets of each of the last 12 weeks', async () => {
    await createAppFixture(PHONE, { initialUrl: '/history', savedWorkouts });

    expect(screen.getByRole('img')).toHaveAccessibleName(/^Sets per week.*: (0, ){10}1, 2$/);
  });

  it('History marks the workouts that set a record', async () => {
    await createAppFixture(PHONE, { initialUrl: '/history', savedWorkouts });

    expect(listButtonLabels(/Record$/)).toEqual([expect.stringMatching(/^Wed 6 Jan/)]);
  });

  it('Home marks the trained days of this week', async () => {
    await createAppFixture(PHONE, { savedWorkouts });

    expect(screen.getByLabelText(/, trained$/)).toHaveAccessibleName('Wednesday, trained');
  });

  it('Home changes its date at midnight', async () => {
    const app = await createAppFixture(PHONE);

    await app.advanceTime(7 * HOUR_MS);

    expect(screen.getByText('Saturday 9 January')).toBeVisible();
  });
});
