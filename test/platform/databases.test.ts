import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deviceDatabases } from '../../src/platform/databases';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.useFakeTimers({ now: 1234 });

const directory = new Directory(Paths.document, 'SQLite');

beforeEach(() => directory.create());
afterEach(() => directory.delete());

function createFiles(...names) {
  for (const name of names) new File(directory, name).create();
}

function listFileNames() {
  return directory
    .list()
    .map(({ name }) => name)
    .sort();
}

it('opens a database in a file of the same name', async () => {
  await deviceDatabases.open('history');

  expect(openDatabaseAsync).toHaveBeenCalledWith('history.db', expect.anything());
});

it('does not share a connection with an earlier launch', async () => {
  await deviceDatabases.open('history');

  expect(openDatabaseAsync).toHaveBeenCalledWith(expect.anything(), { useNewConnection: true });
});

it('archives only the named database', async () => {
  createFiles('current-state.db', 'history.db');

  await deviceDatabases.archive('history');

  expect(listFileNames()).toEqual(['current-state.db', 'history-archived-1234.db']);
});

it('archives a journal together with its database', async () => {
  createFiles('history.db', 'history.db-journal');

  await deviceDatabases.archive('history');

  expect(listFileNames()).toEqual(['history-archived-1234.db', 'history-archived-1234.db-journal']);
});
