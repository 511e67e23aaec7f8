import { createSampleHistory } from '../../dev/sample-history';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createWorkout } from '../builders';
import { createFakeDatabases } from '../fakes/fake-databases';
import {
  createCurrentState,
  createCurrentStateFixture,
  createHistoryFixture,
  EMPTY_STATE,
  listAllWorkouts,
  readCurrentState,
} from './storage-fixture';

const SQLITE_FULL_MESSAGE = 'database or disk is full';
const STATE = createCurrentState();
const WORKOUT = createWorkout({ sets: [{ id: 'first' }, { id: 'second' }] });
const NEW_WORKOUT = createWorkout({ id: 'workout-2' });

async function openNewStore() {
  const databases = createFakeDatabases();
  return { databases, store: await openCurrentStateStore(databases) };
}

function describeStateWrite(name, expectedContent, createFixture = createCurrentStateFixture) {
  return {
    name,
    databaseName: 'current-state',
    createFixture,
    runWrite: ({ store }) => store.write(expectedContent),
    readContent: readCurrentState,
    expectedContent,
  };
}

function describeHistoryWrite(name, expectedContent, writeHistory) {
  return {
    name,
    databaseName: 'history',
    createFixture: () => createHistoryFixture([WORKOUT]),
    runWrite: ({ history }) => writeHistory(history),
    readContent: async (databases) => listAllWorkouts(await openHistoryStore(databases, jest.fn())),
    expectedContent,
  };
}

describe.each([
  describeStateWrite('the first state', STATE, openNewStore),
  describeStateWrite('a rep', {
    ...STATE,
    activeWorkout: {
      ...STATE.activeWorkout,
      sets: STATE.activeWorkout.sets.map((set) => ({ ...set, reps: 9 })),
    },
  }),
  describeStateWrite('a setting', { ...STATE, settings: { ...STATE.settings, unit: 'kg' } }),
  describeStateWrite('a cleared workout', { ...STATE, activeWorkout: null }),
  describeHistoryWrite('a saved workout', [WORKOUT, NEW_WORKOUT], (history) =>
    history.insertWorkouts([NEW_WORKOUT]),
  ),
  describeHistoryWrite('an edited note', [{ ...WORKOUT, note: 'Heavy' }], (history) =>
    history.editWorkout(WORKOUT.id, { type: 'changeNote', note: 'Heavy' }),
  ),
  describeHistoryWrite('a deleted set', [{ ...WORKOUT, sets: WORKOUT.sets.slice(1) }], (history) =>
    history.editWorkout(WORKOUT.id, { type: 'deleteSet', setId: 'first' }),
  ),
  describeHistoryWrite('a deleted workout', [], (history) => history.deleteWorkout(WORKOUT.id)),
])('the write of $name', ({ databaseName, createFixture, runWrite, readContent, expectedContent }) => {
  it('rejects with SQLITE_FULL on a full disk and leaves the file unchanged', async () => {
    const fixture = await createFixture();
    const expectedBytes = fixture.databases.readFile(databaseName);
    fixture.databases.simulateDiskFull();

    await expect(runWrite(fixture)).rejects.toThrow(SQLITE_FULL_MESSAGE);

    expect(fixture.databases.readFile(databaseName).equals(expectedBytes)).toBe(true);
  });

  it('succeeds on a retry once there is space', async () => {
    const fixture = await createFixture();
    fixture.databases.simulateDiskFull();
    await Promise.allSettled([runWrite(fixture), runWrite(fixture)]);
    fixture.databases.freeDiskSpace();

    await runWrite(fixture);

    expect(await readContent(fixture.databases)).toEqual(expectedContent);
  });

  async function countStatements() {
    const fixture = await createFixture();
    const setupStatementCount = fixture.databases.listStatements().length;
    await runWrite(fixture);
    return fixture.databases.listStatements().length - setupStatementCount;
  }

  it('leaves the earlier content when the process dies before any one of its statements', async () => {
    const statementCount = await countStatements();
    for (let afterStatementCount = 0; afterStatementCount < statementCount; afterStatementCount += 1) {
      const fixture = await createFixture();
      const earlierContent = await readContent(fixture.databases);
      fixture.databases.simulateProcessDeath({ afterStatementCount });

      await expect(runWrite(fixture)).rejects.toThrow('closed');

      expect(await readContent(fixture.databases)).toEqual(earlierContent);
    }
  });
});

describe('a full disk', () => {
  it('does not stop the current state from loading', async () => {
    const { databases, state } = await createCurrentStateFixture();
    databases.simulateDiskFull();

    expect(await readCurrentState(databases)).toEqual(state);
  });

  it('does not stop the history from loading', async () => {
    const { databases, workouts } = await createHistoryFixture();
    databases.simulateDiskFull();

    expect(await listAllWorkouts(await openHistoryStore(databases, jest.fn()))).toEqual(workouts);
  });

  it('fails every repeat of a write', async () => {
    const { databases, store } = await createCurrentStateFixture();
    databases.simulateDiskFull();

    const results = await Promise.allSettled([1, 2, 3].map(() => store.write(EMPTY_STATE)));

    expect(results.map((result) => result.reason?.message)).toEqual(Array(3).fill(SQLITE_FULL_MESSAGE));
  });

  it('leaves no partial schema when the history is first created', async () => {
    const databases = createFakeDatabases();
    databases.simulateDiskFull();
    await expect(openHistoryStore(databases, jest.fn())).rejects.toMatchObject({ reason: 'load-failed' });
    databases.freeDiskSpace();

    const history = await openHistoryStore(databases, jest.fn());

    expect(await history.insertWorkouts([WORKOUT])).toBe(1);
  });

  it('undoes the earlier batches of a restore that it stops halfway', async () => {
    const { databases, workouts } = await createHistoryFixture();
    const database = await databases.open('history');
    await database.execAsync('PRAGMA max_page_count = 250');
    const history = await openHistoryStore({ open: async () => database }, jest.fn());
    const restoredWorkouts = createSampleHistory({
      workoutCount: 200,
      nowMs: Date.UTC(2027, 0, 1),
      utcOffsetMinutes: 0,
    });
    const onProgress = jest.fn();

    await expect(history.insertWorkouts(restoredWorkouts, onProgress)).rejects.toThrow(SQLITE_FULL_MESSAGE);

    expect(onProgress.mock.calls).toEqual([[100]]);
    expect(await listAllWorkouts(history)).toEqual(workouts);
  });
});
