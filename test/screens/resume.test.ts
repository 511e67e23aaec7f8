import { screen } from '@testing-library/react-native';

import {
  createActiveWorkout,
  createAppFixture,
  createRestFixture,
  createSetFixture,
  DISPLAYS,
} from './app-fixture';
import { getHeading, navigateBack, pressButtons } from './interactions';

describe.each(DISPLAYS)('Resume on a $shape', (display) => {
  it('opens the picker when no set or rest is running', async () => {
    await createAppFixture(display, { activeWorkout: createActiveWorkout() });

    await pressButtons('Resume');

    expect(getHeading('Choose exercise')).toBeVisible();
  });

  it('returns to a rest that kept running after Back', async () => {
    const app = await createRestFixture(display);
    await navigateBack(display);
    await app.advanceTime(20_000);

    await pressButtons('Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('1:10');
  });

  it('opens Rest with the counted reps after process death during a set', async () => {
    const app = await createSetFixture(display, 'leg-press');
    await app.tapReps(3);
    await app.restartProcess();

    await pressButtons('Resume');

    expect(getHeading('Rest')).toBeVisible();
    expect(screen.getByLabelText(/3 reps$/)).toBeVisible();
  });

  it('is the target of the rest notification', async () => {
    const app = await createRestFixture(display, { initialUrl: '/resume' });

    expect(app.listStackRoutes()).toEqual(['index', 'rest']);
  });
});
