import { createWorkout } from '../builders';
import { createRestFixture } from './workout-fixture';

const SAVED_WORKOUT = createWorkout();

async function createStoppedApp() {
  const app = await createRestFixture();
  await app.history.insertWorkouts([SAVED_WORKOUT]);
  await app.killProcess();
  return app;
}

describe.each(['current-state', 'history'])('launch with an unusable %s database', (databaseName) => {
  describe.each([
    { reason: 'corrupt', damage: 'corruptFile' },
    { reason: 'newer-version', damage: 'markAsNewer' },
    { reason: 'load-failed', damage: 'simulateIoError' },
  ])('$reason', ({ reason, damage }) => {
    it('rejects with the cause, and leaves no database open', async () => {
      const app = await createStoppedApp();
      app.databases[damage](databaseName);

      await expect(app.relaunch()).rejects.toMatchObject({ databaseName, reason });

      expect(app.databases.countOpenConnections()).toBe(0);
    });

    it('overwrites neither file', async () => {
      const app = await createStoppedApp();
      app.databases[damage](databaseName);
      const files = app.readDatabaseFiles();

      await Promise.allSettled([app.relaunch()]);

      expect(app.readDatabaseFiles()).toEqual(files);
    });
  });
});

describe('archiving a corrupt database', () => {
  it('keeps history when it is the current state', async () => {
    const app = await createStoppedApp();
    app.databases.corruptFile('current-state');

    await app.databases.archive('current-state');
    await app.relaunch();

    expect(await app.listSavedWorkouts()).toEqual([SAVED_WORKOUT]);
  });

  it('keeps the active workout when it is history', async () => {
    const app = await createStoppedApp();
    app.databases.corruptFile('history');

    await app.databases.archive('history');
    await app.relaunch();

    expect(app.getWorkout().sets).toMatchObject([{ reps: 3 }]);
  });
});

it.each(['current-state', 'history'])('reports corruption of %s that a write meets', async (databaseName) => {
  const app = await createRestFixture();
  app.databases.corruptFile(databaseName);

  await app.controller.saveWorkout();

  expect(app.onDamage).toHaveBeenCalledWith(expect.objectContaining({ databaseName, reason: 'corrupt' }));
});

it('resumes a workout without its invalid set', async () => {
  const app = await createRestFixture();
  const invalidSetPath = `$[0].WorkoutSet."${app.getLastSet().id}".reps`;
  const validSet = await app.logSet();
  await app.killProcess();
  app.databases.runSql('current-state', 'UPDATE tinybase SET store = json_set(store, ?, -1)', [
    invalidSetPath,
  ]);

  await app.relaunch();

  expect(app.getWorkout().sets).toEqual([validSet]);
});

it('writes nothing at a launch with nothing to recover', async () => {
  const app = await createStoppedApp();
  app.databases.simulateDiskFull();

  await app.relaunch();

  expect(app.toast.messages).toEqual([]);
});
