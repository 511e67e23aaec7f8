import { screen } from '@testing-library/react-native';

import { createWorkout } from '../builders';
import { createActiveWorkout, createAppFixture, createSetFixture, DISPLAYS } from './app-fixture';
import { getButton, getHeading, listButtonLabels, openLink, pressButtons, runAction } from './interactions';

const STORED_DATA = { savedWorkouts: [createWorkout()], activeWorkout: createActiveWorkout() };

describe.each(DISPLAYS)('on a $shape', (display) => {
  describe('a database problem', () => {
    function createCorruptFixture(databaseName: 'history' | 'current-state') {
      return createAppFixture(display, {
        ...STORED_DATA,
        prepareServices: ({ databases }) => databases.corruptFile(databaseName),
      });
    }

    function createUnreadableFixture() {
      return createAppFixture(display, {
        ...STORED_DATA,
        prepareServices: ({ databases }) => databases.simulateIoError('current-state'),
      });
    }

    it('shows a spinner until a slow file is open', async () => {
      const app = await createAppFixture(display, {
        prepareServices({ clock, databases }) {
          jest.spyOn(databases, 'open').mockImplementationOnce(async (name) => {
            await new Promise<void>((resolve) => clock.setTimeout(resolve, 2000));
            return databases.open(name);
          });
        },
      });

      await app.advanceTime(1000);
      const spinner = screen.queryByLabelText('Loading');
      await app.advanceTime(1000);

      expect(spinner).not.toBeNull();
      expect(getButton('Start workout')).toBeVisible();
    });

    it('asks for an update for a newer file, and does not offer Start fresh', async () => {
      await createAppFixture(display, {
        prepareServices: ({ databases }) => databases.markAsNewer('history'),
      });

      expect(getHeading('Update the app')).toBeVisible();
      expect(listButtonLabels(/./)).toEqual(['Try again']);
    });

    it('reports a failed load', async () => {
      await createUnreadableFixture();

      expect(getHeading('Data didn’t open')).toBeVisible();
    });

    it('opens the stored data at Try again after a failed load', async () => {
      const app = await createUnreadableFixture();
      app.databases.restoreAccess();

      await pressButtons('Try again');

      expect(getButton('Resume')).toBeVisible();
    });

    it('archives nothing when the system Back action cancels Start fresh', async () => {
      const app = await createCorruptFixture('history');
      await pressButtons('Start fresh');

      await runAction(app.systemNavigation.pressBack);

      expect(getHeading('Data is damaged')).toBeVisible();
      expect(app.databases.readArchivedFiles()).toEqual([]);
    });

    it('archives corrupt history at Start fresh, and keeps the active workout', async () => {
      const app = await createCorruptFixture('history');

      await pressButtons('Start fresh', 'Set file aside');

      expect(app.databases.readArchivedFiles()).toHaveLength(1);
      expect(getButton('Resume')).toBeVisible();
    });

    it('archives a corrupt current state at Start fresh, and keeps History', async () => {
      const app = await createCorruptFixture('current-state');

      await pressButtons('Start fresh', 'Set file aside', 'History');

      expect(app.databases.readArchivedFiles()).toHaveLength(1);
      expect(getButton(/^Wed 6 Jan/)).toBeVisible();
    });

    it('shows corruption that a later query meets, with both files closed', async () => {
      const app = await createAppFixture(display, STORED_DATA);
      app.databases.corruptFile('history');

      await pressButtons('History');

      expect(getHeading('Data is damaged')).toBeVisible();
      expect(app.databases.countOpenConnections()).toBe(0);
    });
  });

  describe('a link', () => {
    it('to an unknown workout shows "Workout not found" again after History has changed', async () => {
      await createAppFixture(display, { ...STORED_DATA, initialUrl: '/history/unknown' });
      await pressButtons('Go to Home', 'Finish workout', 'Save');

      await openLink('/history/unknown');

      expect(getHeading('Workout not found')).toBeVisible();
    });

    describe.each([
      { initialUrl: '/unknown', expectedHeading: 'Nothing here' },
      { initialUrl: '/setup/unknown', expectedHeading: 'Nothing here' },
      { initialUrl: '/progress/unknown', expectedHeading: 'Nothing here' },
      { initialUrl: '/history/unknown', expectedHeading: 'Workout not found' },
      { initialUrl: '/edit-set?workoutId=active&setId=unknown', expectedHeading: 'Workout not found' },
    ])('to $initialUrl', ({ initialUrl, expectedHeading }) => {
      it(`shows "${expectedHeading}"`, async () => {
        await createAppFixture(display, { ...STORED_DATA, initialUrl });

        expect(getHeading(expectedHeading)).toBeVisible();
      });

      it('leads to Home', async () => {
        const app = await createAppFixture(display, { ...STORED_DATA, initialUrl });

        await pressButtons('Go to Home');

        expect(app.listStackRoutes()).toEqual(['index']);
      });
    });

    it.each(['/active-set', '/rest', '/summary'])(
      'to %s opens Home when no workout is active',
      async (initialUrl) => {
        const app = await createAppFixture(display, { initialUrl });

        expect(app.listStackRoutes()).toEqual(['index']);
      },
    );
  });

  describe('a render error', () => {
    /** A failed query throws while History renders, and React logs the error. */
    async function causeRenderError({ databases }) {
      jest.mocked(console.error).mockImplementationOnce(jest.fn());
      databases.simulateIoError('history');
      await openLink('/history');
      databases.restoreAccess();
    }

    it('shows an error screen', async () => {
      const app = await createAppFixture(display);

      await causeRenderError(app);

      expect(getHeading('This screen failed')).toBeVisible();
    });

    it('returns to Home at Try again', async () => {
      const app = await createAppFixture(display);
      await causeRenderError(app);

      await pressButtons('Try again');

      expect(getButton('Start workout')).toBeVisible();
    });

    it('does not interrupt a running set', async () => {
      const app = await createSetFixture(display, 'leg-press');
      await causeRenderError(app);

      await app.tapReps(2);
      await pressButtons('Try again', 'Resume');

      expect(screen.getByLabelText('2 reps')).toBeVisible();
    });
  });
});
