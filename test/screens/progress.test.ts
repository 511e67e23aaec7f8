import { fireEvent, screen } from '@testing-library/react-native';

import { LineChart } from '../../src/components/charts/line-chart';
import { createWorkout } from '../builders';
import { createAppFixture, DISPLAYS, PHONE, WATCH } from './app-fixture';
import { getButton, getHeading, pressButtons, pressElement, runAction } from './interactions';
import { EARLIER_WORKOUT, RECORD_WORKOUT } from './record-workouts';

const savedWorkouts = [EARLIER_WORKOUT, RECORD_WORKOUT];
const initialUrl = '/progress/bench-press';

describe.each(DISPLAYS)('Progress on a $shape', (display) => {
  it('shows an empty state when no workout is saved', async () => {
    await createAppFixture(display);

    await pressButtons('Progress');

    expect(getHeading('No records yet')).toBeVisible();
  });

  it('shows an empty state for an exercise that has no saved set', async () => {
    await createAppFixture(display, { initialUrl });

    expect(getHeading('No chart yet')).toBeVisible();
  });

  it('leads from the list of trained exercises to their three records', async () => {
    await createAppFixture(display, { initialUrl: '/progress', savedWorkouts });

    await pressButtons('Bench Press, Best: 70 kg × 6');

    expect(screen.getByLabelText('Heaviest, 70 kg × 6')).toBeVisible();
    expect(screen.getByLabelText('Estimated 1RM, 84 kg')).toBeVisible();
    expect(screen.getByLabelText('Most reps, 40 kg × 15')).toBeVisible();
  });

  it('charts the top weight in the display unit', async () => {
    await createAppFixture(display, { initialUrl, savedWorkouts, settings: { unit: 'lb' } });

    expect(screen.getByRole('img')).toHaveAccessibleName('Top weight from 132.5 to 154.5 lb over 2 workouts');
  });

  // A watch's row cycles through the metrics, so Volume is reached through the one before it.
  it.each([
    { metrics: ['Est. 1RM'], expectedName: 'Est. 1RM from 76 to 84 kg over 2 workouts' },
    { metrics: ['Est. 1RM', 'Volume'], expectedName: 'Volume from 480 to 1,020 kg over 2 workouts' },
  ])('switches the chart to "$expectedName"', async ({ metrics, expectedName }) => {
    await createAppFixture(display, { initialUrl, savedWorkouts });

    for (const name of metrics) {
      await pressElement(display === WATCH ? getButton(/^Chart/) : screen.getByRole('radio', { name }));
    }

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedName);
  });

  it("puts each point at the start of its day, where that day's tick is", async () => {
    await createAppFixture(display, { initialUrl, savedWorkouts });

    expect(screen.UNSAFE_getByType(LineChart).props.points).toMatchObject([
      { timeMs: Date.parse('2026-12-30') },
      { timeMs: Date.parse('2027-01-06') },
    ]);
  });

  it('charts the reps of an exercise that has never had a weight', async () => {
    await createAppFixture(display, {
      initialUrl,
      savedWorkouts: [createWorkout({ sets: [{ weight: null }] })],
    });

    expect(screen.getByRole('img')).toHaveAccessibleName(/^Most reps .*8 reps.* 1 workout$/);
  });
});

it('shows the value and date of the point nearest to a touch on a phone', async () => {
  await createAppFixture(PHONE, { initialUrl, savedWorkouts });

  await runAction(() =>
    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 50 } }),
  );

  expect(screen.getByLabelText('60 kg')).toBeVisible();
  expect(screen.getByText('Wed 30 Dec 2026')).toBeVisible();
});
