import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { openHistoryStore } from '../../src/storage/open-history-store';
import { createFakeDatabases } from '../fakes/fake-databases';
import { listAllWorkouts, readCurrentState } from './storage-fixture';
import { CURRENT_STATE, SAVED_WORKOUTS } from './version-1-content';

function copyFixture(name) {
  const databases = createFakeDatabases();
  databases.writeFile(name, readFileSync(join(__dirname, `../fixtures/${name}-v1.db`)));
  return databases;
}

describe('a version 1 file', () => {
  it('of the current state opens whole', async () => {
    expect(await readCurrentState(copyFixture('current-state'))).toEqual(CURRENT_STATE);
  });

  it('of the history opens whole', async () => {
    const history = await openHistoryStore(copyFixture('history'), jest.fn());

    expect(await listAllWorkouts(history)).toEqual(SAVED_WORKOUTS);
  });

  it('of the history ends up with the schema of a new file', async () => {
    async function readMigratedSchema(databases) {
      await openHistoryStore(databases, jest.fn());
      return databases.runSql('history', 'SELECT sql FROM sqlite_schema ORDER BY name');
    }

    expect(await readMigratedSchema(copyFixture('history'))).toEqual(
      await readMigratedSchema(createFakeDatabases()),
    );
  });
});
