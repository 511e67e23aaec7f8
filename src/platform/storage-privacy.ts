import { defaultDatabaseDirectory } from 'expo-sqlite';

import type { BackupExclusionModule } from '../../modules/backup-exclusion';
import { deleteTransferFiles } from './file-sharing';

/** Runs at launch, so that no copy of the workouts is kept in a system backup or in the cache. */
export async function protectStoredData(backupExclusion: BackupExclusionModule | null): Promise<void> {
  await backupExclusion?.excludeDirectory(defaultDatabaseDirectory);
  deleteTransferFiles();
}
