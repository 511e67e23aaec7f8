import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Databases } from '../services/databases';

// A journal can hold committed data, and SQLite finds it by the database's file name.
const DATABASE_FILE_EXTENSIONS = ['.db', '.db-journal', '.db-wal', '.db-shm'];

export const deviceDatabases: Databases = {
  // A recreated Android activity opens the file again. With expo-sqlite's shared connection, garbage
  // collection of the earlier JavaScript object would release the native handle that is still in use.
  open: (name) => openDatabaseAsync(`${name}.db`, { useNewConnection: true }),

  async archive(name) {
    const archiveName = `${name}-archived-${Date.now()}`;
    for (const extension of DATABASE_FILE_EXTENSIONS) {
      const file = new File(`file://${encodeURI(defaultDatabaseDirectory)}`, name + extension);
      if (file.exists) file.rename(archiveName + extension);
    }
  },
};
