import { DatabaseError } from '../../src/storage/database-error';
import { openCurrentStateStore } from '../../src/storage/open-current-state-store';
import { openHistoryStore } from '../../src/storage/open-history-store';
import { createWorkout } from '../builders';
import {
  createCurrentState,
  createCurrentStateFixture,
  createHistoryFixture,
  EMPTY_STATE,
  listAllWorkouts,
  readCurrentState,
  writeCurrentState,
} from './storage-fixture';

const PAGE_BYTES = 4096;

const OPEN_STORE = {
  'current-state': openCurrentStateStore,
  history: (databases) => openHistoryStore(databases, jest.fn()),
};

async function createClosedDatabases() {
  const { databases, history } = await createHistoryFixture();
  await history.close();
  await writeCurrentState(databases, createCurrentState());
  return databases;
}

function corruptSchema(databases, name) {
  const bytes = databases.readFile(name);
  bytes.write('CREATE ?????', bytes.indexOf('CREATE TABLE'));
  databases.writeFile(name, bytes);
}

function corruptRootPage(databases, name, objectName) {
  const [{ rootpage }] = databases.runSql(name, 'SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    objectName,
  ]);
  databases.writeFile(
    name,
    databases.readFile(name).fill(0xff, (rootpage - 1) * PAGE_BYTES, rootpage * PAGE_BYTES),
  );
}

describe.each(['current-state', 'history'])('opening %s', (name) => {
  describe.each([
    ['foreign bytes', 'corrupt', (databases) => databases.corruptFile(name)],
    [
      'a truncated file',
      'corrupt',
      (databases) => databases.writeFile(name, databases.readFile(name).subarray(0, PAGE_BYTES)),
    ],
    ['a malformed schema', 'corrupt', (databases) => corruptSchema(databases, name)],
    ['a newer version', 'newer-version', (databases) => databases.markAsNewer(name)],
    ['an I/O error', 'load-failed', (databases) => databases.simulateIoError(name)],
  ])('with %s', (_, reason, applyFault) => {
    let databases;
    beforeEach(async () => {
      databases = await createClosedDatabases();
      applyFault(databases);
    });

    it(`rejects with a DatabaseError of reason "${reason}"`, async () => {
      const [{ reason: error }] = await Promise.allSettled([OPEN_STORE[name](databases)]);

      expect(error).toBeInstanceOf(DatabaseError);
      expect(error).toMatchObject({ databaseName: name, reason });
    });

    it('leaves the file unchanged and closed', async () => {
      const expectedBytes = databases.readFile(name);

      await Promise.allSettled([OPEN_STORE[name](databases)]);

      expect(databases.readFile(name).equals(expectedBytes)).toBe(true);
      expect(databases.countOpenConnections()).toBe(0);
    });
  });

  it('rejects with the cause when the file cannot be opened', async () => {
    const cause = new Error('unable to open database file');

    await expect(OPEN_STORE[name]({ open: () => Promise.reject(cause) })).rejects.toMatchObject({
      reason: 'load-failed',
      cause,
    });
  });
});

describe('a damaged current state', () => {
  it.each([
    ['truncated JSON', 'UPDATE tinybase SET store = substr(store, 1, 100)'],
    ['JSON that is no array', "UPDATE tinybase SET store = '{}'"],
    ['JSON without tables', "UPDATE tinybase SET store = '[1, 2]'"],
    ['no schemaVersion', "UPDATE tinybase SET store = replace(store, 'schemaVersion', 'other')"],
    ['no row', 'DELETE FROM tinybase'],
  ])('is corrupt with %s', async (_, damageSql) => {
    const databases = await createClosedDatabases();
    databases.runSql('current-state', damageSql);

    await expect(openCurrentStateStore(databases)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('is corrupt at launch when only a write would reach the damaged page', async () => {
    const databases = await createClosedDatabases();
    corruptRootPage(databases, 'current-state', 'sqlite_autoindex_tinybase_1');

    await expect(openCurrentStateStore(databases)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('rejects a write that meets later corruption', async () => {
    const { databases, store } = await createCurrentStateFixture();
    databases.corruptFile('current-state');

    await expect(store.write(EMPTY_STATE)).rejects.toMatchObject({ reason: 'corrupt' });
  });

  it('leaves the history readable', async () => {
    const databases = await createClosedDatabases();
    databases.corruptFile('current-state');
    await Promise.allSettled([openCurrentStateStore(databases)]);

    expect(await listAllWorkouts(await OPEN_STORE.history(databases))).toEqual([createWorkout()]);
  });
});

describe('a history with a corrupt page that opening does not read', () => {
  async function createDamagedFixture() {
    const databases = await createClosedDatabases();
    corruptRootPage(databases, 'history', 'sets_by_weight');
    const onDamage = jest.fn();
    const history = await openHistoryStore(databases, onDamage);
    const [{ reason: queryError }] = await Promise.allSettled([history.getRecords('bench-press')]);
    return { databases, history, onDamage, queryError };
  }

  it('rejects the query that meets the page', async () => {
    const { queryError } = await createDamagedFixture();

    expect(queryError).toMatchObject({ databaseName: 'history', reason: 'corrupt' });
  });

  it('reports the damage once', async () => {
    const { history, onDamage, queryError } = await createDamagedFixture();

    await Promise.allSettled([history.listTrainedExercises()]);

    expect(onDamage.mock.calls).toEqual([[queryError]]);
  });

  it('refuses even a write that avoids the page', async () => {
    const { history, queryError } = await createDamagedFixture();

    await expect(history.insertWorkouts([createWorkout({ id: 'new', sets: [] })])).rejects.toBe(queryError);
  });

  it('still reads the intact pages', async () => {
    const { history } = await createDamagedFixture();

    expect(await listAllWorkouts(history)).toEqual([createWorkout()]);
  });

  it('leaves the current state readable', async () => {
    const { databases } = await createDamagedFixture();

    expect(await readCurrentState(databases)).toEqual(createCurrentState());
  });
});
